import sharp from 'sharp';
import { prepareImage } from '../src/recognition/prepareImage.js';

/** Returns what the model receives after a client resized `image` bilinearly and saved it as JPEG. */
export async function reencodeImage(image: Buffer, scale: number) {
  const { width } = await sharp(image).metadata();
  const resizedImage = sharp(image).resize({ width: Math.round(width * scale), kernel: 'linear' });
  return prepareImage(await resizedImage.jpeg({ quality: 70 }).toBuffer());
}
