import { FORMAT_VERSION, getCitationKey, SCHEMA_KEY } from '../src/storage/keys';
import type { FakeBillingMode } from './billing.fake';
import type { FakeServices } from './fakeServices';

const SESSION_KEY = 'previewParameters';

type FakeSetting = (services: FakeServices) => unknown;

const setBillingMode =
  (mode: FakeBillingMode): FakeSetting =>
  ({ billing }) =>
    (billing.mode = mode);

/** What each `name=value` parameter does to the fakes. docs/development.md lists them. */
const FAKE_SETTINGS: Record<string, Record<string, FakeSetting>> = {
  entitlement: { pro: ({ billing }) => billing.setEntitlement('pro') },
  store: {
    unreachable: setBillingMode('unreachable'),
    refuse: setBillingMode('refuse'),
    cancel: setBillingMode('cancel'),
    pending: setBillingMode('pending'),
    slow: ({ billing }) => (billing.delayMs = 20_000),
    'no-trial': ({ billing }) => (billing.isTrialEligible = false),
  },
  storage: {
    failing: ({ keyValueStorage }) => (keyValueStorage.isWriteFailing = true),
    unavailable: ({ keyValueStorage }) => (keyValueStorage.isReadFailing = true),
    corrupt: ({ keyValueStorage }) => keyValueStorage.values.set(getCitationKey('corrupt'), '{'),
    newer: ({ keyValueStorage }) => keyValueStorage.values.set(SCHEMA_KEY, String(FORMAT_VERSION + 1)),
    deleted: ({ keyValueStorage: { values } }) => [...values.keys()].forEach((key) => values.delete(key)),
  },
  notifications: {
    denied: ({ notifications }) => notifications.setPermission({ isGranted: false, canAskAgain: false }),
    failing: ({ notifications }) => {
      notifications.setPermission({ isGranted: true, canAskAgain: true });
      notifications.setSchedulingFailure(true);
    },
  },
  authentication: {
    pending: ({ authentication }) => (authentication.result = 'pending'),
    failing: ({ authentication }) => (authentication.result = 'failed'),
    'no-passcode': ({ authentication }) => (authentication.result = 'no_passcode'),
    'no-biometrics': ({ authentication }) => (authentication.hasBiometrics = false),
  },
  photos: {
    'camera-denied': ({ photoCapture }) => (photoCapture.deniedSources = ['camera']),
    'library-denied': ({ photoCapture }) => (photoCapture.deniedSources = ['library']),
    slow: ({ photoCapture }) => (photoCapture.delayMilliseconds = 1500),
    unreadable: ({ photoCapture }) => (photoCapture.unreadableImageCount = 1),
    many: ({ photoCapture }) => (photoCapture.libraryImageCount = 200),
  },
  printing: {
    a4: ({ printing }) => (printing.paperSize = 'a4'),
    failing: ({ printing }) => (printing.printBehavior = 'fail'),
    slow: ({ printing }) => (printing.imageDelayMs = 1500),
  },
};

const PARAMETER_NAMES = ['scenario', 'today', 'lock', 'fontScale', ...Object.keys(FAKE_SETTINGS)];

/**
 * Keeps the preview parameters of the address in the tab's session, so that they survive navigation and
 * reloads. Other parameters in the address start a new session.
 */
export function loadPreviewParameters(): URLSearchParams {
  const url = new URL(window.location.href);
  const entries = [...url.searchParams].filter(([name]) => PARAMETER_NAMES.includes(name));
  const text = new URLSearchParams(entries).toString();
  if (text !== '' && text !== sessionStorage.getItem(SESSION_KEY)) {
    sessionStorage.clear();
    sessionStorage.setItem(SESSION_KEY, text);
  }
  return new URLSearchParams(sessionStorage.getItem(SESSION_KEY) ?? '');
}

export function applyFakeSettings(services: FakeServices, parameters: URLSearchParams): void {
  for (const [name, value] of parameters) {
    const settings = FAKE_SETTINGS[name];
    if (settings === undefined) continue;
    const applySetting = settings[value];
    if (applySetting === undefined)
      throw new RangeError(`${name}=${value} is not one of ${Object.keys(settings).join(', ')}`);
    applySetting(services);
  }
}
