import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { uploadPage } from '../../test/pages.js';
import { startTestServer } from '../../test/testServer.js';
import { MAX_CIPHERTEXT_LENGTH, MAX_JSON_BODY_BYTES } from '../limits.js';

const server = await startTestServer();
const { client } = await server.createUser();
const pagePath = `/pages/${(await uploadPage(client)).body.id}`;

function expectInvalidRequest({ status, body }, expectedText) {
  expect(body).toEqual({ code: 'invalid_request', message: expect.stringContaining(expectedText) });
  expect(status).toBe(400);
}

describe('an upload', () => {
  it.each([
    ['id', '..%2F..%2Fblob'],
    ['id', '%00'],
    ['entryDate', '2027-02-29'],
    ['entryDate', '0000-01-01'],
    ['entryDate', ['2027-01-01', '2027-01-02']],
    ['contentHash', 'A'.repeat(64)],
    ['contentHash', `${'a'.repeat(63)}\0`],
    ['sourceKind', 'fax'],
    ['createdAt', '+275760-09-13T00:00:00.000Z'],
    ['baseVersion', '99999999999999999999'],
    ['baseVersion', '-1'],
  ])('is rejected with %s %j', async (name, value) => {
    expectInvalidRequest(await uploadPage(client, { [name]: value }), name);
  });

  it.each(['1900-01-01', '9999-12-31'])('keeps the date %s', async (entryDate) => {
    const dates = { entryDate, createdAt: `${entryDate}T23:59:59.999Z` };

    expect((await uploadPage(client, dates)).body).toMatchObject(dates);
  });

  it('is rejected with an empty body', async () => {
    expectInvalidRequest(await uploadPage(client, { content: Buffer.alloc(0) }), '0 bytes');
  });

  it('is rejected with another content type', async () => {
    const response = await uploadPage(client).type('image/jpeg');

    expect(response).toMatchObject({ status: 415, body: { code: 'unsupported_media_type' } });
  });

  it('addresses the same page with an upper-case id', async () => {
    const id = randomUUID();
    const { body: page } = await uploadPage(client, { id });

    const response = await uploadPage(client, {
      id: id.toUpperCase(),
      contentHash: page.contentHash,
    });

    expect(response.body).toEqual(page);
  });
});

describe('a JSON body', () => {
  it.each([
    ['errorCode', 'has a NUL byte', { errorCode: 'a\0' }],
    ['transcript', 'has a NUL byte', { transcript: 'AAA\0', baseVersion: 0 }],
    [
      'transcript',
      'is too long',
      { transcript: 'A'.repeat(MAX_CIPHERTEXT_LENGTH + 4), baseVersion: 0 },
    ],
    ['baseVersion', 'is missing', { transcript: 'AAAA' }],
    ['baseVersion', 'is huge', { transcript: 'AAAA', baseVersion: 1e300 }],
    ['baseVersion', 'is a fraction', { transcript: 'AAAA', baseVersion: 0.5 }],
    ['entryDate', 'is null', { entryDate: null }],
    ['body', 'is an array', []],
  ])('is rejected when %s %s', async (name, _description, body) => {
    expectInvalidRequest(await client.patch(pagePath).send(body), name);
  });

  it('is rejected when truncated', async () => {
    expectInvalidRequest(await client.patch(pagePath).type('json').send('{"status'), 'malformed');
  });

  it('is rejected when compressed', async () => {
    const request = client.patch(pagePath).type('json').set('Content-Encoding', 'gzip');

    expectInvalidRequest(
      await request.serialize((bytes) => bytes).send(gzipSync('{}')),
      'malformed',
    );
  });

  it('is rejected with another content type', async () => {
    expectInvalidRequest(await client.patch(pagePath).type('text').send('{}'), 'body');
  });

  it('is rejected above the size limit', async () => {
    const response = await client
      .patch(pagePath)
      .send({ padding: 'x'.repeat(MAX_JSON_BODY_BYTES) });

    expect(response).toMatchObject({ status: 413, body: { code: 'body_too_large' } });
  });

  it('cannot set a column that the schema omits', async () => {
    await client.patch(pagePath).send({ imageKey: 'other', isDeleted: true }).expect(200);

    expect(await client.get(`${pagePath}/image`)).toMatchObject({ status: 200 });
  });
});

describe('a URL', () => {
  it.each(['abc', '0.1\0', `0.${'9'.repeat(30)}`, '0.-1'])(
    'is rejected with cursor %j',
    async (cursor) => {
      expectInvalidRequest(await client.get('/pages').query({ cursor }), 'cursor');
    },
  );

  it.each([
    ['kind', 'constructor/2027-01-09'],
    ['id', 'dailyMirror/2027-01-09%00'],
    ['id', 'weeklyReport/2027-01-05'],
    ['id', 'monthlyOverview/2027-13'],
    ['id', 'source/photo'],
  ])('is rejected for the %s of the record %s', async (name, key) => {
    expectInvalidRequest(await client.delete(`/records/${key}?baseVersion=0`), name);
  });
});
