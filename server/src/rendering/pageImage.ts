import type { Sharp } from 'sharp';

export const MAX_EDGE_PIXELS = 2560;

/** Returns `image` as the app stores a page: a base64 JPEG of at most `MAX_EDGE_PIXELS`. */
export async function encodePageImage(image: Sharp): Promise<string> {
  const jpeg = await image
    .resize(MAX_EDGE_PIXELS, MAX_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 85 })
    .toBuffer();
  return jpeg.toString('base64');
}
