import { utf8ToBytes } from '@noble/ciphers/utils.js';
import { v4 as generateUuid } from 'uuid';
import type { TemporaryFiles } from '../dependencies';

export interface StagedFile {
  /** The file's path in the archive. */
  path: string;
  uri: string;
  byteCount: number;
}

type ContentProducer = (writeChunk: (chunk: Uint8Array | string) => void) => Promise<void>;

/**
 * The temporary files of one export. jszip needs every entry before it starts, but whether an image
 * is available, and its size, are known only after it is fetched. So each file goes to disk first.
 */
export class StagingArea {
  readonly stagedFiles: StagedFile[] = [];

  private readonly directoryName = generateUuid();
  private readonly createdUris = new Set<string>();

  constructor(private readonly temporaryFiles: TemporaryFiles) {}

  stageFile(path: string, content: Uint8Array | string): Promise<void> {
    return this.stageStream(path, async (writeChunk) => writeChunk(content));
  }

  async stageStream(path: string, produceContent: ContentProducer): Promise<void> {
    const file = await this.writeFile(generateUuid(), produceContent);
    this.stagedFiles.push({ path, ...file });
  }

  /** Writes a file that is not an archive entry. */
  async writeFile(
    fileName: string,
    produceContent: ContentProducer,
  ): Promise<{ uri: string; byteCount: number }> {
    const writer = await this.temporaryFiles.createWriter(`${this.directoryName}/${fileName}`);
    let byteCount = 0;
    let uri: string;
    try {
      await produceContent((chunk) => {
        const bytes = typeof chunk === 'string' ? utf8ToBytes(chunk) : chunk;
        writer.writeChunk(bytes);
        byteCount += bytes.length;
      });
    } finally {
      uri = await writer.close();
      this.createdUris.add(uri);
    }
    return { uri, byteCount };
  }

  /** Reads and deletes the file, so the export never needs twice its size in storage. */
  async consumeFile({ uri }: StagedFile): Promise<Uint8Array> {
    const content = await this.temporaryFiles.readFile(uri);
    await this.temporaryFiles.deleteFile(uri);
    this.createdUris.delete(uri);
    return content;
  }

  async deleteAllFiles(): Promise<void> {
    for (const uri of this.createdUris) await this.temporaryFiles.deleteFile(uri);
  }
}
