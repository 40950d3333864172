import { buildAbatement, buildCitationRecord, buildRecords } from '../../dev/builders';
import { createGroupClassifier, findNextAbatementDate, groupAbatements } from './abatementGroups';
import type { Abatement } from './model';
import type { AbatementWithRecord } from './records';

const TODAY = '2025-07-09';

/** Puts each abatement on a citation of its own. */
function buildGroups(abatements: Partial<Abatement>[]) {
  return groupAbatements(buildRecords(abatements.map((item) => buildCitationRecord({}, [item]))), TODAY);
}

function listActions(items: AbatementWithRecord[]) {
  return items.map(({ abatement }) => abatement.action);
}

test.each<[Partial<Abatement>, string]>([
  [{ dueOn: '2025-07-08' }, 'overdue'],
  [{ dueOn: '2025-07-09' }, 'due_soon'],
  [{ dueOn: '2025-07-16' }, 'due_soon'],
  [{ dueOn: '2025-07-17' }, 'open'],
  [{ dueOn: null }, 'open'],
  [{ dueOn: '2025-07-08', isSuspended: true }, 'open'],
  [{ dueOn: '2025-07-10', isSuspended: true }, 'open'],
  [{ dueOn: '2025-07-08', completedOn: '2025-07-09' }, 'done'],
  [{ completedOn: '2025-07-01', reinspection: 'failed' }, 'done'],
])('classifies %j as %s', (overrides, expected) => {
  expect(createGroupClassifier(TODAY)(buildAbatement(overrides))).toBe(expected);
});

test('sorts open items by due date, with undated items last', () => {
  const { open } = buildGroups([
    { action: 'undated', dueOn: null },
    { action: 'later', dueOn: '2025-09-01' },
    { action: 'earlier', dueOn: '2025-08-01' },
  ]);

  expect(listActions(open)).toEqual(['earlier', 'later', 'undated']);
});

test('sorts done items by latest completion', () => {
  const { done } = buildGroups([
    { action: 'earlier', completedOn: '2025-07-01' },
    { action: 'later', completedOn: '2025-07-08' },
  ]);

  expect(listActions(done)).toEqual(['later', 'earlier']);
});

test('the next date ignores overdue, suspended and done items', () => {
  const groups = buildGroups([
    { dueOn: '2025-07-08' },
    { dueOn: '2025-07-10', isSuspended: true },
    { dueOn: '2025-07-11', completedOn: '2025-07-09' },
    { dueOn: '2025-08-04' },
  ]);

  expect(findNextAbatementDate(groups)).toBe('2025-08-04');
});
