import { describe, expect, it, vi } from 'vitest';
import { getOrCreateNotebook } from '../../dev/tablets/fakeAccount.js';
import { startTabletTestServer, TABLET_KINDS } from '../../test/tablets.js';
import { listNotebooks } from './listNotebooks.js';
import { NotebookError } from './notebookError.js';

const server = await startTabletTestServer();

function addNotebooks(account, notebookCount, directoryCount) {
  for (let index = 0; index < notebookCount; index += 1) {
    getOrCreateNotebook(account, `Notebook ${index}`).directoryName =
      `Year ${index % directoryCount}`;
  }
}

describe.each(TABLET_KINDS)('POST /sources/%s/notebooks', (kind) => {
  it('lists notebooks with their directories, and downloads no ink', async () => {
    const { postAction, account } = await server.connectSource(kind);

    const { body } = await postAction('notebooks');

    expect(body.notebooks).toMatchObject([
      { name: 'Journal', directoryPath: ['Notebooks'] },
      { name: 'Work', directoryPath: ['Notebooks'] },
    ]);
    expect(account.downloadCounts).toEqual({});
  });

  it('omits a notebook in the trash', async () => {
    const { postAction, account } = await server.connectSource(kind);
    account.notebooks[1].isTrashed = true;

    expect((await postAction('notebooks')).body.notebooks).toMatchObject([{ name: 'Journal' }]);
  });

  it('lists a directory of more than 100 notebooks', async () => {
    const { postUntilDone, account } = await server.connectSource(kind);
    addNotebooks(account, 120, 1);

    expect((await postUntilDone('notebooks')).at(-1).notebooks).toHaveLength(122);
  });

  it('keeps its progress when a rate limit interrupts it', async () => {
    const { postAction, postUntilDone, account } = await server.connectSource(kind);
    addNotebooks(account, 40, 40);
    account.behavior = { status: 429, retryAfterSeconds: 7, successCount: 12 };

    const { body } = await postAction('notebooks');
    account.behavior = {};
    const batches = await postUntilDone('notebooks', { cursor: body.cursor });

    expect(body).toMatchObject({ hasMore: true, retryAfterSeconds: 7, unreadableCount: 0 });
    expect(batches.at(-1).notebooks).toHaveLength(42);
  });

  it('reports an outage that begins during a batch', async () => {
    const { postAction, account } = await server.connectSource(kind);
    account.behavior = { status: 503, successCount: 2 };

    expect((await postAction('notebooks')).body.code).toBe('source_unavailable');
  });
});

describe('the reMarkable client', () => {
  it('reads index schema 3', async () => {
    const { postAction, account } = await server.connectSource('remarkable');
    account.behavior = { schemaVersion: 3 };

    expect((await postAction('notebooks')).body.notebooks).toHaveLength(2);
  });

  it('reads only the changed document when given a finished cursor', async () => {
    const { postAction, account } = await server.connectSource('remarkable');
    const { cursor } = (await postAction('notebooks')).body;
    account.notebooks[1].name = 'Office';
    account.requestPaths = [];

    const { body } = await postAction('notebooks', { cursor });

    expect(body.notebooks).toMatchObject([{ name: 'Journal' }, { name: 'Office' }]);
    expect(account.requestPaths).toHaveLength(4);
  });

  it('renews a refused user token, and returns credentials that need no renewal', async () => {
    const { postAction, client } = await server.connectSource('remarkable');
    await client.post('/dev/tablets/remarkable/expire-session');

    const credentials = (await postAction('notebooks')).body.renewedCredentials;

    expect((await postAction('notebooks', { credentials })).body.renewedCredentials).toBeNull();
  });

  it('renews a user token past its exp claim without trying it', async () => {
    const { postAction, account } = await server.connectSource('remarkable');
    const laterTime = new Date(Date.now() + 4 * 60 * 60 * 1000);
    const clock = vi.spyOn(server.dependencies, 'getCurrentTime').mockReturnValue(laterTime);

    await postAction('notebooks');
    clock.mockRestore();

    expect(account.requestPaths[0]).toBe('/token/json/2/user/new');
  });
});

describe('listNotebooks', () => {
  it('counts an unreadable document and lists the rest', async () => {
    const entry = { id: 'good', parentId: null, name: 'Journal', type: 'notebook' };
    const session = {
      startListing: async () => ({ entries: [], pendingIds: ['bad', 'good'] }),
      readPendingId: vi
        .fn()
        .mockRejectedValueOnce(new NotebookError('Corrupt'))
        .mockResolvedValue({ entries: [entry], pendingIds: [] }),
      checkAvailability: async () => {},
      getRenewedCredentials: () => null,
    };

    expect(await listNotebooks(session, null)).toMatchObject({
      notebooks: [{ id: 'good' }],
      unreadableCount: 1,
      hasMore: false,
    });
  });
});
