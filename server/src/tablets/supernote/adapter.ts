import pLimit from 'p-limit';
import { z } from 'zod';
import type {
  AdapterContext,
  CloudAdapter,
  CloudPage,
  CloudSession,
  Listing,
} from '../cloudAdapter.js';
import {
  createProtocolError,
  getSuccessBody,
  headerValueSchema,
  sendCloudRequest,
} from '../cloudRequest.js';
import { requireOpaqueValue } from '../opaqueValue.js';
import { createSupernoteClient, type SupernoteClient } from './client.js';
import {
  findNoteFiles,
  readDirectory,
  ROOT_DIRECTORY_ID,
  type DirectoryEntry,
} from './directories.js';
import { connectSupernote } from './login.js';

/** Each batch downloads the whole notebook, so batches are larger than reMarkable's. */
const PAGE_BATCH_SIZE = 25;
const MAX_NOTE_BYTES = 256 * 1024 * 1024;
const DOWNLOAD_TIMEOUT_MS = 90_000;

/** Bounds the memory that whole notebooks take, across all requests of the process. */
const runDownload = pLimit(4);

const credentialsSchema = z.object({ accessToken: headerValueSchema });

export function createSupernoteAdapter(context: AdapterContext): CloudAdapter {
  return {
    connectAccount: (request) => connectSupernote(context, request),
    openSession: (credentials) => openSession(context, credentials),
  };
}

function openSession(context: AdapterContext, credentials: string): CloudSession {
  const { accessToken } = requireOpaqueValue(credentialsSchema, credentials, 'credentials');
  const client = createSupernoteClient(context, { accessToken });

  async function listDirectory(directoryId: string): Promise<Listing> {
    const entries = await readDirectory(client, directoryId);
    const pendingIds = entries.filter(({ type }) => type === 'directory').map(({ id }) => id);
    return { entries, pendingIds };
  }

  return {
    pageBatchSize: PAGE_BATCH_SIZE,
    startListing: () => listDirectory(ROOT_DIRECTORY_ID),
    readPendingId: listDirectory,
    checkAvailability: () => listDirectory(ROOT_DIRECTORY_ID),
    // The cloud has no renewal; when the token expires, the user connects again.
    getRenewedCredentials: () => null,

    async findNotebooks(references) {
      return Array.from(await findNoteFiles(client, references), ([id, file]) => ({
        id,
        location: { directoryId: file.parentId, name: file.name },
        version: file.version,
        listPages: () => runDownload(() => listPages(context, client, file)),
      }));
    },
  };
}

async function listPages(
  context: AdapterContext,
  client: SupernoteClient,
  file: DirectoryEntry,
): Promise<CloudPage[]> {
  const { renderer, currentTime } = context;
  const pages = await renderer.parseNote(await downloadFile(context, client, file.id));
  return pages.map(({ ink, ...page }) => ({
    ...page,
    modifiedAt: file.modifiedAt ?? currentTime.toISOString(),
    render: () => renderer.renderSupernotePage(ink),
  }));
}

async function downloadFile(
  { config, signal }: AdapterContext,
  client: SupernoteClient,
  id: string,
): Promise<Buffer> {
  const path = '/file/download/url';
  const { url } = await client.callApi(path, { id, type: 0 }, z.object({ url: z.url() }));
  const { protocol, origin } = new URL(url);
  if (protocol !== 'https:' && origin !== new URL(config.SUPERNOTE_API_URL).origin) {
    throw createProtocolError(path);
  }
  // The URL is signed, and its host must not receive the access token.
  const request = { signal, timeoutMs: DOWNLOAD_TIMEOUT_MS, maxBytes: MAX_NOTE_BYTES };
  return getSuccessBody(await sendCloudRequest(url, request), 'the download request');
}
