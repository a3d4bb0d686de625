import { describe, expect, it } from 'vitest';
import { createJpeg, drawMarkedImage } from '@/test/importFiles';
import { detectFileFormat, isImageComplete } from './fileFormat';

function createBox(type, content) {
  const box = Buffer.from(`    ${type}${content}`, 'latin1');
  box.writeUInt32BE(box.length);
  return box;
}

const images = {
  jpeg: await createJpeg(),
  png: await drawMarkedImage(60, 80).png().toBuffer(),
  heic: Buffer.concat([
    createBox('ftyp', 'mif1\0\0\0\0mif1heic'),
    createBox('mdat', 'x'.repeat(99)),
  ]),
};
const formats = Object.keys(images);

describe('detectFileFormat', () => {
  it.each(formats)('detects %s', (format) => {
    expect(detectFileFormat(images[format])).toBe(format);
  });

  it('detects a PDF with bytes before its signature', () => {
    expect(detectFileFormat(Buffer.from('\ufeff\n%PDF-1.7'))).toBe('pdf');
  });

  it.each(['avif', 'gif', 'webp'])('returns null for %s', async (format) => {
    expect(detectFileFormat(await drawMarkedImage(16, 16).toFormat(format).toBuffer())).toBeNull();
  });
});

describe('isImageComplete', () => {
  it.each(formats)('is true for a whole %s file', (format) => {
    expect(isImageComplete(images[format], format)).toBe(true);
  });

  it.each(formats)('is false for every prefix of a %s file', (format) => {
    const image = images[format];
    const completeLengths = [...image.keys()].filter((length) =>
      isImageComplete(image.subarray(0, length), format),
    );

    expect(completeLengths).toEqual([]);
  });

  it('is true for a JPEG with a video after its end marker', () => {
    expect(isImageComplete(Buffer.concat([images.jpeg, createBox('ftyp', 'mp42')]), 'jpeg')).toBe(
      true,
    );
  });

  it('ignores the end marker of a thumbnail in a truncated JPEG', () => {
    const headerWithThumbnail = Buffer.from('ffd8ffe10006ffd8ffd9', 'hex');
    const jpeg = Buffer.concat([headerWithThumbnail, images.jpeg.subarray(2, -10)]);

    expect(isImageComplete(jpeg, 'jpeg')).toBe(false);
  });
});
