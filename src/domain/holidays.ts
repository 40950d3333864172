import holidayData from '../../assets/data/holidays.json';
import type { IsoDate } from './isoDate';

export interface Holiday {
  date: IsoDate;
  name: string;
}

/** The range of supported input dates. The holiday list extends one month past it to cover the last deadline. */
export const MIN_YEAR = 2010;
export const MAX_YEAR = 2060;

/** The federal holidays on their observed dates, in date order. */
export const HOLIDAYS: readonly Holiday[] = holidayData;

export function isInHolidayRange(date: IsoDate): boolean {
  const year = Number(date.slice(0, 4));
  return year >= MIN_YEAR && year <= MAX_YEAR;
}
