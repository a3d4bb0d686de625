import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';
import {
  createJpeg,
  drawMarkedImage,
  importFiles,
  inspectStoredImages,
  loadStoredImages,
} from '@/test/importFiles';
import { createPhone } from '@/test/phones';

const importContent = (phone, content) => importFiles(phone, { page: content });

describe('renderPageImages', () => {
  it.each([
    [1, 'topLeft', 60],
    [2, 'topRight', 60],
    [3, 'bottomRight', 60],
    [4, 'bottomLeft', 60],
    [5, 'topLeft', 80],
    [6, 'topRight', 80],
    [7, 'bottomRight', 80],
    [8, 'bottomLeft', 80],
  ])('applies EXIF orientation %i', async (orientation, darkQuarter, width) => {
    const phone = await createPhone();

    await importContent(
      phone,
      await drawMarkedImage(60, 80).withMetadata({ orientation }).jpeg().toBuffer(),
    );

    expect(await inspectStoredImages(phone)).toMatchObject([
      { width, darkQuarters: [darkQuarter] },
    ]);
  });

  it('stores no GPS tags', async () => {
    const phone = await createPhone();
    const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 0/1' } };

    await importContent(phone, await drawMarkedImage(60, 80).withExif(exif).jpeg().toBuffer());

    const [image] = await loadStoredImages(phone);
    expect((await sharp(image).metadata()).exif).toBeUndefined();
  });

  it('flattens a transparent PNG on white', async () => {
    const phone = await createPhone();

    await importContent(phone, await drawMarkedImage(60, 80, 'none').png().toBuffer());

    expect(await inspectStoredImages(phone)).toMatchObject([{ darkQuarters: ['topLeft'] }]);
  });

  it('limits the long edge to 2,560 pixels', async () => {
    const phone = await createPhone();

    await importContent(phone, await createJpeg(400, 4000));

    expect(await inspectStoredImages(phone)).toMatchObject([{ width: 256, height: 2560 }]);
  });

  it('deletes every temporary file', async () => {
    const phone = await createPhone();

    await importContent(phone, await drawMarkedImage(60, 80).png().toBuffer());

    expect(phone.dependencies.temporaryFiles.files.size).toBe(0);
  });

  it('rejects with storage_full when the manipulator writes a truncated file', async () => {
    const phone = await createPhone();
    const { imageManipulator, temporaryFiles } = phone.dependencies;
    const jpeg = await createJpeg();
    vi.spyOn(imageManipulator, 'renderJpeg').mockResolvedValue(
      await temporaryFiles.createFile('image.jpg', jpeg.subarray(0, -10)),
    );

    expect(await importContent(phone, jpeg)).toMatchObject([{ errorCode: 'storage_full' }]);
  });
});
