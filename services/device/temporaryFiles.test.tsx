import { File, Paths } from 'expo-file-system';
import { temporaryFiles } from './temporaryFiles';

const CONTENT = Uint8Array.of(1, 2, 3);

function createCacheFile(directoryName) {
  const file = new File(Paths.cache, directoryName, 'page.jpg');
  file.create({ intermediates: true });
  return file;
}

afterEach(() => jest.restoreAllMocks());

describe('temporaryFiles', () => {
  it('reads the content that it wrote', async () => {
    const uri = await temporaryFiles.createFile('page.jpg', CONTENT);

    expect([...(await temporaryFiles.readFile(uri))]).toEqual([...CONTENT]);
  });

  it('can delete a file twice', async () => {
    const uri = await temporaryFiles.createFile('page.jpg', CONTENT);

    await temporaryFiles.deleteFile(uri);
    await temporaryFiles.deleteFile(uri);

    expect(new File(uri).exists).toBe(false);
  });

  it.each(['Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Temporary'])(
    'deletes stale files in %s',
    async (directoryName) => {
      const file = createCacheFile(directoryName);

      await temporaryFiles.deleteStaleFiles();

      expect(file.exists).toBe(false);
    },
  );

  it('keeps the other cache directories', async () => {
    const file = createCacheFile('Fonts');

    await temporaryFiles.deleteStaleFiles();

    expect(file.exists).toBe(true);
  });

  it.each([
    [0, { code: 'storage_full' }],
    [2 ** 32, { message: 'Write failed' }],
  ])('rejects a failed write with %i free bytes as %j', async (freeByteCount, expectedError) => {
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(freeByteCount);
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('Write failed');
    });

    await expect(temporaryFiles.createFile('page.jpg', CONTENT)).rejects.toMatchObject(
      expectedError,
    );
  });
});
