import { hash } from 'node:crypto';
import express, { Router } from 'express';
import { z } from 'zod';
import {
  createBehaviorMiddleware,
  getModifiedTime,
  sendDownload,
  type FakeAccount,
  type FakeNotebook,
  type FakePage,
  type PageEncoder,
} from './fakeAccount.js';
import { encodeNote } from './supernoteFiles.js';
import { createRefusal, createSupernoteLoginRouter, getAccessToken } from './supernoteLogin.js';

const listQuerySchema = z.object({ directoryId: z.string(), pageNo: z.int(), pageSize: z.int() });

export function createSupernoteCloud(account: FakeAccount, encodePage: PageEncoder): Router {
  const getCsrfToken = (): string => `csrf-token-${account.sessionVersion}`;
  const router = Router();
  router.use(createBehaviorMiddleware(account), express.json());

  // The storage host behind a signed URL.
  router.get('/storage/:id', async (request, response) => {
    const notebook = account.notebooks.find(({ id }) => deriveFileId(id) === request.params.id);
    if (!notebook || request.get('x-access-token')) response.sendStatus(403);
    else sendDownload(account, notebook.name, await encodeNotebook(notebook, encodePage), response);
  });

  router.get('/api/csrf', (_request, response) => {
    response.set('X-XSRF-TOKEN', getCsrfToken()).cookie('XSRF-TOKEN', getCsrfToken()).end();
  });

  router.use('/api', (request, response, next) => {
    const hasCookie = request.get('Cookie')?.split('; ').includes(`XSRF-TOKEN=${getCsrfToken()}`);
    if (hasCookie && request.get('X-XSRF-TOKEN') === getCsrfToken()) next();
    else response.status(403).json({ code: 'CSRF_TOKEN_EXPIRED' });
  });

  router.use('/api', createSupernoteLoginRouter(account));

  router.use('/api/file', (request, response, next) => {
    if (request.get('x-access-token') === getAccessToken(account)) next();
    else response.json(createRefusal('E0401'));
  });

  router.post('/api/file/list/query', async (request, response) => {
    const { directoryId, pageNo, pageSize } = listQuerySchema.parse(request.body);
    const files = await listDirectory(account, directoryId, encodePage);
    const userFileVOList = files.slice((pageNo - 1) * pageSize, pageNo * pageSize);
    const json = JSON.stringify({ success: true, total: files.length, userFileVOList });
    // Sends each id as a bare number, which JSON.parse would round.
    response.type('json').send(json.replace(/"id":"(\d+)"/g, '"id":$1'));
  });

  router.post('/api/file/download/url', (request, response) => {
    const { id } = z.object({ id: z.string() }).parse(request.body);
    const url = `http://${request.host}${request.baseUrl}/storage/${id}`;
    response.json({ success: true, url });
  });

  return router;
}

/** Returns a decimal id above 2^53. */
function deriveFileId(name: string): string {
  return BigInt(`0x1${hash('md5', name).slice(0, 15)}`).toString();
}

async function listDirectory(
  account: FakeAccount,
  directoryId: string,
  encodePage: PageEncoder,
): Promise<object[]> {
  const notebooks = account.notebooks.filter((notebook) => !notebook.isTrashed);
  if (directoryId === '0') {
    const names = new Set(notebooks.map((notebook) => notebook.directoryName));
    return Array.from(names, (name) => ({ id: deriveFileId(name), fileName: name, isFolder: 'Y' }));
  }
  const files = notebooks
    .filter((notebook) => deriveFileId(notebook.directoryName) === directoryId)
    .map(async (notebook) => ({
      id: deriveFileId(notebook.id),
      fileName: `${notebook.name}.note`,
      isFolder: 'N',
      md5: hash('md5', await encodeNotebook(notebook, encodePage)),
      updateTime: getModifiedTime(notebook),
    }));
  return Promise.all(files);
}

async function encodeNotebook(notebook: FakeNotebook, encodePage: PageEncoder): Promise<Buffer> {
  const pages = notebook.pages
    .filter((page) => !page.isDeleted)
    .map(async (page) => ({
      id: formatPageId(page),
      layers: [{ bitmap: await encodePage(page) }],
    }));
  return encodeNote(await Promise.all(pages));
}

/** The tablet's clock is in this computer's time zone. */
function formatPageId({ id, createdAt }: FakePage): string {
  return `P${createdAt.toLocaleString('sv-SE').replace(/\D/g, '')}000000${id.slice(-12)}`;
}
