import type { TFunction } from 'i18next';

import { FEDERAL, getContestRule, getContestStartDate } from './contestDeadline';
import { type IsoDate, toDayNumber } from './isoDate';
import type { Citation, ContestStatus } from './model';
import { countDaysRemaining, type DayUnit, isCountedDay } from './workingDays';

export type Urgency = 'normal' | 'soon' | 'critical' | 'inactive';

export interface Countdown {
  phase: 'counting' | 'due_today' | 'closed' | 'possibly_closed';
  remainingDayCount: number;
  totalDayCount: number;
  unit: DayUnit;
  urgency: Urgency;
}

const SOON_DAY_COUNT = 5;
const CRITICAL_DAY_COUNT = 2;

/** Returns whether the deadline of `citation` is a state plan's earliest possible date. */
export function isDeadlineEstimated(citation: Citation): boolean {
  return citation.issuingAuthority !== FEDERAL && citation.contestDeadlineOverride === null;
}

/** Returns whether `status` is a final decision, which ends the countdown's urgency and its reminders. */
export function isFinalContestStatus(status: ContestStatus): boolean {
  return status === 'filed' || status === 'not_contesting';
}

/** Returns whether the user still has to act on the contest deadline, regardless of the date. */
export function isContestPending({ contestStatus, outcome }: Citation): boolean {
  return !isFinalContestStatus(contestStatus) && outcome !== 'withdrawn';
}

export function isDeadlineOpen(citation: Citation, today: IsoDate): boolean {
  return isContestPending(citation) && citation.contestDeadline >= today;
}

/** Returns the rule's unit, or calendar days when an override falls on a day that the rule does not count. */
export function getDeadlineUnit(citation: Citation): DayUnit {
  const { unit } = getContestRule(citation.issuingAuthority);
  return isCountedDay(toDayNumber(citation.contestDeadline), unit) ? unit : 'calendar_days';
}

export function getUrgency(remainingDayCount: number): Urgency {
  if (remainingDayCount <= CRITICAL_DAY_COUNT) return 'critical';
  return remainingDayCount <= SOON_DAY_COUNT ? 'soon' : 'normal';
}

function getPhase(citation: Citation, today: IsoDate): Countdown['phase'] {
  if (today < citation.contestDeadline) return 'counting';
  if (today === citation.contestDeadline) return 'due_today';
  return isDeadlineEstimated(citation) ? 'possibly_closed' : 'closed';
}

export function getCountdown(citation: Citation, today: IsoDate): Countdown {
  const unit = getDeadlineUnit(citation);
  const remainingDayCount = countDaysRemaining(today, citation.contestDeadline, unit);
  return {
    phase: getPhase(citation, today),
    remainingDayCount,
    totalDayCount: countDaysRemaining(getContestStartDate(citation), citation.contestDeadline, unit),
    unit,
    urgency: isDeadlineOpen(citation, today) ? getUrgency(remainingDayCount) : 'inactive',
  };
}

export function formatCountdown({ phase, remainingDayCount, unit }: Countdown, t: TFunction): string {
  if (phase !== 'counting') return t(`countdown.${phase}`);
  return t(unit === 'calendar_days' ? 'countdown.daysLeft' : 'countdown.workingDaysLeft', {
    count: remainingDayCount,
  });
}

/** Returns the text for a date that is `dayCount` calendar days away; a negative count is in the past. */
export function formatDayCount(dayCount: number, t: TFunction): string {
  if (dayCount === 0) return t('countdown.due_today');
  return t(dayCount < 0 ? 'countdown.daysLate' : 'countdown.daysLeft', { count: Math.abs(dayCount) });
}
