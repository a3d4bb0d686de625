import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { addProcessedPage, insertPages } from '@/test/pages';
import { createPhone, TODAY } from '@/test/phones';
import { shiftDate } from '@/utils/dates';
import { editTranscript } from '../pages/editTranscript';
import { deletePage } from '../pages/pageActions';
import { searchPages } from './searchPages';
import { watchSearch } from './watchSearch';

async function collectReports({ journal }, query, options = {}) {
  const reports = [];
  await searchPages(journal, query, {
    ...options,
    onProgress: (progress) => reports.push(progress),
  });
  return reports;
}

async function findPageIds(phone, query, options = {}) {
  return (await collectReports(phone, query, options)).at(-1).matches.map(({ id }) => id);
}

/** Seven pages share each date and time, so batches end inside a day. */
async function createLongJournal() {
  const phone = await createPhone();
  const entries = Array.from({ length: 250 }, (_, index) => ({
    entryDate: shiftDate(TODAY, -Math.floor(index / 7)),
    text: 'By the river.',
  }));
  return { phone, pageIds: await insertPages(phone, entries) };
}

/** Makes each reading of the clock take a millisecond. */
function simulateSlowPhone() {
  let timeMs = performance.now();
  const spy = vi.spyOn(performance, 'now').mockImplementation(() => (timeMs += 1));
  onTestFinished(() => spy.mockRestore());
}

describe('searchPages', () => {
  it.each([
    ['cafe', 'At the Café.'.normalize('NFC')],
    ['cafe', 'At the Café.'.normalize('NFD')],
    ['люблю', 'Люблю утро.'],
  ])('finds %s in %j', async (query, text) => {
    const phone = await createPhone();
    const pageId = await addProcessedPage(phone, text);
    await insertPages(phone, [{ entryDate: TODAY, text: 'Something else.' }]);

    expect(await findPageIds(phone, query)).toEqual([pageId]);
  });

  it('returns the newest page first', async () => {
    const phone = await createPhone();
    const entries = ['2020-03-29', TODAY, '1998-01-22'].map((entryDate) => ({
      entryDate,
      text: 'river',
    }));
    const [middleId, newestId, oldestId] = await insertPages(phone, entries);

    expect(await findPageIds(phone, 'river')).toEqual([newestId, middleId, oldestId]);
  });

  it('finds each page of several batches once', async () => {
    const { phone, pageIds } = await createLongJournal();

    expect((await findPageIds(phone, 'river')).sort()).toEqual(pageIds.sort());
  });

  it('skips pages without a readable transcript', async () => {
    const phone = await createPhone();
    const [pageId] = await insertPages(phone, [
      { entryDate: '2027-01-01', text: 'river' },
      { entryDate: TODAY, transcript: null },
      { entryDate: TODAY, transcript: 'river' },
    ]);

    expect(await findPageIds(phone, 'river')).toEqual([pageId]);
  });

  it('reports recent matches before older pages are searched', async () => {
    const { phone } = await createLongJournal();
    simulateSlowPhone();

    const [firstReport] = await collectReports(phone, 'river');

    expect(firstReport.matches[0].entryDate).toBe(TODAY);
    expect(firstReport.searchedCount).toBeLessThan(firstReport.totalCount);
  });

  it('stops decrypting after an abort', async () => {
    const { phone } = await createLongJournal();
    simulateSlowPhone();
    const controller = new AbortController();
    const onProgress = vi.fn(() => controller.abort());
    const textCache = new Map();

    await searchPages(phone.journal, 'river', { onProgress, textCache, signal: controller.signal });

    expect(onProgress).toHaveBeenCalledExactlyOnceWith(
      expect.objectContaining({ searchedCount: textCache.size, isComplete: false }),
    );
  });

  it('does not use the cached text of a page that was edited', async () => {
    const phone = await createPhone();
    const pageId = await addProcessedPage(phone, 'By the river.');
    const textCache = new Map();
    await findPageIds(phone, 'river', { textCache });

    await editTranscript(phone.journal, pageId, 'By the canal.');

    expect(await findPageIds(phone, 'canal', { textCache })).toEqual([pageId]);
  });
});

describe('watchSearch', () => {
  it('drops a match when its page is deleted', async () => {
    const phone = await createPhone();
    const pageId = await addProcessedPage(phone, 'By the river.');
    let matchCount;
    const onProgress = ({ matches }) => (matchCount = matches.length);
    onTestFinished(
      watchSearch(phone.journal, 'river', { onProgress, onError: expect.unreachable }),
    );
    await expect.poll(() => matchCount, { timeout: 30_000 }).toBe(1);

    await deletePage(phone.journal, pageId);

    await expect.poll(() => matchCount, { timeout: 30_000 }).toBe(0);
  });
});
