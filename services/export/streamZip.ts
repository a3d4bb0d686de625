import { subMinutes } from 'date-fns/subMinutes';
import JSZip from 'jszip';

interface ZipEntry {
  path: string;
  readContent(): Promise<Uint8Array>;
}

/** Writes an uncompressed ZIP file, holding the content of one entry in memory at a time. */
export function streamZip(
  entries: ZipEntry[],
  modifiedAt: Date,
  writeChunk: (chunk: Uint8Array) => void,
): Promise<void> {
  // A ZIP file stores local time, but jszip writes the UTC fields of the date.
  const date = subMinutes(modifiedAt, modifiedAt.getTimezoneOffset());
  return new Promise((resolve, reject) => {
    const zip = new JSZip();
    for (const entry of entries) {
      zip.file(entry.path, createLazyStream(entry, reject), { date, createFolders: false });
    }
    zip
      .generateInternalStream({ type: 'uint8array' })
      .on('data', (chunk) => writeChunk(chunk))
      .on('error', reject)
      .on('end', resolve)
      .resume();
  });
}

/**
 * A stream is the only input that jszip reads on demand. Hermes has no Node streams, so this has
 * just the three methods by which jszip recognizes and drives one.
 */
function createLazyStream(
  entry: ZipEntry,
  onError: (error: unknown) => void,
): NodeJS.ReadableStream {
  const listeners: Record<string, (chunk?: Uint8Array) => void> = {};

  async function emitContent(): Promise<void> {
    listeners.data?.(await entry.readContent());
    listeners.end?.();
  }

  const stream = {
    on(eventName: string, listener: (chunk?: Uint8Array) => void) {
      listeners[eventName] = listener;
      return stream;
    },
    pause: () => stream,
    resume() {
      emitContent().catch(onError);
      return stream;
    },
  } as NodeJS.ReadableStream;
  return stream;
}
