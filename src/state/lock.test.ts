import { createFakeAuthentication, type FakeAuthentication } from '../../dev/authentication.fake';
import { createFakeCoreServices } from '../../dev/coreServices.fake';
import { createFakePrivacyCover } from '../../dev/privacyCover.fake';
import { seedStorage } from '../../dev/seedStorage';
import { EMPTY_RECORDS } from '../domain/records';
import { SETTINGS_KEY } from '../storage/keys';
import { createCoreState } from './coreState';
import { createLockState } from './lock';

const TWO_MINUTES_MS = 120_000;

interface LaunchOptions extends Partial<Pick<FakeAuthentication, 'result' | 'hasBiometrics'>> {
  lockEnabled?: boolean;
}

function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

function createTestApp({ lockEnabled = true, ...authenticationOptions }: LaunchOptions = {}) {
  const services = createFakeCoreServices();
  const authentication = Object.assign(createFakeAuthentication(), authenticationOptions);
  const privacyCover = createFakePrivacyCover();
  seedStorage(services, EMPTY_RECORDS, { lockEnabled });
  const core = createCoreState(services);
  const lock = createLockState(core, { authentication, privacyCover });
  return {
    ...services,
    authentication,
    privacyCover,
    lock,
    isLocked: () => lock.store.getState().isLocked,
    isLockEnabled: () => core.recordStore.getState().settings.lockEnabled,
    getToastText: () => core.toastStore.getState().toast?.text,
    async launch() {
      lock.start();
      await core.persistence.load();
      await flushPromises();
    },
    async simulateBackground(durationMs: number) {
      services.lifecycle.setStatus('background');
      services.clock.advanceTime(durationMs);
      services.lifecycle.setStatus('active');
      await flushPromises();
    },
  };
}

async function launchApp(options?: LaunchOptions) {
  const app = createTestApp(options);
  await app.launch();
  return app;
}

/** Returns an unlocked app with the lock on, whose later prompts are cancelled. */
async function launchUnlockedApp() {
  const app = await launchApp();
  app.authentication.result = 'cancelled';
  return app;
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));

describe('at launch', () => {
  test('is locked before the settings have loaded', () => {
    const app = createTestApp({ lockEnabled: false });

    app.lock.start();

    expect(app.isLocked()).toBe(true);
  });

  test('unlocks without a prompt when the lock is off', async () => {
    const app = await launchApp({ lockEnabled: false });

    expect(app.isLocked()).toBe(false);
    expect(app.authentication.promptMessages).toEqual([]);
  });

  test('unlocks after a successful prompt', async () => {
    const app = await launchApp();

    expect(app.authentication.promptMessages).toEqual(['Unlock your records']);
    expect(app.isLocked()).toBe(false);
  });

  test.each(['pending', 'cancelled', 'failed'] as const)(
    'stays locked when the prompt is %s',
    async (result) => {
      const app = await launchApp({ result });

      expect(app.isLocked()).toBe(true);
    },
  );

  test('reports a rejected prompt as failed', async () => {
    const app = createTestApp();
    app.authentication.authenticate = () => Promise.reject(new Error('MissingActivity'));

    await app.launch();

    expect(app.lock.store.getState()).toMatchObject({ isLocked: true, unlockResult: 'failed' });
  });

  test('prompts when the stored settings are unreadable', async () => {
    const app = createTestApp({ lockEnabled: false, result: 'cancelled' });
    app.keyValueStorage.values.set(SETTINGS_KEY, '{');
    app.files.contents.delete(`recovery/${SETTINGS_KEY}`);

    await app.launch();

    expect(app.authentication.promptMessages).toHaveLength(1);
    expect(app.isLocked()).toBe(true);
  });

  test('stays locked when storage fails to load', async () => {
    const app = createTestApp({ lockEnabled: false });
    app.keyValueStorage.isReadFailing = true;

    await app.launch();

    expect(app.isLocked()).toBe(true);
  });

  test('defers the prompt until the app is active', async () => {
    const app = createTestApp();
    app.lifecycle.setStatus('background');
    await app.launch();
    expect(app.authentication.promptMessages).toHaveLength(0);

    app.lifecycle.setStatus('active');

    expect(app.authentication.promptMessages).toHaveLength(1);
  });

  test('unlocks with the passcode after biometrics were removed', async () => {
    const app = await launchApp({ hasBiometrics: false });

    expect(app.isLocked()).toBe(false);
  });
});

