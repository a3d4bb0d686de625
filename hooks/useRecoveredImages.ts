import { useEffect } from 'react';
import type { PickedFile } from '@/services/imports/filePicker';
import { useDependencies } from './useSession';

/** Opens the photos that the user picked while Android had destroyed the app's activity. */
export function useRecoveredImages(
  openFiles: (getFiles: () => Promise<PickedFile[]>) => void,
): void {
  const { crashReporter, filePicker } = useDependencies();
  useEffect(() => {
    filePicker
      .recoverImages()
      .then((files) => {
        if (files.length > 0) openFiles(async () => files);
      })
      .catch(crashReporter.reportError);
  }, [crashReporter, filePicker, openFiles]);
}
