import { open, readdir, rm, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { z } from 'zod';
import { ignoreMissingFile } from './files.js';

const MARK_EXTENSION = '.unreferenced';

interface ListedBlob {
  key: string;
  markedAt: Date | undefined;
}

/**
 * Lists and marks blobs for garbage collection. A mark is an empty file beside its blob, whose
 * modification time is `markedAt`; restoring the database therefore leaves the marks as they are.
 */
export interface BlobInventory {
  listUserIds(): Promise<string[]>;
  /** Includes a key of which only the mark is left. */
  listBlobs(userId: string): Promise<ListedBlob[]>;
  markBlob(key: string, markedAt: Date): Promise<void>;
  unmarkBlob(key: string): Promise<void>;
}

export function createBlobInventory(rootDirectory: string): BlobInventory {
  const getMarkPath = (key: string): string => join(rootDirectory, key + MARK_EXTENSION);

  return {
    async listUserIds() {
      return (await readdir(rootDirectory)).filter(isGeneratedName);
    },

    async listBlobs(userId) {
      const fileNames = new Set(
        await readdir(join(rootDirectory, userId)).catch(ignoreMissingFile),
      );
      const blobNames = [...fileNames].map((fileName) => basename(fileName, MARK_EXTENSION));
      const blobs: ListedBlob[] = [];
      for (const name of new Set(blobNames.filter(isGeneratedName))) {
        const key = `${userId}/${name}`;
        const isMarked = fileNames.has(name + MARK_EXTENSION);
        const mark = isMarked ? await stat(getMarkPath(key)).catch(ignoreMissingFile) : undefined;
        blobs.push({ key, markedAt: mark?.mtime });
      }
      return blobs;
    },

    async markBlob(key, markedAt) {
      const mark = await open(getMarkPath(key), 'w').catch(ignoreMissingFile);
      try {
        await mark?.utimes(markedAt, markedAt);
      } finally {
        await mark?.close();
      }
    },

    async unmarkBlob(key) {
      await rm(getMarkPath(key), { force: true });
    },
  };
}

/** Anything else in the directory, such as `lost+found`, belongs to the operator. */
function isGeneratedName(name: string): boolean {
  return z.regexes.guid.test(name);
}
