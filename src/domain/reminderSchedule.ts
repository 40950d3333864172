import type { TFunction } from 'i18next';

import { getDeadlineUnit } from './countdown';
import { type DueDate, listDueDates } from './dueDates';
import { compareItems, getInspectionKey } from './inspection';
import {
  addCalendarDays,
  compareDates,
  type IsoDate,
  type IsoDateTime,
  toLocalInstant,
  toLocalIsoDate,
} from './isoDate';
import { memoizeTranslation } from './memoize';
import type { Reminder, Settings } from './model';
import type { Records } from './records';
import { formatReminderId, REMINDER_TARGET_TYPES, type ReminderKey } from './reminderId';
import { type DueDateGroup, formatReminderBody, formatReminderTitle } from './reminderText';
import { addCountedDays, type DayUnit } from './workingDays';

const REMINDER_HOUR = 9;

/** iOS keeps 64 pending notifications. One more than this count is scheduled on overflow. */
export const MAX_REMINDER_COUNT = 60;

type ReminderSettings = Pick<Settings, 'contestLeadDays' | 'abatementLeadDays' | 'lockEnabled'>;

export interface ScheduleInput {
  records: Records;
  settings: ReminderSettings;
  now: Date;
  /** Reminders to keep although `records` lacks their target, because it is unreadable. */
  retainedKeys?: readonly ReminderKey[];
}

export interface ScheduledReminder extends Pick<Reminder, 'targetType' | 'targetId'> {
  /** The notification id. Equal input gives an equal id. */
  id: string;
  fireAt: IsoDateTime;
  title: string;
  body: string;
}

interface Occurrence extends ReminderKey {
  /** Null for a retained reminder. */
  group: DueDateGroup | null;
}

function getEarliestFireDate(now: Date): IsoDate {
  const today = toLocalIsoDate(now);
  return now.getHours() < REMINDER_HOUR ? today : addCalendarDays(today, 1);
}

function groupDueDates(dueDates: readonly DueDate[], getKey: (dueDate: DueDate) => string): DueDateGroup[] {
  const groupsByKey = new Map<string, DueDateGroup>();
  for (const dueDate of dueDates) {
    const key = getKey(dueDate);
    const group = groupsByKey.get(key);
    if (group === undefined) groupsByKey.set(key, [dueDate]);
    else group.push(dueDate);
  }
  return [...groupsByKey.values()];
}

function getLeadUnit({ kind, citation }: DueDate): DayUnit {
  return kind === 'contest' ? getDeadlineUnit(citation) : 'calendar_days';
}

/** Due dates with an equal key have the same fire dates. */
function getFireDatesKey(dueDate: DueDate): string {
  return `${dueDate.kind}|${dueDate.date}|${getLeadUnit(dueDate)}`;
}

/** Due dates with an equal key share a notification. */
function getNotificationKey({ kind, date, citation }: DueDate): string {
  return `${kind}|${date}|${getInspectionKey(citation)}`;
}

/**
 * Returns the lead dates from `earliestFireOn` on, or the due date itself when none remains. The result depends on
 * no history, so an upcoming date has a pending reminder however late it was entered or its leads were changed.
 */
function listFireDates(dueDate: DueDate, settings: ReminderSettings, earliestFireOn: IsoDate): IsoDate[] {
  const leadDays = dueDate.kind === 'contest' ? settings.contestLeadDays : settings.abatementLeadDays;
  const unit = getLeadUnit(dueDate);
  const fireDates = leadDays
    .map((dayCount) => addCountedDays(dueDate.date, -dayCount, unit))
    .filter((fireOn) => fireOn >= earliestFireOn);
  return fireDates.length > 0 ? fireDates : [dueDate.date];
}

/** Returns the due dates to remind of on each day from `earliestFireOn` on. */
function indexByFireDate(
  { records, settings }: ScheduleInput,
  earliestFireOn: IsoDate,
): Map<IsoDate, DueDate[]> {
  const upcomingDueDates = listDueDates(records).filter(({ date }) => date >= earliestFireOn);
  const dueDatesByFireOn = new Map<IsoDate, DueDate[]>();
  for (const group of groupDueDates(upcomingDueDates, getFireDatesKey)) {
    for (const fireOn of listFireDates(group[0], settings, earliestFireOn)) {
      dueDatesByFireOn.set(fireOn, (dueDatesByFireOn.get(fireOn) ?? []).concat(group));
    }
  }
  return dueDatesByFireOn;
}

function toOccurrence(group: DueDateGroup, fireOn: IsoDate): Occurrence {
  group.sort((left, right) => compareItems(left.citation, right.citation));
  const [{ kind, citation, targetId, date }] = group;
  return { kind, citationId: citation.id, targetId, dueOn: date, fireOn, group };
}

/** Within one day contest deadlines come first, so that the limit excludes them last. */
function compareOccurrences(left: Occurrence, right: Occurrence): number {
  return (
    compareDates(left.fireOn, right.fireOn) ||
    Number(right.kind === 'contest') - Number(left.kind === 'contest') ||
    compareDates(left.dueOn, right.dueOn)
  );
}

/** Returns the earliest occurrences in order. It skips the days after the one that exceeds `MAX_REMINDER_COUNT`. */
function listOccurrences(input: ScheduleInput): Occurrence[] {
  const earliestFireOn = getEarliestFireDate(input.now);
  const dueDatesByFireOn = indexByFireDate(input, earliestFireOn);
  const occurrences: Occurrence[] = [];
  for (const fireOn of [...dueDatesByFireOn.keys()].sort()) {
    if (occurrences.length > MAX_REMINDER_COUNT) break;
    const groups = groupDueDates(dueDatesByFireOn.get(fireOn) ?? [], getNotificationKey);
    occurrences.push(...groups.map((group) => toOccurrence(group, fireOn)));
  }
  const retainedOccurrences = (input.retainedKeys ?? [])
    .filter(({ fireOn }) => fireOn >= earliestFireOn)
    .map((key) => ({ ...key, group: null }));
  return [...retainedOccurrences, ...occurrences].sort(compareOccurrences);
}

function buildReminder(occurrence: Occurrence, input: ScheduleInput, t: TFunction): ScheduledReminder {
  const { kind, targetId, fireOn, group } = occurrence;
  const textContext = { records: input.records, lockEnabled: input.settings.lockEnabled };
  return {
    id: formatReminderId(occurrence),
    targetType: REMINDER_TARGET_TYPES[kind],
    targetId,
    fireAt: toLocalInstant(fireOn, REMINDER_HOUR).toISOString(),
    title: formatReminderTitle(occurrence, t),
    body:
      group === null
        ? t('reminders.notification.openForDetails')
        : formatReminderBody(group, fireOn, textContext, t),
  };
}

function toOverflowReminder(reminder: ScheduledReminder, t: TFunction): ScheduledReminder {
  return {
    ...reminder,
    title: t('reminders.notification.overflowTitle'),
    body: t('reminders.notification.overflowBody', { title: reminder.title }),
  };
}

/**
 * Returns the notifications that should be pending at `input.now`, earliest first. When there are more than
 * `MAX_REMINDER_COUNT`, the next one asks the user to open the app and the rest are omitted.
 */
export function buildReminderSchedule(input: ScheduleInput, t: TFunction): ScheduledReminder[] {
  const memoizedT = memoizeTranslation(t);
  return listOccurrences(input)
    .slice(0, MAX_REMINDER_COUNT + 1)
    .map((occurrence) => buildReminder(occurrence, input, memoizedT))
    .map((reminder, index) => (index < MAX_REMINDER_COUNT ? reminder : toOverflowReminder(reminder, t)));
}
