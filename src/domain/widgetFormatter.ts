import type { TFunction } from 'i18next';

import { type Countdown, getCountdown, getUrgency } from './countdown';
import { formatShortDate, formatWeekdayDate } from './dateFormat';
import type { IsoDate } from './isoDate';
import { memoize, memoizeTranslation } from './memoize';
import type { Citation } from './model';
import { countDaysRemaining } from './workingDays';

/** Memoized forms of the slow functions that the days of a snapshot call with mostly the same arguments. */
export interface WidgetFormatter {
  t: TFunction;
  formatShortDate: typeof formatShortDate;
  formatWeekdayDate: typeof formatWeekdayDate;
  /** Equals `getCountdown` for a pending contest, from the formatter's `startDate` to the deadline. */
  getOpenCountdown: typeof getCountdown;
}

/** A formatted date depends on `today` only through its year. */
function getDateKey(date: IsoDate, today: IsoDate): string {
  return `${date} ${today.slice(0, 4)}`;
}

/** Returns a formatter for one snapshot whose first day is `startDate`. Its caches are never invalidated. */
export function createWidgetFormatter(startDate: IsoDate, t: TFunction): WidgetFormatter {
  const getInitialCountdown = memoize(
    (citation: Citation) => getCountdown(citation, startDate),
    (citation) => citation.id,
  );

  // Counting the days since `startDate` keeps the cost independent of how far off the deadline is.
  function getOpenCountdown(citation: Citation, today: IsoDate): Countdown {
    const initial = getInitialCountdown(citation);
    const remainingDayCount = initial.remainingDayCount - countDaysRemaining(startDate, today, initial.unit);
    return {
      ...initial,
      phase: today === citation.contestDeadline ? 'due_today' : 'counting',
      remainingDayCount,
      urgency: getUrgency(remainingDayCount),
    };
  }

  return {
    t: memoizeTranslation(t),
    formatShortDate: memoize(formatShortDate, getDateKey),
    formatWeekdayDate: memoize(formatWeekdayDate, getDateKey),
    getOpenCountdown,
  };
}
