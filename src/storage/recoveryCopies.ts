import { z } from 'zod';

import type { Files } from '../services/files';
import { decodeValue } from './encoding';
import { isRecordKey, SCHEMA_KEY } from './keys';

const TEMPORARY_SUFFIX = '.tmp';

/** One file per key, from which the records are restored after Android deletes the key-value database. */
export interface RecoveryCopies {
  writeCopy(key: string, value: string): Promise<void>;
  deleteCopy(key: string): Promise<void>;
  listCopiedKeys(): Promise<Set<string>>;
  readCopies(): Promise<Map<string, string>>;
}

export function hasRecoveryCopy(key: string): boolean {
  return key === SCHEMA_KEY || isRecordKey(key);
}

export function createRecoveryCopies(files: Files): RecoveryCopies {
  return {
    async writeCopy(key, value) {
      const temporaryName = key + TEMPORARY_SUFFIX;
      await files.writeText('recovery', temporaryName, value);
      await files.moveFile(files.getUri('recovery', temporaryName), 'recovery', key);
    },

    async deleteCopy(key) {
      await files.deleteFile('recovery', key + TEMPORARY_SUFFIX);
      await files.deleteFile('recovery', key);
    },

    listCopiedKeys: async () => new Set(await files.listFileNames('recovery')),

    async readCopies() {
      const fileNames = new Set(await files.listFileNames('recovery'));
      const copies = new Map<string, string>();
      for (const fileName of fileNames) {
        const isTemporary = fileName.endsWith(TEMPORARY_SUFFIX);
        const key = isTemporary ? fileName.slice(0, -TEMPORARY_SUFFIX.length) : fileName;
        if (!hasRecoveryCopy(key) || (isTemporary && fileNames.has(key))) continue;
        const text = await files.readText('recovery', fileName);
        // A move deletes its destination first, so a complete temporary file can be the only copy.
        if (!isTemporary || decodeValue(text, z.unknown()) !== undefined) copies.set(key, text);
      }
      return copies;
    },
  };
}
