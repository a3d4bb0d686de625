import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { embedInkSample, extractInkSample, isInkKept } from './inkSample';

const INK_SAMPLE = [0, 7, 0xffffffff];

const createImage = () =>
  sharp({ create: { width: 8, height: 8, channels: 3, background: 'gray' } });

describe('embedInkSample', () => {
  it('stores a sample that extractInkSample returns', async () => {
    const jpeg = await createImage().jpeg().toBuffer();

    expect(extractInkSample(embedInkSample(jpeg, INK_SAMPLE))).toEqual(INK_SAMPLE);
  });

  it('keeps the application segments first', async () => {
    const jpeg = await createImage().withIccProfile('srgb').jpeg().toBuffer();

    const result = embedInkSample(jpeg, INK_SAMPLE);

    expect([...result.subarray(0, 20)]).toEqual([...jpeg.subarray(0, 20)]);
    expect(extractInkSample(result)).toEqual(INK_SAMPLE);
  });

  it('leaves the pixels unchanged', async () => {
    const jpeg = await createImage().jpeg().toBuffer();

    const pixels = await sharp(embedInkSample(jpeg, INK_SAMPLE)).raw().toBuffer();

    expect(pixels).toEqual(await sharp(jpeg).raw().toBuffer());
  });
});

describe('extractInkSample', () => {
  it('returns null for a JPEG without a sample', async () => {
    expect(extractInkSample(await createImage().jpeg().toBuffer())).toBeNull();
  });
});

describe('isInkKept', () => {
  it.each([
    [[1, 2, 9], true],
    [[1, 9], false],
  ])('compares four sampled marks with %j as %s', (inkMarks, expected) => {
    expect(isInkKept([1, 2, 3, 4], inkMarks)).toBe(expected);
  });
});
