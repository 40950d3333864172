import {
  caseEventSchema,
  citationRecordSchema,
  type Draft,
  type Reminder,
  type Settings,
  settingsSchema,
  siteSchema,
} from '../domain/model';
import type { PhotoOwner } from '../domain/photos';
import { detachCitations, removeDuplicateAbatements } from '../domain/recordRepair';
import { applyOperations, type RecordOperation } from '../domain/records';
import type { Files } from '../services/files';
import type { KeyValueStorage } from '../services/keyValueStorage';
import { decodeStoredData, type StoredData } from './decodeStoredData';
import { createDurableStore, type Write } from './durableStore';
import { encodeValue } from './encoding';
import { UnreadableKeyError } from './errors';
import {
  CITATION_KEY_PREFIX,
  DRAFT_KEY_PREFIX,
  getCaseEventKey,
  getCitationKey,
  getDraftKey,
  PENDING_PHOTO_OWNER_KEY,
  REMINDERS_KEY,
  SETTINGS_KEY,
  SITES_KEY,
} from './keys';

export interface LoadedData extends StoredData {
  /** True when at least one record came from the recovery copies. */
  wasRestored: boolean;
}

/** Maps records to storage keys. Calls must not overlap, and `load` must come first. */
export interface Repository {
  /** Writes nothing, so the records open even when the disk is full. */
  load(): Promise<LoadedData>;
  /** Returns whether `load` failed to read a record or a draft. */
  hasUnreadableValues(): boolean;
  /** Stores what `load` restored or corrected in memory, and completes the recovery copies. */
  repair(): Promise<void>;
  /** Applies `operations` in order, then deletes the drafts of `deletedDraftRoutes`. */
  saveOperations(
    operations: readonly RecordOperation[],
    deletedDraftRoutes: readonly string[],
  ): Promise<void>;
  saveSettings(settings: Settings): Promise<void>;
  saveDraft(draft: Draft): Promise<void>;
  saveReminders(reminders: readonly Reminder[]): Promise<void>;
  /** Removes the key when `owner` is null. */
  savePendingPhotoOwner(owner: PhotoOwner | null): Promise<void>;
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
      return { type: 'remove', key: getCitationKey(operation.citationId) };
    case 'putCaseEvent':
      return buildSetWrite(
        getCaseEventKey(operation.caseEvent.id),
        caseEventSchema.parse(operation.caseEvent),
      );
    case 'deleteCaseEvent':
      return { type: 'remove', key: getCaseEventKey(operation.caseEventId) };
  }
}

function buildDraftRemoval(route: string): Write {
  return { type: 'remove', key: getDraftKey(route) };
}

/** Returns false for a citation that is only unreadable, whose events and drafts must be kept. */
export function isCitationDeleted(
  { records, unreadableKeys }: Pick<StoredData, 'records' | 'unreadableKeys'>,
  citationId: string,
): boolean {
  return !records.citationRecords.has(citationId) && !unreadableKeys.has(getCitationKey(citationId));
}

/** Returns the operations that complete a move or a deletion that was interrupted. */
function listRepairOperations(data: StoredData): RecordOperation[] {
  return [
    ...removeDuplicateAbatements(data.records),
    ...detachCitations(data.records.caseEvents, (citationId) => isCitationDeleted(data, citationId)),
  ];
}

/** Orders `keys` so that an interrupted deletion leaves no event without its citation or citation without its site. */
function sortDependentsFirst(keys: string[]): string[] {
  const isCitationKey = (key: string): boolean => key.startsWith(CITATION_KEY_PREFIX);
  return [
    ...keys.filter((key) => !isCitationKey(key) && key !== SITES_KEY),
    ...keys.filter(isCitationKey),
    ...keys.filter((key) => key === SITES_KEY),
  ];
}

export function createRepository(storage: KeyValueStorage, files: Files): Repository {
  const store = createDurableStore(storage, files);
  let unreadableKeys: ReadonlySet<string> = new Set();
  let hasUnreadableDrafts = false;

  async function commitWrites(writes: readonly Write[]): Promise<void> {
    for (const write of writes) {
      if (write.type === 'set' && unreadableKeys.has(write.key)) throw new UnreadableKeyError(write.key);
    }
    await store.commit(writes);
  }

  return {
    async load() {
      const { values, wasRestored } = await store.open();
      const data = decodeStoredData(values);
      unreadableKeys = data.unreadableKeys;
      const draftKeyCount = [...values.keys()].filter((key) => key.startsWith(DRAFT_KEY_PREFIX)).length;
      hasUnreadableDrafts = data.drafts.length < draftKeyCount;

      const repairOperations = listRepairOperations(data);
      const orphanDrafts = data.drafts.filter(
        ({ citationId }) => citationId !== null && isCitationDeleted(data, citationId),
      );
      store.requireRecoveryCopies(unreadableKeys);
      store.requireWrites([
        ...repairOperations.map(toWrite),
        ...orphanDrafts.map(({ route }) => buildDraftRemoval(route)),
      ]);
      return {
        ...data,
        records: applyOperations(data.records, repairOperations),
        drafts: data.drafts.filter((draft) => !orphanDrafts.includes(draft)),
        wasRestored,
      };
    },

    hasUnreadableValues: () => hasUnreadableDrafts || unreadableKeys.size > 0,

    repair: () => store.commit([]),

    saveOperations: async (operations, deletedDraftRoutes) =>
      commitWrites([...operations.map(toWrite), ...deletedDraftRoutes.map(buildDraftRemoval)]),

    saveSettings: async (settings) =>
      commitWrites([buildSetWrite(SETTINGS_KEY, settingsSchema.parse(settings))]),

    saveDraft: async (draft) => commitWrites([buildSetWrite(getDraftKey(draft.route), draft)]),

    saveReminders: async (reminders) => commitWrites([buildSetWrite(REMINDERS_KEY, reminders)]),

    savePendingPhotoOwner: async (owner) =>
      commitWrites([
        owner === null
          ? { type: 'remove', key: PENDING_PHOTO_OWNER_KEY }
          : buildSetWrite(PENDING_PHOTO_OWNER_KEY, owner),
      ]),

    async deleteAll(settings) {
      const keys = sortDependentsFirst(store.listKeys().filter((key) => key !== SETTINGS_KEY));
      const removals = keys.map((key): Write => ({ type: 'remove', key }));
      await store.commit([...removals, buildSetWrite(SETTINGS_KEY, settings)]);
      unreadableKeys = new Set();
      hasUnreadableDrafts = false;
    },
  };
}
