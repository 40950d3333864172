import { buildCaseEvent, buildCitationRecord, buildRecords } from '../../dev/builders';
import { t } from '../i18n';
import type { DueDateKind } from './dueDates';
import { toLocalInstant } from './isoDate';
import { DEFAULT_SETTINGS } from './model';
import { EMPTY_RECORDS, type Records } from './records';
import { findReminderDestination } from './reminderDestination';
import { parseReminderId } from './reminderId';
import { buildReminderSchedule } from './reminderSchedule';

function getReminderKey(records: Records, kind: DueDateKind) {
  const now = toLocalInstant('2025-07-09');
  return buildReminderSchedule({ records, settings: DEFAULT_SETTINGS, now }, t)
    .map(({ id }) => parseReminderId(id)!)
    .find((key) => key.kind === kind)!;
}

function findDestination(records: Records, kind: DueDateKind) {
  return findReminderDestination(records, getReminderKey(records, kind));
}

test('returns the citation for the contest deadline of one item', () => {
  const item = buildCitationRecord();

  expect(findDestination(buildRecords([item]), 'contest')).toEqual({
    type: 'citation',
    id: item.citation.id,
  });
});

test('returns the inspection for a deadline that several items share', () => {
  const first = buildCitationRecord();
  const records = buildRecords([first, buildCitationRecord({ itemNo: '2' })]);

  expect(findDestination(records, 'contest')).toEqual({ type: 'inspection', id: first.citation.id });
});

test.each(['abatement', 'certification'] as const)('returns the abatement for its %s date', (kind) => {
  const item = buildCitationRecord({}, [{}]);

  expect(findDestination(buildRecords([item]), kind)).toEqual({
    type: 'abatement',
    id: item.abatements[0]!.id,
  });
});

test('returns the citation for two of its abatements that are due together', () => {
  const item = buildCitationRecord({}, [{}, {}]);

  expect(findDestination(buildRecords([item]), 'abatement')).toEqual({
    type: 'citation',
    id: item.citation.id,
  });
});

test('returns the case event for a hearing', () => {
  const item = buildCitationRecord();
  const hearing = buildCaseEvent([item], { type: 'hearing', eventOn: '2025-09-10' });

  expect(findDestination(buildRecords([item], { caseEvents: [hearing] }), 'hearing')).toEqual({
    type: 'case_event',
    id: hearing.id,
  });
});

test.each(['contest', 'abatement', 'hearing'] as const)('returns null for a deleted %s target', (kind) => {
  const item = buildCitationRecord({}, [{}]);
  const caseEvents = [buildCaseEvent([item], { type: 'hearing', eventOn: '2025-09-10' })];
  const key = getReminderKey(buildRecords([item], { caseEvents }), kind);

  expect(findReminderDestination(EMPTY_RECORDS, key)).toBeNull();
});
