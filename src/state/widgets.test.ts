import { createFakeBilling } from '../../dev/billing.fake';
import { createFakeCoreServices } from '../../dev/coreServices.fake';
import { seedStorage } from '../../dev/seedStorage';
import { createFakeWidgets } from '../../dev/widgets.fake';
import { buildCitationRecord, buildRecords } from '../../dev/builders';
import { TEST_TODAY } from '../../tests/support/coreState';
import { buildEntitlementCache } from '../domain/entitlement';
import { addCalendarDays, toLocalInstant } from '../domain/isoDate';
import { getWidgetEntry, SNAPSHOT_DAY_COUNT } from '../domain/widgetSnapshot';
import { getCitationKey } from '../storage/keys';
import { createBillingState } from './billing';
import { createCoreState } from './coreState';
import { createWidgetState, WRITE_DELAY_MS } from './widgets';

const record = buildCitationRecord();

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const waitForWrite = () => jest.advanceTimersByTimeAsync(WRITE_DELAY_MS);

/** Returns a started app of a Pro user whose records are not loaded yet. */
function createApp(proCheckedOn = TEST_TODAY) {
  const services = createFakeCoreServices(toLocalInstant(TEST_TODAY));
  seedStorage(
    services,
    buildRecords([record]),
    buildEntitlementCache('pro', toLocalInstant(proCheckedOn).toISOString()),
  );
  const core = createCoreState(services);
  const store = createFakeBilling(services.clock);
  const billing = createBillingState(core, store);
  const widgets = createFakeWidgets();
  const stop = createWidgetState(core, { widgets, billingStore: billing.store }).start();
  const getHeadline = () => widgets.snapshot && getWidgetEntry(widgets.snapshot, TEST_TODAY).primary.headline;
  return { ...core, services, store, billing, widgets, stop, getHeadline };
}

async function launchApp(app = createApp()) {
  await app.persistence.load();
  await waitForWrite();
  return app;
}

function deleteCitation({ persistence }: ReturnType<typeof createApp>) {
  return persistence.commitChange(() => [{ type: 'deleteCitation', citationId: record.citation.id }]);
}

test('writes the snapshot once after the records load', async () => {
  const { widgets, getHeadline } = await launchApp();

  expect(getHeadline()).toBe('Tue, Jul 22');
  expect(widgets.writeCount).toBe(1);
});

test('keeps the previous snapshot when the load fails', async () => {
  const app = createApp();
  app.services.keyValueStorage.isReadFailing = true;

  await launchApp(app);

  expect(app.widgets.writeCount).toBe(0);
});

test('does not say that nothing is due when a citation is unreadable', async () => {
  const app = createApp();
  app.services.keyValueStorage.values.set(getCitationKey(record.citation.id), '{');

  await launchApp(app);

  expect(app.getHeadline()).toBe('Check records');
});

test('merges consecutive changes into one write', async () => {
  const app = await launchApp();

  await deleteCitation(app);
  await app.persistence.commitChange(() => [
    { type: 'putCitation', record: buildCitationRecord({ receivedOn: '2025-07-07' }) },
  ]);
  await waitForWrite();

  expect(app.getHeadline()).toBe('Mon, Jul 28');
  expect(app.widgets.writeCount).toBe(2);
});

test('writes a pending change at once when the app leaves the foreground', async () => {
  const app = await launchApp();
  await deleteCitation(app);

  app.services.lifecycle.setStatus('background');

  expect(app.getHeadline()).toBe('Nothing due');
});

test('retries a failed write on return to the foreground', async () => {
  const app = createApp();
  app.widgets.isWriteFailing = true;
  await launchApp(app);
  app.widgets.isWriteFailing = false;

  app.services.lifecycle.setStatus('active');

  expect(app.getHeadline()).toBe('Tue, Jul 22');
});

test('rewrites after the lock changes', async () => {
  const app = await launchApp();

  await app.persistence.updateSettings(() => ({ lockEnabled: true }));
  await waitForWrite();

  expect(app.widgets.writeCount).toBe(2);
});

test('extends the snapshot when the day changes', async () => {
  const app = await launchApp();

  app.todayStore.setState({ today: '2025-07-10' });
  await waitForWrite();

  expect(app.widgets.snapshot?.entries).toHaveProperty([addCalendarDays('2025-07-10', SNAPSHOT_DAY_COUNT)]);
});

test('leaves no date after all data is deleted', async () => {
  const app = await launchApp();

  await app.persistence.deleteAllData();
  await waitForWrite();

  expect(app.widgets.snapshot?.entries).toEqual({});
});

test('keeps the dates when the cached entitlement has expired and the store is unreachable', async () => {
  const app = await launchApp(createApp('2025-06-01'));
  app.store.mode = 'unreachable';

  await app.billing.checkEntitlement();
  await waitForWrite();

  expect(app.billing.store.getState().entitlement).toBe('free');
  expect(app.getHeadline()).toBe('Tue, Jul 22');
});

test('shows the invitation once the store reports that Pro has lapsed', async () => {
  const app = await launchApp(createApp('2025-06-01'));

  await app.billing.checkEntitlement();
  await waitForWrite();

  expect(app.getHeadline()).toBe('See your deadlines');
});

test('writes nothing after it is stopped', async () => {
  const app = await launchApp();
  await deleteCitation(app);

  app.stop();
  await waitForWrite();

  expect(app.widgets.writeCount).toBe(1);
});
