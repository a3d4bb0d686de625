import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useJournal } from '@/hooks/useJournal';
import type { PickedFile } from '@/services/imports/filePicker';
import { listPhotoBackups, restorePhotos } from '@/services/imports/photoBackups';
import type { DateChoice } from '@/services/imports/saveDraft';
import { deleteSourceFiles } from '@/services/imports/sourceFile';
import { UnreadablePhotosSheet } from './UnreadablePhotosSheet';

interface Props {
  /** `dateChoice` is that of the camera photos. */
  onRecovered: (getFiles: () => Promise<PickedFile[]>, dateChoice: DateChoice | undefined) => void;
}

/**
 * Calls `onRecovered` if there are camera photos that were never saved, or photos that the user
 * picked while Android had destroyed the app's activity.
 */
export function PhotoRecovery({ onRecovered }: Props): ReactNode {
  const journal = useJournal();
  const handleRecovery = useEffectEvent(onRecovered);
  const [unreadableIds, setUnreadableIds] = useState<string[]>([]);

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
      handleRecovery(async () => {
        const { photos, unreadableBackupIds } = await restorePhotos(journal);
        setUnreadableIds(unreadableBackupIds);
        return deleteIfUnmounted([...photos, ...pickedFiles]);
      }, firstBackup?.dateChoice);
    }

    recoverImages().catch(dependencies.crashReporter.reportError);
    return () => {
      isMounted = false;
    };
  }, [journal]);

  return <UnreadablePhotosSheet backupIds={unreadableIds} onClose={() => setUnreadableIds([])} />;
}
