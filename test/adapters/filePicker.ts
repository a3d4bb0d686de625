import type { FilePicker, PickedFile } from '@/services/imports/filePicker';

/** The next pick returns and removes the content of `nextFiles`. */
export function createFilePicker(): FilePicker & { nextFiles: PickedFile[] } {
  const nextFiles: PickedFile[] = [];
  return { nextFiles, pickImages: async () => nextFiles.splice(0) };
}
