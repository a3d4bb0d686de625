import { Directory, File, Paths } from 'expo-file-system';
import { v4 as generateUuid } from 'uuid';
import type { FileStore } from '../dependencies';

const ROOT_DIRECTORY_NAME = 'journals';

function getFile(path: string): File {
  return new File(Paths.document, ROOT_DIRECTORY_NAME, path);
}

function getDirectory(path: string): Directory {
  return new Directory(Paths.document, ROOT_DIRECTORY_NAME, path);
}

export const fileStore: FileStore = {
  async readFile(path) {
    const file = getFile(path);
    return file.exists ? file.bytes() : null;
  },

  async writeFile(path, content) {
    const partialFile = getFile(`${path}.${generateUuid()}.partial`);
    partialFile.create({ intermediates: true });
    partialFile.write(content);
    await partialFile.move(getFile(path), { overwrite: true });
  },

  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },

  async listFileNames(path) {
    const directory = getDirectory(path);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },

  async deleteDirectory(path) {
    const directory = getDirectory(path);
    if (directory.exists) directory.delete();
  },
};
