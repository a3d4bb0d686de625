import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { FilePicker, PickedFile } from '../imports/filePicker';

/** The last type matches a file without an extension. */
const DOCUMENT_TYPES = ['application/pdf', 'image/*', 'application/octet-stream'];

function listPickedImages({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName }) => ({ uri, name: fileName ?? null }));
}

export const filePicker: FilePicker = {
  async pickImages() {
    const result = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      // With these two options, both platforms copy the file instead of encoding it again.
      quality: 1,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    return listPickedImages(result);
  },

  async pickDocuments() {
    const { assets } = await getDocumentAsync({ type: DOCUMENT_TYPES, multiple: true });
    return (assets ?? []).map(({ uri, name }) => ({ uri, name }));
  },

  // Android copies the files during this call, so the cleanup at launch cannot have deleted them.
  async recoverImages() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? listPickedImages(result) : [];
  },
};
