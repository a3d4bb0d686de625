import sharp from 'sharp';
import { ApiError } from '../http/errors.js';

const MAX_EDGE_PIXELS = 2000;

/** Returns an upright JPEG on white, without metadata. Most model servers ignore EXIF rotation. */
export async function prepareImage(image: Buffer): Promise<Buffer> {
  try {
    return await sharp(image)
      .autoOrient()
      .flatten({ background: 'white' })
      .resize(MAX_EDGE_PIXELS, MAX_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: 85 })
      .toBuffer();
  } catch {
    throw new ApiError('image_unreadable', 'The body is not a complete JPEG or PNG image');
  }
}
