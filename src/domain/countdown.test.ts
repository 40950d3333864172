import fc from 'fast-check';

import { buildCitation } from '../../dev/builders';
import { t } from '../i18n';
import { formatCountdown, getCountdown } from './countdown';
import { addCalendarDays, toDayNumber } from './isoDate';
import type { Citation } from './model';
import { countWorkingDaysRemaining, isCountedDay } from './workingDays';

function getText(today: string, overrides: Partial<Citation> = {}) {
  return formatCountdown(getCountdown(buildCitation(overrides), today), t);
}

test.each([
  ['2025-06-30', '15 working days left'],
  ['2025-07-09', '9 working days left'],
  ['2025-07-21', '1 working day left'],
  ['2025-07-22', 'Due today'],
  ['2025-07-23', 'Contest window closed'],
])('on %s a federal citation shows "%s"', (today, expectedText) => {
  expect(getText(today)).toBe(expectedText);
});

test('counts calendar days for a calendar-day plan', () => {
  expect(getText('2025-07-09', { issuingAuthority: 'MN' })).toBe('11 days left');
});

test('says that the window may be closed after an estimated deadline', () => {
  expect(getText('2025-07-21', { issuingAuthority: 'MN' })).toBe('Contest window may be closed');
});

test('says that the window is closed after an override', () => {
  expect(getText('2025-07-22', { issuingAuthority: 'MN', contestDeadlineOverride: '2025-07-21' })).toBe(
    'Contest window closed',
  );
});

test('counts calendar days when the override of a weekday plan is on a weekend', () => {
  expect(getText('2025-07-25', { issuingAuthority: 'CA', contestDeadlineOverride: '2025-07-26' })).toBe(
    '1 day left',
  );
});

test.each([
  ['2025-07-14', 'normal'],
  ['2025-07-15', 'soon'],
  ['2025-07-18', 'critical'],
  ['2025-07-23', 'inactive'],
])('on %s the urgency is %s', (today, expectedUrgency) => {
  expect(getCountdown(buildCitation(), today).urgency).toBe(expectedUrgency);
});

test.each(['filed', 'not_contesting'] as const)('status %s makes the countdown inactive', (contestStatus) => {
  expect(getCountdown(buildCitation({ contestStatus }), '2025-07-21').urgency).toBe('inactive');
});

describe('for any receipt date', () => {
  const PARAMETERS = { seed: 20_250_630, numRuns: 2000 };
  const citations = fc.integer({ min: 0, max: 18_627 }).map((offset) => {
    const receivedOn = addCalendarDays('2010-01-01', offset);
    return buildCitation({ issuedOn: receivedOn, receivedOn });
  });
  const offsets = fc.integer({ min: 0, max: 20 });

  test('the countdown starts at 15', () => {
    const property = fc.property(citations, ({ receivedOn, contestDeadline }) => {
      expect(countWorkingDaysRemaining(receivedOn, contestDeadline)).toBe(15);
    });

    fc.assert(property, PARAMETERS);
  });

  test('the countdown falls by one on each working day and holds on other days', () => {
    const property = fc.property(citations, offsets, ({ receivedOn, contestDeadline }, offset) => {
      const today = addCalendarDays(receivedOn, offset);
      const tomorrow = addCalendarDays(today, 1);
      fc.pre(tomorrow <= contestDeadline);

      const decrease =
        countWorkingDaysRemaining(today, contestDeadline) -
        countWorkingDaysRemaining(tomorrow, contestDeadline);

      expect(decrease).toBe(isCountedDay(toDayNumber(tomorrow), 'working_days') ? 1 : 0);
    });

    fc.assert(property, PARAMETERS);
  });

  test('the countdown is zero exactly from the deadline on', () => {
    const property = fc.property(citations, offsets, ({ contestDeadline }, offset) => {
      const today = addCalendarDays(contestDeadline, offset - 10);

      expect(countWorkingDaysRemaining(today, contestDeadline) === 0).toBe(today >= contestDeadline);
    });

    fc.assert(property, PARAMETERS);
  });
});
