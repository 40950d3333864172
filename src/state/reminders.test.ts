import { createFakeCoreServices, type FakeCoreServices } from '../../dev/coreServices.fake';
import { createFakeNotifications, type FakeNotifications } from '../../dev/notifications.fake';
import { seedStorage } from '../../dev/seedStorage';
import { buildCaseEvent, buildCitationRecord, buildRecords } from '../../dev/builders';
import { type SeedOptions, TEST_TODAY } from '../../tests/support/coreState';
import { addCalendarDays, toLocalInstant, toLocalIsoDate } from '../domain/isoDate';
import type { CitationRecord } from '../domain/model';
import { getCaseEventKey, getCitationKey, SCHEMA_KEY } from '../storage/keys';
import { type CoreState, createCoreState } from './coreState';
import { createReminderState, RECONCILE_DELAY_MS } from './reminders';

const GRANTED = { isGranted: true, canAskAgain: true };
const BLOCKED = { isGranted: false, canAskAgain: false };
const ITEM = buildCitationRecord();
const ITEM_FIRE_DATES = ['2025-07-15', '2025-07-18', '2025-07-21'];
const ONE_CITATION = { records: buildRecords([ITEM]) };

interface Device {
  services: FakeCoreServices;
  notifications: FakeNotifications;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function waitForReconcile() {
  return jest.advanceTimersByTimeAsync(RECONCILE_DELAY_MS);
}

function createDevice({ records = buildRecords([]), settings }: SeedOptions = {}): Device {
  const services = createFakeCoreServices(toLocalInstant(TEST_TODAY));
  seedStorage(services, records, settings);
  return { services, notifications: createFakeNotifications() };
}

async function launchApp({ services, notifications }: Device) {
  const core = createCoreState(services);
  const reminders = createReminderState(core, notifications);
  const stop = reminders.start();
  await core.persistence.load();
  await waitForReconcile();
  return { core, reminders, services, notifications, stop };
}

function launchWithPermission(options: SeedOptions = {}) {
  const device = createDevice(options);
  device.notifications.setPermission(GRANTED);
  return launchApp(device);
}

async function saveRecord(core: CoreState, record: CitationRecord) {
  await core.persistence.commitChange(() => [{ type: 'putCitation', record }]);
  await waitForReconcile();
}

async function deleteRecord(core: CoreState, { citation }: CitationRecord) {
  await core.persistence.commitChange(() => [{ type: 'deleteCitation', citationId: citation.id }]);
  await waitForReconcile();
}

async function returnToForeground({ lifecycle }: FakeCoreServices) {
  lifecycle.setStatus('background');
  lifecycle.setStatus('active');
  await waitForReconcile();
}

function listFireDates(notifications: FakeNotifications) {
  return notifications.listPending().map(({ fireAt }) => toLocalIsoDate(new Date(fireAt)));
}

function overwriteKey({ keyValueStorage, files }: FakeCoreServices, key: string, text: string) {
  keyValueStorage.values.set(key, text);
  files.contents.set(`recovery/${key}`, text);
}

describe('reconcile', () => {
  test('schedules the reminders of the stored records at launch', async () => {
    const { notifications } = await launchWithPermission(ONE_CITATION);

    expect(listFireDates(notifications)).toEqual(ITEM_FIRE_DATES);
  });

  test('stores one Reminder per pending notification', async () => {
    const { core, notifications } = await launchWithPermission(ONE_CITATION);

    expect(core.recordStore.getState().reminders).toMatchObject(
      notifications.listPending().map(({ id, fireAt }) => ({
        targetType: 'contest',
        targetId: ITEM.citation.id,
        fireAt,
        osNotificationId: id,
      })),
    );
  });

  test('schedules listed notifications again at launch', async () => {
    const app = await launchWithPermission(ONE_CITATION);
    app.stop();
    const schedule = jest.spyOn(app.notifications, 'schedule');

    await launchApp(app);

    expect(schedule).toHaveBeenCalledTimes(3);
  });

  test('neither schedules nor writes when nothing changed', async () => {
    const { notifications, services } = await launchWithPermission(ONE_CITATION);
    const schedule = jest.spyOn(notifications, 'schedule');
    const multiSet = jest.spyOn(services.keyValueStorage, 'multiSet');

    await returnToForeground(services);

    expect(schedule).not.toHaveBeenCalled();
    expect(multiSet).not.toHaveBeenCalled();
  });

  test('replaces the reminders of an edited citation', async () => {
    const { core, notifications } = await launchWithPermission(ONE_CITATION);

    await saveRecord(core, buildCitationRecord({ id: ITEM.citation.id, receivedOn: '2025-07-07' }));

    expect(listFireDates(notifications)).toEqual(['2025-07-21', '2025-07-24', '2025-07-25']);
  });

  test('cancels only the reminders of a completed abatement', async () => {
    const item = buildCitationRecord({}, [{ dueOn: '2025-07-14' }]);
    const { core, notifications } = await launchWithPermission({ records: buildRecords([item]) });
    const otherNotifications = notifications
      .listPending()
      .filter(({ title }) => !title.includes('Abatement'));

    await saveRecord(core, { ...item, abatements: [{ ...item.abatements[0]!, completedOn: TEST_TODAY }] });

    expect(notifications.listPending()).toEqual(otherNotifications);
  });

  test('cancels the reminders of a deleted citation', async () => {
    const { core, notifications } = await launchWithPermission(ONE_CITATION);

    await deleteRecord(core, ITEM);

    expect(notifications.listPending()).toEqual([]);
    expect(core.recordStore.getState().reminders).toEqual([]);
  });

  test('applies changed lead times', async () => {
    const { core, notifications } = await launchWithPermission(ONE_CITATION);

    await core.persistence.updateSettings(() => ({ contestLeadDays: [2, 0] }));
    await waitForReconcile();

    expect(listFireDates(notifications)).toEqual(['2025-07-18', '2025-07-22']);
  });

  test('merges a burst of changes into one run', async () => {
    const { core, notifications } = await launchWithPermission(ONE_CITATION);
    const listPendingIds = jest.spyOn(notifications, 'listPendingIds');

    await core.persistence.updateSettings(() => ({ contestLeadDays: [2] }));
    await core.persistence.updateSettings(() => ({ contestLeadDays: [1] }));
    await waitForReconcile();

    expect(listPendingIds).toHaveBeenCalledTimes(1);
  });

  test('runs without the delay when the app leaves the foreground after a save', async () => {
    const { core, notifications, services } = await launchWithPermission();

    await core.persistence.commitChange(() => [{ type: 'putCitation', record: ITEM }]);
    services.lifecycle.setStatus('background');
    await jest.advanceTimersByTimeAsync(0);

    expect(listFireDates(notifications)).toEqual(ITEM_FIRE_DATES);
  });

  test('leaves no reminder of a citation that was deleted during a run', async () => {
    const { core, notifications, reminders } = await launchWithPermission();
    await core.persistence.commitChange(() => [{ type: 'putCitation', record: ITEM }]);

    await Promise.all([reminders.reconcile(), deleteRecord(core, ITEM)]);

    expect(notifications.listPending()).toEqual([]);
  });
});

describe('300 abatements', () => {
  const abatements = Array.from({ length: 300 }, (_, index) => ({
    dueOn: addCalendarDays('2025-07-20', 299 - index),
  }));
  const records = buildRecords([buildCitationRecord({ contestStatus: 'filed' }, abatements)]);

  test('leave at most 64 notifications pending, with the earliest among them', async () => {
    const { notifications } = await launchWithPermission({ records });

    expect(notifications.listPending().length).toBeLessThanOrEqual(64);
    expect(notifications.listPending()[0]?.title).toBe('Abatement due: Sun, Jul 20');
  });

  test('do not displace the reminders of an earlier deadline that is added later', async () => {
    const { core, notifications } = await launchWithPermission({ records });

    await saveRecord(core, ITEM);

    expect(notifications.listPending().filter(({ title }) => title.includes('Contest'))).toHaveLength(3);
  });

  test('get their later reminders on foreground', async () => {
    const { notifications, services } = await launchWithPermission({ records });

    services.clock.setNow(toLocalInstant('2025-10-01'));
    await returnToForeground(services);

    expect(listFireDates(notifications)[0]).toBe('2025-10-02');
  });
});

describe('privacy', () => {
  test('rewrites pending reminders without the site when the lock is turned on', async () => {
    const { core, notifications } = await launchWithPermission(ONE_CITATION);

    await core.persistence.updateSettings(() => ({ lockEnabled: true }));
    await waitForReconcile();

    expect(listFireDates(notifications)).toEqual(ITEM_FIRE_DATES);
    expect(JSON.stringify(notifications.listPending())).not.toContain('Harbor St');
  });

  test('dismisses delivered reminders when the lock is turned on', async () => {
    const { core, notifications } = await launchWithPermission(ONE_CITATION);
    notifications.deliver(notifications.listPending()[0]!.id);

    await core.persistence.updateSettings(() => ({ lockEnabled: true }));
    await waitForReconcile();

    expect(notifications.listDelivered()).toEqual([]);
  });

  test('keeps delivered reminders at a launch with the lock on', async () => {
    const app = await launchWithPermission({ ...ONE_CITATION, settings: { lockEnabled: true } });
    app.stop();
    app.notifications.deliver(app.notifications.listPending()[0]!.id);

    await launchApp(app);

    expect(app.notifications.listDelivered()).toHaveLength(1);
  });

  test('removes pending and delivered reminders when all data is deleted', async () => {
    const { core, notifications } = await launchWithPermission(ONE_CITATION);
    notifications.deliver(notifications.listPending()[0]!.id);

    await core.persistence.deleteAllData();
    await waitForReconcile();

    expect([...notifications.listPending(), ...notifications.listDelivered()]).toEqual([]);
  });
});

describe('unreadable data', () => {
  test('keeps the reminders of an unreadable citation, without its details', async () => {
    const app = await launchWithPermission(ONE_CITATION);
    app.stop();
    overwriteKey(app.services, getCitationKey(ITEM.citation.id), '{');

    await launchApp(app);

    expect(listFireDates(app.notifications)).toEqual(ITEM_FIRE_DATES);
    expect(app.notifications.listPending()[0]).toMatchObject({
      title: 'Contest deadline: Tue, Jul 22',
      body: 'Open CiteClock for details',
    });
  });

  test('keeps the reminders of an unreadable case event', async () => {
    const item = buildCitationRecord({ contestStatus: 'filed' });
    const hearing = buildCaseEvent([item], { type: 'hearing', eventOn: '2025-08-10' });
    const app = await launchWithPermission({ records: buildRecords([item], { caseEvents: [hearing] }) });
    app.stop();
    overwriteKey(app.services, getCaseEventKey(hearing.id), '{');

    await launchApp(app);

    expect(listFireDates(app.notifications)).toEqual(['2025-08-07', '2025-08-09']);
  });

  test('cancels the reminders of a deleted citation while another is unreadable', async () => {
    const otherItem = buildCitationRecord({ receivedOn: '2025-07-07' });
    const app = await launchWithPermission({ records: buildRecords([ITEM, otherItem]) });
    app.stop();
    overwriteKey(app.services, getCitationKey(ITEM.citation.id), '{');
    const { core } = await launchApp(app);

    await deleteRecord(core, otherItem);

    expect(listFireDates(app.notifications)).toEqual(ITEM_FIRE_DATES);
  });

  test('changes nothing when the records did not load', async () => {
    const app = await launchWithPermission(ONE_CITATION);
    app.stop();
    overwriteKey(app.services, SCHEMA_KEY, '99');
    await launchApp(app);

    await returnToForeground(app.services);

    expect(listFireDates(app.notifications)).toEqual(ITEM_FIRE_DATES);
  });
});

describe('permission', () => {
  async function launchAndDeny() {
    const app = await launchApp(createDevice());
    app.notifications.setPromptResponse('deny');
    await saveRecord(app.core, ITEM);
    return app;
  }

  test('is neither requested nor reported as denied at launch', async () => {
    const { notifications, reminders } = await launchApp(createDevice(ONE_CITATION));

    expect(notifications.getPromptCount()).toBe(0);
    expect(reminders.store.getState().isPermissionDenied).toBe(false);
  });

  test('is requested at the first save', async () => {
    const { core, notifications } = await launchApp(createDevice());

    await saveRecord(core, ITEM);

    expect(notifications.getPromptCount()).toBe(1);
  });

  test('is not requested by a deletion', async () => {
    const records = buildRecords([ITEM, buildCitationRecord()]);
    const { core, notifications } = await launchApp(createDevice({ records }));

    await deleteRecord(core, ITEM);

    expect(notifications.getPromptCount()).toBe(0);
  });

  test('is not requested by a second save although Android allows it', async () => {
    const { core, notifications } = await launchAndDeny();
    notifications.setPermission({ isGranted: false, canAskAgain: true });

    await saveRecord(core, buildCitationRecord());

    expect(notifications.getPromptCount()).toBe(1);
  });

  test('is reported as denied after a refusal', async () => {
    const { reminders } = await launchAndDeny();

    expect(reminders.store.getState().isPermissionDenied).toBe(true);
  });

  test('is still reported as denied after a relaunch although Android can ask again', async () => {
    const app = await launchAndDeny();
    app.stop();
    app.notifications.setPermission({ isGranted: false, canAskAgain: true });

    const { reminders } = await launchApp(app);

    expect(reminders.store.getState().isPermissionDenied).toBe(true);
  });

  test('is reported as denied without a request when the system cannot ask', async () => {
    const device = createDevice();
    device.notifications.setPermission(BLOCKED);

    const { reminders } = await launchApp(device);

    expect(reminders.store.getState().isPermissionDenied).toBe(true);
  });

  test('is checked again on foreground', async () => {
    const { notifications, reminders, services } = await launchAndDeny();

    notifications.setPermission(GRANTED);
    await returnToForeground(services);

    expect(reminders.store.getState().isPermissionDenied).toBe(false);
  });
});

describe('scheduling failure', () => {
  async function launchAndFail() {
    const app = await launchWithPermission();
    app.notifications.setSchedulingFailure(true);
    await saveRecord(app.core, ITEM);
    return app;
  }

  test('is reported and leaves the record saved', async () => {
    const { core, reminders } = await launchAndFail();

    expect(reminders.store.getState().hasSchedulingFailed).toBe(true);
    expect(core.recordStore.getState().records.citationRecords.size).toBe(1);
  });

  test('stores no Reminder for a notification that is not pending', async () => {
    const { core } = await launchAndFail();

    expect(core.recordStore.getState().reminders).toEqual([]);
  });

  test('clears when a retry succeeds', async () => {
    const { notifications, reminders } = await launchAndFail();

    notifications.setSchedulingFailure(false);
    await reminders.reconcile();

    expect(reminders.store.getState().hasSchedulingFailed).toBe(false);
    expect(listFireDates(notifications)).toEqual(ITEM_FIRE_DATES);
  });

  test('of one reminder does not prevent the others', async () => {
    const { core, notifications } = await launchWithPermission();
    jest.spyOn(notifications, 'schedule').mockRejectedValueOnce(new Error('Simulated failure'));

    await saveRecord(core, ITEM);

    expect(listFireDates(notifications)).toEqual(ITEM_FIRE_DATES.slice(1));
  });

  test('is reported when the pending notifications cannot be listed', async () => {
    const { notifications, reminders } = await launchWithPermission(ONE_CITATION);
    jest.spyOn(notifications, 'listPendingIds').mockRejectedValue(new Error('Simulated failure'));

    await reminders.reconcile();

    expect(reminders.store.getState().hasSchedulingFailed).toBe(true);
  });

  test('is not reported while permission is denied', async () => {
    const { notifications, reminders } = await launchAndFail();

    notifications.setPermission(BLOCKED);
    await reminders.reconcile();

    expect(reminders.store.getState().hasSchedulingFailed).toBe(false);
  });
});

describe('tap', () => {
  test('records the target of a cold-start tap', async () => {
    const app = await launchWithPermission(ONE_CITATION);
    app.stop();
    app.notifications.tap(app.notifications.listPending()[0]!.id);

    const { reminders } = await launchApp(app);

    expect(reminders.store.getState().tappedReminder?.targetId).toBe(ITEM.citation.id);
  });

  test('ignores an unknown notification id', async () => {
    const { notifications, reminders } = await launchWithPermission();

    notifications.tap('unknown');

    expect(reminders.store.getState().tappedReminder).toBeNull();
  });
});
