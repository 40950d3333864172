import type { KeyValueStorage } from '../services/keyValueStorage';
import { UnsupportedFormatError } from './errors';
import { FORMAT_VERSION, SCHEMA_KEY } from './keys';
import type { CopyListing, RecoveryCopies } from './recoveryCopies';

/** A null value means that the key exists but could not be read. */
export type StoredValues = Map<string, string | null>;

export interface DatabaseContents {
  values: StoredValues;
  /** The recovery copies of the keys that the database has lost. */
  lostValues: StoredValues;
  listing: CopyListing;
}

async function readValues(storage: KeyValueStorage): Promise<StoredValues> {
  const keys = await storage.getAllKeys();
  try {
    return new Map(await storage.multiGet(keys));
  } catch {
    // One unreadable value rejects the whole batch.
    const values: StoredValues = new Map();
    for (const key of keys) {
      const [entry] = await storage.multiGet([key]).catch(() => []);
      values.set(key, entry?.[1] ?? null);
    }
    return values;
  }
}

function assertSupportedFormat(storedVersion: string | null | undefined): void {
  if (storedVersion === undefined || storedVersion === String(FORMAT_VERSION)) return;
  if (storedVersion === null) throw new Error(`key ${SCHEMA_KEY} could not be read`);
  throw new UnsupportedFormatError(storedVersion);
}

/**
 * A deletion removes the copy first, so a published copy without its key is a lost key. Android loses every key
 * when it deletes the database, and iOS loses a single key after failing to read it.
 */
async function readLostValues(
  values: StoredValues,
  copies: RecoveryCopies,
  listing: CopyListing,
): Promise<StoredValues> {
  const lostValues: StoredValues = new Map();
  for (const key of listing.publishedKeys) {
    if (!values.has(key)) lostValues.set(key, await copies.readPublishedCopy(key));
  }
  // Beside an intact database, a staged copy without its key belongs to a record that was never created.
  if (values.has(SCHEMA_KEY)) return lostValues;
  for (const key of listing.stagedKeys) {
    if (values.has(key) || lostValues.has(key)) continue;
    const value = await copies.readStagedCopy(key);
    if (value !== undefined) lostValues.set(key, value);
  }
  return lostValues;
}

/** Reads every value and writes nothing. Throws `UnsupportedFormatError` for data of another format version. */
export async function readDatabase(
  storage: KeyValueStorage,
  copies: RecoveryCopies,
): Promise<DatabaseContents> {
  const values = await readValues(storage);
  assertSupportedFormat(values.get(SCHEMA_KEY));
  const listing = await copies.listCopies();
  const lostValues = await readLostValues(values, copies, listing);
  assertSupportedFormat(lostValues.get(SCHEMA_KEY));
  lostValues.delete(SCHEMA_KEY);
  return { values, lostValues, listing };
}
