import { listDueDates } from './dueDates';
import { getInspectionKey } from './inspection';
import type { Citation } from './model';
import { findAbatement, findCaseEvent, type Records } from './records';
import { REMINDER_TARGET_TYPES, type ReminderKey } from './reminderId';

export interface ReminderDestination {
  type: 'inspection' | 'citation' | 'abatement' | 'case_event';
  /** For an inspection, the id of one of its citations. */
  id: string;
}

/** Returns the citation id of each due date that shares the notification of `key`. */
function listCoveredCitationIds(records: Records, key: ReminderKey, citation: Citation): string[] {
  const inspectionKey = getInspectionKey(citation);
  return listDueDates(records)
    .filter(({ kind, date }) => kind === key.kind && date === key.dueOn)
    .filter((dueDate) => getInspectionKey(dueDate.citation) === inspectionKey)
    .map((dueDate) => dueDate.citation.id);
}

/** Returns the narrowest record that shows everything the reminder is about, or null when it was deleted. */
export function findReminderDestination(records: Records, key: ReminderKey): ReminderDestination | null {
  const { kind, targetId } = key;
  if (REMINDER_TARGET_TYPES[kind] === 'case_event') {
    return findCaseEvent(records, targetId) === undefined ? null : { type: 'case_event', id: targetId };
  }
  const record =
    kind === 'contest' ? records.citationRecords.get(targetId) : findAbatement(records, targetId)?.record;
  if (record === undefined) return null;
  const citationIds = listCoveredCitationIds(records, key, record.citation);
  if (new Set(citationIds).size > 1) return { type: 'inspection', id: record.citation.id };
  if (kind === 'contest' || citationIds.length > 1) return { type: 'citation', id: record.citation.id };
  return { type: 'abatement', id: targetId };
}