describe('on return from the background', () => {
  test.each([
    [60_000, false],
    [60_001, true],
  ])('after %i ms isLocked is %s', async (durationMs, expected) => {
    const app = await launchUnlockedApp();

    await app.simulateBackground(durationMs);

    expect(app.isLocked()).toBe(expected);
  });

  test('does not lock when the lock is off', async () => {
    const app = await launchApp({ lockEnabled: false, result: 'cancelled' });

    await app.simulateBackground(TWO_MINUTES_MS);

    expect(app.isLocked()).toBe(false);
  });

  test('does not add up separate background periods', async () => {
    const app = await launchUnlockedApp();

    await app.simulateBackground(40_000);
    await app.simulateBackground(40_000);

    expect(app.isLocked()).toBe(false);
  });

  test('does not count time in the inactive status', async () => {
    const app = await launchUnlockedApp();

    app.lifecycle.setStatus('inactive');
    app.clock.advanceTime(TWO_MINUTES_MS);
    app.lifecycle.setStatus('active');

    expect(app.isLocked()).toBe(false);
  });

  test('measures from the first background transition when the app did not become active', async () => {
    const app = await launchUnlockedApp();
    app.lifecycle.setStatus('background');
    app.clock.advanceTime(TWO_MINUTES_MS);
    app.lifecycle.setStatus('inactive');

    await app.simulateBackground(1_000);

    expect(app.isLocked()).toBe(true);
  });

  test('locks when the wall clock was set back to the time of leaving', async () => {
    const app = await launchUnlockedApp();
    const backgroundTime = app.clock.getNow();

    app.lifecycle.setStatus('background');
    app.clock.advanceTime(TWO_MINUTES_MS);
    app.clock.setNow(backgroundTime);
    app.lifecycle.setStatus('active');

    expect(app.isLocked()).toBe(true);
  });

  test('stays locked after leaving and returning within the timeout', async () => {
    const app = await launchApp({ result: 'cancelled' });

    await app.simulateBackground(1_000);

    expect(app.isLocked()).toBe(true);
  });

  test('prompts again for each new lock', async () => {
    const app = await launchApp();

    await app.simulateBackground(TWO_MINUTES_MS);

    expect(app.authentication.promptMessages).toHaveLength(2);
  });

  test('never has the content both uncovered and unlocked after the timeout', async () => {
    const app = await launchUnlockedApp();
    const exposedStates: unknown[] = [];
    app.lock.store.subscribe((state) => {
      if (!state.isLocked && !state.isCovered) exposedStates.push(state);
    });

    await app.simulateBackground(TWO_MINUTES_MS);

    expect(exposedStates).toEqual([]);
  });

  test('dismisses the share sheet when it locks', async () => {
    const app = await launchUnlockedApp();
    app.privacyCover.shareSheetDismissalCount = 0;

    await app.simulateBackground(TWO_MINUTES_MS);

    expect(app.privacyCover.shareSheetDismissalCount).toBe(1);
  });

  test('rechecks the biometric enrollment', async () => {
    const app = await launchApp({ lockEnabled: false, hasBiometrics: false });
    app.authentication.hasBiometrics = true;

    await app.simulateBackground(1_000);

    expect(app.lock.store.getState().hasBiometrics).toBe(true);
  });
});

describe('during a prompt', () => {
  test('does not prompt again when a cancelled Face ID prompt reactivates the app', async () => {
    const app = await launchApp({ result: 'pending' });

    app.lifecycle.setStatus('inactive');
    app.authentication.resolvePrompt('cancelled');
    await flushPromises();
    app.lifecycle.setStatus('active');

    expect(app.authentication.promptMessages).toHaveLength(1);
  });

  test('ignores a second unlock call', async () => {
    const app = await launchApp({ result: 'pending' });

    await app.lock.unlock();

    expect(app.authentication.promptMessages).toHaveLength(1);
  });

  test("does not count time on Android's passcode screen", async () => {
    const app = await launchApp({ result: 'pending' });

    app.lifecycle.setStatus('background');
    app.clock.advanceTime(TWO_MINUTES_MS);
    app.authentication.resolvePrompt('success');
    await flushPromises();
    app.lifecycle.setStatus('active');

    expect(app.isLocked()).toBe(false);
  });

  test('counts background time that follows a success', async () => {
    const app = await launchApp({ result: 'pending' });

    app.lifecycle.setStatus('background');
    app.authentication.resolvePrompt('success');
    await flushPromises();
    app.clock.advanceTime(TWO_MINUTES_MS);
    app.lifecycle.setStatus('active');

    expect(app.isLocked()).toBe(true);
  });

  test('locks after the timeout when the prompt to turn the lock off was left open', async () => {
    const app = await launchApp();
    app.authentication.result = 'pending';
    void app.lock.setLockEnabled(false);

    await app.simulateBackground(TWO_MINUTES_MS);

    expect(app.isLocked()).toBe(true);
  });
});

