import { toLocalIsoDate } from '../domain/isoDate';
import { DEFAULT_SETTINGS, type Draft, type Reminder, type Settings } from '../domain/model';
import type { PhotoOwner } from '../domain/photos';
import { buildMissingSites } from '../domain/recordRepair';
import { applyOperations, type ChangeContext, type RecordOperation, type Records } from '../domain/records';
import { t } from '../i18n';
import type { CoreServices } from '../services/coreServices';
import { UnsupportedFormatError } from '../storage/errors';
import { createRepository, isCitationDeleted } from '../storage/repository';
import { deleteUnreferencedPhotos, listAffectedPhotoFiles, sweepOrphanPhotos } from './photoCleanup';
import { EMPTY_DATA, type RecordStore } from './recordStore';
import { createSerialQueue } from './serialQueue';

export type OperationBuilder = (records: Records, context: ChangeContext) => RecordOperation[];

/**
 * The only writer of storage and of the record store. Each call runs in one queue, reads the latest state and
 * updates the store after its write has succeeded.
 */
export interface Persistence {
  /** Never rejects: the result is in `loadStatus`. Resolves after the launch repairs and the photo sweep. */
  load(): Promise<void>;
  /** Stores the operations that `buildOperations` returns and deletes the draft of `draftRoute`, if any. */
  commitChange(buildOperations: OperationBuilder, draftRoute?: string): Promise<void>;
  updateSettings(getChanges: (settings: Settings) => Partial<Settings>): Promise<void>;
  saveDraft(draft: Draft): Promise<void>;
  deleteDraft(route: string): Promise<void>;
  saveReminders(reminders: readonly Reminder[]): Promise<void>;
  savePendingPhotoOwner(owner: PhotoOwner | null): Promise<void>;
  /** Deletes those of `fileNames` that no record or draft refers to. */
  releasePhotoFiles(fileNames: readonly string[]): Promise<void>;
  /**
   * Deletes all records and drafts, then all files, and resets the settings except the purchase and permission
   * state. It rejects when either step fails and can be repeated.
   */
  deleteAllData(): Promise<void>;
}

function buildResetSettings(settings: Settings): Settings {
  const { entitlement, entitlementCheckedAt, entitlementObservedAt, hasRequestedNotifications } = settings;
  return {
    ...DEFAULT_SETTINGS,
    entitlement,
    entitlementCheckedAt,
    entitlementObservedAt,
    hasRequestedNotifications,
  };
}

export function createPersistence(services: CoreServices, store: RecordStore): Persistence {
  const { clock, createId, files, keyValueStorage } = services;
  const repository = createRepository(keyValueStorage, files);
  const enqueue = createSerialQueue();

  function enqueueWrite(task: () => Promise<void>): Promise<void> {
    return enqueue(async () => {
      const { loadStatus } = store.getState();
      if (loadStatus !== 'ready') throw new Error(`Cannot write while loadStatus is ${loadStatus}`);
      await task();
    });
  }

  async function loadRecords(): Promise<void> {
    store.setState({ loadStatus: 'loading' });
    try {
      const data = await repository.load();
      const missingSites = buildMissingSites(data.records, (number) => t('common.unknownSite', { number }));
      const records = { ...data.records, sites: [...data.records.sites, ...missingSites] };
      store.setState({ ...data, records, loadStatus: 'ready' });
    } catch (error) {
      store.setState({
        loadStatus: error instanceof UnsupportedFormatError ? 'unsupported_format' : 'failed',
      });
    }
  }

  async function repairStorage(): Promise<void> {
    await repository.repair();
    if (!repository.hasUnreadableValues()) await sweepOrphanPhotos(files, store.getState());
  }

  async function commitChange(buildOperations: OperationBuilder, draftRoute?: string): Promise<void> {
    const { records, drafts, unreadableKeys } = store.getState();
    const now = clock.getNow();
    const operations = buildOperations(records, {
      today: toLocalIsoDate(now),
      now: now.toISOString(),
      createId,
    });
    const nextRecords = operations.length === 0 ? records : applyOperations(records, operations);
    const obsoleteDrafts = drafts.filter(
      ({ route, citationId }) =>
        route === draftRoute ||
        (citationId !== null && isCitationDeleted({ records: nextRecords, unreadableKeys }, citationId)),
    );
    await repository.saveOperations(
      operations,
      obsoleteDrafts.map(({ route }) => route),
    );
    store.setState({
      records: nextRecords,
      drafts:
        obsoleteDrafts.length === 0 ? drafts : drafts.filter((draft) => !obsoleteDrafts.includes(draft)),
    });
    const keptFileNames = new Set(listAffectedPhotoFiles(nextRecords, operations));
    const releasedFileNames = [
      ...listAffectedPhotoFiles(records, operations),
      ...obsoleteDrafts.flatMap(({ photoFileNames }) => photoFileNames),
    ].filter((fileName) => !keptFileNames.has(fileName));
    await deleteUnreferencedPhotos(files, store.getState(), releasedFileNames);
  }

  return {
    async load() {
      await enqueue(loadRecords);
      // A failed repair is retried by the next write, which reports the error to the user.
      await enqueueWrite(repairStorage).catch(() => undefined);
    },

    commitChange: (buildOperations, draftRoute) =>
      enqueueWrite(() => commitChange(buildOperations, draftRoute)),

    updateSettings: (getChanges) =>
      enqueueWrite(async () => {
        const { settings: previousSettings } = store.getState();
        const settings = { ...previousSettings, ...getChanges(previousSettings) };
        await repository.saveSettings(settings);
        store.setState({ settings });
      }),

    saveDraft: (draft) =>
      enqueueWrite(async () => {
        const { drafts } = store.getState();
        const previousDraft = drafts.find(({ route }) => route === draft.route);
        await repository.saveDraft(draft);
        store.setState({ drafts: [...drafts.filter((other) => other !== previousDraft), draft] });
        await deleteUnreferencedPhotos(files, store.getState(), previousDraft?.photoFileNames ?? []);
      }),

    deleteDraft: (route) => enqueueWrite(() => commitChange(() => [], route)),

    saveReminders: (reminders) =>
      enqueueWrite(async () => {
        await repository.saveReminders(reminders);
        store.setState({ reminders });
      }),

    savePendingPhotoOwner: (pendingPhotoOwner) =>
      enqueueWrite(async () => {
        await repository.savePendingPhotoOwner(pendingPhotoOwner);
        store.setState({ pendingPhotoOwner });
      }),

    releasePhotoFiles: (fileNames) =>
      enqueueWrite(() => deleteUnreferencedPhotos(files, store.getState(), fileNames)),

    deleteAllData: () =>
      enqueueWrite(async () => {
        const settings = buildResetSettings(store.getState().settings);
        await repository.deleteAll(settings);
        store.setState({ ...EMPTY_DATA, settings });
        await files.deleteArea('photos');
        await files.clearCache();
      }),
  };
}
