import { describe, expect, it } from 'vitest';
import { createSecondPhone } from '@/test/phones';
import { ADDED_TEXT, createSyncedTablet, EXTENDED_TEXT, failUploads } from '@/test/tablets';
import { listPages, listTexts } from '@/test/TestTablet';
import { editTranscript } from '../pages/editTranscript';
import { keepEarlierText, reprocessPage } from '../pages/pageActions';
import { hasChangedInk, listChangedInkPages } from './changedInk';
import { TABLET_KINDS } from './sourceRecord';

const EDITED_TEXT = 'Walked to the lake.';

async function changeInkOfEditedPage(kind = 'supernote') {
  const { phone, tablet } = await createSyncedTablet(kind);
  const [page] = await listPages(phone);
  await editTranscript(phone.journal, page.id, EDITED_TEXT);
  await tablet.editPage('append', ADDED_TEXT);
  await phone.synchronize();
  return { phone, page };
}

describe('changed ink on an edited page', () => {
  it.each(TABLET_KINDS)('replaces the %s image, keeps the text and asks', async (kind) => {
    const { phone, page } = await changeInkOfEditedPage(kind);

    const [changedPage] = await listPages(phone);

    expect(changedPage.contentHash).not.toBe(page.contentHash);
    expect(changedPage).toMatchObject({ text: EDITED_TEXT, isImageUnsent: false });
    expect(await hasChangedInk(phone.journal, page.id)).toBe(true);
  });

  it('asks on a second phone too', async () => {
    const { phone, page } = await changeInkOfEditedPage();

    const secondPhone = await createSecondPhone(phone);

    expect(await listChangedInkPages(secondPhone.journal)).toMatchObject([{ id: page.id }]);
  });

  it('replaces the text when the user has it read again', async () => {
    const { phone, page } = await changeInkOfEditedPage();

    await reprocessPage(phone.journal, page.id, { replacesEdit: true });
    await phone.waitForJobs();

    expect(await listTexts(phone)).toEqual([EXTENDED_TEXT]);
    expect(await listChangedInkPages(phone.journal)).toEqual([]);
  });

  it('does not ask again after the user keeps the text', async () => {
    const { phone, page } = await changeInkOfEditedPage();

    await keepEarlierText(phone.journal, page.id);
    await phone.synchronize();

    expect(await listTexts(phone)).toEqual([EDITED_TEXT]);
    expect(await listChangedInkPages(phone.journal)).toEqual([]);
  });

  it('keeps an edit that another phone saves before the new image is uploaded', async () => {
    const { phone, tablet } = await createSyncedTablet('supernote');
    const secondPhone = await createSecondPhone(phone);
    await tablet.editPage('append', ADDED_TEXT);
    const resumeUploads = failUploads(phone);
    await phone.synchronize();
    await editTranscript(secondPhone.journal, (await listPages(phone))[0].id, EDITED_TEXT);
    await secondPhone.waitForJobs();

    resumeUploads();
    await phone.advanceMinutes(2);

    expect(await listPages(phone)).toMatchObject([{ text: EDITED_TEXT, isImageUnsent: false }]);
  });

  it('leaves only the files of the new image', async () => {
    const { phone } = await changeInkOfEditedPage();

    expect(phone.dependencies.fileStore.files.size).toBe(2);
    expect(phone.dependencies.temporaryFiles.files.size).toBe(0);
  });
});
