import type { StringMap } from './keyValueStorage.fake';

/**
 * Returns an in-memory map that is loaded from, and mirrored to, the keys of `storage` that start with `prefix`.
 * A key for which `isPersisted` is false stays in memory, since the browser's quota is about 5 MB.
 */
export function createBrowserMap(
  storage: Storage,
  prefix: string,
  isPersisted: (key: string) => boolean,
): StringMap {
  const storedKeys = Object.keys(storage).filter((key) => key.startsWith(prefix));
  const values = new Map(storedKeys.map((key) => [key.slice(prefix.length), storage.getItem(key) ?? '']));
  return {
    get: (key) => values.get(key),
    keys: () => values.keys(),
    set(key, value) {
      if (isPersisted(key)) storage.setItem(prefix + key, value);
      values.set(key, value);
    },
    delete(key) {
      storage.removeItem(prefix + key);
      values.delete(key);
    },
  };
}
