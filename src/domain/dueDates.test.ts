import { buildCaseEvent, buildCitationRecord, buildRecords } from '../../dev/builders';
import { findNextDueDate, findPastDueDate, listDueDates } from './dueDates';
import type { CaseEvent, CitationRecord } from './model';

function listDates(item: CitationRecord, events: Partial<CaseEvent>[] = []) {
  return listDueDates(
    buildRecords([item], { caseEvents: events.map((event) => buildCaseEvent([item], event)) }),
  );
}

const COMPLAINT = { type: 'complaint_served', eventOn: '2025-08-01' } as const;

test('an answer is due 21 days after a federal complaint', () => {
  expect(listDates(buildCitationRecord({ contestStatus: 'filed' }), [COMPLAINT])).toMatchObject([
    { kind: 'answer', date: '2025-08-22' },
  ]);
});

test('no answer is due once it is sent', () => {
  const answer = { type: 'answer_sent', eventOn: '2025-08-05' } as const;

  expect(listDates(buildCitationRecord({ contestStatus: 'filed' }), [COMPLAINT, answer])).toEqual([]);
});

test('no answer date is computed for a state-issued citation', () => {
  expect(
    listDates(buildCitationRecord({ contestStatus: 'filed', issuingAuthority: 'CA' }), [COMPLAINT]),
  ).toEqual([]);
});

test('a withdrawn item has no dates', () => {
  expect(listDates(buildCitationRecord({ outcome: 'withdrawn' }, [{}]), [{ type: 'hearing' }])).toEqual([]);
});

test('an open contest deadline is the next date even when another date is nearer', () => {
  const dueDates = listDates(buildCitationRecord({}, [{ dueOn: '2025-07-10' }]));

  expect(findNextDueDate(dueDates, '2025-07-09')).toMatchObject({ kind: 'contest', date: '2025-07-22' });
});

test('after the contest window the next date is the nearest of any kind', () => {
  const dueDates = listDates(buildCitationRecord({}, [{ dueOn: '2025-07-14', completedOn: '2025-07-10' }]));

  expect(findNextDueDate(dueDates, '2025-07-23')).toMatchObject({
    kind: 'certification',
    date: '2025-07-24',
  });
});

test('a closed contest window is not past due', () => {
  expect(findPastDueDate(listDates(buildCitationRecord()), '2025-08-01')).toBeUndefined();
});
