import { shareAsync } from 'expo-sharing';
import type { Sharing } from '../export/sharing';

export const sharing: Sharing = {
  shareArchive: (uri, fileName) =>
    shareAsync(uri, {
      mimeType: 'application/zip',
      UTI: 'public.zip-archive',
      dialogTitle: fileName,
    }),
};
