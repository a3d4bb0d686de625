import sharp from 'sharp';
import { ApiError } from '../http/errors.js';

const MAX_EDGE_PIXELS = 2000;
const MAX_INPUT_PIXELS = 64_000_000;
const JPEG_SIGNATURE = Buffer.from('ffd8ff', 'hex');
const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');

/** Returns an upright JPEG on white, without metadata. Most model servers ignore EXIF rotation. */
export async function prepareImage(image: Buffer): Promise<Buffer> {
  // Checked first so that no other decoder of sharp, such as SVG, receives the bytes.
  if (!hasSignature(image, JPEG_SIGNATURE) && !hasSignature(image, PNG_SIGNATURE)) {
    throw new ApiError('image_unreadable', 'The image is neither JPEG nor PNG');
  }
  const { width, height } = await sharp(image, { limitInputPixels: false })
    .metadata()
    .catch(throwDecodeError);
  if (width * height > MAX_INPUT_PIXELS) {
    const message = `The image has ${width} x ${height} pixels; the limit is ${MAX_INPUT_PIXELS}`;
    throw new ApiError('image_unreadable', message);
  }
  return sharp(image)
    .autoOrient()
    .flatten({ background: 'white' })
    .resize(MAX_EDGE_PIXELS, MAX_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 85 })
    .toBuffer()
    .catch(throwDecodeError);
}

function hasSignature(image: Buffer, signature: Buffer): boolean {
  return image.subarray(0, signature.length).equals(signature);
}

function throwDecodeError(): never {
  throw new ApiError('image_unreadable', 'The image is truncated or corrupt');
}
