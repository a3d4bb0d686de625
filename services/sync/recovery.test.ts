import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { createBackup, restoreBackup } from '@/test/backups';
import {
  countRequests,
  dropRequest,
  interceptNextRequest,
  UPLOAD_PATTERN,
} from '@/test/interceptors';
import { createPhone, createSecondPhone, TODAY } from '@/test/phones';
import { addProcessedSmallPage, createSmallImage } from '@/test/smallPages';
import { editTranscript } from '../pages/editTranscript';
import { changeEntryDate, deletePage } from '../pages/pageActions';
import { loadPageImage } from '../pages/pageImages';
import { readPage } from '../pages/pageViews';
import { readRecord, writeRecord } from '../records/records';
import { getDayPeriod } from '../reflections/periods';
import { readReflection } from '../reflections/reflectionRecords';
import { updateSettings } from '../settings/settings';

/** Returns a phone with one page, and a backup that contains the page. */
async function createBackedUpPhone() {
  const phone = await createPhone();
  const pageId = await addProcessedSmallPage(phone, 'old photo');
  await phone.synchronize();
  return { phone, pageId, backup: await createBackup(phone.journal.keys.userId) };
}

/** Restores `backup`, lets each phone recover in turn, and returns the journal of a new phone. */
async function recoverFromBackup(backup, ...phones) {
  for (const phone of phones) await phone.waitForJobs();
  await restoreBackup(backup);
  for (const phone of phones) await phone.synchronize();
  return (await createSecondPhone(phones[0])).journal;
}

const loadImage = async (journal, pageId, variant = 'image') =>
  loadPageImage(journal, await readPage(journal, pageId), variant);

