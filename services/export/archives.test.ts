import { afterEach, expect, it, vi } from 'vitest';
import { createTemporaryFiles } from '@/test/adapters/stores';
import { deleteArchive, splitIntoParts } from './archives';

afterEach(() => vi.useRealTimers());

it('starts a new part before the entry count needs ZIP64', () => {
  const files = Array.from({ length: 70_000 }, () => ({ byteCount: 1 }));

  expect(splitIntoParts(files, Infinity).map(({ length }) => length)).toEqual([65_000, 5_000]);
});

it('deletes a shared archive only after retentionMs', async () => {
  vi.useFakeTimers();
  const temporaryFiles = createTemporaryFiles();
  const uri = await temporaryFiles.createFile('export.zip', Uint8Array.of(1));

  void deleteArchive(
    { temporaryFiles, sharing: { retentionMs: 1000 } },
    { uri },
    { isShared: true },
  );

  await vi.advanceTimersByTimeAsync(999);
  expect(temporaryFiles.files.has(uri)).toBe(true);
  await vi.advanceTimersByTimeAsync(1);
  expect(temporaryFiles.files.has(uri)).toBe(false);
});
