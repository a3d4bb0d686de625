// Until it is saved, a camera photo has no copy outside the cache, which every launch clears. Its
// backup is an encrypted file and an entry in one local value.
import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';
import { decryptFile, encryptFile } from '../crypto/envelope';
import { readLocalValue, writeLocalValue } from '../database/localValues';
import { AppError, getErrorCode } from '../errors';
import type { Journal, Store } from '../journal/types';
import type { PickedFile } from './filePicker';
import type { DateChoice } from './saveDraft';
import { deleteSourceFiles } from './sourceFile';

const backupSchema = z.object({
  id: z.string(),
  dateChoice: z.object({ entryDate: z.string(), usesWrittenDates: z.boolean() }),
});
const PHOTO_BACKUPS = { key: 'photoBackups', schema: z.array(backupSchema) };

type PhotoBackup = z.output<typeof backupSchema>;

interface RestoredPhotos {
  photos: PickedFile[];
  /** A decryption can also fail for lack of memory, so only the user deletes these. */
  unreadableBackupIds: string[];
}

function getBackupPath({ keys }: Store, backupId: string): string {
  return `${keys.userId}/${backupId}.photo`;
}

/** Lists the backups in the order in which their photos were taken. */
export async function listPhotoBackups(store: Store): Promise<PhotoBackup[]> {
  return (await readLocalValue(store, PHOTO_BACKUPS)) ?? [];
}

/** Backs up the temporary file at `uri`. After a failure, that file is deleted. */
export async function backUpPhoto(
  journal: Journal,
  uri: string,
  dateChoice: DateChoice,
): Promise<PickedFile> {
  const { fileStore, imageCipher, temporaryFiles } = journal.dependencies;
  const id = generateUuid();
  try {
    const photo = await temporaryFiles.readFile(uri);
    const envelope = await encryptFile(imageCipher, journal.keys, { kind: 'photo', id }, photo);
    await fileStore.writeFile(getBackupPath(journal, id), envelope);
    await updateBackupList(journal, (backups) => [...backups, { id, dateChoice }]);
    return { uri, name: null, backupId: id };
  } catch (error) {
    await temporaryFiles.deleteFile(uri);
    await fileStore.deleteFile(getBackupPath(journal, id));
    throw error;
  }
}

export function setBackupDateChoice(journal: Journal, dateChoice: DateChoice): Promise<void> {
  return updateBackupList(journal, (backups) => backups.map(({ id }) => ({ id, dateChoice })));
}

export async function readPhotoBackup(journal: Journal, id: string): Promise<Uint8Array> {
  const { fileStore, imageCipher } = journal.dependencies;
  const envelope = await fileStore.readFile(getBackupPath(journal, id));
  if (!envelope) throw new AppError('not_found', `Photo backup ${id} has no file`);
  return decryptFile(imageCipher, journal.keys, { kind: 'photo', id }, envelope);
}

/** Decrypts each backup to a temporary file. The backups remain, unless their file is missing. */
export async function restorePhotos(journal: Journal): Promise<RestoredPhotos> {
  const { dependencies } = journal;
  const photos: PickedFile[] = [];
  const unreadableBackupIds: string[] = [];
  for (const { id } of await listPhotoBackups(journal)) {
    try {
      const photo = await readPhotoBackup(journal, id);
      const uri = await dependencies.temporaryFiles.createFile(`${generateUuid()}.jpg`, photo);
      photos.push({ uri, name: null, backupId: id });
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (errorCode === 'unreadable_record') {
        unreadableBackupIds.push(id);
      } else if (errorCode === 'not_found') {
        await deletePhotoBackup(journal, id);
      } else {
        await deleteSourceFiles(dependencies, photos);
        throw error;
      }
    }
  }
  return { photos, unreadableBackupIds };
}

/** If the app is killed between the two steps, `restorePhotos` removes the entry. */
export async function deletePhotoBackup(journal: Journal, backupId: string): Promise<void> {
  await journal.dependencies.fileStore.deleteFile(getBackupPath(journal, backupId));
  await updateBackupList(journal, (backups) => backups.filter(({ id }) => id !== backupId));
}

function updateBackupList(
  journal: Journal,
  update: (backups: PhotoBackup[]) => PhotoBackup[],
): Promise<void> {
  return journal.runTransaction(async (transaction) =>
    writeLocalValue(transaction, PHOTO_BACKUPS, update(await listPhotoBackups(transaction))),
  );
}
