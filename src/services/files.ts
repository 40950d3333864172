import { Directory, File, Paths } from 'expo-file-system';

/** `photos` and `recovery` are under the documents directory; `exports` is under the cache directory. */
export type FileArea = 'photos' | 'recovery' | 'exports';

/** Files are addressed by area and name because the iOS container path changes with each app update. */
export interface Files {
  getUri(area: FileArea, fileName: string): string;
  hasFile(area: FileArea, fileName: string): boolean;
  listFileNames(area: FileArea): Promise<string[]>;
  readText(area: FileArea, fileName: string): Promise<string>;
  /** Not atomic: an interruption can leave a truncated file. */
  writeText(area: FileArea, fileName: string, text: string): Promise<void>;
  /** Replaces an existing destination by deleting it first. */
  moveFile(sourceUri: string, area: FileArea, fileName: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(area: FileArea, fileName: string): Promise<void>;
  deleteArea(area: FileArea): Promise<void>;
  /** Deletes everything in the cache directory, including the temporary files of the picker and the printer. */
  clearCache(): Promise<void>;
}

function getDirectory(area: FileArea): Directory {
  return new Directory(area === 'exports' ? Paths.cache : Paths.document, area);
}

function getFile(area: FileArea, fileName: string): File {
  return new File(getDirectory(area), fileName);
}

function createDirectory(area: FileArea): void {
  getDirectory(area).create({ idempotent: true });
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const deviceFiles: Files = {
  getUri: (area, fileName) => getFile(area, fileName).uri,
  hasFile: (area, fileName) => getFile(area, fileName).exists,
  async listFileNames(area) {
    const directory = getDirectory(area);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  readText: (area, fileName) => getFile(area, fileName).text(),
  async writeText(area, fileName, text) {
    createDirectory(area);
    getFile(area, fileName).write(text);
  },
  async moveFile(sourceUri, area, fileName) {
    createDirectory(area);
    await new File(sourceUri).move(getFile(area, fileName), { overwrite: true });
  },
  deleteFile: async (area, fileName) => deleteIfPresent(getFile(area, fileName)),
  deleteArea: async (area) => deleteIfPresent(getDirectory(area)),
  clearCache: async () => Paths.cache.list().forEach(deleteIfPresent),
};
