import type { TFunction } from 'i18next';

export type LeadKind = 'contest' | 'abatement';

export const LEAD_SETTING_KEYS = { contest: 'contestLeadDays', abatement: 'abatementLeadDays' } as const;

export const LEAD_DAY_CHOICES: Record<LeadKind, readonly number[]> = {
  contest: [10, 7, 5, 3, 2, 1, 0],
  abatement: [14, 7, 5, 3, 2, 1, 0],
};

/** Returns "3 days before", or "On the day" for 0. */
export function formatLead(kind: LeadKind, dayCount: number, t: TFunction): string {
  if (dayCount === 0) return t('settings.leadTimes.onTheDay');
  return t(`settings.leadTimes.${kind}.lead`, { count: dayCount, days: dayCount });
}

/** Returns "5, 2 and 1 working days before". An empty `leadDays` still gives a reminder on the day. */
export function formatLeadSummary(kind: LeadKind, leadDays: readonly number[], t: TFunction): string {
  const dayCounts = leadDays.filter((dayCount) => dayCount > 0).sort((left, right) => right - left);
  const last = dayCounts.at(-1);
  if (last === undefined) return t('settings.leadTimes.onTheDayOnly');
  const first = dayCounts.slice(0, -1).join(t('settings.leadTimes.separator'));
  const days = first === '' ? last : t('settings.leadTimes.pair', { first, last });
  const leads = t(`settings.leadTimes.${kind}.lead`, { count: Math.max(...dayCounts), days });
  return leadDays.includes(0) ? t('settings.leadTimes.withOnTheDay', { leads }) : leads;
}
