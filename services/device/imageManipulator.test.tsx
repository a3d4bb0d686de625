import { Skia } from '@shopify/react-native-skia';
import { ImageManipulator } from 'expo-image-manipulator';
import { NO_EDIT } from '@/utils/crop';
import { imageManipulator } from './imageManipulator';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockNativeImage(width, height) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ uri: 'file:///result.jpg' })),
  };
  const context = {
    rotate: jest.fn(),
    crop: jest.fn(),
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: jest.fn(async () => image),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

function renderJpeg(options) {
  return imageManipulator.renderJpeg('file:///photo.heic', {
    ...NO_EDIT,
    maxEdgePixels: 2560,
    ...options,
  });
}

describe('imageManipulator.renderJpeg', () => {
  it('measures the crop on the rotated image', async () => {
    const { context } = mockNativeImage(300, 400);

    await renderJpeg({ rotation: 90, crop: { left: 0.5, top: 0, right: 1, bottom: 1 } });

    expect(context.crop).toHaveBeenCalledWith({
      originX: 200,
      originY: 0,
      width: 200,
      height: 300,
    });
  });

  it('at most halves the size in each step', async () => {
    const { context } = mockNativeImage(6000, 8000);

    await renderJpeg();

    expect(context.resize.mock.calls.flat()).toEqual([
      { width: 3000, height: 4000 },
      { width: 1920, height: 2560 },
    ]);
  });

  it('does not enlarge a small image', async () => {
    const { context } = mockNativeImage(300, 400);

    await renderJpeg();

    expect(context.resize).not.toHaveBeenCalled();
  });

  it('releases the context and both decoded images', async () => {
    const { context, image } = mockNativeImage(300, 400);

    await renderJpeg();

    expect(context.release).toHaveBeenCalledTimes(1);
    expect(image.release).toHaveBeenCalledTimes(2);
  });

  it('rejects with image_unreadable when decoding fails', async () => {
    mockNativeImage(300, 400).context.renderAsync.mockRejectedValue(
      new Error('Loading bitmap failed'),
    );

    await expect(renderJpeg()).rejects.toMatchObject({ code: 'image_unreadable' });
  });

  it('rejects with storage_full when saving fails', async () => {
    mockNativeImage(300, 400).image.saveAsync.mockRejectedValue(new Error('Write failed'));

    await expect(renderJpeg()).rejects.toMatchObject({ code: 'storage_full' });
  });
});

describe('imageManipulator.flattenPng', () => {
  it('keeps black ink and makes transparent pixels white', async () => {
    const surface = Skia.Surface.Make(32, 1);
    surface.getCanvas().clear(Skia.Color('transparent'));
    surface.getCanvas().drawRect(Skia.XYWHRect(0, 0, 16, 1), Skia.Paint());

    const jpeg = await imageManipulator.flattenPng(surface.makeImageSnapshot().encodeToBytes());

    const pixels = [...Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(jpeg)).readPixels()];
    expect([pixels.slice(0, 4), pixels.slice(-4)]).toEqual([
      [0, 0, 0, 255],
      [255, 255, 255, 255],
    ]);
  });

  it('rejects with image_unreadable when decoding fails', async () => {
    await expect(imageManipulator.flattenPng(new Uint8Array(64))).rejects.toMatchObject({
      code: 'image_unreadable',
    });
  });
});
