import { randomUUID } from 'node:crypto';
import type { FileStore, KeyValueStore, TemporaryFiles } from '@/services/dependencies';

export function createKeyValueStore(): KeyValueStore & { items: Map<string, string> } {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    deleteItem: async (key) => void items.delete(key),
  };
}

export function createFileStore(): FileStore & { files: Map<string, Uint8Array> } {
  const files = new Map<string, Uint8Array>();
  const listPaths = (directory: string): string[] =>
    [...files.keys()].filter((path) => path.startsWith(`${directory}/`));
  return {
    files,
    readFile: async (path) => files.get(path) ?? null,
    writeFile: async (path, content) => void files.set(path, content),
    deleteFile: async (path) => void files.delete(path),
    deleteDirectory: async (directory) =>
      listPaths(directory).forEach((path) => files.delete(path)),
  };
}

export function createTemporaryFiles(): TemporaryFiles & { files: Map<string, Uint8Array> } {
  const files = new Map<string, Uint8Array>();

  async function readFile(uri: string): Promise<Uint8Array> {
    const content = files.get(uri);
    if (!content) throw new Error(`File ${uri} does not exist`);
    return content;
  }

  async function createFile(name: string, content: Uint8Array): Promise<string> {
    const uri = `file:///cache/${randomUUID()}/${name}`;
    files.set(uri, content);
    return uri;
  }

  return {
    files,
    readFile,
    createFile,
    getFileSize: async (uri) => (await readFile(uri)).length,
    async createWriter(name) {
      const chunks: Uint8Array[] = [];
      return {
        writeChunk: (chunk) => void chunks.push(chunk),
        close: () => createFile(name, Buffer.concat(chunks)),
      };
    },
    deleteFile: async (uri) => void files.delete(uri),
    deleteStaleFiles: async () => files.clear(),
  };
}
