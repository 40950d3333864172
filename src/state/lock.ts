import { createStore, type StoreApi } from 'zustand/vanilla';

import { t } from '../i18n';
import type { Authentication, AuthenticationResult } from '../services/authentication';
import type { LifecycleStatus } from '../services/lifecycle';
import type { PrivacyCover } from '../services/privacyCover';
import { UnreadableKeyError } from '../storage/errors';
import type { CoreState } from './coreState';
import { type ClockReading, hasLockTimedOut, readClock } from './lockTimeout';
import type { RecordState } from './recordStore';

export interface LockStatus {
  /** True from launch until the loaded settings have the lock off or the user has authenticated. */
  isLocked: boolean;
  /** True in the background while the lock is on, so that the first frame after a return shows no record. */
  isCovered: boolean;
  isAuthenticating: boolean;
  /** The result of the latest unlock attempt since the app locked. */
  unlockResult: AuthenticationResult | null;
  /** Rechecked on each return to the foreground. Required only for turning the lock on. */
  hasBiometrics: boolean;
}

export interface LockState {
  store: StoreApi<LockStatus>;
  start(): () => void;
  /** Prompts for authentication. On a device without a passcode, the second call unlocks. Never rejects. */
  unlock(): Promise<void>;
  /** Authenticates, then saves `lockEnabled`. Reports a failure in a toast and never rejects. */
  setLockEnabled(isEnabled: boolean): Promise<void>;
}

interface LockServices {
  authentication: Authentication;
  privacyCover: PrivacyCover;
}

export function createLockState(core: CoreState, { authentication, privacyCover }: LockServices): LockState {
  const { persistence, recordStore, toastStore } = core;
  const { clock, lifecycle } = core.services;
  const store = createStore<LockStatus>(() => ({
    isLocked: true,
    isCovered: false,
    isAuthenticating: false,
    unlockResult: null,
    hasBiometrics: false,
  }));
  let backgroundStart: ClockReading | null = null;
  let isAutomaticPromptDue = false;

  function isLockEnabled(): boolean {
    return recordStore.getState().settings.lockEnabled;
  }

  function updateCover(): void {
    store.setState({ isCovered: isLockEnabled() && lifecycle.getStatus() === 'background' });
  }

  function lockApp(): void {
    store.setState({ isLocked: true, unlockResult: null });
    isAutomaticPromptDue = true;
    void privacyCover.dismissShareSheet();
  }

  function unlockApp(): void {
    // Android's passcode screen puts the app in the background, and that time must not count.
    backgroundStart = lifecycle.getStatus() === 'background' ? readClock(clock) : null;
    store.setState({ isLocked: false });
  }

  async function authenticate(promptMessage: string): Promise<AuthenticationResult> {
    store.setState({ isAuthenticating: true });
    const result = await authentication.authenticate(promptMessage).catch(() => 'failed' as const);
    if (result === 'success') unlockApp();
    store.setState({ isAuthenticating: false });
    return result;
  }

  async function unlock(): Promise<void> {
    const { isAuthenticating, unlockResult: previousResult } = store.getState();
    if (isAuthenticating) return;
    const unlockResult = await authenticate(t('lock.prompt.unlock'));
    // The first `no_passcode` result shows the notice, and the second is the user's acknowledgement of it.
    if (unlockResult === 'no_passcode' && previousResult === 'no_passcode') unlockApp();
    store.setState({ unlockResult });
  }

  /** Prompts once per lock, because each prompt ends with another transition to `active`. */
  function promptIfDue(): void {
    if (!isAutomaticPromptDue || lifecycle.getStatus() !== 'active') return;
    isAutomaticPromptDue = false;
    void unlock();
  }

  function showError(text: string): void {
    toastStore.getState().showToast({ kind: 'error', text });
  }

  async function saveLockEnabled(lockEnabled: boolean): Promise<void> {
    try {
      await persistence.updateSettings(() => ({ lockEnabled }));
    } catch (error) {
      showError(t(`common.writeError.${error instanceof UnreadableKeyError ? 'unreadable' : 'change'}`));
    }
  }

  async function setLockEnabled(isEnabled: boolean): Promise<void> {
    const { isAuthenticating, hasBiometrics } = store.getState();
    if (isAuthenticating || (isEnabled && !hasBiometrics)) return;
    const result = await authenticate(t(isEnabled ? 'lock.prompt.enable' : 'lock.prompt.disable'));
    if (result === 'success' || (result === 'no_passcode' && !isEnabled)) {
      await saveLockEnabled(isEnabled);
    } else if (result !== 'cancelled') {
      showError(t('lock.unchanged'));
    }
  }

  async function checkBiometrics(): Promise<void> {
    store.setState({ hasBiometrics: await authentication.hasEnrolledBiometrics().catch(() => false) });
  }

  function handleRecordChange(state: RecordState, previousState: RecordState): void {
    const { lockEnabled } = state.settings;
    if (lockEnabled !== previousState.settings.lockEnabled) void privacyCover.setEnabled(lockEnabled);
    if (state.loadStatus !== 'ready' || previousState.loadStatus === 'ready') return;
    if (lockEnabled) lockApp();
    else unlockApp();
    // When Android recreates the activity, the records reload and the transition to `active` can be missed.
    updateCover();
    promptIfDue();
  }

  function handleBackground(): void {
    backgroundStart ??= readClock(clock);
    updateCover();
  }

  function handleForeground(): void {
    const hasTimedOut = backgroundStart !== null && hasLockTimedOut(backgroundStart, readClock(clock));
    backgroundStart = null;
    if (hasTimedOut && isLockEnabled() && !store.getState().isLocked) lockApp();
    updateCover();
    promptIfDue();
    void checkBiometrics();
  }

  function handleLifecycleChange(status: LifecycleStatus): void {
    if (status === 'background') handleBackground();
    if (status === 'active') handleForeground();
  }

  function start(): () => void {
    const unsubscribeFromRecords = recordStore.subscribe(handleRecordChange);
    const unsubscribeFromLifecycle = lifecycle.subscribe(handleLifecycleChange);
    void checkBiometrics();
    return () => {
      unsubscribeFromRecords();
      unsubscribeFromLifecycle();
    };
  }

  return { store, start, unlock, setLockEnabled };
}
