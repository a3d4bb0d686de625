import type { Readable } from 'node:stream';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import { getPage } from './pageQueries.js';

export type BlobVariant = 'image' | 'thumbnail';

export async function downloadBlob(
  { database, blobStore }: Dependencies,
  userId: string,
  pageId: string,
  variant: BlobVariant,
): Promise<Readable> {
  const readCurrentBlob = async (): Promise<Readable | undefined> => {
    const page = await getPage(database, userId, pageId);
    const key = page[`${variant}Key`];
    return key ? blobStore.readBlob(key) : undefined;
  };
  // A concurrent upload can replace the blob between reading the row and opening the file.
  const content = (await readCurrentBlob()) ?? (await readCurrentBlob());
  if (!content) throw new ApiError('not_found', `Page ${pageId} has no ${variant}`);
  return content;
}
