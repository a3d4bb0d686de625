import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { startTestServer } from '../../test/testServer.js';
import { renderPdf } from './renderPdf.js';

const server = await startTestServer();
const { client } = await server.createUser();

function readSample(name) {
  return readFile(join(process.env.SAMPLES_DIRECTORY, 'files/pdf', name));
}

async function postSample(name) {
  return client
    .post('/pdf/render')
    .type('application/octet-stream')
    .send(await readSample(name));
}

async function renderSample(name) {
  const { body } = await postSample(name);
  return body.pages.map(({ image }) => sharp(Buffer.from(image, 'base64')));
}

describe('POST /pdf/render', () => {
  it.each([
    ['scan-jpeg.pdf', 1],
    ['scan-ccitt.pdf', 1],
    ['scan-rotate.pdf', 1],
    ['large-mediabox.pdf', 1],
    ['scanner-kodak.pdf', 1],
    ['multipage.pdf', 6],
    ['ink-annotation.pdf', 1],
    ['ink-strokes.pdf', 1],
    ['pages-20.pdf', 20],
  ])('renders %s as %i pages of dark marks on light paper', async (name, pageCount) => {
    const images = await renderSample(name);

    expect(images).toHaveLength(pageCount);
    const { width, height } = await images[0].metadata();
    const [red] = (await images[0].stats()).channels;
    expect(Math.max(width, height)).toBe(2560);
    expect(red.min).toBeLessThan(100);
    expect(red.mean).toBeGreaterThan(150);
  });

  it('renders sepia paper with more red than blue', async () => {
    const [image] = await renderSample('scan-jpeg.pdf');

    const [red, , blue] = (await image.stats()).channels;
    expect(red.mean).toBeGreaterThan(blue.mean + 10);
  });

  it('renders a rotated scan as a portrait page', async () => {
    const [image] = await renderSample('scan-rotate.pdf');

    expect((await image.metadata()).height).toBe(2560);
  });

  it.each([
    ['password.pdf', 'pdf_password_protected'],
    ['pages-21.pdf', 'pdf_too_many_pages'],
  ])('rejects %s with %s', async (name, code) => {
    expect(await postSample(name)).toMatchObject({ status: 422, body: { code } });
  });

  it('interrupts the decoding of a very large bitmap at the timeout', async () => {
    const pdf = await readSample('large-bitmap.pdf');
    const options = { timeoutMs: 300, signal: new AbortController().signal };

    await expect(renderPdf(server.dependencies.renderingPool, pdf, options)).rejects.toMatchObject({
      code: 'pdf_too_complex',
    });
  });
});
