import { HOLIDAYS } from './holidays';
import { fromDayNumber, type IsoDate, toDayNumber } from './isoDate';

/**
 * `working_days` excludes weekends and federal holidays. `weekdays` excludes only weekends: state holidays are
 * not bundled, and skipping none gives a date that is never later than the legal one.
 */
export type DayUnit = 'working_days' | 'weekdays' | 'calendar_days';

const UNIX_EPOCH_WEEKDAY_INDEX = 3;
const SATURDAY_INDEX = 5;
const HOLIDAY_DAY_NUMBERS = new Set(HOLIDAYS.map(({ date }) => toDayNumber(date)));

/** Returns 0 for Monday through 6 for Sunday. */
export function getWeekdayIndex(dayNumber: number): number {
  return (dayNumber + UNIX_EPOCH_WEEKDAY_INDEX) % 7;
}

export function isCountedDay(dayNumber: number, unit: DayUnit): boolean {
  if (unit === 'calendar_days') return true;
  if (getWeekdayIndex(dayNumber) >= SATURDAY_INDEX) return false;
  return unit === 'weekdays' || !HOLIDAY_DAY_NUMBERS.has(dayNumber);
}

/** Returns the date `dayCount` counted days after `start`, or before it when `dayCount` is negative. */
export function addCountedDays(start: IsoDate, dayCount: number, unit: DayUnit): IsoDate {
  const step = Math.sign(dayCount);
  let dayNumber = toDayNumber(start);
  let remainingCount = Math.abs(dayCount);
  while (remainingCount > 0) {
    dayNumber += step;
    if (isCountedDay(dayNumber, unit)) remainingCount -= 1;
  }
  return fromDayNumber(dayNumber);
}

/** Counts the days in `unit` strictly after `today`, up to and including `deadline`. */
export function countDaysRemaining(today: IsoDate, deadline: IsoDate, unit: DayUnit): number {
  const lastDayNumber = toDayNumber(deadline);
  let dayCount = 0;
  for (let dayNumber = toDayNumber(today) + 1; dayNumber <= lastDayNumber; dayNumber += 1) {
    if (isCountedDay(dayNumber, unit)) dayCount += 1;
  }
  return dayCount;
}

export function countWorkingDaysRemaining(today: IsoDate, deadline: IsoDate): number {
  return countDaysRemaining(today, deadline, 'working_days');
}
