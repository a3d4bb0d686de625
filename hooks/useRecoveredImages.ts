import { useEffect, useEffectEvent } from 'react';
import type { PickedFile } from '@/services/imports/filePicker';
import { listPhotoBackups, restorePhotos } from '@/services/imports/photoBackups';
import type { DateChoice } from '@/services/imports/saveDraft';
import { deleteSourceFiles } from '@/services/imports/sourceFile';
import { useJournal } from './useJournal';

/**
 * Calls `onRecovered` if there are camera photos that were never saved, or photos that the user
 * picked while Android had destroyed the app's activity. `dateChoice` is that of the camera photos.
 */
export function useRecoveredImages(
  onRecovered: (getFiles: () => Promise<PickedFile[]>, dateChoice: DateChoice | undefined) => void,
): void {
  const journal = useJournal();
  const handleRecovery = useEffectEvent(onRecovered);

  useEffect(() => {
    const { dependencies } = journal;
    let isMounted = true;

    async function deleteIfUnmounted(files: PickedFile[]): Promise<PickedFile[]> {
      if (isMounted) return files;
      await deleteSourceFiles(dependencies, files);
      return [];
    }

    async function recoverImages(): Promise<void> {
      const [firstBackup] = await listPhotoBackups(journal);
      const pickedFiles = await deleteIfUnmounted(await dependencies.filePicker.recoverImages());
      if (!isMounted || (!firstBackup && pickedFiles.length === 0)) return;
      handleRecovery(
        async () => deleteIfUnmounted([...(await restorePhotos(journal)), ...pickedFiles]),
        firstBackup?.dateChoice,
      );
    }

    recoverImages().catch(dependencies.crashReporter.reportError);
    return () => {
      isMounted = false;
    };
  }, [journal]);
}
