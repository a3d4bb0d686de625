import { describe, expect, it } from 'vitest';
import { appendPage } from '../../dev/tablets/fakeAccount.js';
import { encodeVersion6Page } from '../../dev/tablets/remarkableFiles.js';
import { createStroke, getRetainedInkRatio } from '../../test/ink.js';
import { startTabletTestServer, TABLET_KINDS } from '../../test/tablets.js';

const server = await startTabletTestServer();

describe.each(TABLET_KINDS)('POST /sources/%s/pull', (kind) => {
  /** Syncs, applies `edit` to the second page, and syncs again. */
  async function syncEdit(edit) {
    const { syncPages, writePage } = await server.connectSource(kind);
    const { cursor, pages } = await syncPages();
    await writePage({ pageNumber: 2, ...edit });
    return { original: pages[1], changedPages: (await syncPages({ cursor })).pages };
  }

  it('returns images of the pages in notebook order', async () => {
    const { syncPages, client, account } = await server.connectSource(kind);

    const texts = [];
    for (const { image } of (await syncPages()).pages) {
      const request = client.post('/process?languages=en').type('application/octet-stream');
      texts.push((await request.send(Buffer.from(image, 'base64'))).body.text);
    }

    expect(texts).toEqual(account.notebooks[0].pages.map((page) => page.content));
  });

  it('downloads nothing of a notebook that is not picked', async () => {
    const { syncPages, client } = await server.connectSource(kind);

    await syncPages();

    const { body } = await client.get(`/dev/tablets/${kind}`);
    expect(Object.keys(body.downloadCounts)).toEqual(['Journal']);
  });

  it('takes two requests and no download when nothing changed', async () => {
    const { syncPages, account } = await server.connectSource(kind);
    const { cursor } = await syncPages();
    Object.assign(account, { downloadCounts: {}, requestPaths: [] });

    expect((await syncPages({ cursor })).pages).toEqual([]);
    expect(account.downloadCounts).toEqual({});
    expect(account.requestPaths).toHaveLength(2);
  });

  it('returns the same pages to a phone whose cursor is unreadable', async () => {
    const { syncPages } = await server.connectSource(kind);

    expect((await syncPages({ cursor: 'corrupt' })).pages).toEqual((await syncPages()).pages);
  });

  it('returns only an extended page, under its id and with its earlier ink', async () => {
    const { original, changedPages } = await syncEdit({ text: 'Just one more thought.' });

    expect(changedPages).toMatchObject([{ externalId: original.externalId }]);
    expect(changedPages[0].inkHash).not.toBe(original.inkHash);
    expect(getRetainedInkRatio(original, changedPages[0])).toBe(1);
  });

  it('shows that a rewritten page lost its ink, and when', async () => {
    const writtenAt = '2031-05-06T07:08:09.000Z';
    const text = 'A new day on an old page, and all of it different. '.repeat(5);

    const { original, changedPages } = await syncEdit({ mode: 'replace', text, writtenAt });

    expect(getRetainedInkRatio(original, changedPages[0])).toBeLessThan(0.1);
    expect(changedPages[0]).toMatchObject({ writtenAt, modifiedAt: writtenAt });
  });

  it('skips a page that was erased', async () => {
    expect((await syncEdit({ mode: 'replace', text: '' })).changedPages).toEqual([]);
  });

  it('skips a deleted page', async () => {
    const { syncPages, account } = await server.connectSource(kind);
    account.notebooks[0].pages[0].isDeleted = true;

    expect((await syncPages()).pages).toHaveLength(2);
  });

  it('returns nothing after a notebook is renamed, moved and reordered', async () => {
    const { syncPages, account } = await server.connectSource(kind);
    const { cursor } = await syncPages();
    Object.assign(account.notebooks[0], {
      name: 'Diary',
      directoryName: 'Archive',
    }).pages.reverse();

    expect(await syncPages({ cursor })).toMatchObject({ pages: [], failures: [] });
  });

  it('delivers each page once, in batches that count down', async () => {
    const { postUntilDone, account, journalId, workId } = await server.connectSource(kind);
    const [journal, work] = account.notebooks;
    while (journal.pages.length < 27) appendPage(journal, work.pages[0].content);

    const batches = await postUntilDone('pull', { notebookIds: [journalId, workId] });

    const externalIds = batches.flatMap(({ pages }) => pages.map((page) => page.externalId));
    expect(externalIds).toHaveLength(28);
    expect(new Set(externalIds).size).toBe(28);
    expect(batches[0]).toMatchObject({
      remainingPageCount: kind === 'remarkable' ? 17 : 2,
      remainingNotebookCount: 1,
    });
  });

  it('returns skipped pages once importFrom moves earlier', async () => {
    const { syncPages, writePage } = await server.connectSource(kind);
    await writePage({ text: 'Old', writtenAt: '2020-03-15T12:00:00Z' });

    const { cursor, pages } = await syncPages({ importFrom: '2020-04-01' });

    expect(pages).toHaveLength(3);
    expect((await syncPages({ cursor, importFrom: '2020-03-01' })).pages).toHaveLength(4);
  });

  it('returns a page from before importFrom once it is edited', async () => {
    const { syncPages, writePage } = await server.connectSource(kind);
    const importFrom = '2100-01-01';
    const { cursor } = await syncPages({ importFrom });
    await writePage({ pageNumber: 1, text: 'Later', writtenAt: '2100-02-01T12:00:00Z' });

    expect((await syncPages({ cursor, importFrom })).pages).toMatchObject([{ pageNumber: 1 }]);
  });

  it('keeps the cursor of 3,650 pages under 100 kB', async () => {
    const { syncPages, account } = await server.connectSource(kind);
    for (let index = 0; index < 3650; index += 1)
      appendPage(account.notebooks[0], Buffer.from(String(index)));

    const { cursor, failures } = await syncPages({ importFrom: '2100-01-01' });

    expect(failures).toEqual([]);
    expect(cursor.length).toBeLessThan(100_000);
  });
});

