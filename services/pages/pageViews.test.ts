import { describe, expect, it } from 'vitest';
import { addProcessedPage } from '@/test/pages';
import { createPhone, createSecondPhone, TODAY } from '@/test/phones';
import { enqueueJob } from '../jobs/jobQueue';
import { changeEntryDate, dismissRejectedDate } from './pageActions';
import { countPendingPages, listPendingPages } from './pageViews';
import { retryStalledPages } from './reprocessing';

const listStates = async ({ journal }) =>
  (await listPendingPages(journal)).map(({ state }) => state);

function rejectNextRequest({ network }, method, status, code) {
  network.interceptor = async (request, forwardRequest) => {
    if (request.method !== method || !request.url.includes('/pages/')) return forwardRequest();
    network.interceptor = null;
    return Response.json({ code, message: code }, { status });
  };
}

describe('pending pages', () => {
  it('include a page that was added offline', async () => {
    const phone = await createPhone();
    phone.network.setIsOnline(false);

    await addProcessedPage(phone, 'Walked to the river.');

    expect(await listStates(phone)).toEqual(['waiting']);
  });

  it('include a page that another phone added first', async () => {
    const phone = await createPhone();
    await addProcessedPage(await createSecondPhone(phone), 'Walked to the river.');

    await addProcessedPage(phone, 'Walked to the river.');

    expect(await listStates(phone)).toEqual(['duplicate']);
  });

  it('include a page without a date until one is chosen', async () => {
    const phone = await createPhone();
    const pageId = await addProcessedPage(phone, 'No heading here.', { batchId: 'batch' });
    expect(await listStates(phone)).toEqual(['dateRequired']);

    await changeEntryDate(phone.journal, pageId, '1998-01-22');
    await phone.waitForJobs();

    expect(await listStates(phone)).toEqual([]);
  });

  it('include a rejected date change until it is dismissed', async () => {
    const phone = await createPhone();
    const pageId = await addProcessedPage(phone, 'Walked to the river.');
    rejectNextRequest(phone, 'PATCH', 422, 'daily_page_limit');
    await changeEntryDate(phone.journal, pageId, '2027-01-05');
    await phone.waitForJobs();
    expect(await listPendingPages(phone.journal)).toMatchObject([
      { state: 'dateChangeRejected', entryDate: TODAY },
    ]);

    await dismissRejectedDate(phone.journal, pageId);

    expect(await listStates(phone)).toEqual([]);
  });

  it('include a rejected upload until a retry succeeds', async () => {
    const phone = await createPhone();
    rejectNextRequest(phone, 'PUT', 413, 'body_too_large');
    await addProcessedPage(phone, 'Walked to the river.');
    expect(await listStates(phone)).toEqual(['uploadRejected']);

    await retryStalledPages(phone.journal);
    await phone.waitForJobs();

    expect(await listStates(phone)).toEqual([]);
  });

  it('count a queued PDF as one page', async () => {
    const phone = await createPhone();
    phone.network.setIsOnline(false);
    await phone.addPage('Walked to the river.');

    await phone.journal.runTransaction((transaction) =>
      enqueueJob(transaction, 'renderPdf', 'pdf'),
    );

    expect(await countPendingPages(phone.journal)).toBe(2);
  });
});
