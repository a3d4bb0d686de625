import { Directory, File, Paths } from 'expo-file-system';
import type { TemporaryFiles } from '../dependencies';
import { AppError } from '../errors';

const OWN_DIRECTORY_NAME = 'Temporary';
/** The cache directories to which this app and the Expo modules write plaintext. */
const DIRECTORY_NAMES = [
  OWN_DIRECTORY_NAME,
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
];

/** A write can fail for lack of space while the system still reports this much. */
const RESERVED_DISK_BYTES = 50 * 1024 * 1024;

export function createEmptyFile(name: string): File {
  const file = new File(Paths.cache, OWN_DIRECTORY_NAME, name);
  runWrite(0, () => file.create({ intermediates: true, overwrite: true }));
  return file;
}

/** The native error has no code for a full disk, so the free space decides. */
function runWrite(byteCount: number, write: () => void): void {
  try {
    write();
  } catch (error) {
    if (Paths.availableDiskSpace >= byteCount + RESERVED_DISK_BYTES) throw error;
    throw new AppError('storage_full', `The cache directory has no space for ${byteCount} bytes`);
  }
}

export const temporaryFiles: TemporaryFiles = {
  readFile: (uri) => new File(uri).bytes(),
  getFileSize: async (uri) => new File(uri).size,

  async createFile(name, content) {
    const file = createEmptyFile(name);
    runWrite(content.length, () => file.write(content));
    return file.uri;
  },

  async createWriter(name) {
    const file = createEmptyFile(name);
    const handle = file.open();
    return {
      writeChunk: (chunk) => runWrite(chunk.length, () => handle.writeBytes(chunk)),
      async close() {
        handle.close();
        return file.uri;
      },
    };
  },

  async deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  async deleteStaleFiles() {
    for (const name of DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
