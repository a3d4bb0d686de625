import { degrees, PDFDocument, rgb } from 'pdf-lib';
import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';
import { startTestServer } from '../../test/testServer.js';
import { renderPdf } from './renderPdf.js';

const server = await startTestServer();
const { renderingPool } = server.dependencies;
const { client } = await server.createUser();

async function createPdf(pageSizes, drawPage = (_page, _index) => {}) {
  const document = await PDFDocument.create();
  pageSizes.forEach((size, index) => drawPage(document.addPage(size), index));
  return Buffer.from(await document.save({ addDefaultPage: false }));
}

async function createEncryptedPdf() {
  const document = await PDFDocument.create();
  const dictionary = {
    Filter: 'Standard',
    V: 1,
    R: 2,
    P: -4,
    O: 'o'.repeat(32),
    U: 'u'.repeat(32),
  };
  document.context.trailerInfo.Encrypt = document.context.obj(dictionary);
  return Buffer.from(await document.save({ useObjectStreams: false }));
}

function postPdf(pdf, agent = client) {
  return agent.post('/pdf/render').type('application/octet-stream').send(pdf);
}

async function renderImages(pdf) {
  const { body } = await postPdf(pdf).expect(200);
  return body.pages.map(({ image }) => sharp(Buffer.from(image, 'base64')));
}

async function renderSizes(pdf) {
  const metadata = await Promise.all((await renderImages(pdf)).map((image) => image.metadata()));
  return metadata.map(({ width, height }) => `${width}x${height}`);
}

describe('POST /pdf/render', () => {
  it('keeps the order and aspect ratio of portrait, landscape and square pages', async () => {
    const pdf = await createPdf([
      [300, 600],
      [800, 600],
      [500, 500],
    ]);

    expect(await renderSizes(pdf)).toEqual(['1280x2560', '2560x1920', '2560x2560']);
  });

  it('limits the long edge of a very large page', async () => {
    expect(await renderSizes(await createPdf([[7200, 14_400]]))).toEqual(['1280x2560']);
  });

  it('applies the rotation of a page', async () => {
    const pdf = await createPdf([[600, 300]], (page) => page.setRotation(degrees(90)));

    expect(await renderSizes(pdf)).toEqual(['1280x2560']);
  });

  it('keeps the order of the color channels', async () => {
    const pdf = await createPdf([[20, 100]], (page) => page.drawRectangle({ color: rgb(1, 0, 0) }));

    const [image] = await renderImages(pdf);

    expect((await image.stats()).dominant).toEqual({ r: 248, g: 8, b: 8 });
  });

  it('accepts 20 pages', async () => {
    expect(await renderImages(await createPdf(Array(20).fill([10, 200])))).toHaveLength(20);
  });

  it.each([
    ['21 pages', 'pdf_too_many_pages', () => createPdf(Array(21).fill([10, 200]))],
    ['a PDF without pages', 'pdf_empty', () => createPdf([])],
    ['an empty file', 'pdf_empty', () => Buffer.alloc(0)],
    ['an encrypted PDF', 'pdf_password_protected', createEncryptedPdf],
    ['another format', 'pdf_unreadable', () => Buffer.from('Not a PDF')],
    ['a truncated PDF', 'pdf_unreadable', async () => (await createPdf([[9, 9]])).subarray(0, 99)],
  ])('rejects %s with %s', async (_description, code, createBody) => {
    expect(await postPdf(await createBody())).toMatchObject({ status: 422, body: { code } });
  });

  it('requires a live entitlement', async () => {
    const expiredUser = await server.createUser('expired');

    expect((await postPdf(await createPdf([[9, 9]]), expiredUser.client)).status).toBe(402);
  });

  it('cancels the task when the client disconnects', async () => {
    const runTask = renderingPool.runTask;
    const request = postPdf(await createPdf(Array(20).fill([500, 500])));
    const task = new Promise((resolve) => {
      vi.spyOn(renderingPool, 'runTask').mockImplementationOnce((...parameters) => {
        const result = runTask(...parameters);
        resolve(result);
        request.abort();
        return result;
      });
    });

    request.end(() => {});

    await expect(task).rejects.toMatchObject({ name: 'AbortError' });
  });
});

describe('renderPdf', () => {
  it('reports a timeout as pdf_too_complex', async () => {
    const pdf = await createPdf(Array(20).fill([500, 500]));
    const options = { timeoutMs: 1, signal: new AbortController().signal };

    await expect(renderPdf(renderingPool, pdf, options)).rejects.toMatchObject({
      code: 'pdf_too_complex',
    });
  });
});
