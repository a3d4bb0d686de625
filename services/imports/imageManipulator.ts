import type { ImageEdit } from '@/utils/crop';

export interface RenderOptions extends ImageEdit {
  maxEdgePixels: number;
}

/** Both functions reject with `image_unreadable` when the image cannot be decoded. */
export interface ImageManipulator {
  /**
   * Applies the EXIF orientation and then `options` to an opaque image. Resolves with the URI of
   * a temporary JPEG file without metadata.
   */
  renderJpeg(uri: string, options: RenderOptions): Promise<string>;
  /** Draws `png` on white, and resolves with a JPEG of the same size. */
  flattenPng(png: Uint8Array): Promise<Uint8Array>;
}
