import { Directory, File, Paths } from 'expo-file-system';
import { v4 as generateUuid } from 'uuid';
import type { FileStore } from '../dependencies';
import { convertWriteError } from './diskSpace';

const ROOT_DIRECTORY_NAME = 'journals';
/** Holds each file until it is complete, so that leftovers are found without listing a journal. */
const PARTIAL_DIRECTORY_NAME = 'partial';

let runningWriteCount = 0;

function getFile(path: string): File {
  return new File(Paths.document, ROOT_DIRECTORY_NAME, path);
}

function getDirectory(path: string): Directory {
  return new Directory(Paths.document, ROOT_DIRECTORY_NAME, path);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const fileStore: FileStore = {
  async readFile(path) {
    const file = getFile(path);
    return file.exists ? file.bytes() : null;
  },

  async writeFile(path, content) {
    if (runningWriteCount === 0) deleteIfPresent(getDirectory(PARTIAL_DIRECTORY_NAME));
    const partialPath = `${PARTIAL_DIRECTORY_NAME}/${generateUuid()}.partial`;
    runningWriteCount += 1;
    try {
      const file = getFile(path);
      file.parentDirectory.create({ intermediates: true, idempotent: true });
      const partialFile = getFile(partialPath);
      partialFile.create({ intermediates: true });
      partialFile.write(content);
      await partialFile.move(file, { overwrite: true });
    } catch (error) {
      const writeError = convertWriteError(error, content.length);
      deleteIfPresent(getFile(partialPath));
      throw writeError;
    } finally {
      runningWriteCount -= 1;
    }
  },

  deleteFile: async (path) => deleteIfPresent(getFile(path)),

  deleteDirectory: async (path) => deleteIfPresent(getDirectory(path)),
};
