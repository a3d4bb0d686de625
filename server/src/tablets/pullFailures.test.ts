import { describe, expect, it } from 'vitest';
import { startTabletTestServer, TABLET_KINDS } from '../../test/tablets.js';
import { encodeOpaqueValue } from './opaqueValue.js';

const server = await startTabletTestServer();

describe.each(TABLET_KINDS)('POST /sources/%s/pull', (kind) => {
  it('answers revoked credentials with source_unauthorized', async () => {
    const { postAction, client } = await server.connectSource(kind);
    await client.post(`/dev/tablets/${kind}/revoke`);

    expect(await postAction('pull')).toMatchObject({
      status: 422,
      body: { code: 'source_unauthorized' },
    });
  });

  it('accepts the old cursor after a reconnect', async () => {
    const { syncPages, account } = await server.connectSource(kind);
    const { cursor } = await syncPages();
    account.credentialsVersion += 1;

    const reconnected = await server.connectSource(kind);

    expect((await reconnected.syncPages({ cursor })).pages).toEqual([]);
  });

  it.each([
    [200, 502, 'source_protocol_changed'],
    [400, 502, 'source_protocol_changed'],
    [403, 502, 'source_protocol_changed'],
    [404, 502, 'source_protocol_changed'],
    [429, 503, 'source_rate_limited'],
    [500, 503, 'source_unavailable'],
  ])("converts the cloud's plain-text %i to %i %s", async (cloudStatus, status, code) => {
    const { postAction, client } = await server.connectSource(kind);
    await client.put(`/dev/tablets/${kind}/behavior`).send({ status: cloudStatus });

    expect(await postAction('pull')).toMatchObject({ status, body: { code } });
  });

  it("passes on the cloud's Retry-After from a download", async () => {
    const { postAction, account } = await server.connectSource(kind);
    account.behavior = {
      status: 429,
      retryAfterSeconds: 42,
      successCount: kind === 'remarkable' ? 5 : 3,
    };

    expect((await postAction('pull')).headers['retry-after']).toBe('42');
  });

  it('reports a corrupt page beside the other pages', async () => {
    const { syncPages, writePage, journalId } = await server.connectSource(kind);
    await writePage({ pageNumber: 2, mode: 'corrupt' });

    expect(await syncPages()).toMatchObject({
      pages: [{ pageNumber: 1 }, { pageNumber: 3 }],
      failures: [{ notebookId: journalId, pageNumber: 2, code: 'file_unreadable' }],
    });
  });

  it('keeps reporting a corrupt page without downloading it again', async () => {
    const { syncPages, writePage, account } = await server.connectSource(kind);
    await writePage({ pageNumber: 2, mode: 'corrupt' });
    const { cursor } = await syncPages();
    account.downloadCounts = {};

    expect((await syncPages({ cursor })).failures).toHaveLength(1);
    expect(account.downloadCounts).toEqual({});
  });

  it('delivers a corrupt page once it is rewritten', async () => {
    const { syncPages, writePage } = await server.connectSource(kind);
    await writePage({ pageNumber: 2, mode: 'corrupt' });
    const { cursor } = await syncPages();
    await writePage({ pageNumber: 2, text: 'Again' });

    expect(await syncPages({ cursor })).toMatchObject({ pages: [{ pageNumber: 2 }], failures: [] });
  });

  it('continues past a failed download, and retries it in the next sync', async () => {
    const { syncPages, account, journalId, workId } = await server.connectSource(kind);
    const notebookIds = [workId, journalId];
    account.behavior = { status: 500, notebookName: 'Work' };

    const { cursor, pages, failures } = await syncPages({ notebookIds });
    account.behavior = {};
    const retry = await syncPages({ notebookIds, cursor });

    expect(pages).toHaveLength(3);
    expect(failures).toMatchObject([{ notebookId: workId, code: 'source_unavailable' }]);
    expect(retry).toMatchObject({ pages: [{ notebookId: workId }], failures: [] });
  });

  it('reports a notebook as missing while it is in the trash', async () => {
    const { syncPages, account } = await server.connectSource(kind);
    const { cursor } = await syncPages();

    account.notebooks[0].isTrashed = true;
    const trashed = await syncPages({ cursor });
    account.notebooks[0].isTrashed = false;
    const restored = await syncPages({ cursor: trashed.cursor });

    expect(trashed.failures).toMatchObject([{ pageNumber: null, code: 'notebook_missing' }]);
    expect(restored).toMatchObject({ pages: [], failures: [] });
  });

  it('keeps a notebook id out of the request paths', async () => {
    const { syncPages, account } = await server.connectSource(kind);

    const { failures } = await syncPages({ notebookIds: ['../injected'] });

    expect(failures).toMatchObject([{ code: 'notebook_missing' }]);
    expect(account.requestPaths.join()).not.toContain('injected');
  });

  it('rejects credentials that contain a line break', async () => {
    const { postAction } = await server.connectSource(kind);
    const token = 'token\r\nX-Injected: 1';
    const credentials = encodeOpaqueValue({ deviceToken: token, accessToken: token });

    expect((await postAction('pull', { credentials })).body.code).toBe('invalid_request');
  });
});

describe('an unreadable .note file', () => {
  it('is reported beside the pages of the other notebooks', async () => {
    const { syncPages, account, journalId, workId } = await server.connectSource('supernote');
    account.notebooks[0].pages = [];

    expect(await syncPages({ notebookIds: [journalId, workId] })).toMatchObject({
      pages: [{ notebookId: workId }],
      failures: [{ notebookId: journalId, pageNumber: null, code: 'file_unreadable' }],
    });
  });
});
