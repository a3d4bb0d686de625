import { describe, expect, it, vi } from 'vitest';
import { createJpeg } from '@/test/importFiles';
import { createPhone, TODAY } from '@/test/phones';
import { expireSession } from '@/test/signIn';
import { readUnsentData } from '../auth/signOut';
import { AppError } from '../errors';
import { DraftBatch } from './draftBatch';
import { splitDrafts } from './drafts';
import { backUpPhoto, listPhotoBackups, restorePhotos, setBackupDateChoice } from './photoBackups';

const DATE_CHOICE = { entryDate: TODAY, usesWrittenDates: false };
const photo = await createJpeg();

/** Returns a batch with one camera photo. */
async function capturePhoto(phone, { content = photo } = {}) {
  const uri = await phone.dependencies.temporaryFiles.createFile('photo.jpg', content);
  const batch = new DraftBatch(phone.journal);
  await batch.addFiles([await backUpPhoto(phone.journal, uri, DATE_CHOICE)]);
  return batch;
}

async function readRestoredPhotos({ journal, dependencies }) {
  const { photos } = await restorePhotos(journal);
  return Promise.all(photos.map(({ uri }) => dependencies.temporaryFiles.readFile(uri)));
}

const listDraftIds = (batch) => batch.state.getState().drafts.map(({ id }) => id);

describe('an unsaved camera photo', () => {
  it('is restored after a launch has cleared the cache', async () => {
    const phone = await createPhone();
    await capturePhoto(phone);

    await phone.dependencies.temporaryFiles.deleteStaleFiles();
    await phone.restart();

    expect(await readRestoredPhotos(phone)).toEqual([new Uint8Array(photo)]);
  });

  it('is restored after the session has ended during Review', async () => {
    const phone = await createPhone();
    const batch = await capturePhoto(phone);

    await expireSession(phone);
    await batch.closeDrafts();
    await phone.signIn();

    expect(await readRestoredPhotos(phone)).toEqual([new Uint8Array(photo)]);
  });

  it('keeps the latest date choice', async () => {
    const phone = await createPhone();
    const dateChoice = { entryDate: '2027-01-02', usesWrittenDates: true };
    await capturePhoto(phone);

    await setBackupDateChoice(phone.journal, dateChoice);

    expect(await listPhotoBackups(phone.journal)).toMatchObject([{ dateChoice }]);
  });

  it('leaves no temporary file when restoring a later photo fails', async () => {
    const phone = await createPhone();
    const { temporaryFiles } = phone.dependencies;
    const { createFile } = temporaryFiles;
    await (await capturePhoto(phone)).closeDrafts();
    await (await capturePhoto(phone)).closeDrafts();
    vi.spyOn(temporaryFiles, 'createFile')
      .mockImplementationOnce(createFile)
      .mockRejectedValue(new AppError('storage_full', 'ENOSPC'));

    await expect(restorePhotos(phone.journal)).rejects.toMatchObject({ code: 'storage_full' });

    expect(temporaryFiles.files.size).toBe(0);
  });

  it('is restored although an earlier backup is damaged', async () => {
    const phone = await createPhone();
    await capturePhoto(phone);
    await capturePhoto(phone);
    const [damagedBackup, intactBackup] = await listPhotoBackups(phone.journal);
    const [firstFile] = phone.dependencies.fileStore.files.values();
    firstFile.fill(0, -16);

    expect(await restorePhotos(phone.journal)).toMatchObject({
      photos: [{ backupId: intactBackup.id }],
      unreadableBackupIds: [damagedBackup.id],
    });
  });

  it('is stored only as ciphertext', async () => {
    const phone = await createPhone();

    await (await capturePhoto(phone)).closeDrafts();

    const [storedFile] = phone.dependencies.fileStore.files.values();
    expect(Buffer.from(storedFile).includes(photo.subarray(0, 16))).toBe(false);
    expect(phone.dependencies.temporaryFiles.files.size).toBe(0);
  });

  it('counts as a page that signing out would lose', async () => {
    const phone = await createPhone();

    await capturePhoto(phone);

    expect(await readUnsentData(phone.journal)).toMatchObject({ pageCount: 1 });
  });

  it('leaves no temporary file when the disk is full', async () => {
    const phone = await createPhone();
    const { fileStore, temporaryFiles } = phone.dependencies;
    vi.spyOn(fileStore, 'writeFile').mockRejectedValue(new AppError('storage_full', 'ENOSPC'));

    await expect(capturePhoto(phone)).rejects.toMatchObject({ code: 'storage_full' });

    expect(temporaryFiles.files.size).toBe(0);
  });
});

describe('a photo backup', () => {
  it.each([
    ['saved', (batch) => batch.saveDrafts(DATE_CHOICE)],
    ['removed', (batch) => batch.removeDraft(listDraftIds(batch)[0])],
    ['discarded', (batch) => batch.discardDrafts()],
  ])('is deleted when its draft is %s', async (_name, endDraft) => {
    const phone = await createPhone();

    await endDraft(await capturePhoto(phone));

    expect(await listPhotoBackups(phone.journal)).toEqual([]);
    expect([...phone.dependencies.fileStore.files.keys()].join()).not.toContain('.photo');
  });

  it('is deleted when its photo is rejected', async () => {
    const phone = await createPhone();

    await capturePhoto(phone, { content: photo.subarray(0, -10) });

    expect(await listPhotoBackups(phone.journal)).toEqual([]);
  });

  it('remains when opening its photo fails unexpectedly', async () => {
    const phone = await createPhone();
    const { crashReporter, temporaryFiles } = phone.dependencies;
    vi.spyOn(crashReporter, 'reportError').mockReturnValue();
    vi.spyOn(temporaryFiles, 'getFileSize').mockRejectedValue(new Error('EIO'));

    await capturePhoto(phone);

    expect(await listPhotoBackups(phone.journal)).toHaveLength(1);
  });

  it('remains when its decryption fails', async () => {
    const phone = await createPhone();
    await capturePhoto(phone);
    vi.spyOn(phone.dependencies.imageCipher, 'decrypt').mockRejectedValueOnce(new Error('ENOMEM'));

    await restorePhotos(phone.journal);

    expect(await readRestoredPhotos(phone)).toEqual([new Uint8Array(photo)]);
  });

  it('remains while one half of its spread is in the batch', async () => {
    const phone = await createPhone();
    const batch = await capturePhoto(phone);
    await batch.updateDrafts((drafts) => splitDrafts(drafts, listDraftIds(batch), false));

    await batch.removeDraft(listDraftIds(batch)[0]);

    expect(await listPhotoBackups(phone.journal)).toHaveLength(1);
  });

  it('is removed from the list when its file is missing', async () => {
    const phone = await createPhone();
    await capturePhoto(phone);
    phone.dependencies.fileStore.files.clear();

    await restorePhotos(phone.journal);

    expect(await listPhotoBackups(phone.journal)).toEqual([]);
  });
});
