import sharp from 'sharp';
import type { TemporaryFiles } from '@/services/dependencies';
import { AppError } from '@/services/errors';
import type { ImageManipulator, RenderOptions } from '@/services/imports/imageManipulator';
import { convertCropToPixels, rotateSize } from '@/utils/crop';

/** Like Android's manipulator, this turns transparent pixels black. */
async function renderJpeg(content: Uint8Array, { rotation, crop, maxEdgePixels }: RenderOptions) {
  const image = sharp(content, { autoOrient: true });
  const rotatedSize = rotateSize((await image.metadata()).autoOrient, rotation);
  const { originX, originY, width, height } = convertCropToPixels(crop, rotatedSize);
  image.rotate(rotation);
  // `extract` disables the reduced decoding that makes a thumbnail fast.
  if (width < rotatedSize.width || height < rotatedSize.height) {
    image.extract({ left: originX, top: originY, width, height });
  }
  return image
    .resize(maxEdgePixels, maxEdgePixels, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ optimizeCoding: false })
    .toBuffer();
}

function throwUnreadable({ message }: Error): never {
  throw new AppError('image_unreadable', message);
}

export function createImageManipulator(temporaryFiles: TemporaryFiles): ImageManipulator {
  return {
    async renderJpeg(uri, options) {
      const content = await temporaryFiles.readFile(uri);
      const jpeg = await renderJpeg(content, options).catch(throwUnreadable);
      return temporaryFiles.createFile('image.jpg', jpeg);
    },
    flattenPng: (png) =>
      sharp(png).flatten({ background: 'white' }).jpeg().toBuffer().catch(throwUnreadable),
  };
}
