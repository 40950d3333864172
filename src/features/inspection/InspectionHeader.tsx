import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { buildContestCardContent, CountdownCard } from '../../components/CountdownCard';
import { DeadlineNotices } from '../../components/DeadlineNotices';
import { SectionTitle } from '../../components/Section';
import { type SummaryFigure, SummaryRow } from '../../components/SummaryRow';
import { isDeadlineOpen } from '../../domain/countdown';
import { formatCurrency } from '../../domain/currency';
import { formatShortDate } from '../../domain/dateFormat';
import { getEarliestDeadlineCitation, type InspectionGroup } from '../../domain/inspection';
import { sumPenalties } from '../../domain/penalties';
import { joinDetails } from '../../domain/text';
import { useToday } from '../../hooks/useAppState';
import { spacing } from '../../theme/tokens';

function InspectionTotals({ items }: Pick<InspectionGroup, 'items'>): ReactElement {
  const { t } = useTranslation();
  const { proposedCents, finalCents, decidedCount } = sumPenalties(items);
  const abatements = items.flatMap((item) => item.abatements);
  const doneCount = abatements.filter(({ completedOn }) => completedOn !== null).length;
  const isPartlyDecided = decidedCount > 0 && decidedCount < items.length;
  const figures: SummaryFigure[] = [
    { value: formatCurrency(proposedCents), label: t('inspection.proposedTotal') },
    {
      value: finalCents === null ? t('inspection.noFinalTotal') : formatCurrency(finalCents),
      label: isPartlyDecided
        ? t('inspection.partialFinalTotal', { decidedCount, itemCount: items.length })
        : t('inspection.finalTotal'),
    },
    {
      value: t('inspection.correctedCount', { doneCount, totalCount: abatements.length }),
      label: t('inspection.corrected'),
    },
  ];
  return <SummaryRow figures={figures} />;
}

export function InspectionHeader({ inspection }: { inspection: InspectionGroup }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { site, items } = inspection;
  const earliest = getEarliestDeadlineCitation(items);
  // The countdown stays active while any item that has this deadline is undecided.
  const citation =
    items
      .map((item) => item.citation)
      .find((other) => other.contestDeadline === earliest.contestDeadline && isDeadlineOpen(other, today)) ??
    earliest;
  const { inspectionNo, issuedOn } = citation;
  return (
    <View style={styles.header}>
      <View style={styles.heading}>
        <AppText role="heading" variant="heading">
          {site.name}
        </AppText>
        <AppText variant="secondary">
          {joinDetails([
            inspectionNo && t('inspection.number', { inspectionNo }),
            t('citations.calendar.issuance', { date: formatShortDate(issuedOn, today) }),
          ])}
        </AppText>
      </View>
      <CountdownCard {...buildContestCardContent(citation, today, t)} />
      <DeadlineNotices citation={citation} inspection={inspection} />
      <InspectionTotals items={items} />
      <SectionTitle title={t('inspection.items')} detail={String(items.length)} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  heading: { gap: 2 },
});
