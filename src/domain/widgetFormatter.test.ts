import type { TFunction } from 'i18next';

import { buildCitationRecord } from '../../dev/builders';
import { t } from '../i18n';
import { getCountdown } from './countdown';
import { addCalendarDays } from './isoDate';
import type { Citation } from './model';
import { createWidgetFormatter } from './widgetFormatter';

const START_DATE = '2025-06-28';

test.each<[string, Partial<Citation>]>([
  ['working days across a holiday', { receivedOn: '2025-06-30' }],
  ['a state plan', { receivedOn: '2025-06-30', issuingAuthority: 'MN' }],
  ['an override on a weekend', { contestDeadlineOverride: '2025-08-02' }],
  ['an override in the next year', { contestDeadlineOverride: '2026-01-20' }],
])('getOpenCountdown equals getCountdown on every day for %s', (_, overrides) => {
  const { citation } = buildCitationRecord(overrides);
  const { getOpenCountdown } = createWidgetFormatter(START_DATE, t);

  for (let day = START_DATE; day <= citation.contestDeadline; day = addCalendarDays(day, 1)) {
    expect(getOpenCountdown(citation, day)).toEqual(getCountdown(citation, day));
  }
});

test('a date loses its year once that year begins', () => {
  const { formatWeekdayDate } = createWidgetFormatter(START_DATE, t);

  expect(formatWeekdayDate('2026-01-20', '2025-12-31')).toBe('Tue, Jan 20, 2026');
  expect(formatWeekdayDate('2026-01-20', '2026-01-01')).toBe('Tue, Jan 20');
});

test('translates each distinct key and count once', () => {
  const translate = jest.fn(() => 'text');
  const formatter = createWidgetFormatter(START_DATE, translate as unknown as TFunction);

  for (const count of [1, 2, 1, 2]) formatter.t('countdown.daysLeft', { count });

  expect(translate).toHaveBeenCalledTimes(2);
});
