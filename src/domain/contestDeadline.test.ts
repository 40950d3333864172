import { allForYear } from '@18f/us-federal-holidays';

import { computeContestDeadline } from './contestDeadline';
import { MAX_YEAR, MIN_YEAR } from './holidays';
import { STATE_PLANS } from './statePlans';

function computeDeadline(receivedOn: string, issuingAuthority = 'federal', issuedOn = receivedOn) {
  return computeContestDeadline({ issuedOn, receivedOn, issuingAuthority });
}

function getNextDate(date: string) {
  const next = new Date(`${date}T00:00:00Z`);
  next.setUTCDate(next.getUTCDate() + 1);
  return next.toISOString().slice(0, 10);
}

function listIndependentHolidays() {
  const dates = new Set<string>();
  for (let year = MIN_YEAR; year <= MAX_YEAR + 1; year += 1) {
    for (const { name, dateString } of allForYear(year)) {
      // The library lists Juneteenth for the years before it became a holiday.
      if (name.includes('Juneteenth') && year < 2021) continue;
      dates.add(dateString.replace(/-(\d)(?!\d)/g, '-0$1'));
    }
  }
  return dates;
}

describe('federal citation', () => {
  test.each([
    ['2025-06-30', '2025-07-22'],
    ['2025-07-07', '2025-07-28'],
    ['2026-12-18', '2027-01-12'],
    ['2027-01-09', '2027-02-01'],
    ['2027-06-14', '2027-07-07'],
    ['2027-12-17', '2028-01-11'],
  ])('received %s is due %s', (receivedOn, expectedDeadline) => {
    expect(computeDeadline(receivedOn)).toBe(expectedDeadline);
  });

  test('agrees with an independent holiday source for every receipt date in range', () => {
    const holidays = listIndependentHolidays();
    const workingDates: string[] = [];
    const receiptDates: [string, number][] = [];
    for (let date = `${MIN_YEAR}-01-01`; date < `${MAX_YEAR + 1}-03-01`; date = getNextDate(date)) {
      const isWeekend = [0, 6].includes(new Date(`${date}T00:00:00Z`).getUTCDay());
      if (!isWeekend && !holidays.has(date)) workingDates.push(date);
      if (date <= `${MAX_YEAR}-12-31`) receiptDates.push([date, workingDates.length]);
    }

    const mismatches = receiptDates.filter(
      ([date, nextIndex]) => computeDeadline(date) !== workingDates[nextIndex + 14],
    );

    expect(receiptDates).toHaveLength(18_628);
    expect(mismatches).toEqual([]);
  });

  test.each(['2009-12-31', '2061-01-01'])(
    'throws for receivedOn %s outside the holiday range',
    (receivedOn) => {
      expect(() => computeDeadline(receivedOn)).toThrow(RangeError);
    },
  );
});

describe('state-issued citation, issued 2025-06-26 and received 2025-06-30', () => {
  const weekdayStates = 'AK AZ CA CT IL IN IA KY ME MD MI NV NM NC PR VI VA WA WY'.split(' ');
  const cases = [
    ...weekdayStates.map((stateCode) => [stateCode, '2025-07-21']),
    ['HI', '2025-07-20'],
    ['MN', '2025-07-20'],
    ['TN', '2025-07-20'],
    ['OR', '2025-07-30'],
    ['SC', '2025-07-30'],
    ['UT', '2025-07-30'],
    ['MA', '2025-07-10'],
    ['NJ', '2025-07-17'],
    ['NY', '2025-08-25'],
    ['VT', '2025-07-16'],
  ];

  test.each(cases)('%s is due %s', (stateCode, expectedDeadline) => {
    expect(computeDeadline('2025-06-30', stateCode, '2025-06-26')).toBe(expectedDeadline);
  });

  test('the cases cover every plan', () => {
    expect(cases.map(([stateCode]) => stateCode).sort()).toEqual(
      STATE_PLANS.map(({ stateCode }) => stateCode).sort(),
    );
  });

  test('throws for a state without a plan', () => {
    expect(() => computeDeadline('2025-06-30', 'TX')).toThrow(RangeError);
  });
});
