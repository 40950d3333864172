import { buildDeadlineCalendar } from './deadlineCalendar';

function buildCalendar(receivedOn: string, issuingAuthority = 'federal') {
  return buildDeadlineCalendar({ issuedOn: receivedOn, receivedOn, issuingAuthority });
}

test.each([
  ['federal', 15],
  ['CA', 15],
  ['MN', 20],
])('marks each counted day of a %s citation', (issuingAuthority, expectedCount) => {
  const days = buildCalendar('2025-06-30', issuingAuthority).weeks.flat();

  expect(days.filter(({ role }) => role === 'counted' || role === 'deadline')).toHaveLength(expectedCount);
});

test('names the skipped holidays', () => {
  expect(buildCalendar('2026-12-18').skippedHolidays.map(({ name }) => name)).toEqual([
    'Christmas Day',
    "New Year's Day",
  ]);
});

test('starts on the next Monday after a weekend receipt', () => {
  expect(buildCalendar('2027-01-09').weeks[0]?.[0]).toEqual({ date: '2027-01-11', role: 'counted' });
});
