import { format } from 'date-fns/format';

import { type IsoDate, toLocalInstant } from './isoDate';

function isSameYear(left: IsoDate, right: IsoDate): boolean {
  return left.slice(0, 4) === right.slice(0, 4);
}

/** Returns "Jul 22, 2025". */
export function formatMediumDate(date: IsoDate): string {
  return format(toLocalInstant(date), 'MMM d, yyyy');
}

/** Returns "July 22, 2025". */
export function formatLongDate(date: IsoDate): string {
  return format(toLocalInstant(date), 'MMMM d, yyyy');
}

/** Returns "Tue, Jul 22, 2025". */
export function formatFullDate(date: IsoDate): string {
  return format(toLocalInstant(date), 'EEE, MMM d, yyyy');
}

/** Returns "Jul 22", with the year appended when it differs from the year of `today`. */
export function formatShortDate(date: IsoDate, today: IsoDate): string {
  return isSameYear(date, today) ? format(toLocalInstant(date), 'MMM d') : formatMediumDate(date);
}

/** Returns "Tue, Jul 22", with the year appended when it differs from the year of `today`. */
export function formatWeekdayDate(date: IsoDate, today: IsoDate): string {
  return isSameYear(date, today) ? format(toLocalInstant(date), 'EEE, MMM d') : formatFullDate(date);
}
