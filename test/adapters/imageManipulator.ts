import sharp from 'sharp';
import type { TemporaryFiles } from '@/services/dependencies';
import type { ImageManipulator } from '@/services/imports/imageManipulator';

export function createImageManipulator(temporaryFiles: TemporaryFiles): ImageManipulator {
  return {
    async renderJpeg(uri, { maxEdgePixels }) {
      const { data, info } = await sharp(await temporaryFiles.readFile(uri))
        .autoOrient()
        .resize(maxEdgePixels, maxEdgePixels, { fit: 'inside', withoutEnlargement: true })
        .jpeg()
        .toBuffer({ resolveWithObject: true });
      return {
        uri: await temporaryFiles.createFile('image.jpg', data),
        width: info.width,
        height: info.height,
      };
    },
  };
}
