import { createFakeFiles } from '../../dev/files.fake';
import { createFakeKeyValueStorage } from '../../dev/keyValueStorage.fake';
import type { Files } from '../../src/services/files';
import type { KeyValueStorage } from '../../src/services/keyValueStorage';

const IOS_INLINE_VALUE_LIMIT = 1024;

/** What survives the end of a process. */
export interface Disk {
  platform: 'ios' | 'android';
  androidRows: Map<string, string>;
  /** A null value means that the value is in `iosValueFiles`. */
  iosManifest: Map<string, string | null>;
  iosValueFiles: Map<string, string>;
  files: Map<string, string>;
}

/** Called before each atomic change to the disk. It throws to prevent the change. */
export type StepHook = () => void;

export function createDisk(platform: Disk['platform']): Disk {
  return {
    platform,
    androidRows: new Map(),
    iosManifest: new Map(),
    iosValueFiles: new Map(),
    files: new Map(),
  };
}

/** Android deletes its database after a failed open. iOS replaces an unparsable manifest with an empty one. */
export function deleteDatabase(disk: Disk): void {
  disk.androidRows.clear();
  disk.iosManifest.clear();
}

/** Each call is one transaction. */
function openAndroidStorage(disk: Disk, beforeStep: StepHook): KeyValueStorage {
  const storage = createFakeKeyValueStorage(disk.androidRows);
  return {
    ...storage,
    async multiSet(entries) {
      beforeStep();
      await storage.multiSet(entries);
    },
    async multiRemove(keys) {
      beforeStep();
      await storage.multiRemove(keys);
    },
  };
}

/** Behaves as RNCAsyncStorage.mm does: value files first, then the manifest, continuing after an error. */
function openIosStorage(disk: Disk, beforeStep: StepHook): KeyValueStorage {
  const manifest = new Map(disk.iosManifest);

  function tryStep(change: () => void): boolean {
    try {
      beforeStep();
    } catch {
      return false;
    }
    change();
    return true;
  }

  function writeManifest(): boolean {
    return tryStep(() => (disk.iosManifest = new Map(manifest)));
  }

  /** The library ignores an error of this step. */
  function deleteValueFile(key: string): void {
    if (manifest.get(key) === null) tryStep(() => disk.iosValueFiles.delete(key));
  }

  function readValue(key: string): string | null {
    if (!manifest.has(key)) return null;
    const value = manifest.get(key) ?? disk.iosValueFiles.get(key);
    if (value === undefined) manifest.delete(key);
    return value ?? null;
  }

  return {
    getAllKeys: async () => [...manifest.keys()],
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),

    async multiSet(entries) {
      let isManifestChanged = false;
      let hasFailed = false;
      for (const [key, value] of entries) {
        if (value.length <= IOS_INLINE_VALUE_LIMIT) {
          deleteValueFile(key);
          manifest.set(key, value);
          isManifestChanged = true;
        } else if (!tryStep(() => disk.iosValueFiles.set(key, value))) {
          hasFailed = true;
        } else if (manifest.get(key) !== null) {
          manifest.set(key, null);
          isManifestChanged = true;
        }
      }
      if (isManifestChanged && !writeManifest()) hasFailed = true;
      if (hasFailed) throw new Error('multiSet failed');
    },

    async multiRemove(keys) {
      const storedKeys = keys.filter((key) => manifest.has(key));
      for (const key of storedKeys) {
        deleteValueFile(key);
        manifest.delete(key);
      }
      if (storedKeys.length > 0 && !writeManifest()) throw new Error('multiRemove failed');
    },
  };
}

/** A write can stop after its first bytes, and a move after deleting its destination. */
function openFiles(disk: Disk, beforeStep: StepHook): Files {
  const files = createFakeFiles(disk.files);

  async function deleteFile(...[area, fileName]: Parameters<Files['deleteFile']>): Promise<void> {
    if (files.hasFile(area, fileName)) beforeStep();
    await files.deleteFile(area, fileName);
  }

  return {
    ...files,
    deleteFile,
    async writeText(area, fileName, text) {
      beforeStep();
      await files.writeText(area, fileName, text.slice(0, Math.floor(text.trimEnd().length / 2)));
      beforeStep();
      await files.writeText(area, fileName, text);
    },
    async moveFile(sourceUri, area, fileName) {
      await deleteFile(area, fileName);
      beforeStep();
      await files.moveFile(sourceUri, area, fileName);
    },
    async deleteArea(area) {
      for (const fileName of await files.listFileNames(area)) await deleteFile(area, fileName);
    },
  };
}

/** Returns the storage services of a new process on `disk`. */
export function openDisk(
  disk: Disk,
  beforeStep: StepHook = () => undefined,
): { keyValueStorage: KeyValueStorage; files: Files } {
  const openStorage = disk.platform === 'ios' ? openIosStorage : openAndroidStorage;
  return { keyValueStorage: openStorage(disk, beforeStep), files: openFiles(disk, beforeStep) };
}
