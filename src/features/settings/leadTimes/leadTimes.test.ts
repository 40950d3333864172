import { t } from '../../../i18n';
import { formatLeadSummary } from './leadTimes';

test.each([
  ['contest', [5, 2, 1], '5, 2 and 1 working days before'],
  ['contest', [1], '1 working day before'],
  ['abatement', [1, 14], '14 and 1 days before'],
  ['abatement', [0, 3], '3 days before, and on the day'],
  ['abatement', [0], 'On the day only'],
  ['abatement', [], 'On the day only'],
] as const)('formats the %s leads %j as "%s"', (kind, leadDays, expected) => {
  expect(formatLeadSummary(kind, leadDays, t)).toBe(expected);
});
