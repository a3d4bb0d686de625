import { hash } from 'node:crypto';
import {
  deriveUuid,
  getModifiedTime,
  type FakeAccount,
  type FakeNotebook,
  type PageEncoder,
} from './fakeAccount.js';

interface StoredFile {
  bytes: Buffer;
  /** Set for a page file. */
  notebookName?: string;
}

interface RemarkableLibrary {
  /** Stores the account's present state, and returns the hash of its root index. */
  storeRoot(): Promise<string>;
  findFile(fileHash: string, fileName: string | undefined): StoredFile | undefined;
}

/** A content-addressed store, in which earlier versions of a file stay readable. */
export function createRemarkableLibrary(
  account: FakeAccount,
  encodePage: PageEncoder,
): RemarkableLibrary {
  const files = new Map<string, StoredFile>();

  /** Returns the file's line in an index. */
  function storeFile(fileName: string, content: Buffer | string, notebookName?: string): string {
    const bytes = Buffer.from(content);
    const fileHash = hash('sha256', bytes);
    files.set(`${fileHash} ${fileName}`, { bytes, notebookName });
    return `${fileHash}:0:${fileName.replace('.docSchema', '')}:0:${bytes.length}`;
  }

  function storeIndex(id: string, lines: string[]): string {
    const header = account.behavior.schemaVersion === 3 ? ['3'] : ['4', `0:.:${lines.length}:0`];
    return storeFile(`${id}.docSchema`, [...header, ...lines, ''].join('\n'));
  }

  function storeDocument(id: string, metadata: object, lines: string[] = []): string {
    return storeIndex(id, [storeFile(`${id}.metadata`, JSON.stringify(metadata)), ...lines]);
  }

  async function storeNotebook(notebook: FakeNotebook): Promise<string> {
    const { id, name, pages } = notebook;
    const lines = [storeFile(`${id}.content`, JSON.stringify(createContentFile(notebook)))];
    for (const page of pages.filter(({ content }) => content !== '')) {
      lines.push(storeFile(`${id}/${page.id}.rm`, await encodePage(page), name));
    }
    const metadata = {
      visibleName: name,
      type: 'DocumentType',
      parent: notebook.isTrashed ? 'trash' : deriveUuid(notebook.directoryName),
      lastModified: String(getModifiedTime(notebook)),
    };
    return storeDocument(id, metadata, lines);
  }

  return {
    findFile: (fileHash, fileName) => files.get(`${fileHash} ${fileName}`),
    async storeRoot() {
      const directoryNames = new Set(account.notebooks.map((notebook) => notebook.directoryName));
      const directoryLines = Array.from(directoryNames, (name) =>
        storeDocument(deriveUuid(name), { visibleName: name, type: 'CollectionType' }),
      );
      const notebookLines = await Promise.all(account.notebooks.map(storeNotebook));
      return storeIndex('root', [...directoryLines, ...notebookLines]).replace(/:.*/, '');
    },
  };
}

function createContentFile({ pages }: FakeNotebook): object {
  const pageEntries = pages.map(({ id, modifiedAt, isDeleted }, index) => ({
    id,
    idx: { value: String(index).padStart(6, '0') },
    modifed: String(modifiedAt.getTime()),
    deleted: isDeleted ? { value: 1 } : undefined,
  }));
  // Only `idx` gives the order of the pages.
  return { fileType: 'notebook', cPages: { pages: pageEntries.reverse() } };
}
