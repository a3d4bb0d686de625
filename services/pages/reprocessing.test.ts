import { describe, expect, it } from 'vitest';
import {
  addProcessedPage,
  readTranscript,
  refuseRecognition,
  saveConcurrentEdits,
} from '@/test/pages';
import { createPhone, createSecondPhone } from '@/test/phones';
import { editTranscript } from './editTranscript';
import { keepEarlierText, reprocessPage } from './pageActions';
import { countPendingPages, readPage } from './pageViews';
import { retryStalledPages } from './reprocessing';

const TEXT = 'Walked to the river.';

async function createEditedPage() {
  const phone = await createPhone();
  const pageId = await addProcessedPage(phone, TEXT);
  await editTranscript(phone.journal, pageId, 'My text.');
  return { phone, pageId };
}

async function failReprocessing(phone, pageId) {
  await refuseRecognition(phone);
  await reprocessPage(phone.journal, pageId, { replacesEdit: true });
  await phone.waitForJobs();
  await phone.devApi.resetStandIns();
}

describe('reprocessPage', () => {
  it('reads a failed page', async () => {
    const phone = await createPhone();
    await refuseRecognition(phone);
    const pageId = await addProcessedPage(phone, TEXT);
    await phone.devApi.resetStandIns();

    await reprocessPage(phone.journal, pageId);
    await phone.waitForJobs();

    expect(await readPage(phone.journal, pageId)).toMatchObject({
      state: 'done',
      transcript: { text: TEXT },
    });
  });

  it('requires a confirmation for an edited text', async () => {
    const { phone, pageId } = await createEditedPage();

    const outcome = await reprocessPage(phone.journal, pageId);
    await phone.waitForJobs();

    expect(outcome).toBe('confirmationRequired');
    expect((await readTranscript(phone, pageId)).text).toBe('My text.');
  });

  it('replaces an edited text after the confirmation', async () => {
    const { phone, pageId } = await createEditedPage();

    await reprocessPage(phone.journal, pageId, { replacesEdit: true });
    await phone.waitForJobs();

    expect(await readTranscript(phone, pageId)).toMatchObject({ text: TEXT, editedByUser: false });
  });

  it('keeps the conflicting texts', async () => {
    const { phone, pageId } = await createEditedPage();
    await saveConcurrentEdits(phone, pageId, ['First.', 'Second.']);

    await reprocessPage(phone.journal, pageId, { replacesEdit: true });
    await phone.waitForJobs();

    expect(await readTranscript(phone, pageId)).toMatchObject({
      text: TEXT,
      conflictingTexts: ['Second.'],
    });
  });

  it('reads a page that another phone left unread', async () => {
    const phone = await createPhone();
    await phone.devApi.setModelBehavior({ status: 503 });
    const pageId = await addProcessedPage(phone, TEXT);
    await phone.devApi.resetStandIns();
    const secondPhone = await createSecondPhone(phone);
    expect((await readPage(secondPhone.journal, pageId)).state).toBe('onOtherPhone');

    await reprocessPage(secondPhone.journal, pageId);
    await secondPhone.waitForJobs();

    expect((await readTranscript(secondPhone, pageId)).text).toBe(TEXT);
  });
});

describe('retryStalledPages', () => {
  it('reads failed pages and pages that await a retry', async () => {
    const phone = await createPhone();
    await refuseRecognition(phone);
    await addProcessedPage(phone, TEXT);
    await phone.devApi.setModelBehavior({ status: 503 });
    await addProcessedPage(phone, 'Slept until ten.');
    await phone.devApi.resetStandIns();
    expect(await countPendingPages(phone.journal)).toBe(2);

    await retryStalledPages(phone.journal);
    await phone.waitForJobs();

    expect(await countPendingPages(phone.journal)).toBe(0);
  });

  it('skips a page with an edited text', async () => {
    const { phone, pageId } = await createEditedPage();
    await failReprocessing(phone, pageId);

    const { skippedCount } = await retryStalledPages(phone.journal);
    await phone.waitForJobs();

    expect(skippedCount).toBe(1);
    expect((await readTranscript(phone, pageId)).text).toBe('My text.');
  });
});

describe('keepEarlierText', () => {
  it('finishes a page that could not be read again', async () => {
    const { phone, pageId } = await createEditedPage();
    await failReprocessing(phone, pageId);

    await keepEarlierText(phone.journal, pageId);

    expect(await readPage(phone.journal, pageId)).toMatchObject({
      state: 'done',
      transcript: { text: 'My text.' },
    });
  });
});
