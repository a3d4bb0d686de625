import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import {
  countRequests,
  dropRequest,
  dropResponse,
  interceptNextRequest,
  interceptRequests,
  UPLOAD_PATTERN,
} from '@/test/interceptors';
import { KillSwitch } from '@/test/KillSwitch';
import { readTranscript } from '@/test/pages';
import { createPhone, createSecondPhone, TODAY } from '@/test/phones';
import { addProcessedSmallPage, addSmallPage } from '@/test/smallPages';
import { editTranscript, resolveConflict } from '../pages/editTranscript';
import { changeEntryDate, deletePage, reprocessPage } from '../pages/pageActions';
import { listPagesOfDate, readPage } from '../pages/pageViews';
import { findRecordRow, readRecord, writeRecord } from '../records/records';
import { getDayPeriod } from '../reflections/periods';
import { readReflection } from '../reflections/reflectionRecords';

const readMirror = (phone) => readReflection(phone.journal, getDayPeriod(TODAY));
const listPageIds = async (phone) =>
  (await listPagesOfDate(phone.journal, TODAY)).map(({ id }) => id);

/** Returns two phones that share one processed page, and are offline. */
async function createOfflinePhones() {
  const phone = await createPhone();
  const pageId = await addProcessedSmallPage(phone);
  const secondPhone = await createSecondPhone(phone);
  for (const { network } of [phone, secondPhone]) network.setIsOnline(false);
  return { phone, secondPhone, pageId };
}

async function reconnectInOrder(...phones) {
  for (const phone of phones) {
    phone.network.setIsOnline(true);
    await phone.waitForJobs();
  }
  for (const phone of phones) await phone.synchronize();
}

