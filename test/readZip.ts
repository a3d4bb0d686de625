import { on } from 'node:events';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { crc32 } from 'node:zlib';
import yauzl, { type Entry, type Options, type ZipFile } from 'yauzl';

/** Reads a ZIP file, given as its path or content, one entry at a time. Verifies each checksum. */
export async function* readZipEntries(
  source: string | Uint8Array,
): AsyncGenerator<[string, Buffer]> {
  const options = { lazyEntries: true, strictFileNames: true };
  const zipFile =
    typeof source === 'string'
      ? await promisify<string, Options, ZipFile>(yauzl.open)(source, options)
      : await promisify<Buffer, Options, ZipFile>(yauzl.fromBuffer)(Buffer.from(source), options);
  const openReadStream = promisify<Entry, Readable>(zipFile.openReadStream.bind(zipFile));

  const events = on(zipFile, 'entry', { close: ['end'] });
  zipFile.readEntry();
  for await (const [entry] of events) {
    const content = await buffer(await openReadStream(entry));
    if (crc32(content) !== entry.crc32) throw new Error(`${entry.fileName} has a wrong CRC-32`);
    yield [entry.fileName, content];
    zipFile.readEntry();
  }
}

/** Returns the content of each entry of `sources` by its path. */
export async function readZipFiles(
  ...sources: (string | Uint8Array)[]
): Promise<Map<string, Buffer>> {
  const files = new Map<string, Buffer>();
  for (const source of sources) {
    for await (const [path, content] of readZipEntries(source)) files.set(path, content);
  }
  return files;
}
