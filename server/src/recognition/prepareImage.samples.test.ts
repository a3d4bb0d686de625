import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { prepareImage } from './prepareImage.js';

async function prepareSample(name) {
  return sharp(
    await prepareImage(await readFile(join(process.env.SAMPLES_DIRECTORY, 'files/images', name))),
  );
}

describe('prepareImage', () => {
  it.each([1, 3, 6, 8])('returns a portrait image for EXIF orientation %i', async (orientation) => {
    const image = await prepareSample(`exif-orientation-${orientation}.jpg`);

    expect(await image.metadata()).toMatchObject({ width: 1200, height: 1800 });
  });

  it('puts black ink from a transparent PNG on white', async () => {
    const { dominant, channels } = await (await prepareSample('transparent.png')).stats();

    expect(dominant.r).toBeGreaterThan(240);
    expect(channels[0].min).toBeLessThan(30);
  });

  it('rejects HEIC, which the phone converts', async () => {
    await expect(prepareSample('photo.heic')).rejects.toThrow('neither JPEG nor PNG');
  });
});
