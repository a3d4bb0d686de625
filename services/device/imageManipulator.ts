import { ImageManipulator as NativeManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImageManipulator } from '../imports/imageManipulator';

const JPEG_QUALITY = 0.8;

export const imageManipulator: ImageManipulator = {
  async renderJpeg(uri, { maxEdgePixels }) {
    const context = NativeManipulator.manipulate(uri);
    const original = await context.renderAsync();
    const scale = maxEdgePixels / Math.max(original.width, original.height);
    if (scale < 1) context.resize({ width: Math.floor(original.width * scale) });
    const result = await context.renderAsync();
    try {
      return await result.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    } finally {
      for (const nativeObject of [original, result, context]) nativeObject.release();
    }
  },
};
