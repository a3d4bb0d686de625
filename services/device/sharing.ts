import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { Sharing } from '../export/sharing';
import { trackSystemDialog } from '../lock/systemDialogs';

const ANDROID_RETENTION_MS = 10 * 60_000;

export const sharing: Sharing = {
  shareArchive: (uri, fileName) =>
    trackSystemDialog(
      shareAsync(uri, {
        mimeType: 'application/zip',
        UTI: 'public.zip-archive',
        dialogTitle: fileName,
      }),
    ),
  // On iOS, `shareAsync` resolves when the chosen activity has finished. On Android it resolves when
  // the chooser returns, and the receiver has only a content URI, which it may open later.
  retentionMs: Platform.OS === 'android' ? ANDROID_RETENTION_MS : 0,
};
