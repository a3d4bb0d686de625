import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { prepareImage } from './prepareImage.js';

function createImage(width, height, background = 'gray') {
  return sharp({ create: { width, height, channels: 4, background } });
}

async function getPreparedMetadata(image) {
  return sharp(await prepareImage(await image.toBuffer())).metadata();
}

describe('prepareImage', () => {
  it('returns a JPEG of at most 2000 pixels', async () => {
    const metadata = await getPreparedMetadata(createImage(3000, 300).png());

    expect(metadata).toMatchObject({ format: 'jpeg', width: 2000, height: 200 });
  });

  it('applies the EXIF orientation', async () => {
    const image = createImage(300, 200).jpeg().withMetadata({ orientation: 6 });

    expect(await getPreparedMetadata(image)).toMatchObject({ width: 200, height: 300 });
  });

  it('removes GPS tags', async () => {
    const image = createImage(30, 20)
      .jpeg()
      .withExif({ IFD3: { GPSLatitudeRef: 'N' } });

    expect((await getPreparedMetadata(image)).exif).toBeUndefined();
  });

  it('makes transparent pixels white', async () => {
    const jpeg = await prepareImage(await createImage(30, 20, 'transparent').png().toBuffer());

    expect(new Set(await sharp(jpeg).raw().toBuffer())).toEqual(new Set([255]));
  });

  it.each(['gif', 'webp', 'tiff'])('rejects %s', async (format) => {
    const image = await createImage(30, 20).toFormat(format).toBuffer();

    await expect(prepareImage(image)).rejects.toThrow('neither JPEG nor PNG');
  });

  it.each(['', '<svg width="10" height="10"/>'])('rejects the body %j', async (body) => {
    await expect(prepareImage(Buffer.from(body))).rejects.toThrow('neither JPEG nor PNG');
  });

  it.each(['jpeg', 'png'])('rejects a truncated %s', async (format) => {
    const image = await createImage(900, 900).toFormat(format).toBuffer();

    await expect(prepareImage(image.subarray(0, image.length / 2))).rejects.toThrow('truncated');
  });

  it('rejects an image past the pixel limit from its header', async () => {
    const jpeg = await createImage(30, 20).jpeg().toBuffer();
    const frameHeaderOffset = jpeg.indexOf('ffc0', 'hex');
    jpeg.writeUInt16BE(9000, frameHeaderOffset + 5);
    jpeg.writeUInt16BE(9000, frameHeaderOffset + 7);

    await expect(prepareImage(jpeg)).rejects.toThrow('9000 x 9000 pixels');
  });
});
