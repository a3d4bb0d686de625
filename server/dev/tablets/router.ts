import { Router } from 'express';
import { z } from 'zod';
import { tabletKindSchema } from '../../src/tablets/schemas.js';
import {
  appendPage,
  cloudBehaviorSchema,
  getOrCreateNotebook,
  type FakeAccount,
} from './fakeAccount.js';
import { drawHandwriting } from './handwriting.js';
import { createSeededAccount, TEST_LOGINS } from './seedAccount.js';
import type { TabletClouds } from './tabletClouds.js';

const CORRUPT_FILE = Buffer.from('corrupt');

const resetSchema = z.object({ currentTime: z.coerce.date().optional() });

const pageWriteSchema = z.object({
  notebookName: z.string().default('Journal'),
  /** The page to edit, from 1. Without it, a page is added. */
  pageNumber: z.int().min(1).optional(),
  text: z.string().default(''),
  /** `append` writes below the page's text; `replace` erases the page first. */
  mode: z.enum(['append', 'replace', 'corrupt']).default('append'),
  writtenAt: z.coerce.date().default(() => new Date()),
});

export function createTabletsRouter({ accounts }: TabletClouds): Router {
  const router = Router();

  router.get('/tablets/logins', (_request, response) => {
    response.json(TEST_LOGINS);
  });

  router.post('/tablets/reset', (request, response) => {
    const { currentTime } = resetSchema.parse(request.body ?? {});
    for (const kind of tabletKindSchema.options) {
      Object.assign(accounts[kind], createSeededAccount(kind, currentTime));
    }
    response.status(204).end();
  });

  for (const kind of tabletKindSchema.options) {
    router.use(`/tablets/${kind}`, createAccountRouter(accounts[kind]));
  }
  return router;
}

function createAccountRouter(account: FakeAccount): Router {
  const router = Router();

  router.get('/', (_request, response) => {
    response.json({ downloadCounts: account.downloadCounts, sentCodeCount: account.sentCodeCount });
  });

  router.put('/behavior', (request, response) => {
    account.behavior = cloudBehaviorSchema.parse(request.body);
    response.status(204).end();
  });

  router.post('/revoke', (_request, response) => {
    account.credentialsVersion += 1;
    response.status(204).end();
  });

  router.post('/expire-session', (_request, response) => {
    account.sessionVersion += 1;
    response.status(204).end();
  });

  router.post('/pages', async (request, response) => {
    const { notebookName, pageNumber, text, mode, writtenAt } = pageWriteSchema.parse(request.body);
    const notebook = getOrCreateNotebook(account, notebookName);
    const page = pageNumber ? notebook.pages[pageNumber - 1] : undefined;
    if (pageNumber && !page)
      return response.status(404).send(`${notebookName} has no page ${pageNumber}`);

    const keptText = mode === 'append' && typeof page?.content === 'string' ? page.content : '';
    const pageText = `${keptText}\n\n${text}`.trim();
    // Text that overflows the screen throws here, instead of in every later request to the cloud.
    await drawHandwriting(pageText);
    const content = mode === 'corrupt' ? CORRUPT_FILE : pageText;
    if (page) Object.assign(page, { content, modifiedAt: writtenAt });
    else appendPage(notebook, content, writtenAt);
    return response.status(204).end();
  });

  return router;
}
