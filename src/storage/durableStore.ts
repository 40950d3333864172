import { z } from 'zod';

import type { Files } from '../services/files';
import type { KeyValueStorage } from '../services/keyValueStorage';
import { decodeValue } from './encoding';
import { FORMAT_VERSION, REVISION_KEY, SCHEMA_KEY } from './keys';
import { type DatabaseContents, openDatabase } from './openDatabase';
import { createRecoveryCopies, hasRecoveryCopy } from './recoveryCopies';

export type Write = { type: 'set'; key: string; value: string } | { type: 'remove'; keys: readonly string[] };

/** Written with every change. It forces the iOS manifest write and names the keys of an interrupted change. */
const revisionSchema = z.object({
  setKey: z.string().optional(),
  removedKeys: z.array(z.string()).optional(),
});
type Revision = z.infer<typeof revisionSchema>;

export interface OpenedStore extends DatabaseContents {
  /** The key of the last write, whose recovery copy may be out of date. */
  lastSetKey: string | undefined;
}

/** String storage with ordered writes, rollback and recovery copies. Calls must not overlap. */
export interface DurableStore {
  open(): Promise<OpenedStore>;
  listKeys(): string[];
  /** Applies `writes` in order. On failure it restores the previous values and rethrows. */
  commit(writes: readonly Write[]): Promise<void>;
  /** Adds `writes` to those that must succeed before any later commit. */
  requireWrites(writes: readonly Write[]): void;
  /** Applies the required writes, then creates the recovery copies that are missing. */
  repair(unreadableKeys: ReadonlySet<string>): Promise<void>;
}

export function createDurableStore(storage: KeyValueStorage, files: Files): DurableStore {
  const copies = createRecoveryCopies(files);
  let confirmedValues = new Map<string, string | null>();
  let requiredWrites: Write[] = [];

  function encodeRevision(revision: Revision): [string, string] {
    return [REVISION_KEY, JSON.stringify(revision)];
  }

  async function applyWrite(write: Write): Promise<void> {
    if (write.type === 'set') {
      await storage.multiSet([[write.key, write.value], encodeRevision({ setKey: write.key })]);
      if (hasRecoveryCopy(write.key)) await copies.writeCopy(write.key, write.value);
      return;
    }
    for (const key of write.keys.filter(hasRecoveryCopy)) await copies.deleteCopy(key);
    await storage.multiSet([encodeRevision({ removedKeys: [...write.keys] })]);
    await storage.multiRemove(write.keys);
  }

  function confirmWrite(write: Write): void {
    if (write.type === 'set') confirmedValues.set(write.key, write.value);
    else write.keys.forEach((key) => confirmedValues.delete(key));
  }

  function listRollbackWrites(write: Write): Write[] {
    return (write.type === 'set' ? [write.key] : write.keys).flatMap((key): Write[] => {
      const value = confirmedValues.get(key);
      if (value === undefined) return [{ type: 'remove', keys: [key] }];
      return value === null ? [] : [{ type: 'set', key, value }];
    });
  }

  function requireWrites(writes: readonly Write[]): void {
    requiredWrites.push(...writes);
    writes.forEach(confirmWrite);
  }

  async function applyRequiredWrites(): Promise<void> {
    for (const write of [...requiredWrites]) {
      await applyWrite(write);
      requiredWrites.shift();
    }
  }

  return {
    requireWrites,

    listKeys: () => [...confirmedValues.keys()].filter((key) => key !== SCHEMA_KEY),

    async open() {
      const { values, wasRestored } = await openDatabase(storage, copies);
      const revision = decodeValue(values.get(REVISION_KEY) ?? null, revisionSchema);
      values.delete(REVISION_KEY);
      confirmedValues = values;
      requiredWrites = [];
      const interruptedKeys = revision?.removedKeys?.filter((key) => values.has(key)) ?? [];
      if (interruptedKeys.length > 0) requireWrites([{ type: 'remove', keys: interruptedKeys }]);
      if (!values.has(SCHEMA_KEY))
        requireWrites([{ type: 'set', key: SCHEMA_KEY, value: String(FORMAT_VERSION) }]);
      return { values: new Map(values), wasRestored, lastSetKey: revision?.setKey };
    },

    async commit(writes) {
      await applyRequiredWrites();
      const rollbackWrites: Write[] = [];
      try {
        for (const write of writes) {
          rollbackWrites.unshift(...listRollbackWrites(write));
          await applyWrite(write);
        }
      } catch (error) {
        // A failed write can still have reached the disk. If the rollback fails too, the next commit retries it.
        requireWrites(rollbackWrites);
        await applyRequiredWrites().catch(() => undefined);
        throw error;
      }
      writes.forEach(confirmWrite);
    },

    async repair(unreadableKeys) {
      await applyRequiredWrites();
      const copiedKeys = await copies.listCopiedKeys();
      for (const [key, value] of confirmedValues) {
        const isCopyMissing = hasRecoveryCopy(key) && !copiedKeys.has(key);
        if (isCopyMissing && value !== null && !unreadableKeys.has(key)) await copies.writeCopy(key, value);
      }
    },
  };
}
