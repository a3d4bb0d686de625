import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, open, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

/** Immutable files, keyed `<userId>/<random id>`. */
export interface BlobStore {
  /** Streams `content` to a new key, and resolves with the key once the blob is durable. */
  writeBlob(userId: string, content: Readable): Promise<string>;
  readBlob(key: string): Promise<Readable>;
  deleteBlobs(keys: (string | null | undefined)[]): Promise<void>;
}

export function createBlobStore(rootDirectory: string): BlobStore {
  return {
    async writeBlob(userId, content) {
      const userDirectory = join(rootDirectory, userId);
      const createdDirectory = await mkdir(userDirectory, { recursive: true });
      if (createdDirectory) await syncDirectory(rootDirectory);

      const key = `${userId}/${randomUUID()}`;
      const path = join(rootDirectory, key);
      try {
        await pipeline(content, createWriteStream(path, { flags: 'wx', flush: true }));
      } catch (error) {
        await rm(path, { force: true });
        throw error;
      }
      await syncDirectory(userDirectory);
      return key;
    },

    async readBlob(key) {
      const file = await open(join(rootDirectory, key));
      return file.createReadStream();
    },

    async deleteBlobs(keys) {
      for (const key of keys) {
        if (key) await rm(join(rootDirectory, key), { force: true });
      }
    },
  };
}

async function syncDirectory(directory: string): Promise<void> {
  const handle = await open(directory);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}
