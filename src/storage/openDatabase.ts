import type { KeyValueStorage } from '../services/keyValueStorage';
import { UnsupportedFormatError } from './errors';
import { FORMAT_VERSION, isRecordKey, REVISION_KEY, SCHEMA_KEY } from './keys';
import type { RecoveryCopies } from './recoveryCopies';

export interface DatabaseContents {
  /** A null value means that the key exists but could not be read. */
  values: Map<string, string | null>;
  wasRestored: boolean;
}

async function readValues(storage: KeyValueStorage): Promise<Map<string, string | null>> {
  const keys = await storage.getAllKeys();
  try {
    return new Map(await storage.multiGet(keys));
  } catch {
    // One unreadable value rejects the whole batch.
    const values = new Map<string, string | null>();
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
 * Reads every value. When the schema key is absent, the database is new or was deleted by the system, and the
 * recovery copies are written back. Throws `UnsupportedFormatError` before any write to a newer format.
 */
export async function openDatabase(
  storage: KeyValueStorage,
  copies: RecoveryCopies,
): Promise<DatabaseContents> {
  const values = await readValues(storage);
  assertSupportedFormat(values.get(SCHEMA_KEY));
  if (values.has(SCHEMA_KEY)) return { values, wasRestored: false };

  const copiedValues = await copies.readCopies();
  assertSupportedFormat(copiedValues.get(SCHEMA_KEY));
  const missingEntries = [...copiedValues].filter(([key]) => isRecordKey(key) && !values.has(key));
  if (missingEntries.length === 0) return { values, wasRestored: false };

  // The schema key stays absent until the first repair, so an interrupted restore is repeated.
  await storage.multiSet([...missingEntries, [REVISION_KEY, '{}']]);
  return { values: new Map([...values, ...missingEntries]), wasRestored: true };
}
