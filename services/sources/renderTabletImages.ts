import { Buffer } from 'buffer';
import { v4 as generateUuid } from 'uuid';
import { NO_EDIT } from '@/utils/crop';
import type { ApiSchemas } from '../api/types';
import type { Dependencies } from '../dependencies';
import { renderPageImages } from '../imports/renderPageImages';
import type { PageImages } from '../pages/pageImages';
import { embedInkSample } from './inkSample';

export async function renderTabletImages(
  dependencies: Dependencies,
  { image, inkSample }: ApiSchemas['TabletPage'],
): Promise<PageImages> {
  const { temporaryFiles } = dependencies;
  const jpeg = new Uint8Array(Buffer.from(image, 'base64'));
  const uri = await temporaryFiles.createFile(`${generateUuid()}.jpg`, jpeg);
  try {
    const images = await renderPageImages(dependencies, { ...NO_EDIT, uri, format: 'jpeg' });
    return { ...images, image: embedInkSample(images.image, inkSample) };
  } finally {
    await temporaryFiles.deleteFile(uri);
  }
}
