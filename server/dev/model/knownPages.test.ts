import { describe, expect, it } from 'vitest';
import { reencodeImage } from '../../test/reencodeImage.js';
import { drawPage } from './drawPage.js';
import { createKnownPages } from './knownPages.js';

async function addDrawnPage(knownPages, text) {
  const image = await drawPage(text);
  await knownPages.addPage(image, { text, languages: ['en'], writtenDate: null });
  return image;
}

describe('findReply', () => {
  it.each([1, 120])(
    'distinguishes re-encoded pages of %i sentences by one word',
    async (sentenceCount) => {
      const knownPages = createKnownPages();
      const body = 'Walked to the river before anyone was up. '.repeat(sentenceCount);
      const texts = ['6', '8', 'ok'].map((word) => `${body}Page ${word}`);
      const images = await Promise.all(texts.map((text) => addDrawnPage(knownPages, text)));

      const replies = await Promise.all(
        images.map(async (image) => knownPages.findReply(await reencodeImage(image, 0.8))),
      );

      expect(replies.map(({ text }) => text)).toEqual(texts);
    },
  );

  it('returns labelled sample text for an unknown page', async () => {
    const knownPages = createKnownPages();
    await addDrawnPage(knownPages, 'Walked to the river before anyone was up.');

    const reply = await knownPages.findReply(await drawPage('Stayed in bed and read until noon.'));

    expect(reply.text).toContain('sample text');
  });
});
