import { launchImageLibraryAsync } from 'expo-image-picker';
import type { FilePicker } from '../imports/filePicker';

export const filePicker: FilePicker = {
  async pickImages() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
    });
    return (assets ?? []).map(({ uri, fileName }) => ({ uri, name: fileName ?? '' }));
  },
};
