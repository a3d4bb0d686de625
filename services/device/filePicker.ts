import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { v4 as generateUuid } from 'uuid';
import type { FilePicker, PickedFile } from '../imports/filePicker';
import { trackSystemDialog } from '../lock/systemDialogs';
import { createEmptyFile } from './temporaryFiles';

/** The last type matches a file without an extension. */
const DOCUMENT_TYPES = ['application/pdf', 'image/*', 'application/octet-stream'];

function listPickedImages({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName }) => ({ uri, name: fileName ?? null }));
}

async function moveToCache(uri: string): Promise<string> {
  const destination = createEmptyFile(generateUuid());
  await new File(uri).move(destination, { overwrite: true });
  return destination.uri;
}

export const filePicker: FilePicker = {
  async pickImages() {
    const result = await trackSystemDialog(
      launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: true,
        orderedSelection: true,
        // With these two options, both platforms copy the file instead of encoding it again.
        quality: 1,
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
      }),
    );
    return listPickedImages(result);
  },

  async pickDocuments() {
    // iOS makes its own copy outside the cache directory, which the module would leave behind.
    const hasSystemCopy = Platform.OS === 'ios';
    const { assets } = await trackSystemDialog(
      getDocumentAsync({
        type: DOCUMENT_TYPES,
        multiple: true,
        copyToCacheDirectory: !hasSystemCopy,
      }),
    );
    return Promise.all(
      (assets ?? []).map(async ({ uri, name }) => ({
        uri: hasSystemCopy ? await moveToCache(uri) : uri,
        name,
      })),
    );
  },

  // Android copies the files during this call, so the cleanup at launch cannot have deleted them.
  async recoverImages() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? listPickedImages(result) : [];
  },
};