describe('without a device passcode', () => {
  test('holds the lock screen for the notice', async () => {
    const app = await launchApp({ result: 'no_passcode' });

    expect(app.lock.store.getState()).toMatchObject({ isLocked: true, unlockResult: 'no_passcode' });
  });

  test('unlocks after the notice and keeps the setting', async () => {
    const app = await launchApp({ result: 'no_passcode' });

    await app.lock.unlock();

    expect(app.isLocked()).toBe(false);
    expect(app.isLockEnabled()).toBe(true);
  });

  test('shows the notice again at the next lock', async () => {
    const app = await launchApp({ result: 'no_passcode' });
    await app.lock.unlock();

    await app.simulateBackground(TWO_MINUTES_MS);

    expect(app.isLocked()).toBe(true);
  });

  test('requires authentication when a passcode was set while the notice was showing', async () => {
    const app = await launchApp({ result: 'no_passcode' });
    app.authentication.result = 'cancelled';

    await app.lock.unlock();

    expect(app.isLocked()).toBe(true);
  });
});

describe('setLockEnabled', () => {
  test.each([
    [true, 'success', true],
    [true, 'cancelled', false],
    [true, 'failed', false],
    [true, 'no_passcode', false],
    [false, 'success', false],
    [false, 'cancelled', true],
    [false, 'failed', true],
    [false, 'no_passcode', false],
  ] as const)('(%s) with the result %s leaves lockEnabled %s', async (isEnabled, result, expected) => {
    const app = await launchApp({ lockEnabled: !isEnabled });
    app.authentication.result = result;

    await app.lock.setLockEnabled(isEnabled);

    expect(app.isLockEnabled()).toBe(expected);
  });

  test('prompts once and stays unlocked when turning the lock on', async () => {
    const app = await launchApp({ lockEnabled: false });

    await app.lock.setLockEnabled(true);

    expect(app.authentication.promptMessages).toEqual(['Turn on app lock']);
    expect(app.isLocked()).toBe(false);
  });

  test('does not turn the lock on without biometrics', async () => {
    const app = await launchApp({ lockEnabled: false, hasBiometrics: false });

    await app.lock.setLockEnabled(true);

    expect(app.isLockEnabled()).toBe(false);
  });

  test('turns the lock off without biometrics', async () => {
    const app = await launchApp({ hasBiometrics: false });

    await app.lock.setLockEnabled(false);

    expect(app.isLockEnabled()).toBe(false);
  });

  test.each([
    ['failed', "Couldn't confirm it's you. App lock wasn't changed."],
    ['cancelled', undefined],
  ] as const)('with the result %s shows the toast %s', async (result, expectedText) => {
    const app = await launchApp({ lockEnabled: false, result });

    await app.lock.setLockEnabled(true);

    expect(app.getToastText()).toBe(expectedText);
  });

  test('shows a toast when the setting cannot be saved', async () => {
    const app = await launchApp({ lockEnabled: false });
    app.keyValueStorage.isWriteFailing = true;

    await app.lock.setLockEnabled(true);

    expect(app.getToastText()).toBe("Couldn't save that change. Try again.");
  });
});

describe('the app switcher cover', () => {
  test.each([true, false])('follows lockEnabled %s at launch', async (lockEnabled) => {
    const app = await launchApp({ lockEnabled });

    expect(app.privacyCover.isEnabled).toBe(lockEnabled);
  });

  test.each([true, false])('follows setLockEnabled(%s)', async (isEnabled) => {
    const app = await launchApp({ lockEnabled: !isEnabled });

    await app.lock.setLockEnabled(isEnabled);

    expect(app.privacyCover.isEnabled).toBe(isEnabled);
  });
});
