import type { FileArea, Files } from '../src/services/files';
import type { StringMap } from './keyValueStorage.fake';

const URI_PREFIX = 'file:///';

export interface FakeFiles extends Files {
  /** Keyed by `area/fileName`. An image is stored as its `data:` URI, which `getUri` returns for display. */
  contents: StringMap;
  /** While true, writes and moves reject as they do on a full disk. */
  isDiskFull: boolean;
}

export function createFakeFiles(contents: StringMap = new Map()): FakeFiles {
  function listPaths(area: FileArea): string[] {
    return [...contents.keys()].filter((path) => path.startsWith(`${area}/`));
  }

  function readPath(path: string): string {
    const content = contents.get(path);
    if (content === undefined) throw new Error(`path ${path} does not exist`);
    return content;
  }

  const files: FakeFiles = {
    contents,
    isDiskFull: false,
    getUri(area, fileName) {
      const content = contents.get(`${area}/${fileName}`);
      return content?.startsWith('data:') ? content : `${URI_PREFIX}${area}/${fileName}`;
    },
    hasFile: (area, fileName) => contents.get(`${area}/${fileName}`) !== undefined,
    listFileNames: async (area) => listPaths(area).map((path) => path.slice(area.length + 1)),
    readText: async (area, fileName) => readPath(`${area}/${fileName}`),
    async writeText(area, fileName, text) {
      if (files.isDiskFull) throw new Error('No space left on device');
      contents.set(`${area}/${fileName}`, text);
    },
    async moveFile(sourceUri, area, fileName) {
      if (sourceUri.startsWith('data:')) return files.writeText(area, fileName, sourceUri);
      const sourcePath = sourceUri.slice(URI_PREFIX.length);
      await files.writeText(area, fileName, readPath(sourcePath));
      contents.delete(sourcePath);
    },
    async deleteFile(area, fileName) {
      contents.delete(`${area}/${fileName}`);
    },
    deleteArea: async (area) => listPaths(area).forEach((path) => contents.delete(path)),
    clearCache: () => files.deleteArea('exports'),
  };
  return files;
}
