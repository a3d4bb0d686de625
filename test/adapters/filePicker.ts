import type { FilePicker, PickedFile } from '@/services/imports/filePicker';

/** The next pick returns and removes the content of `nextFiles`; a recovery, of `pendingFiles`. */
export function createFilePicker(): FilePicker &
  Record<'nextFiles' | 'pendingFiles', PickedFile[]> {
  const nextFiles: PickedFile[] = [];
  const pendingFiles: PickedFile[] = [];
  return {
    nextFiles,
    pendingFiles,
    pickImages: async () => nextFiles.splice(0),
    pickDocuments: async () => nextFiles.splice(0),
    recoverImages: async () => pendingFiles.splice(0),
  };
}
