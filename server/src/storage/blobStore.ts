import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, open, rm, stat, type FileHandle } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createBlobInventory, type BlobInventory } from './blobInventory.js';
import { ignoreMissingFile } from './files.js';

/** The large `highWaterMark` lets one system call write many network chunks. */
const WRITE_OPTIONS = { flags: 'wx', flush: true, highWaterMark: 1024 * 1024 };

/** Immutable files, keyed `<userId>/<random id>`. */
export interface BlobStore extends BlobInventory {
  /**
   * Streams `content` to a new key, and resolves with the key once the blob is durable. If the user
   * had no directory, as after an account deletion, `assertUserExists` runs before any write.
   */
  writeBlob(
    userId: string,
    content: Readable,
    assertUserExists?: () => Promise<void>,
  ): Promise<string>;
  /** Resolves with `undefined` when the blob is missing, as it can be after a backup restore. */
  readBlob(key: string): Promise<Readable | undefined>;
  hasBlob(key: string): Promise<boolean>;
  deleteBlobs(keys: (string | null | undefined)[]): Promise<void>;
  deleteUserBlobs(userId: string): Promise<void>;
}

export function createBlobStore(rootDirectory: string): BlobStore {
  return {
    ...createBlobInventory(rootDirectory),

    async writeBlob(userId, content, assertUserExists) {
      const key = `${userId}/${randomUUID()}`;
      const path = join(rootDirectory, key);
      // The handle stays valid if `deleteUserBlobs` removes the directory during the upload.
      const existingDirectory = await open(dirname(path)).catch(ignoreMissingFile);
      const userDirectory = existingDirectory ?? (await createDirectory(dirname(path)));
      try {
        if (!existingDirectory) await assertUserExists?.();
        await pipeline(content, createWriteStream(path, WRITE_OPTIONS));
        await userDirectory.sync();
        return key;
      } catch (error) {
        await rm(path, { force: true });
        throw error;
      } finally {
        await userDirectory.close();
      }
    },

    async readBlob(key) {
      const file = await open(join(rootDirectory, key)).catch(ignoreMissingFile);
      return file?.createReadStream();
    },

    async hasBlob(key) {
      return (await stat(join(rootDirectory, key)).catch(ignoreMissingFile)) !== undefined;
    },

    async deleteBlobs(keys) {
      for (const key of keys) {
        if (key) await rm(join(rootDirectory, key), { force: true });
      }
    },

    async deleteUserBlobs(userId) {
      // A concurrent upload can add a file, which fails an attempt with ENOTEMPTY.
      await rm(join(rootDirectory, userId), { recursive: true, force: true, maxRetries: 3 });
    },
  };
}

async function createDirectory(path: string): Promise<FileHandle> {
  await mkdir(path, { recursive: true });
  const parentDirectory = await open(dirname(path));
  await parentDirectory.sync().finally(() => parentDirectory.close());
  return open(path);
}
