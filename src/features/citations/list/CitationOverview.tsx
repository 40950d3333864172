import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type SummaryFigure, SummaryRow } from '../../../components/SummaryRow';
import { countOverdueAbatements } from '../../../domain/abatement';
import { formatCurrency } from '../../../domain/currency';
import type { IsoDate } from '../../../domain/isoDate';
import { sumPenalties } from '../../../domain/penalties';
import type { Records } from '../../../domain/records';
import { NextDateCard } from './NextDateCard';

/** Covers all sites whatever the filter, so that a filter never hides the nearest deadline. */
export const CitationOverview = memo(function CitationOverview({
  records,
  today,
}: {
  records: Records;
  today: IsoDate;
}): ReactElement {
  const { t } = useTranslation();
  const items = [...records.citationRecords.values()];
  const { proposedCents, finalCents, decidedCount } = sumPenalties(items);
  const overdueCount = countOverdueAbatements(items, today);
  const finalLabel = t(decidedCount === items.length ? 'inspection.finalTotal' : 'citations.list.finalSoFar');
  const figures: SummaryFigure[] = [
    {
      value: items.length.toLocaleString('en-US'),
      label: t('citations.list.count', { count: items.length }),
    },
    { value: formatCurrency(proposedCents), label: t('inspection.proposedTotal') },
    ...(finalCents === null ? [] : [{ value: formatCurrency(finalCents), label: finalLabel }]),
    {
      value: String(overdueCount),
      label: t('citations.list.overdue', { count: overdueCount }),
      isAlert: overdueCount > 0,
    },
  ];
  return (
    <>
      <NextDateCard records={records} today={today} />
      <SummaryRow figures={figures} />
    </>
  );
});
