import { parseTrialDays } from './products';

test.each([
  ['P7D', 7],
  ['P1W', 7],
  ['P2W', 14],
  ['P1M', null],
  ['', null],
])('parses the period %j as %j days', (period, expectedDays) => {
  expect(parseTrialDays(period)).toBe(expectedDays);
});