describe('two phones', () => {
  it('keep both offline edits of one transcript', async () => {
    const { phone, secondPhone, pageId } = await createOfflinePhones();
    await editTranscript(phone.journal, pageId, 'Rain all day.');
    await editTranscript(secondPhone.journal, pageId, 'Sun by noon.');

    await reconnectInOrder(phone, secondPhone);

    const expected = { text: 'Rain all day.', conflictingTexts: ['Sun by noon.'] };
    expect(await readTranscript(phone, pageId)).toMatchObject(expected);
    expect(await readTranscript(secondPhone, pageId)).toMatchObject(expected);
  });

  it('share the text that the user picks', async () => {
    const { phone, secondPhone, pageId } = await createOfflinePhones();
    await editTranscript(phone.journal, pageId, 'Rain all day.');
    await editTranscript(secondPhone.journal, pageId, 'Sun by noon.');
    await reconnectInOrder(phone, secondPhone);

    await resolveConflict(phone.journal, pageId, 'Sun by noon.');
    await reconnectInOrder(phone, secondPhone);

    expect(await readTranscript(secondPhone, pageId)).toMatchObject({
      text: 'Sun by noon.',
      conflictingTexts: [],
    });
  });

  it.each(['before', 'after'])('prefer an edit that arrives %s recognised text', async (order) => {
    const { phone, secondPhone, pageId } = await createOfflinePhones();
    await editTranscript(phone.journal, pageId, 'Rain all day.');
    await reprocessPage(secondPhone.journal, pageId);

    await reconnectInOrder(...(order === 'before' ? [phone, secondPhone] : [secondPhone, phone]));

    expect(await readTranscript(secondPhone, pageId)).toMatchObject({
      text: 'Rain all day.',
      conflictingTexts: [],
    });
  });

  it("keep a page done when one phone's failure arrives after the other's text", async () => {
    const { phone, secondPhone, pageId } = await createOfflinePhones();
    await editTranscript(phone.journal, pageId, 'Rain all day.');
    await reprocessPage(secondPhone.journal, pageId);
    interceptRequests(secondPhone, /process/, async () =>
      Response.json({ code: 'model_refused' }, { status: 422 }),
    );

    await reconnectInOrder(phone, secondPhone);

    expect(await readPage(phone.journal, pageId)).toMatchObject({
      status: 'done',
      errorCode: null,
    });
  });

  it('combine an edit with a date change', async () => {
    const { phone, secondPhone, pageId } = await createOfflinePhones();
    await editTranscript(phone.journal, pageId, 'Rain all day.');
    await changeEntryDate(secondPhone.journal, pageId, '2027-01-02');

    await reconnectInOrder(phone, secondPhone);

    const expected = { entryDate: '2027-01-02', transcript: { text: 'Rain all day.' } };
    expect(await readPage(phone.journal, pageId)).toMatchObject(expected);
    expect(await readPage(secondPhone.journal, pageId)).toMatchObject(expected);
  });

  it('prefer a deletion to a later edit', async () => {
    const { phone, secondPhone, pageId } = await createOfflinePhones();
    await deletePage(phone.journal, pageId);
    await editTranscript(secondPhone.journal, pageId, 'Sun by noon.');

    await reconnectInOrder(phone, secondPhone);

    expect([await listPageIds(phone), await listPageIds(secondPhone)]).toEqual([[], []]);
  });

  it('keep a page deleted when the other phone retries its upload', async () => {
    const phone = await createPhone();
    interceptNextRequest(phone, UPLOAD_PATTERN, dropResponse);
    const pageId = await addSmallPage(phone);
    await phone.waitForJobs();
    const secondPhone = await createSecondPhone(phone);
    await deletePage(secondPhone.journal, pageId);
    await secondPhone.waitForJobs();

    await phone.advanceMinutes(1);
    await secondPhone.synchronize();

    expect([await listPageIds(phone), await listPageIds(secondPhone)]).toEqual([[], []]);
    expect(phone.dependencies.fileStore.files.size).toBe(0);
  });

  it('leave a page to the phone that added it', async () => {
    const phone = await createPhone();
    interceptRequests(phone, /process/, dropRequest);
    const pageId = await addSmallPage(phone);
    await phone.waitForJobs();

    const secondPhone = await createSecondPhone(phone);

    expect(await readPage(secondPhone.journal, pageId)).toMatchObject({
      status: 'queued',
      job: null,
    });
  });

  it('block the second copy of a photo that both added', async () => {
    const { phone, secondPhone } = await createOfflinePhones();
    await addSmallPage(phone, 'photo');
    const secondPageId = await addSmallPage(secondPhone, 'photo');

    await reconnectInOrder(phone, secondPhone);

    expect(await readPage(secondPhone.journal, secondPageId)).toMatchObject({
      blockReason: 'duplicate_page',
    });
    expect(await listPageIds(secondPhone)).toEqual(await listPageIds(phone));
  });

  it("apply a change of a source again to the server's copy", async () => {
    const { phone, secondPhone } = await createOfflinePhones();
    const key = { kind: 'source', id: 'remarkable' };
    const writeSource = ({ journal }, value) =>
      journal.runTransaction((transaction) => writeRecord(transaction, key, value));
    await writeSource(phone, { cursor: 1, notebookIds: [] });
    await reconnectInOrder(phone, secondPhone);
    secondPhone.network.setIsOnline(false);
    await writeSource(phone, { cursor: 2, notebookIds: [] });
    await writeSource(secondPhone, { cursor: 1, notebookIds: ['journal'] });

    await reconnectInOrder(phone, secondPhone);

    expect(await readRecord(phone.journal, key, z.unknown())).toEqual({
      cursor: 2,
      notebookIds: ['journal'],
    });
  });

  it('never overwrite a mirror that they cannot read', async () => {
    const phone = await createPhone();
    const period = getDayPeriod(TODAY);
    const ciphertext = Buffer.alloc(60, 2).toString('base64');
    await phone.journal.api.PUT('/records/{kind}/{id}', {
      params: { path: period },
      body: { baseVersion: 0, ciphertext },
    });

    await addProcessedSmallPage(phone);

    const secondPhone = await createSecondPhone(phone);
    expect(await findRecordRow(secondPhone.journal, period)).toMatchObject({ ciphertext });
  });
});

