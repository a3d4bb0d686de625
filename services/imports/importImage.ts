import { bytesToHex } from '@noble/hashes/utils.js';
import { MAX_IMAGE_BYTES, MAX_IMAGE_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS } from '@/constants/limits';
import type { IsoDate } from '@/utils/dates';
import { computeKeyedHash } from '../crypto/keys';
import type { Dependencies } from '../dependencies';
import { AppError } from '../errors';
import type { Journal } from '../journal/types';
import { addPage } from '../pages/addPage';

/** Adds the temporary image file at `uri` as a page, and deletes the file. */
export async function importImage(
  journal: Journal,
  uri: string,
  entryDate: IsoDate,
): Promise<string> {
  const { dependencies } = journal;
  const { clock, imageCipher, temporaryFiles } = dependencies;
  try {
    const byteCount = await temporaryFiles.getFileSize(uri);
    if (byteCount > MAX_IMAGE_BYTES) {
      throw new AppError(
        'image_too_large',
        `The limit is ${MAX_IMAGE_BYTES} bytes, received ${byteCount}`,
      );
    }
    const sourceHash = await imageCipher.computeSha256(await temporaryFiles.readFile(uri));
    return await addPage(journal, {
      images: {
        image: await renderJpegBytes(dependencies, uri, MAX_IMAGE_EDGE_PIXELS),
        thumbnail: await renderJpegBytes(dependencies, uri, THUMBNAIL_EDGE_PIXELS),
      },
      contentHash: computeKeyedHash(journal.keys, ['file', bytesToHex(sourceHash)]),
      sourceKind: 'photo',
      entryDate,
      createdAt: clock.getCurrentTime(),
    });
  } finally {
    await temporaryFiles.deleteFile(uri);
  }
}

async function renderJpegBytes(
  { imageManipulator, temporaryFiles }: Dependencies,
  sourceUri: string,
  maxEdgePixels: number,
): Promise<Uint8Array> {
  const { uri } = await imageManipulator.renderJpeg(sourceUri, { maxEdgePixels });
  try {
    return await temporaryFiles.readFile(uri);
  } finally {
    await temporaryFiles.deleteFile(uri);
  }
}
