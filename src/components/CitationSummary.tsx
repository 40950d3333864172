import type { TFunction } from 'i18next';
import MapPin from 'lucide-react-native/icons/map-pin';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCountdown, isDeadlineEstimated, isFinalContestStatus } from '../domain/countdown';
import { formatCurrency } from '../domain/currency';
import { formatShortDate } from '../domain/dateFormat';
import { formatItemNumbers } from '../domain/inspection';
import type { IsoDate } from '../domain/isoDate';
import type { Citation } from '../domain/model';
import { getFinalPenaltyCents } from '../domain/penalties';
import { findStandardArticle } from '../domain/reference';
import { joinDetails } from '../domain/text';
import { usePalette } from '../theme/palette';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { getClassificationTag, getCountdownTag } from './citationTags';
import { Tag, type TagProps } from './Tag';

interface SummaryInput {
  citation: Citation;
  siteName: string;
  contestSentOn: IsoDate | null;
  today: IsoDate;
}

export interface CitationSummaryContent {
  section: string;
  penalty: string;
  heading: string | undefined;
  location: string;
  tags: TagProps[];
  /** All of the above, for screen readers. */
  label: string;
}

function listStatusTags({ citation, contestSentOn, today }: SummaryInput, t: TFunction): TagProps[] {
  const tags: TagProps[] = [];
  const countdown = getCountdown(citation, today);
  if (countdown.urgency !== 'inactive' && isDeadlineEstimated(citation))
    tags.push({ label: t('countdown.estimated') });
  if (contestSentOn !== null) {
    tags.push({
      label: t('citations.list.contestSent', { date: formatShortDate(contestSentOn, today) }),
      tone: 'info',
      icon: Send,
    });
  } else if (isFinalContestStatus(citation.contestStatus)) {
    tags.push({ label: t(`contestStatus.${citation.contestStatus}`) });
  }
  const finalCents = getFinalPenaltyCents(citation);
  if (finalCents !== null) {
    const amount = t('citations.detail.finalPenalty', { amount: formatCurrency(finalCents) });
    tags.push({ label: joinDetails([t(`outcome.${citation.outcome}`), amount]), tone: 'success' });
  }
  return [getCountdownTag(countdown, t), ...tags];
}

export function buildCitationSummary(input: SummaryInput, t: TFunction): CitationSummaryContent {
  const { citation, siteName } = input;
  const section = citation.standardSection;
  const penalty = formatCurrency(citation.proposedPenaltyCents);
  const heading = findStandardArticle(section)?.title;
  const location = joinDetails([siteName, formatItemNumbers(citation, t)]);
  const tags = [getClassificationTag(citation.classification, t), ...listStatusTags(input, t)];
  const label = [section, penalty, heading, location, ...tags.map((tag) => tag.label)]
    .filter(Boolean)
    .join(', ');
  return { section, penalty, heading, location, tags, label };
}

/** The content of a citation's card. */
export function CitationSummary({
  section,
  penalty,
  heading,
  location,
  tags,
}: CitationSummaryContent): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.summary}>
      <View style={styles.titleRow}>
        <AppText variant="cardTitle" style={styles.shrinking}>
          {section}
        </AppText>
        <AppText variant="cardTitle">{penalty}</AppText>
      </View>
      {heading !== undefined && <AppText variant="secondary">{heading}</AppText>}
      <View style={styles.location}>
        <MapPin size={13} color={palette.textSecondary} style={styles.pin} />
        <AppText variant="secondary" style={styles.shrinking}>
          {location}
        </AppText>
      </View>
      <View style={styles.tags}>
        {tags.slice(0, 2).map((tag) => (
          <Tag key={tag.label} {...tag} />
        ))}
      </View>
      {tags.length > 2 && (
        <View style={[styles.tags, styles.statusTags]}>
          {tags.slice(2).map((tag) => (
            <Tag key={tag.label} {...tag} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { padding: spacing.lg, paddingVertical: 14 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  shrinking: { flexShrink: 1 },
  location: { flexDirection: 'row', gap: spacing.xs, marginTop: 6 },
  pin: { marginTop: 3, flexShrink: 0 },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginTop: 10,
  },
  statusTags: { justifyContent: 'flex-start', marginTop: spacing.sm },
});
