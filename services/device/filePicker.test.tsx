import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { filePicker } from './filePicker';
import { temporaryFiles } from './temporaryFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Current: 'current' },
}));

const CANCELED_RESULT = { canceled: true, assets: null };

/** Picks a document, which the native module leaves outside the cache unless it is told to copy. */
async function pickDocument() {
  let nativeUri;
  getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory }) => {
    const file = copyToCacheDirectory
      ? new File(Paths.cache, 'DocumentPicker', 'scan.pdf')
      : new File(Paths.document, 'Inbox', 'scan.pdf');
    file.create({ intermediates: true, overwrite: true });
    file.write(Uint8Array.of(1, 2, 3));
    nativeUri = file.uri;
    return { canceled: false, assets: [{ uri: file.uri, name: 'Scan.pdf' }] };
  });
  const [pickedFile] = await filePicker.pickDocuments();
  return { pickedFile, nativeUri };
}

describe('filePicker', () => {
  it('asks for the original bytes of library photos', async () => {
    launchImageLibraryAsync.mockResolvedValue(CANCELED_RESULT);

    await filePicker.pickImages();

    expect(launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ quality: 1, preferredAssetRepresentationMode: 'current' }),
    );
  });

  it.each([
    ['pickImages', launchImageLibraryAsync],
    ['pickDocuments', getDocumentAsync],
  ])('returns no file when %s is canceled', async (methodName, nativeFunction) => {
    nativeFunction.mockResolvedValue(CANCELED_RESULT);

    expect(await filePicker[methodName]()).toEqual([]);
  });

  it('returns a readable copy of a document', async () => {
    const { pickedFile } = await pickDocument();

    expect([...(await temporaryFiles.readFile(pickedFile.uri))]).toEqual([1, 2, 3]);
  });

  it('leaves no copy of a document that the cleanup at launch would miss', async () => {
    const { pickedFile, nativeUri } = await pickDocument();

    await temporaryFiles.deleteStaleFiles();

    expect([pickedFile.uri, nativeUri].filter((uri) => new File(uri).exists)).toEqual([]);
  });

  it('recovers the photos of a pick that outlived its activity', async () => {
    getPendingResultAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: 'file:///1.jpg', fileName: 'IMG_1.jpg' }],
    });

    expect(await filePicker.recoverImages()).toEqual([{ uri: 'file:///1.jpg', name: 'IMG_1.jpg' }]);
  });

  it.each([null, { code: 'ERR_FAILED', message: 'Failed' }])(
    'recovers nothing from the result %j',
    async (result) => {
      getPendingResultAsync.mockResolvedValue(result);

      expect(await filePicker.recoverImages()).toEqual([]);
    },
  );
});
