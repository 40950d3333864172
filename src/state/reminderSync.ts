import type { Reminder } from '../domain/model';
import { parseReminderId, type ReminderKey } from '../domain/reminderId';
import { buildReminderSchedule, type ScheduledReminder } from '../domain/reminderSchedule';
import { t } from '../i18n';
import type { Notifications } from '../services/notifications';
import { getCaseEventKey, getCitationKey } from '../storage/keys';
import type { CoreState } from './coreState';
import type { RecordState } from './recordStore';

/** Makes the OS and the stored reminders match the schedule. Calls must not overlap. */
export type ReminderSync = () => Promise<{ failureCount: number }>;

function listRetainedKeys(
  { reminders, unreadableKeys }: RecordState,
  pendingIds: ReadonlySet<string>,
): ReminderKey[] {
  const knownIds = new Set([...pendingIds, ...reminders.map(({ osNotificationId }) => osNotificationId)]);
  return [...knownIds]
    .flatMap((notificationId) => parseReminderId(notificationId) ?? [])
    .filter(
      ({ citationId, targetId }) =>
        unreadableKeys.has(getCitationKey(citationId)) || unreadableKeys.has(getCaseEventKey(targetId)),
    );
}

function hasSameContent(left: ScheduledReminder, right: ScheduledReminder): boolean {
  return left.fireAt === right.fireAt && left.title === right.title && left.body === right.body;
}

export function createReminderSync(core: CoreState, notifications: Notifications): ReminderSync {
  const { persistence, recordStore, services } = core;
  // Empty at launch, so the first run schedules everything: Android still lists alarms that a force-stop cleared.
  const appliedById = new Map<string, ScheduledReminder>();

  /** Cancels what `schedule` lacks or has changed. This precedes scheduling to stay within the iOS limit. */
  async function cancelObsolete(schedule: ScheduledReminder[], pendingIds: Set<string>): Promise<void> {
    for (const id of [...pendingIds]) {
      const expected = schedule.find((reminder) => reminder.id === id);
      const applied = appliedById.get(id);
      if (expected !== undefined && (applied === undefined || hasSameContent(applied, expected))) continue;
      await notifications.cancel(id);
      pendingIds.delete(id);
    }
  }

  /** Returns the number of failures. One failure does not prevent the later reminders. */
  async function scheduleMissing(schedule: ScheduledReminder[], pendingIds: Set<string>): Promise<number> {
    let failureCount = 0;
    for (const reminder of schedule) {
      if (pendingIds.has(reminder.id) && appliedById.has(reminder.id)) continue;
      try {
        await notifications.schedule(reminder);
        appliedById.set(reminder.id, reminder);
        pendingIds.add(reminder.id);
      } catch {
        failureCount += 1;
      }
    }
    return failureCount;
  }

  async function storeReminders(pendingReminders: ScheduledReminder[]): Promise<void> {
    const storedReminders = recordStore.getState().reminders;
    const reminders = pendingReminders.map(
      ({ id, targetType, targetId, fireAt }): Reminder =>
        storedReminders.find((stored) => stored.osNotificationId === id && stored.fireAt === fireAt) ?? {
          id: services.createId(),
          targetType,
          targetId,
          fireAt,
          osNotificationId: id,
        },
    );
    const isUnchanged =
      reminders.length === storedReminders.length &&
      reminders.every((reminder) => storedReminders.includes(reminder));
    // The notifications fire without these records, and the next run repeats a failed write.
    if (!isUnchanged) await persistence.saveReminders(reminders).catch(() => undefined);
  }

  return async () => {
    const pendingIds = new Set(await notifications.listPendingIds());
    const state = recordStore.getState();
    const schedule = buildReminderSchedule(
      {
        records: state.records,
        settings: state.settings,
        now: services.clock.getNow(),
        retainedKeys: listRetainedKeys(state, pendingIds),
      },
      t,
    );
    await cancelObsolete(schedule, pendingIds);
    const failureCount = await scheduleMissing(schedule, pendingIds);
    await storeReminders(schedule.filter(({ id }) => pendingIds.has(id)));
    return { failureCount };
  };
}
