import holidayData from '../../assets/data/holidays.json';
import { type IsoDate, toDayNumber } from './isoDate';

export interface Holiday {
  date: IsoDate;
  name: string;
}

/** The range of supported input dates. The holiday list extends one month past it to cover the last deadline. */
export const MIN_YEAR = 2010;
export const MAX_YEAR = 2060;

const holidaysByDayNumber = new Map<number, Holiday>(
  holidayData.map((holiday) => [toDayNumber(holiday.date), holiday]),
);

/** Returns the federal holiday observed on `dayNumber`, if any. */
export function findHoliday(dayNumber: number): Holiday | undefined {
  return holidaysByDayNumber.get(dayNumber);
}

export function isInHolidayRange(date: IsoDate): boolean {
  const year = Number(date.slice(0, 4));
  return year >= MIN_YEAR && year <= MAX_YEAR;
}
