import {
  caseEventSchema,
  citationRecordSchema,
  type Draft,
  type Reminder,
  type Settings,
  settingsSchema,
  siteSchema,
} from '../domain/model';
import { detachCitations, removeDuplicateAbatements } from '../domain/recordRepair';
import { applyOperations, type RecordOperation } from '../domain/records';
import type { Files } from '../services/files';
import type { KeyValueStorage } from '../services/keyValueStorage';
import { decodeStoredData, type StoredData } from './decodeStoredData';
import { createDurableStore, type Write } from './durableStore';
import { encodeValue } from './encoding';
import { UnreadableKeyError } from './errors';
import {
  getCaseEventKey,
  getCitationKey,
  getDraftKey,
  isRecordKey,
  REMINDERS_KEY,
  SETTINGS_KEY,
  SITES_KEY,
} from './keys';

export interface LoadedData extends StoredData {
  /** True when the records came from the recovery copies. */
  wasRestored: boolean;
}

/** Maps records to storage keys. Calls must not overlap, and `load` must come first. */
export interface Repository {
  load(): Promise<LoadedData>;
  /** Stores what `load` corrected in memory and completes the recovery copies. */
  repair(): Promise<void>;
  /** Applies `operations` in order, then deletes the drafts of `deletedDraftRoutes`. */
  saveOperations(
    operations: readonly RecordOperation[],
    deletedDraftRoutes: readonly string[],
  ): Promise<void>;
  saveSettings(settings: Settings): Promise<void>;
  saveDraft(draft: Draft): Promise<void>;
  saveReminders(reminders: readonly Reminder[]): Promise<void>;
  /** Deletes every key, unreadable ones included, and stores `settings`. */
  deleteAll(settings: Settings): Promise<void>;
}

function buildSetWrite(key: string, value: unknown): Write {
  return { type: 'set', key, value: encodeValue(key, value) };
}

/** Validates with the schemas of `load`, so that no value is stored that could not be opened again. */
function toWrite(operation: RecordOperation): Write {
  switch (operation.type) {
    case 'putSites':
      return buildSetWrite(SITES_KEY, siteSchema.array().parse(operation.sites));
    case 'putCitation':
      return buildSetWrite(
        getCitationKey(operation.record.citation.id),
        citationRecordSchema.parse(operation.record),
      );
    case 'deleteCitation':
      return { type: 'remove', keys: [getCitationKey(operation.citationId)] };
    case 'putCaseEvent':
      return buildSetWrite(
        getCaseEventKey(operation.caseEvent.id),
        caseEventSchema.parse(operation.caseEvent),
      );
    case 'deleteCaseEvent':
      return { type: 'remove', keys: [getCaseEventKey(operation.caseEventId)] };
  }
}

/** Returns the operations that complete a move or a deletion that was interrupted. */
function listRepairOperations({ records, unreadableKeys }: StoredData): RecordOperation[] {
  const isDeleted = (citationId: string): boolean =>
    !records.citationRecords.has(citationId) && !unreadableKeys.has(getCitationKey(citationId));
  return [...removeDuplicateAbatements(records), ...detachCitations(records.caseEvents, isDeleted)];
}

export function createRepository(storage: KeyValueStorage, files: Files): Repository {
  const store = createDurableStore(storage, files);
  let unreadableKeys: ReadonlySet<string> = new Set();

  async function commitWrites(writes: readonly Write[]): Promise<void> {
    for (const write of writes) {
      if (write.type === 'set' && unreadableKeys.has(write.key)) throw new UnreadableKeyError(write.key);
    }
    await store.commit(writes);
  }

  return {
    async load() {
      const { values, wasRestored, lastSetKey = '' } = await store.open();
      const data = decodeStoredData(values);
      unreadableKeys = data.unreadableKeys;

      const lastSetValue = values.get(lastSetKey);
      if (isRecordKey(lastSetKey) && !unreadableKeys.has(lastSetKey) && typeof lastSetValue === 'string') {
        store.requireWrites([{ type: 'set', key: lastSetKey, value: lastSetValue }]);
      }
      const repairOperations = listRepairOperations(data);
      store.requireWrites(repairOperations.map(toWrite));
      return { ...data, records: applyOperations(data.records, repairOperations), wasRestored };
    },

    repair: () => store.repair(unreadableKeys),

    async saveOperations(operations, deletedDraftRoutes) {
      const writes = operations.map(toWrite);
      if (deletedDraftRoutes.length > 0)
        writes.push({ type: 'remove', keys: deletedDraftRoutes.map(getDraftKey) });
      await commitWrites(writes);
    },

    saveSettings: async (settings) =>
      commitWrites([buildSetWrite(SETTINGS_KEY, settingsSchema.parse(settings))]),

    saveDraft: async (draft) => commitWrites([buildSetWrite(getDraftKey(draft.route), draft)]),

    saveReminders: async (reminders) => commitWrites([buildSetWrite(REMINDERS_KEY, reminders)]),

    async deleteAll(settings) {
      const keys = store.listKeys().filter((key) => key !== SETTINGS_KEY);
      await store.commit([{ type: 'remove', keys }, buildSetWrite(SETTINGS_KEY, settings)]);
      unreadableKeys = new Set();
    },
  };
}
