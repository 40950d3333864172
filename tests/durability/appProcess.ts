import { setImmediate as waitForMicrotasks } from 'node:timers/promises';

import { createFakeBilling } from '../../dev/billing.fake';
import { createFakeClock } from '../../dev/clock.fake';
import { createFakeLifecycle } from '../../dev/lifecycle.fake';
import { createFakeNotifications } from '../../dev/notifications.fake';
import { createFakePhotoCapture } from '../../dev/photoCapture.fake';
import { toLocalInstant } from '../../src/domain/isoDate';
import { DEFAULT_SETTINGS, type Settings } from '../../src/domain/model';
import { applyOperations, EMPTY_RECORDS, type Records } from '../../src/domain/records';
import { createAbatementActions } from '../../src/state/abatements';
import { createBillingState } from '../../src/state/billing';
import { createCitationActions } from '../../src/state/citations';
import { type CoreState, createCoreState } from '../../src/state/coreState';
import type { Persistence } from '../../src/state/persistence';
import { createPhotoState } from '../../src/state/photos';
import { createReminderState } from '../../src/state/reminders';
import { createTestId } from '../../dev/builders';
import { TEST_TODAY } from '../support/coreState';
import { FaultInjector } from './faults';
import { createDisk, type Disk, openDisk } from './simulatedDisk';

export interface UserData {
  records: Records;
  settings: Settings;
}

export type Phone = ReturnType<typeof createPhone>;
export type AppProcess = ReturnType<typeof startProcess>;

/** Returns everything that outlives a process. */
export function createPhone(platform: Disk['platform']) {
  const clock = createFakeClock(toLocalInstant(TEST_TODAY));
  const billing = createFakeBilling(clock);
  const notifications = createFakeNotifications();
  billing.setEntitlement('pro');
  notifications.setPermission({ isGranted: true, canAskAgain: true });
  return { disk: createDisk(platform), clock, billing, notifications };
}

/** Returns the persistence of `core`, appending to `attempts` the data that each change tries to store. */
function spyOnChanges({ persistence, recordStore }: CoreState, attempts: UserData[]): Persistence {
  return {
    ...persistence,
    commitChange: (buildOperations, draftRoute) =>
      persistence.commitChange((records, context) => {
        const operations = buildOperations(records, context);
        attempts.push({
          records: applyOperations(records, operations),
          settings: recordStore.getState().settings,
        });
        return operations;
      }, draftRoute),
    updateSettings: (getChanges) =>
      persistence.updateSettings((settings) => {
        const changes = getChanges(settings);
        attempts.push({ records: recordStore.getState().records, settings: { ...settings, ...changes } });
        return changes;
      }),
    deleteAllData() {
      attempts.push({ records: EMPTY_RECORDS, settings: DEFAULT_SETTINGS });
      return persistence.deleteAllData();
    },
  };
}

/** Wires the app's real state modules to `phone`. The records are not loaded yet. */
export function startProcess(phone: Phone) {
  const faults = new FaultInjector();
  const lifecycle = createFakeLifecycle();
  const core = createCoreState({
    ...openDisk(phone.disk, faults.beforeStep),
    clock: phone.clock,
    createId: createTestId,
    lifecycle,
  });
  const attempts: UserData[] = [];
  const spiedCore = { ...core, persistence: spyOnChanges(core, attempts) };
  const billing = createBillingState(core, phone.billing);
  const getEntitlement = () => billing.store.getState().entitlement;
  return {
    ...spiedCore,
    phone,
    faults,
    attempts,
    billing,
    citations: createCitationActions(spiedCore, { getEntitlement }),
    abatements: createAbatementActions(spiedCore, { getEntitlement }),
    photos: createPhotoState(spiedCore, { photoCapture: createFakePhotoCapture(), getEntitlement }),
    stop: createReminderState(core, phone.notifications).start(),
    /** Runs the deferred work, as leaving the app does, and waits until it has finished. */
    async flushDeferredWork() {
      if (!faults.isKilled) lifecycle.setStatus('background');
      await waitForMicrotasks();
    },
  };
}
