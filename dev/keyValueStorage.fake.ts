import type { KeyValueStorage } from '../src/services/keyValueStorage';

/** The part of `Map` that the storage fakes need, so that the preview can back them with the browser. */
export interface StringMap {
  get(key: string): string | undefined;
  set(key: string, value: string): unknown;
  delete(key: string): unknown;
  keys(): Iterable<string>;
}

export interface FakeKeyValueStorage extends KeyValueStorage {
  values: StringMap;
  /** While true, every read rejects. */
  isReadFailing: boolean;
  /** While true, every write rejects and changes nothing. */
  isWriteFailing: boolean;
}

export function createFakeKeyValueStorage(values: StringMap = new Map()): FakeKeyValueStorage {
  const storage: FakeKeyValueStorage = {
    values,
    isReadFailing: false,
    isWriteFailing: false,
    async getAllKeys() {
      if (storage.isReadFailing) throw new Error('isReadFailing is set');
      return [...values.keys()];
    },
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    async multiSet(entries) {
      if (storage.isWriteFailing) throw new Error('isWriteFailing is set');
      entries.forEach(([key, value]) => values.set(key, value));
    },
    async multiRemove(keys) {
      if (storage.isWriteFailing) throw new Error('isWriteFailing is set');
      keys.forEach((key) => values.delete(key));
    },
  };
  return storage;
}
