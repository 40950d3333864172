import type { TFunction } from 'i18next';

import { formatCountdown, formatDayCount, getCountdown, isDeadlineEstimated } from './countdown';
import { formatWeekdayDate } from './dateFormat';
import type { DueDate } from './dueDates';
import { countCalendarDays, type IsoDate } from './isoDate';
import { getSite, type Records } from './records';
import { REMINDER_TARGET_TYPES, type ReminderKey } from './reminderId';
import { joinDetails } from './text';

/** The due dates of one inspection that have the same kind and date, in item order. */
export type DueDateGroup = [DueDate, ...DueDate[]];

export function formatReminderTitle({ kind, dueOn, fireOn }: ReminderKey, t: TFunction): string {
  return t('reminders.notification.title', {
    kind: t(`dueDateKind.${kind}`),
    date: formatWeekdayDate(dueOn, fireOn),
  });
}

function formatTimeRemaining({ kind, date, citation }: DueDate, fireOn: IsoDate, t: TFunction): string {
  if (kind === 'contest') {
    return joinDetails([
      formatCountdown(getCountdown(citation, fireOn), t),
      isDeadlineEstimated(citation) && t('countdown.estimated'),
    ]);
  }
  const count = countCalendarDays(fireOn, date);
  if (kind === 'informal_conference' || kind === 'hearing') {
    return count === 0 ? t('reminders.notification.today') : t('reminders.notification.inDays', { count });
  }
  return formatDayCount(count, t);
}

/** A case event can cover several items, so its reminder names none. */
function formatItems(group: DueDateGroup, t: TFunction): string | null {
  const [{ kind, citation }] = group;
  if (REMINDER_TARGET_TYPES[kind] === 'case_event') return null;
  const count = new Set(group.map((dueDate) => dueDate.citation.id)).size;
  return count === 1 ? citation.standardSection : t('reminders.notification.itemCount', { count });
}

/** The body shows on a locked phone: it never has a penalty, and has no site or standard when `lockEnabled`. */
export function formatReminderBody(
  group: DueDateGroup,
  fireOn: IsoDate,
  { records, lockEnabled }: { records: Records; lockEnabled: boolean },
  t: TFunction,
): string {
  const [dueDate] = group;
  const details = lockEnabled
    ? [t('reminders.notification.openForDetails')]
    : [getSite(records, dueDate.citation.siteId).name, formatItems(group, t)];
  return joinDetails([formatTimeRemaining(dueDate, fireOn, t), ...details]);
}