describe('reMarkable pages', () => {
  it.each([
    ['Pacific/Auckland', 1],
    ['America/Los_Angeles', 0],
    ['Unknown/Zone', 0],
  ])('applies importFrom in the time zone %s', async (timezone, expectedCount) => {
    const { syncPages, writePage, client } = await server.connectSource('remarkable');
    await client.patch('/account').send({ timezone });
    await writePage({ text: 'New year', writtenAt: '2099-12-31T20:00:00Z' });

    expect((await syncPages({ importFrom: '2100-01-01' })).pages).toHaveLength(expectedCount);
  });

  it('gives each part of a tall page its own externalId', async () => {
    const { syncPages, account } = await server.connectSource('remarkable');
    const strokes = [createStroke(0, 100), createStroke(0, 3000)];
    account.notebooks[0].pages[0].content = encodeVersion6Page([{ strokes }]);

    const [first, second] = (await syncPages()).pages;

    expect(second).toMatchObject({ pageNumber: 1, partIndex: 1 });
    expect(second.externalId).not.toBe(first.externalId);
  });
});

describe('Supernote pages', () => {
  it("returns a page's creation time without a zone", async () => {
    const { syncPages, writePage } = await server.connectSource('supernote');
    await writePage({ text: 'Late', writtenAt: new Date(2020, 2, 29, 23, 30) });

    expect((await syncPages()).pages.at(-1).writtenAt).toBe('2020-03-29T23:30:00');
  });

  it('distinguishes two pages with one PAGEID', async () => {
    const { syncPages, account } = await server.connectSource('supernote');
    const { pages } = account.notebooks[0];
    pages.push({ ...pages[0], content: 'A copy' });

    expect(new Set((await syncPages()).pages.map((page) => page.externalId)).size).toBe(4);
  });

  it('follows a notebook that an upload replaced under a new file id', async () => {
    const { syncPages, writePage, account, journalId } = await server.connectSource('supernote');
    const { cursor } = await syncPages();
    account.notebooks[0].id = 'replaced';
    await writePage({ text: 'Today' });

    expect((await syncPages({ cursor })).pages).toMatchObject([
      { notebookId: journalId, pageNumber: 4 },
    ]);
  });
});
