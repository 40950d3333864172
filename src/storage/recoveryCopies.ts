import { z } from 'zod';

import type { Files } from '../services/files';
import { decodeValue } from './encoding';
import { isRecordKey, SCHEMA_KEY } from './keys';

const STAGED_SUFFIX = '.tmp';

export interface CopyListing {
  publishedKeys: ReadonlySet<string>;
  /** The keys whose last write was interrupted. Their published copy may be out of date or absent. */
  stagedKeys: ReadonlySet<string>;
}

/**
 * One file per key, from which a key is restored after the system has lost it. A copy is staged in a temporary
 * file before the database write and published after it.
 */
export interface RecoveryCopies {
  stageCopy(key: string, value: string): Promise<void>;
  publishCopy(key: string): Promise<void>;
  deleteCopy(key: string): Promise<void>;
  listCopies(): Promise<CopyListing>;
  /** Returns null when the file cannot be read. */
  readPublishedCopy(key: string): Promise<string | null>;
  /** Returns undefined when the file is absent or truncated. */
  readStagedCopy(key: string): Promise<string | undefined>;
}

export function hasRecoveryCopy(key: string): boolean {
  return key === SCHEMA_KEY || isRecordKey(key);
}

export function createRecoveryCopies(files: Files): RecoveryCopies {
  function publishCopy(key: string): Promise<void> {
    return files.moveFile(files.getUri('recovery', key + STAGED_SUFFIX), 'recovery', key);
  }

  async function readStagedCopy(key: string): Promise<string | undefined> {
    if (!files.hasFile('recovery', key + STAGED_SUFFIX)) return undefined;
    const text = await files.readText('recovery', key + STAGED_SUFFIX);
    return decodeValue(text, z.unknown()) === undefined ? undefined : text;
  }

  return {
    publishCopy,
    readStagedCopy,

    async stageCopy(key, value) {
      // A move deletes its destination first, so after an interrupted move the staged file is the only copy.
      if (!files.hasFile('recovery', key) && (await readStagedCopy(key)) !== undefined)
        await publishCopy(key);
      await files.writeText('recovery', key + STAGED_SUFFIX, value);
    },

    async deleteCopy(key) {
      await files.deleteFile('recovery', key + STAGED_SUFFIX);
      await files.deleteFile('recovery', key);
    },

    async listCopies() {
      const publishedKeys = new Set<string>();
      const stagedKeys = new Set<string>();
      for (const fileName of await files.listFileNames('recovery')) {
        const isStaged = fileName.endsWith(STAGED_SUFFIX);
        const key = isStaged ? fileName.slice(0, -STAGED_SUFFIX.length) : fileName;
        if (hasRecoveryCopy(key)) (isStaged ? stagedKeys : publishedKeys).add(key);
      }
      return { publishedKeys, stagedKeys };
    },

    readPublishedCopy: (key) => files.readText('recovery', key).catch(() => null),
  };
}
