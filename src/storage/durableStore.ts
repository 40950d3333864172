import { z } from 'zod';

import type { Files } from '../services/files';
import type { KeyValueStorage } from '../services/keyValueStorage';
import { decodeValue } from './encoding';
import { FORMAT_VERSION, REVISION_KEY, SCHEMA_KEY } from './keys';
import { readDatabase, type StoredValues } from './readDatabase';
import { type CopyListing, createRecoveryCopies, hasRecoveryCopy } from './recoveryCopies';

export type Write = { type: 'set'; key: string; value: string } | { type: 'remove'; key: string };

/**
 * Written with every change, which forces the iOS manifest write. It names a key before its removal, because iOS
 * deletes the value's file first and an interruption would leave a key that looks unreadable.
 */
const revisionSchema = z.object({ removedKey: z.string().optional() });

/** String storage with ordered writes, rollback and recovery copies. Calls must not overlap. */
export interface DurableStore {
  /** Writes nothing: the writes that restore lost keys or finish an interrupted removal become required. */
  open(): Promise<{ values: ReadonlyMap<string, string | null>; wasRestored: boolean }>;
  listKeys(): string[];
  /** Applies the required writes, then `writes` in order. On failure it restores the previous values and rethrows. */
  commit(writes: readonly Write[]): Promise<void>;
  /** Adds `writes` to those that must succeed before any later commit. */
  requireWrites(writes: readonly Write[]): void;
  /** Requires a write of each copy that `open` found absent or out of date, except for `unreadableKeys`. */
  requireRecoveryCopies(unreadableKeys: ReadonlySet<string>): void;
}

function buildRevisionEntry(revision: z.infer<typeof revisionSchema> = {}): [string, string] {
  return [REVISION_KEY, JSON.stringify(revision)];
}

export function createDurableStore(storage: KeyValueStorage, files: Files): DurableStore {
  const copies = createRecoveryCopies(files);
  let confirmedValues: StoredValues = new Map();
  let listing: CopyListing = { publishedKeys: new Set(), stagedKeys: new Set() };
  let requiredSteps: (() => Promise<void>)[] = [];

  async function setValue(key: string, value: string): Promise<void> {
    if (hasRecoveryCopy(key)) await copies.stageCopy(key, value);
    await storage.multiSet([[key, value], buildRevisionEntry()]);
    if (hasRecoveryCopy(key)) await copies.publishCopy(key);
  }

  async function removeKey(key: string): Promise<void> {
    if (hasRecoveryCopy(key)) await copies.deleteCopy(key);
    await storage.multiSet([buildRevisionEntry({ removedKey: key })]);
    await storage.multiRemove([key]);
  }

  function applyWrite(write: Write): Promise<void> {
    return write.type === 'set' ? setValue(write.key, write.value) : removeKey(write.key);
  }

  function confirmWrite(write: Write): void {
    if (write.type === 'set') confirmedValues.set(write.key, write.value);
    else confirmedValues.delete(write.key);
  }

  function listRollbackWrites({ key }: Write): Write[] {
    const value = confirmedValues.get(key);
    if (value === undefined) return [{ type: 'remove', key }];
    return value === null ? [] : [{ type: 'set', key, value }];
  }

  function requireWrites(writes: readonly Write[]): void {
    for (const write of writes) {
      requiredSteps.push(() => applyWrite(write));
      confirmWrite(write);
    }
  }

  async function runRequiredSteps(): Promise<void> {
    for (const runStep of [...requiredSteps]) {
      await runStep();
      requiredSteps.shift();
    }
  }

  return {
    requireWrites,

    listKeys: () => [...confirmedValues.keys()].filter((key) => key !== SCHEMA_KEY),

    async open() {
      const { values, lostValues, listing: openedListing } = await readDatabase(storage, copies);
      const { removedKey } = decodeValue(values.get(REVISION_KEY) ?? null, revisionSchema) ?? {};
      listing = openedListing;
      confirmedValues = new Map([...values, ...lostValues]);
      confirmedValues.delete(REVISION_KEY);
      requiredSteps = [];

      if (removedKey !== undefined && values.has(removedKey))
        requireWrites([{ type: 'remove', key: removedKey }]);
      const restoredEntries = [...lostValues].filter((entry): entry is [string, string] => entry[1] !== null);
      if (restoredEntries.length > 0) {
        requiredSteps.push(() => storage.multiSet([...restoredEntries, buildRevisionEntry()]));
      }
      if (!values.has(SCHEMA_KEY))
        requireWrites([{ type: 'set', key: SCHEMA_KEY, value: String(FORMAT_VERSION) }]);
      return { values: new Map(confirmedValues), wasRestored: restoredEntries.length > 0 };
    },

    requireRecoveryCopies(unreadableKeys) {
      for (const key of listing.stagedKeys) {
        if (!confirmedValues.has(key)) requiredSteps.push(() => copies.deleteCopy(key));
      }
      for (const [key, value] of confirmedValues) {
        const isCopyCurrent = listing.publishedKeys.has(key) && !listing.stagedKeys.has(key);
        if (isCopyCurrent || !hasRecoveryCopy(key) || value === null || unreadableKeys.has(key)) continue;
        requiredSteps.push(async () => {
          await copies.stageCopy(key, value);
          await copies.publishCopy(key);
        });
      }
    },

    async commit(writes) {
      await runRequiredSteps();
      const rollbackWrites: Write[] = [];
      try {
        for (const write of writes) {
          rollbackWrites.unshift(...listRollbackWrites(write));
          await applyWrite(write);
        }
      } catch (error) {
        // A failed write can still have reached the disk. If the rollback fails too, the next commit retries it.
        requireWrites(rollbackWrites);
        await runRequiredSteps().catch(() => undefined);
        throw error;
      }
      writes.forEach(confirmWrite);
    },
  };
}
