import { del, delMany, get, keys, set } from 'idb-keyval';
import type { FileStore } from '@/services/dependencies';
import { AppError } from '@/services/errors';

async function listPaths(directory: string): Promise<string[]> {
  return (await keys<string>()).filter((path) => path.startsWith(`${directory}/`));
}

export const fileStore: FileStore = {
  readFile: async (path) => (await get<Uint8Array>(path)) ?? null,
  writeFile: (path, content) =>
    set(path, content).catch((error: unknown) => {
      const isQuotaExceeded = error instanceof DOMException && error.name === 'QuotaExceededError';
      throw isQuotaExceeded ? new AppError('storage_full', error.message) : error;
    }),
  deleteFile: (path) => del(path),
  deleteDirectory: async (directory) => delMany(await listPaths(directory)),
};
