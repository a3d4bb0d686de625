import { ImageFormat, Skia } from '@shopify/react-native-skia';
import {
  ImageManipulator as NativeManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import { colors } from '@/constants/theme';
import { convertCropToPixels, isFullCrop, rotateSize, scaleSize, type Size } from '@/utils/crop';
import { AppError } from '../errors';
import type { ImageManipulator, RenderOptions } from '../imports/imageManipulator';

const JPEG_QUALITY = 0.8;
const FLATTENED_QUALITY_PERCENT = 100;

export const imageManipulator: ImageManipulator = {
  async renderJpeg(uri, options) {
    const image = await renderImage(uri, options);
    try {
      return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
    } catch {
      throw new AppError('storage_full', 'The JPEG could not be written to the cache directory');
    } finally {
      image.release();
    }
  },

  // The native manipulator has no background color, and Android encodes transparency as black.
  async flattenPng(png) {
    const data = Skia.Data.fromBytes(png);
    const image = Skia.Image.MakeImageFromEncoded(data);
    const surface = image && Skia.Surface.Make(image.width(), image.height());
    try {
      if (!image || !surface) throw new AppError('image_unreadable', 'Decoding the PNG failed');
      const canvas = surface.getCanvas();
      canvas.clear(Skia.Color(colors.white));
      canvas.drawImage(image, 0, 0);
      const snapshot = surface.makeImageSnapshot();
      const jpeg = snapshot.encodeToBytes(ImageFormat.JPEG, FLATTENED_QUALITY_PERCENT);
      snapshot.dispose();
      return jpeg;
    } finally {
      for (const nativeObject of [surface, image, data]) nativeObject?.dispose();
    }
  },
};

async function renderImage(
  uri: string,
  { rotation, crop, maxEdgePixels }: RenderOptions,
): Promise<ImageRef> {
  const context = NativeManipulator.manipulate(uri);
  try {
    const uprightImage = await context.renderAsync();
    const cropRectangle = convertCropToPixels(crop, rotateSize(uprightImage, rotation));
    uprightImage.release();

    if (rotation !== 0) context.rotate(rotation);
    if (!isFullCrop(crop)) context.crop(cropRectangle);
    downscaleImage(context, cropRectangle, maxEdgePixels);
    return await context.renderAsync();
  } catch {
    throw new AppError('image_unreadable', 'Decoding the image failed');
  } finally {
    context.release();
  }
}

/** Halves the size step by step: Android's bilinear filter drops thin strokes in a larger step. */
function downscaleImage(context: ImageManipulatorContext, size: Size, maxEdgePixels: number): void {
  const targetScale = maxEdgePixels / Math.max(size.width, size.height);
  let scale = 1;
  while (scale > targetScale) {
    scale = Math.max(targetScale, scale / 2);
    context.resize(scaleSize(size, scale));
  }
}
