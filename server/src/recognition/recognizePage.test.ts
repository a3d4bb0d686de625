import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createScriptedModel, signal } from '../../test/scriptedModel.js';
import { recognizePage } from './recognizePage.js';

const pageImage = await drawShadedPaper(
  '<path d="M200 200 l300 90" stroke="black" stroke-width="4"/>',
);

function drawShadedPaper(strokes = '') {
  const gradient =
    '<linearGradient id="light"><stop stop-color="#eee"/><stop offset="1" stop-color="#999"/></linearGradient>';
  const paper = '<rect width="100%" height="100%" fill="url(#light)"/>';
  return sharp(Buffer.from(`<svg width="600" height="2000">${gradient}${paper}${strokes}</svg>`))
    .jpeg()
    .toBuffer();
}

function createReader(text) {
  return createScriptedModel([{ text, languages: ['en'], writtenDate: null }]);
}

function createFailingReader() {
  return createScriptedModel([() => Promise.reject(new Error('The request failed'))]);
}

function createStalledReader() {
  return createScriptedModel([() => new Promise(() => undefined)]);
}

function recognizeImage(modelClient, image = pageImage) {
  return recognizePage(modelClient, { image, languages: ['en', 'de'], now: new Date() }, signal);
}

async function listUncertainWords(firstText, verifier) {
  const { text, lowConfidenceSpans } = await recognizeImage({
    ...createReader(firstText),
    verifier,
  });
  return lowConfidenceSpans.map(({ start, end }) => text.slice(start, end));
}

describe('recognizePage', () => {
  it.each([
    ['dayFirst', '3/4 is 3 April'],
    ['monthFirst', '3/4 is March 4'],
  ])('with dateOrder %s tells the model that %s', async (dateOrder, expectedRule) => {
    const model = createReader('A day.');
    const request = { image: pageImage, languages: ['en'], dateOrder, now: new Date() };

    await recognizePage(model, request, signal);

    expect(model.requests[0].prompt.instructions).toContain(expectedRule);
  });

  it('names all selected languages in one request', async () => {
    const model = createReader('A day.');

    await recognizeImage(model);

    expect(model.requests.map(({ prompt }) => prompt.instructions)).toEqual([
      expect.stringContaining('English (en), German (de)'),
    ]);
  });

  it('does not send blank paper to the model', async () => {
    const model = createReader('Invented text');

    expect((await recognizeImage(model, await drawShadedPaper())).text).toBe('');
    expect(model.requests).toEqual([]);
  });

  it('reads a page with one faint pencil stroke', async () => {
    const image = await drawShadedPaper(
      '<path d="M200 200 l30 20" stroke="black" opacity="0.12" stroke-width="2"/>',
    );

    expect((await recognizeImage(createReader('I'), image)).text).toBe('I');
  });
});

describe('the second reading', () => {
  it.each([
    ['Met [[Ana]] by the river', 'Met Ann by the rover', ['Ana', 'river']],
    ['Met [[Ana]] by the river', 'Met Ana by the river', ['Ana']],
    ["Café, and I can't go.", 'cafe\u0301 and\nI [[can’t]] go', []],
    ['🙂 so very tired', 'so tired today', ['very']],
    ['今天天气很好。', '今天天汽很好', ['气']],
    ['Invented text', '', ['Invented', 'text']],
  ])('of %j as %j marks %j', async (firstText, secondText, expectedWords) => {
    expect(await listUncertainWords(firstText, createReader(secondText))).toEqual(expectedWords);
  });

  it.each([
    ['fails', createFailingReader()],
    ['loops', createReader('the '.repeat(300))],
    ['stalls', createStalledReader()],
  ])('leaves the first unchanged when it %s', async (_name, verifier) => {
    expect(await listUncertainWords('Met [[Ana]] today', verifier)).toEqual(['Ana']);
  });

  it('is cancelled when the first fails', async () => {
    const verifier = createStalledReader();

    await expect(recognizeImage({ ...createFailingReader(), verifier })).rejects.toThrow();
    expect(verifier.requests[0].signal.aborted).toBe(true);
  });
});
