import { Directory, File, Paths } from 'expo-file-system';
import { fileStore } from './fileStore';

const CONTENT = Uint8Array.of(1, 2, 3);

const listPartialFiles = () => new Directory(Paths.document, 'journals', 'partial').list();

function failWrites(availableByteCount) {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(availableByteCount);
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('Native write error');
  });
}

afterEach(async () => {
  jest.restoreAllMocks();
  await fileStore.deleteDirectory('user');
});

describe('fileStore', () => {
  it('reads the latest content of a path', async () => {
    await fileStore.writeFile('user/page', Uint8Array.of(9));
    await fileStore.writeFile('user/page', CONTENT);

    expect([...(await fileStore.readFile('user/page'))]).toEqual([...CONTENT]);
  });

  it('reads null after a deletion, which can be repeated', async () => {
    await fileStore.writeFile('user/page', CONTENT);

    await fileStore.deleteFile('user/page');
    await fileStore.deleteFile('user/page');

    expect(await fileStore.readFile('user/page')).toBeNull();
  });

  it("deletes one user's directory only", async () => {
    await Promise.all(
      ['user/page', 'other/page'].map((path) => fileStore.writeFile(path, CONTENT)),
    );

    await fileStore.deleteDirectory('user');

    expect(await fileStore.readFile('user/page')).toBeNull();
    expect(await fileStore.readFile('other/page')).not.toBeNull();
  });

  it('deletes the partial file that a crash left', async () => {
    new File(Paths.document, 'journals', 'partial', 'old.partial').create({ intermediates: true });

    await fileStore.writeFile('user/page', CONTENT);

    expect(listPartialFiles()).toEqual([]);
  });

  it('rejects with storage_full and leaves no file when the disk is full', async () => {
    failWrites(0);

    await expect(fileStore.writeFile('user/page', CONTENT)).rejects.toMatchObject({
      code: 'storage_full',
    });

    expect([await fileStore.readFile('user/page'), listPartialFiles()]).toEqual([null, []]);
  });

  it('passes on a write error when the disk has space', async () => {
    failWrites(1e10);

    await expect(fileStore.writeFile('user/page', CONTENT)).rejects.toThrow('Native write error');
  });
});
