import { v4 as generateUuid } from 'uuid';
import { MAX_IMAGE_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS } from '@/constants/limits';
import { NO_EDIT } from '@/utils/crop';
import type { Dependencies, TemporaryFiles } from '../dependencies';
import { AppError } from '../errors';
import type { PageImages } from '../pages/pageImages';
import type { Draft } from './drafts';
import { isImageComplete } from './fileFormat';

/** Returns the image and thumbnail to store. Deletes the files it creates, but not the one at `uri`. */
export async function renderPageImages(
  { imageManipulator, temporaryFiles }: Dependencies,
  { uri, format, rotation, crop }: Pick<Draft, 'uri' | 'format' | 'rotation' | 'crop'>,
): Promise<PageImages> {
  const createdUris: string[] = [];
  try {
    let opaqueUri = uri;
    if (format === 'png') {
      const jpeg = await imageManipulator.flattenPng(await temporaryFiles.readFile(uri));
      opaqueUri = await temporaryFiles.createFile(`${generateUuid()}.jpg`, jpeg);
      createdUris.push(opaqueUri);
    }

    const imageOptions = { rotation, crop, maxEdgePixels: MAX_IMAGE_EDGE_PIXELS };
    const imageUri = await imageManipulator.renderJpeg(opaqueUri, imageOptions);
    createdUris.push(imageUri);
    const image = await readRenderedJpeg(temporaryFiles, imageUri);

    const thumbnailOptions = { ...NO_EDIT, maxEdgePixels: THUMBNAIL_EDGE_PIXELS };
    const thumbnailUri = await imageManipulator.renderJpeg(imageUri, thumbnailOptions);
    createdUris.push(thumbnailUri);
    return { image, thumbnail: await readRenderedJpeg(temporaryFiles, thumbnailUri) };
  } finally {
    for (const createdUri of createdUris) await temporaryFiles.deleteFile(createdUri);
  }
}

/** On Android the manipulator ignores a failed write, so a full disk leaves a truncated file. */
async function readRenderedJpeg(temporaryFiles: TemporaryFiles, uri: string): Promise<Uint8Array> {
  const jpeg = await temporaryFiles.readFile(uri);
  if (!isImageComplete(jpeg, 'jpeg')) {
    throw new AppError('storage_full', `The rendered JPEG is truncated at byte ${jpeg.length}`);
  }
  return jpeg;
}
