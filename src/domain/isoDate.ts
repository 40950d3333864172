/** A calendar date as `YYYY-MM-DD`, without a time zone. String order equals date order. */
export type IsoDate = string;

/** An instant in ISO 8601 UTC form, as returned by `Date.prototype.toISOString`. */
export type IsoDateTime = string;

export const MILLISECONDS_PER_DAY = 86_400_000;

function joinDateParts(year: number, month: number, day: number): IsoDate {
  return `${year}-${month < 10 ? '0' : ''}${month}-${day < 10 ? '0' : ''}${day}`;
}

/** Returns the number of days from 1970-01-01 to `date`. */
export function toDayNumber(date: IsoDate): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

export function fromDayNumber(dayNumber: number): IsoDate {
  const instant = new Date(dayNumber * MILLISECONDS_PER_DAY);
  return joinDateParts(instant.getUTCFullYear(), instant.getUTCMonth() + 1, instant.getUTCDate());
}

export function addCalendarDays(date: IsoDate, dayCount: number): IsoDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Returns `end` minus `start` in days; negative when `end` is earlier. */
export function countCalendarDays(start: IsoDate, end: IsoDate): number {
  return toDayNumber(end) - toDayNumber(start);
}

/** Returns the calendar date of `instant` in the device's time zone. */
export function toLocalIsoDate(instant: Date): IsoDate {
  return joinDateParts(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());
}

/** Returns `hour`:00 local time on `date`. The default, noon, exists on every daylight saving transition day. */
export function toLocalInstant(date: IsoDate, hour = 12): Date {
  return new Date(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, Number(date.slice(8, 10)), hour);
}

/** Comparator for ISO dates and ISO instants, earliest first. */
export function compareDates(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