describe('an unreliable connection', () => {
  it('delivers an edit that is saved while the previous one is being sent', async () => {
    const phone = await createPhone();
    const pageId = await addProcessedSmallPage(phone);
    interceptNextRequest(phone, /^PATCH \/pages/, async (_request, forwardRequest) => {
      await editTranscript(phone.journal, pageId, 'Second edit.');
      return forwardRequest();
    });

    await editTranscript(phone.journal, pageId, 'First edit.');
    await phone.waitForJobs();

    expect(await readTranscript(await createSecondPhone(phone), pageId)).toMatchObject({
      text: 'Second edit.',
      conflictingTexts: [],
    });
  });

  it.each([UPLOAD_PATTERN, /^PUT .*thumbnail/, /^PATCH \/pages/, /^PUT \/records/])(
    'stores one page and one mirror when the response to %s is lost',
    async (pattern) => {
      const phone = await createPhone();
      interceptNextRequest(phone, pattern, dropResponse);
      const pageId = await addSmallPage(phone);
      await phone.waitForJobs();

      await phone.advanceMinutes(1);

      const secondPhone = await createSecondPhone(phone);
      expect(countRequests(phone, pattern)).toBe(2);
      expect(await listPageIds(secondPhone)).toEqual([pageId]);
      expect(await readMirror(secondPhone)).toEqual({
        ...(await readMirror(phone)),
        pageIds: [pageId],
      });
    },
  );

  it('shows no conflict between an edit and an earlier one whose response was lost', async () => {
    const phone = await createPhone();
    const pageId = await addProcessedSmallPage(phone);
    interceptNextRequest(phone, /^PATCH \/pages/, dropResponse);
    await editTranscript(phone.journal, pageId, 'First edit.');
    await phone.waitForJobs();

    await editTranscript(phone.journal, pageId, 'Second edit.');
    await phone.waitForJobs();

    expect(await readTranscript(await createSecondPhone(phone), pageId)).toMatchObject({
      text: 'Second edit.',
      conflictingTexts: [],
    });
  });

  it('replaces a page that was deleted and added again while offline', async () => {
    const phone = await createPhone();
    const deletedPageId = await addProcessedSmallPage(phone, 'photo');
    phone.network.setIsOnline(false);
    await deletePage(phone.journal, deletedPageId);
    const pageId = await addSmallPage(phone, 'photo');

    await reconnectInOrder(phone);

    const secondPhone = await createSecondPhone(phone);
    expect(await listPageIds(secondPhone)).toEqual([pageId]);
    expect(await readMirror(secondPhone)).toMatchObject({ pageIds: [pageId] });
  });

  it('delivers an edit after the server was down for a day', async () => {
    const phone = await createPhone();
    const pageId = await addProcessedSmallPage(phone);
    interceptRequests(phone, /./, async () => new Response(null, { status: 502 }));
    await editTranscript(phone.journal, pageId, 'Rain all day.');
    for (let hour = 0; hour < 24; hour += 1) await phone.advanceMinutes(60);

    phone.network.interceptor = null;
    await phone.advanceMinutes(30);

    expect(await readTranscript(await createSecondPhone(phone), pageId)).toMatchObject({
      text: 'Rain all day.',
    });
  });

  it('keeps 25 pages in order when the app is killed during the 17th upload', async () => {
    const phone = await createPhone();
    const killSwitch = new KillSwitch(phone);
    await phone.restart();
    phone.network.setIsOnline(false);
    const pageIds = [];
    for (let index = 0; index < 25; index += 1) {
      pageIds.push(
        await addSmallPage(phone, `photo ${index}`, { createdAt: new Date(2027, 0, 6, 9, index) }),
      );
    }
    interceptRequests(phone, UPLOAD_PATTERN, async (_request, forwardRequest) => {
      const uploadCount = countRequests(phone, UPLOAD_PATTERN);
      const response = await forwardRequest();
      if (uploadCount === 17) killSwitch.kill();
      return response;
    });
    phone.network.setIsOnline(true);
    await phone.waitForJobs();
    expect(killSwitch.isKilled).toBe(true);

    await killSwitch.relaunch();
    await phone.waitForJobs();

    const secondPhone = await createSecondPhone(phone);
    expect(await listPagesOfDate(secondPhone.journal, TODAY)).toMatchObject(
      pageIds.map((id) => ({ id, status: 'done' })),
    );
  });
});
