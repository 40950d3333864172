import type { CoreServices } from '../src/services/coreServices';
import { createFakeClock, type FakeClock } from './clock.fake';
import { createFakeFiles, type FakeFiles } from './files.fake';
import { createFakeKeyValueStorage, type FakeKeyValueStorage } from './keyValueStorage.fake';
import { createFakeLifecycle, type FakeLifecycle } from './lifecycle.fake';

export interface FakeCoreServices extends CoreServices {
  clock: FakeClock;
  files: FakeFiles;
  keyValueStorage: FakeKeyValueStorage;
  lifecycle: FakeLifecycle;
}

/** `crypto.randomUUID` is unavailable when the preview is opened over plain HTTP from another device. */
function createRandomId(): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );
}

export function createFakeCoreServices(now = new Date()): FakeCoreServices {
  return {
    clock: createFakeClock(now),
    createId: createRandomId,
    files: createFakeFiles(),
    keyValueStorage: createFakeKeyValueStorage(),
    lifecycle: createFakeLifecycle(),
  };
}
