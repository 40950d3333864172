import {
  computeContestDeadline,
  type DeadlineInput,
  getContestRule,
  getContestStartDate,
} from './contestDeadline';
import { type Holiday, HOLIDAYS } from './holidays';
import { fromDayNumber, type IsoDate, toDayNumber } from './isoDate';
import { getWeekdayIndex, isCountedDay } from './workingDays';

export interface CalendarDay {
  date: IsoDate;
  /** `start` is the day of receipt or issue, which is not counted. */
  role: 'outside' | 'start' | 'counted' | 'holiday' | 'deadline';
}

export interface DeadlineCalendar {
  /** Rows that start on Monday. They omit the weekend unless the rule counts it. */
  weeks: CalendarDay[][];
  skippedHolidays: Holiday[];
}

/** Returns the days from the start of the contest period to its computed deadline. */
export function buildDeadlineCalendar(input: DeadlineInput): DeadlineCalendar {
  const { unit } = getContestRule(input.issuingAuthority);
  const start = toDayNumber(getContestStartDate(input));
  const end = toDayNumber(computeContestDeadline(input));

  function getRole(dayNumber: number): CalendarDay['role'] {
    if (dayNumber < start || dayNumber > end) return 'outside';
    if (dayNumber === start) return 'start';
    if (dayNumber === end) return 'deadline';
    return isCountedDay(dayNumber, unit) ? 'counted' : 'holiday';
  }

  const weeks: CalendarDay[][] = [];
  for (let monday = start - getWeekdayIndex(start); monday <= end; monday += 7) {
    const week = Array.from({ length: unit === 'calendar_days' ? 7 : 5 }, (_, index) => ({
      date: fromDayNumber(monday + index),
      role: getRole(monday + index),
    }));
    if (week.some(({ role }) => role !== 'outside')) weeks.push(week);
  }
  const skippedHolidays = weeks
    .flat()
    .flatMap(({ date, role }) =>
      role === 'holiday' ? HOLIDAYS.filter((holiday) => holiday.date === date) : [],
    );
  return { weeks, skippedHolidays };
}
