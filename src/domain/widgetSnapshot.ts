import type { TFunction } from 'i18next';

import {
  type DueDate,
  findEarliestDueDate,
  findLatestEstimatedDeadline,
  findNextDueDate,
  listDueDates,
} from './dueDates';
import { addCalendarDays, compareDates, type IsoDate } from './isoDate';
import type { Entitlement } from './model';
import type { Records } from './records';
import { createWidgetFormatter } from './widgetFormatter';
import { buildDueDateItem, buildMessageItem, type WidgetItem } from './widgetItem';

/** What the widgets show on one day. */
export interface WidgetEntry {
  primary: WidgetItem;
  secondary: WidgetItem | null;
}

/** The native readers show `entries[today]`, or `fallback` when that date has no entry. */
export interface WidgetSnapshot {
  entries: Record<IsoDate, WidgetEntry>;
  fallback: WidgetEntry;
}

export interface WidgetSnapshotInput {
  records: Records;
  today: IsoDate;
  entitlement: Entitlement;
  /** True when a citation or an event failed to load, so that `records` may lack a due date. */
  hasUnreadableRecords: boolean;
}

export const SNAPSHOT_DAY_COUNT = 90;

/** Returns the first due date of each distinct date from `startDate` on, earliest first. */
function listFirstPerDate(dueDates: readonly DueDate[], startDate: IsoDate): DueDate[] {
  const firstByDate = new Map<IsoDate, DueDate>();
  for (const dueDate of dueDates) {
    if (dueDate.date >= startDate && !firstByDate.has(dueDate.date)) firstByDate.set(dueDate.date, dueDate);
  }
  return [...firstByDate.values()].sort((left, right) => compareDates(left.date, right.date));
}

/**
 * Returns a function that lists the due dates to show on a day from `startDate` on, most important first.
 * The records are scanned once, so the cost of a day does not depend on their number.
 */
function createDueDateSelector(records: Records, startDate: IsoDate): (day: IsoDate) => DueDate[] {
  const dueDates = listDueDates(records);
  const contests = dueDates.filter(({ kind }) => kind === 'contest');
  const abatements = dueDates.filter(({ kind }) => kind === 'abatement');
  const others = dueDates.filter(({ kind }) => kind !== 'contest' && kind !== 'abatement');
  const upcomingLists = [contests, abatements, others].map((list) => listFirstPerDate(list, startDate));
  // These stay outstanding after their date, unlike an appointment or a known contest deadline.
  const outstanding = [
    findEarliestDueDate(abatements),
    findEarliestDueDate(others.filter(({ kind }) => kind === 'certification' || kind === 'answer')),
    findLatestEstimatedDeadline(contests),
  ];

  return (day) => {
    const upcoming = upcomingLists.map((list) => list.find(({ date }) => date >= day));
    const [contest, abatement, other] = upcoming;
    const [overdueAbatement, overdueFiling, possiblyClosedContest] = outstanding.map((dueDate) =>
      dueDate !== undefined && dueDate.date < day ? dueDate : undefined,
    );
    const next = findNextDueDate(
      upcoming.filter((dueDate) => dueDate !== undefined),
      day,
    );
    const ranked = [contest, overdueAbatement, next, abatement, overdueFiling, other, possiblyClosedContest];
    return [...new Set(ranked)].filter((dueDate) => dueDate !== undefined);
  };
}

/** Returns the entries from yesterday to `dayCount` days after today, or only a fallback when none has a date. */
export function buildWidgetSnapshot(
  input: WidgetSnapshotInput,
  t: TFunction,
  dayCount = SNAPSHOT_DAY_COUNT,
): WidgetSnapshot {
  const { records, today, entitlement, hasUnreadableRecords } = input;
  if (entitlement === 'free') {
    return { entries: {}, fallback: { primary: buildMessageItem('free', t), secondary: null } };
  }

  const unreadableItem = hasUnreadableRecords ? buildMessageItem('unreadable', t) : null;
  const idleEntry = { primary: unreadableItem ?? buildMessageItem('nothingDue', t), secondary: null };
  // The local date goes back a day when the phone travels west around midnight.
  const startDate = addCalendarDays(today, -1);
  const selectDueDates = createDueDateSelector(records, startDate);
  if (selectDueDates(startDate).length === 0) return { entries: {}, fallback: idleEntry };

  const formatter = createWidgetFormatter(startDate, t);

  function buildEntry(day: IsoDate): WidgetEntry {
    const [primary, secondary] = selectDueDates(day);
    if (primary === undefined) return idleEntry;
    return {
      primary: buildDueDateItem(primary, day, formatter),
      secondary: secondary === undefined ? unreadableItem : buildDueDateItem(secondary, day, formatter),
    };
  }

  const entries: WidgetSnapshot['entries'] = {};
  const endDate = addCalendarDays(today, dayCount);
  for (let day = startDate; day <= endDate; day = addCalendarDays(day, 1)) entries[day] = buildEntry(day);
  return { entries, fallback: { primary: buildMessageItem('ended', t), secondary: null } };
}

/** The lookup that both native readers perform. */
export function getWidgetEntry(snapshot: WidgetSnapshot, today: IsoDate): WidgetEntry {
  return snapshot.entries[today] ?? snapshot.fallback;
}
