import { formatIsoDate } from '@/utils/dates';
import type { Dependencies } from '../dependencies';
import type { StagedFile } from './stagingArea';
import { streamZip } from './streamZip';
import type { Archive, ExportContext } from './types';

/** jszip writes no ZIP64 records, without which the entry count must fit in 16 bits. */
const MAX_ENTRY_COUNT = 65_000;
/** An upper bound for an entry's two headers, each with its path, and the archive's end record. */
const ENTRY_OVERHEAD_BYTES = 2048;

/** Keeps the order of `files`, and starts a new part when the next file does not fit. */
export function splitIntoParts(files: StagedFile[], maxArchiveBytes: number): StagedFile[][] {
  const parts: StagedFile[][] = [];
  let freeByteCount = 0;
  for (const file of files) {
    const entryByteCount = file.byteCount + ENTRY_OVERHEAD_BYTES;
    const part = parts.at(-1);
    if (part && part.length < MAX_ENTRY_COUNT && entryByteCount <= freeByteCount) {
      part.push(file);
    } else {
      parts.push([file]);
      freeByteCount = maxArchiveBytes;
    }
    freeByteCount -= entryByteCount;
  }
  return parts;
}

/** Moves the staged files into ZIP files, each of which opens by itself. */
export async function writeArchives(
  { stagingArea, reportProgress }: ExportContext,
  exportedAt: Date,
  maxArchiveBytes: number,
): Promise<Archive[]> {
  const files = [...stagingArea.stagedFiles].sort((first, second) =>
    first.path < second.path ? -1 : 1,
  );
  const parts = splitIntoParts(files, maxArchiveBytes);
  let completedCount = 0;

  function readContent(file: StagedFile): Promise<Uint8Array> {
    reportProgress({ phase: 'archives', completedCount, totalCount: files.length });
    completedCount += 1;
    return stagingArea.consumeFile(file);
  }

  const archives: Archive[] = [];
  for (const [index, part] of parts.entries()) {
    const suffix = parts.length > 1 ? `-part-${index + 1}-of-${parts.length}` : '';
    const fileName = `Longhand-${formatIsoDate(exportedAt)}${suffix}.zip`;
    const entries = part.map((file) => ({ path: file.path, readContent: () => readContent(file) }));
    const archiveFile = await stagingArea.writeFile(fileName, (writeChunk) =>
      streamZip(entries, exportedAt, writeChunk),
    );
    archives.push({ fileName, ...archiveFile });
  }
  return archives;
}

/** If the app ends during the retention time, the next launch deletes the file. */
export async function deleteArchive(
  { sharing, temporaryFiles }: Dependencies,
  { uri }: Archive,
  { isShared }: { isShared: boolean },
): Promise<void> {
  if (isShared) await new Promise((resolve) => setTimeout(resolve, sharing.retentionMs));
  await temporaryFiles.deleteFile(uri);
}
