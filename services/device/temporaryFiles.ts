import { Directory, File, Paths } from 'expo-file-system';
import type { TemporaryFiles } from '../dependencies';
import { runDiskWrite } from './diskSpace';

const OWN_DIRECTORY_NAME = 'Temporary';
/** The cache directories to which this app and the Expo modules write plaintext. */
const DIRECTORY_NAMES = [
  OWN_DIRECTORY_NAME,
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
];

export function createEmptyFile(name: string): File {
  const file = new File(Paths.cache, OWN_DIRECTORY_NAME, name);
  runDiskWrite(0, () => file.create({ intermediates: true, overwrite: true }));
  return file;
}

export const temporaryFiles: TemporaryFiles = {
  readFile: (uri) => new File(uri).bytes(),
  getFileSize: async (uri) => new File(uri).size,

  async createFile(name, content) {
    const file = createEmptyFile(name);
    runDiskWrite(content.length, () => file.write(content));
    return file.uri;
  },

  async createWriter(name) {
    const file = createEmptyFile(name);
    const handle = file.open();
    return {
      writeChunk: (chunk) => runDiskWrite(chunk.length, () => handle.writeBytes(chunk)),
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
