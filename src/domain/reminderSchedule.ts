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

function groupDueDates(dueDates: readonly DueDate[]): DueDateGroup[] {
  const groupsByKey = new Map<string, DueDateGroup>();
  for (const dueDate of dueDates) {
    const key = `${dueDate.kind}|${dueDate.date}|${getInspectionKey(dueDate.citation)}`;
    const group = groupsByKey.get(key);
    if (group === undefined) groupsByKey.set(key, [dueDate]);
    else group.push(dueDate);
  }
  const groups = [...groupsByKey.values()];
  for (const group of groups) group.sort((left, right) => compareItems(left.citation, right.citation));
  return groups;
}

/**
 * Returns the lead dates from `earliestFireOn` on, or `dueOn` itself when none remains. The result depends on no
 * history, so an upcoming date has a pending reminder however late it was entered or its leads were changed.
 */
function listFireDates(
  dueOn: IsoDate,
  leadDays: number[],
  unit: DayUnit,
  earliestFireOn: IsoDate,
): IsoDate[] {
  const fireDates = leadDays
    .map((dayCount) => addCountedDays(dueOn, -dayCount, unit))
    .filter((fireOn) => fireOn >= earliestFireOn);
  return fireDates.length > 0 ? fireDates : [dueOn];
}

/** Memoizes `listFireDates`, since thousands of due dates fall on a few hundred days. */
function createFireDateLookup(
  settings: ReminderSettings,
  earliestFireOn: IsoDate,
): (dueDate: DueDate) => IsoDate[] {
  const fireDatesByKey = new Map<string, IsoDate[]>();
  return ({ kind, date, citation }) => {
    const leadDays = kind === 'contest' ? settings.contestLeadDays : settings.abatementLeadDays;
    const unit = kind === 'contest' ? getDeadlineUnit(citation) : 'calendar_days';
    const key = `${kind}|${unit}|${date}`;
    const fireDates = fireDatesByKey.get(key) ?? listFireDates(date, leadDays, unit, earliestFireOn);
    fireDatesByKey.set(key, fireDates);
    return fireDates;
  };
}

/** Within one day contest deadlines come first, so that the limit excludes them last. */
function compareOccurrences(left: Occurrence, right: Occurrence): number {
  return (
    compareDates(left.fireOn, right.fireOn) ||
    Number(right.kind === 'contest') - Number(left.kind === 'contest') ||
    compareDates(left.dueOn, right.dueOn)
  );
}

function listOccurrences({ records, settings, now, retainedKeys = [] }: ScheduleInput): Occurrence[] {
  const earliestFireOn = getEarliestFireDate(now);
  const getFireDates = createFireDateLookup(settings, earliestFireOn);
  const occurrences: Occurrence[] = retainedKeys
    .filter(({ fireOn }) => fireOn >= earliestFireOn)
    .map((key) => ({ ...key, group: null }));
  for (const group of groupDueDates(listDueDates(records).filter(({ date }) => date >= earliestFireOn))) {
    const [{ kind, citation, targetId, date }] = group;
    for (const fireOn of getFireDates(group[0])) {
      occurrences.push({ kind, citationId: citation.id, targetId, dueOn: date, fireOn, group });
    }
  }
  return occurrences.sort(compareOccurrences);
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
  return listOccurrences(input)
    .slice(0, MAX_REMINDER_COUNT + 1)
    .map((occurrence) => buildReminder(occurrence, input, t))
    .map((reminder, index) => (index < MAX_REMINDER_COUNT ? reminder : toOverflowReminder(reminder, t)));
}