describe('after a backup restore, a phone', () => {
  it('sends a lost page with its image and text', async () => {
    const { phone, backup } = await createBackedUpPhone();
    const pageId = await addProcessedSmallPage(phone, 'new photo');
    await editTranscript(phone.journal, pageId, 'Rain all day.');

    const journal = await recoverFromBackup(backup, phone);

    expect(await readPage(journal, pageId)).toMatchObject({
      status: 'done',
      transcript: { text: 'Rain all day.' },
    });
    expect(await loadImage(journal, pageId)).toEqual(await createSmallImage('new photo'));
  });

  it('sends a lost edit and a lost date', async () => {
    const { phone, pageId, backup } = await createBackedUpPhone();
    await editTranscript(phone.journal, pageId, 'Rain all day.');
    await changeEntryDate(phone.journal, pageId, '2027-01-02');

    const journal = await recoverFromBackup(backup, phone);

    expect(await readPage(journal, pageId)).toMatchObject({
      entryDate: '2027-01-02',
      transcript: { text: 'Rain all day.', conflictingTexts: [] },
    });
  });

  it('deletes a page that the backup brought back', async () => {
    const { phone, pageId, backup } = await createBackedUpPhone();
    await deletePage(phone.journal, pageId);

    const journal = await recoverFromBackup(backup, phone);

    expect(await readPage(journal, pageId)).toBeNull();
  });

  it('sends the deletion of a lost page that another phone still has', async () => {
    const { phone, backup } = await createBackedUpPhone();
    const pageId = await addProcessedSmallPage(phone);
    const outdatedPhone = await createSecondPhone(phone);
    await deletePage(phone.journal, pageId);

    const journal = await recoverFromBackup(backup, phone, outdatedPhone);

    expect(await readPage(journal, pageId)).toBeNull();
  });

  it('sends lost and newer mirrors without calling the model', async () => {
    const { phone, backup } = await createBackedUpPhone();
    const dates = [TODAY, '2027-01-05'];
    for (const entryDate of dates) await addProcessedSmallPage(phone, entryDate, { entryDate });
    const readMirrors = (journal) =>
      Promise.all(dates.map((date) => readReflection(journal, getDayPeriod(date))));
    const expected = await readMirrors(phone.journal);
    await phone.devApi.resetStandIns();

    const journal = await recoverFromBackup(backup, phone);

    expect(await readMirrors(journal)).toEqual(expected);
    expect((await phone.devApi.getModelStatus()).requestCounts).toEqual({});
  });

  it('sends a lost source', async () => {
    const { phone, backup } = await createBackedUpPhone();
    const key = { kind: 'source', id: 'supernote' };
    await phone.journal.runTransaction((transaction) =>
      writeRecord(transaction, key, { cursor: 7 }),
    );

    const journal = await recoverFromBackup(backup, phone);

    expect(await readRecord(journal, key, z.unknown())).toEqual({ cursor: 7 });
  });

  it('sends lost settings', async () => {
    const { phone, backup } = await createBackedUpPhone();
    await updateSettings(phone.journal, { languages: ['de', 'en'] });

    const journal = await recoverFromBackup(backup, phone);

    expect(journal.settings.getState().languages).toEqual(['de', 'en']);
  });

  it('sends a lost key check', async () => {
    const { phone, pageId, backup } = await createBackedUpPhone();
    backup.tables.user = JSON.stringify({ ...JSON.parse(backup.tables.user), key_check: null });

    const journal = await recoverFromBackup(backup, phone);

    expect(await readPage(journal, pageId)).toMatchObject({ status: 'done' });
  });

  it.each(['image', 'thumbnail'])('repairs a missing %s blob', async (variant) => {
    const { phone, pageId, backup } = await createBackedUpPhone();
    backup.blobs.clear();

    const journal = await recoverFromBackup(backup, phone);

    expect(await loadImage(journal, pageId, variant)).toEqual(await createSmallImage('old photo'));
  });

  it('does not upload an image that the server still has', async () => {
    const { phone, backup } = await createBackedUpPhone();

    await recoverFromBackup(backup, phone);

    expect(countRequests(phone, UPLOAD_PATTERN)).toBe(1);
  });

  it('keeps a lost edit beside one that another phone makes to the restored text', async () => {
    const { phone, pageId, backup } = await createBackedUpPhone();
    const outdatedPhone = await createSecondPhone(phone);
    await editTranscript(phone.journal, pageId, 'Rain all day.');
    await phone.waitForJobs();
    await restoreBackup(backup);
    await editTranscript(outdatedPhone.journal, pageId, 'Sun by noon.');
    await outdatedPhone.waitForJobs();

    await phone.synchronize();

    expect(await readPage(phone.journal, pageId)).toMatchObject({
      transcript: { text: 'Sun by noon.', conflictingTexts: ['Rain all day.'] },
    });
  });

  it('keeps a lost edit when a push is answered with the restored text', async () => {
    const { phone, pageId, backup } = await createBackedUpPhone();
    await editTranscript(phone.journal, pageId, 'Rain all day.');
    await phone.waitForJobs();
    await restoreBackup(backup);

    await changeEntryDate(phone.journal, pageId, '2027-01-02');
    await phone.waitForJobs();

    const { journal } = await createSecondPhone(phone);
    expect(await readPage(journal, pageId)).toMatchObject({
      transcript: { text: 'Rain all day.' },
    });
  });

  it('continues an interrupted recovery after a restart', async () => {
    const { phone, backup } = await createBackedUpPhone();
    const pageId = await addProcessedSmallPage(phone);
    await restoreBackup(backup);
    interceptNextRequest(phone, /^GET \/pages$/, dropRequest);
    await phone.synchronize();

    await phone.restart();
    await phone.synchronize();

    const { journal } = await createSecondPhone(phone);
    expect(await readPage(journal, pageId)).toMatchObject({ status: 'done' });
  });
});

describe('a lost page that a phone has without its image', () => {
  async function createLostPage() {
    const { phone, backup } = await createBackedUpPhone();
    const pageId = await addProcessedSmallPage(phone, 'new photo');
    const secondPhone = await createSecondPhone(phone);
    await editTranscript(secondPhone.journal, pageId, 'Rain all day.');
    return { phone, secondPhone, pageId, backup };
  }

  it('keeps its text', async () => {
    const { secondPhone, pageId, backup } = await createLostPage();

    const journal = await recoverFromBackup(backup, secondPhone);

    expect(await readPage(journal, pageId)).toMatchObject({
      status: 'done',
      transcript: { text: 'Rain all day.' },
    });
  });

  it('reports its image as not found', async () => {
    const { secondPhone, pageId, backup } = await createLostPage();

    const journal = await recoverFromBackup(backup, secondPhone);

    await expect(loadImage(journal, pageId)).rejects.toMatchObject({ code: 'not_found' });
  });

  it('gets its image back from a phone that recovers later', async () => {
    const { phone, secondPhone, pageId, backup } = await createLostPage();

    const journal = await recoverFromBackup(backup, secondPhone, phone);

    expect(await loadImage(journal, pageId)).toEqual(await createSmallImage('new photo'));
    expect(await readPage(journal, pageId)).toMatchObject({
      transcript: { text: 'Rain all day.' },
    });
  });
});
