import { ApiError } from '../../http/errors.js';
import type {
  AdapterContext,
  CloudAdapter,
  CloudPage,
  CloudSession,
  LibraryEntry,
} from '../cloudAdapter.js';
import { NotebookError } from '../notebookError.js';
import { shortenValue } from '../pullCursor.js';
import {
  createRemarkableClient,
  pairDevice,
  type IndexEntry,
  type RemarkableClient,
} from './client.js';
import { parseContent, parseMetadata, type Metadata } from './documentFiles.js';

const PAGE_BATCH_SIZE = 10;
/** Other types, such as templates, are listed as directories, which the picker does not offer. */
const NOTEBOOK_TYPE = 'DocumentType';

export function createRemarkableAdapter(context: AdapterContext): CloudAdapter {
  return {
    async connectAccount(request) {
      if (request.step !== 'pair') throw new ApiError('invalid_request', 'step: expected pair');
      return { status: 'connected', credentials: await pairDevice(context, request.code) };
    },
    openSession: (credentials) =>
      openSession(context, createRemarkableClient(context, credentials)),
  };
}

/** An id from the client only selects an entry of the root index; it is never sent to the cloud. */
function openSession(context: AdapterContext, client: RemarkableClient): CloudSession {
  let rootIndex: Promise<IndexEntry[]> | undefined;
  const getDocuments = (): Promise<IndexEntry[]> => (rootIndex ??= client.readRootIndex());

  return {
    pageBatchSize: PAGE_BATCH_SIZE,
    checkAvailability: client.readRootIndex,
    getRenewedCredentials: client.getRenewedCredentials,

    async startListing(cachedEntries) {
      const documents = await getDocuments();
      const versionsById = new Map(documents.map(({ id, hash }) => [id, shortenValue(hash)]));
      const entries = cachedEntries.filter(({ id, version }) => versionsById.get(id) === version);
      const cachedIds = new Set(entries.map(({ id }) => id));
      return { entries, pendingIds: [...versionsById.keys()].filter((id) => !cachedIds.has(id)) };
    },

    async readPendingId(pendingId) {
      const document = (await getDocuments()).find(({ id }) => id === pendingId);
      return {
        entries: document ? [await readLibraryEntry(client, document)] : [],
        pendingIds: [],
      };
    },

    async findNotebooks(references) {
      const pickedIds = new Set(references.map(({ id }) => id));
      return (await getDocuments())
        .filter(({ id }) => pickedIds.has(id))
        .map((document) => ({
          id: document.id,
          version: shortenValue(document.hash),
          listPages: () => listPages(context, client, document),
        }));
    },
  };
}

async function readLibraryEntry(
  client: RemarkableClient,
  document: IndexEntry,
): Promise<LibraryEntry> {
  const files = await client.readIndex(document);
  const metadata = parseMetadata(await readTextFile(client, files, '.metadata'));
  const type = metadata.type === NOTEBOOK_TYPE ? 'notebook' : 'directory';
  return {
    id: document.id,
    parentId: metadata.parent || null,
    version: shortenValue(document.hash),
    name: metadata.visibleName,
    type: isDeleted(metadata) ? 'deleted' : type,
    modifiedAt: metadata.lastModified,
  };
}

async function listPages(
  { renderer, currentTime }: AdapterContext,
  client: RemarkableClient,
  document: IndexEntry,
): Promise<CloudPage[] | undefined> {
  const files = await client.readIndex(document);
  const metadata = parseMetadata(await readTextFile(client, files, '.metadata'));
  if (isDeleted(metadata)) return undefined;
  const { pages, isLandscape } = parseContent(await readTextFile(client, files, '.content'));
  const filesByName = new Map(files.map((file) => [file.id, file]));

  return pages.map((page) => {
    const file = filesByName.get(`${document.id}/${page.id}.rm`);
    return {
      id: page.id,
      version: [file?.hash, isLandscape].join(),
      createdAt: null,
      modifiedAt: page.modifiedAt ?? metadata.lastModified ?? currentTime.toISOString(),
      render:
        file &&
        (async () =>
          renderer.renderRemarkablePage({ bytes: await client.readFile(file), isLandscape })),
    };
  });
}

async function readTextFile(
  client: RemarkableClient,
  files: IndexEntry[],
  extension: string,
): Promise<string> {
  const file = files.find(({ id }) => id.endsWith(extension));
  if (!file) throw new NotebookError(`The document has no ${extension} file`);
  return (await client.readFile(file)).toString();
}

function isDeleted({ deleted, parent }: Metadata): boolean {
  return deleted || parent === 'trash';
}
