import { useEffect, useEffectEvent } from 'react';
import type { PickedFile } from '@/services/imports/filePicker';
import { restorePhotos } from '@/services/imports/photoBackups';
import { deleteSourceFiles } from '@/services/imports/sourceFile';
import type { IsoDate } from '@/utils/dates';
import { useJournal } from './useJournal';

/**
 * Calls `onRecovered` with the camera photos that were never saved, and the photos that the user
 * picked while Android had destroyed the app's activity. `entryDate` is that of the camera photos.
 */
export function useRecoveredImages(
  onRecovered: (files: PickedFile[], entryDate: IsoDate | undefined) => void,
): void {
  const journal = useJournal();
  const handleRecovery = useEffectEvent(onRecovered);

  useEffect(() => {
    const { dependencies } = journal;
    let isMounted = true;

    async function recoverImages(): Promise<void> {
      const photos = await restorePhotos(journal);
      const files = [...photos, ...(await dependencies.filePicker.recoverImages())];
      if (!isMounted) await deleteSourceFiles(dependencies, files);
      else if (files.length > 0) handleRecovery(files, photos[0]?.entryDate);
    }

    recoverImages().catch(dependencies.crashReporter.reportError);
    return () => {
      isMounted = false;
    };
  }, [journal]);
}
