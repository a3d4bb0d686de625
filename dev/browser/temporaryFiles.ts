import type { TemporaryFiles } from '@/services/dependencies';

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function createBlobUri(chunks: Uint8Array[]): string {
  return URL.createObjectURL(new Blob(chunks as BlobPart[]));
}

/** Files are `blob:` or `data:` URIs, which do not outlive the document. */
export const temporaryFiles: TemporaryFiles = {
  readFile: async (uri) => new Uint8Array(await (await fetchBlob(uri)).arrayBuffer()),
  getFileSize: async (uri) => (await fetchBlob(uri)).size,
  createFile: async (_name, content) => createBlobUri([content]),
  async createWriter() {
    const chunks: Uint8Array[] = [];
    return {
      writeChunk: (chunk) => void chunks.push(chunk),
      close: async () => createBlobUri(chunks),
    };
  },
  deleteFile: async (uri) => URL.revokeObjectURL(uri),
  deleteStaleFiles: async () => undefined,
};
