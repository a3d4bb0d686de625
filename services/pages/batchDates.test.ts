import { describe, expect, it } from 'vitest';
import { createJpeg } from '@/test/importFiles';
import { dropRequest, interceptRequests, UPLOAD_PATTERN } from '@/test/interceptors';
import { addProcessedPage } from '@/test/pages';
import { createPhone, TODAY } from '@/test/phones';
import { computeKeyedHash } from '../crypto/keys';
import { addPage } from './addPage';
import { changeEntryDate, deletePage } from './pageActions';
import { getPageRow } from './pageRows';
import { listPagesOfDate, listPendingPages } from './pageViews';

const JANUARY_22 = { year: 1998, month: 1, day: 22 };
const REFUSED = 'refused';

/** Adds one page per reply while offline. The relay then answers them in order. */
async function addBatch(phone, writtenDates) {
  const replies = writtenDates.map((writtenDate) =>
    writtenDate === REFUSED
      ? Response.json({ code: 'model_refused' }, { status: 422 })
      : Response.json({
          text: 'Walked to the river.',
          languages: ['en'],
          lowConfidenceSpans: [],
          writtenDate,
        }),
  );
  const images = await Promise.all(replies.map((_reply, index) => createJpeg(20 + index, 20)));
  phone.network.interceptor = async (request, forwardRequest) => {
    const body = Buffer.from(await request.clone().arrayBuffer());
    return replies[images.findIndex((image) => image.equals(body))] ?? forwardRequest();
  };

  phone.network.setIsOnline(false);
  const pageIds = [];
  for (const [index, image] of images.entries()) {
    const pageId = await addPage(phone.journal, {
      images: { image, thumbnail: image },
      contentHash: computeKeyedHash(phone.journal.keys, [index]),
      sourceKind: 'photo',
      entryDate: TODAY,
      createdAt: new Date(2027, 0, 6, 12, index),
      batchId: 'batch',
    });
    pageIds.push(pageId);
  }
  return pageIds;
}

/** Goes online, and returns the block reason or else the entry date of each page. */
async function readOutcomes(phone, pageIds) {
  phone.network.setIsOnline(true);
  await phone.waitForJobs();
  const pages = await Promise.all(pageIds.map((pageId) => getPageRow(phone.journal, pageId)));
  return pages.map(({ blockReason, entryDate }) => blockReason ?? entryDate);
}

describe('a batch that uses the dates on its pages', () => {
  it('takes a missing date or year from the page before', async () => {
    const phone = await createPhone();
    const pageIds = await addBatch(phone, [JANUARY_22, null, { year: null, month: 2, day: 3 }]);

    expect(await readOutcomes(phone, pageIds)).toEqual(['1998-01-22', '1998-01-22', '1998-02-03']);
  });

  it('adds no page to today before it is read', async () => {
    const phone = await createPhone();
    await addBatch(phone, [JANUARY_22]);

    expect(await listPagesOfDate(phone.journal, TODAY)).toEqual([]);
  });

  it('asks for the date of pages that precede the first complete date', async () => {
    const phone = await createPhone();
    const pageIds = await addBatch(phone, [{ ...JANUARY_22, year: null }, null, JANUARY_22]);

    expect(await readOutcomes(phone, pageIds)).toEqual([
      'date_required',
      'date_required',
      '1998-01-22',
    ]);
  });

  it('dates the following pages once the user has dated the first', async () => {
    const phone = await createPhone();
    const pageIds = await addBatch(phone, [null, null, { year: null, month: 6, day: 2 }]);
    await readOutcomes(phone, pageIds);

    await changeEntryDate(phone.journal, pageIds[0], '2004-05-30');

    expect(await readOutcomes(phone, pageIds)).toEqual(['2004-05-30', '2004-05-30', '2004-06-02']);
  });

  it('passes no date across a page that could not be read', async () => {
    const phone = await createPhone();
    const pageIds = await addBatch(phone, [JANUARY_22, REFUSED, null]);

    expect(await readOutcomes(phone, pageIds)).toEqual([
      '1998-01-22',
      'date_required',
      'date_required',
    ]);
  });

  it('passes the date on once the unread page is deleted', async () => {
    const phone = await createPhone();
    const pageIds = await addBatch(phone, [JANUARY_22, REFUSED, null]);
    await readOutcomes(phone, pageIds);

    await deletePage(phone.journal, pageIds[1]);

    expect(await readOutcomes(phone, [pageIds[2]])).toEqual(['1998-01-22']);
  });

  it('applies the daily limit to the written dates', async () => {
    const phone = await createPhone();
    const pageIds = await addBatch(phone, [
      ...Array(31).fill(JANUARY_22),
      { ...JANUARY_22, day: 23 },
    ]);

    expect(await readOutcomes(phone, pageIds.slice(-3))).toEqual([
      '1998-01-22',
      'daily_page_limit',
      '1998-01-23',
    ]);
  });

  it('reads each page once and generates one mirror per day', async () => {
    const phone = await createPhone();
    await readOutcomes(phone, await addBatch(phone, [JANUARY_22, null, null, null, null]));

    const relayRequests = phone.network.requestLog.filter((line) => /process|reflect/.test(line));
    expect(relayRequests).toEqual([...Array(5).fill('POST /process'), 'POST /reflect']);
  });
});

describe('the pending list of such a batch', () => {
  async function listPendingStates(writtenDates) {
    const phone = await createPhone();
    await readOutcomes(phone, await addBatch(phone, writtenDates));
    return (await listPendingPages(phone.journal)).map(({ state }) => state);
  }

  it('asks only for the year of the first page when no heading has one', async () => {
    const yearlessDate = { ...JANUARY_22, year: null };

    expect(await listPendingStates([yearlessDate, null, yearlessDate])).toEqual([
      'yearRequired',
      'awaitingBatch',
      'awaitingBatch',
    ]);
  });

  it('also asks for the date of a later page that could not be read', async () => {
    expect(await listPendingStates([null, REFUSED])).toEqual(['dateRequired', 'dateRequired']);
  });

  it('shows a page as read while its upload is delayed', async () => {
    const phone = await createPhone();
    interceptRequests(phone, UPLOAD_PATTERN, dropRequest);

    await addProcessedPage(phone, 'Snow.', { batchId: 'batch' }, { writtenDate: JANUARY_22 });

    expect(await listPendingPages(phone.journal)).toMatchObject([
      { status: 'done', state: 'retrying' },
    ]);
  });
});
