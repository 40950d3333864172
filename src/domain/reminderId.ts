import type { DueDateKind } from './dueDates';
import type { IsoDate } from './isoDate';
import type { Reminder } from './model';

/**
 * The fields of a notification id. They identify the record to open on a tap, and they suffice to schedule the
 * reminder again when its record is unreadable.
 */
export interface ReminderKey {
  kind: DueDateKind;
  citationId: string;
  targetId: string;
  dueOn: IsoDate;
  fireOn: IsoDate;
}

export const REMINDER_TARGET_TYPES: Record<DueDateKind, Reminder['targetType']> = {
  contest: 'contest',
  abatement: 'abatement',
  certification: 'certification',
  answer: 'case_event',
  informal_conference: 'case_event',
  hearing: 'case_event',
};

function isDueDateKind(text: string): text is DueDateKind {
  return Object.keys(REMINDER_TARGET_TYPES).includes(text);
}

export function formatReminderId({ kind, citationId, targetId, dueOn, fireOn }: ReminderKey): string {
  return [kind, citationId, targetId, dueOn, fireOn].join('.');
}

/** Returns null when `notificationId` was not produced by `formatReminderId`. */
export function parseReminderId(notificationId: string): ReminderKey | null {
  const [kind, citationId, targetId, dueOn, fireOn] = notificationId.split('.');
  if (!kind || !isDueDateKind(kind) || !citationId || !targetId || !dueOn || !fireOn) return null;
  return { kind, citationId, targetId, dueOn, fireOn };
}
