import { hash } from 'node:crypto';
import type { RequestHandler, Response } from 'express';
import { z } from 'zod';

/** Makes a fake cloud fail or vary its protocol. An empty object is the normal behavior. */
export const cloudBehaviorSchema = z
  .object({
    /** Answers requests with this status: 429 is a rate limit, and 503 an outage. */
    status: z.int(),
    retryAfterSeconds: z.int(),
    /** Lets this many requests succeed before `status` applies. */
    successCount: z.int(),
    /** Limits `status` to the ink downloads of this notebook. */
    notebookName: z.string(),
    /** reMarkable's index schema; the default is 4. */
    schemaVersion: z.literal([3, 4]),
    /** Supernote's login: `code` (the default), `direct`, or a code that sets only a `cookie`. */
    loginFlow: z.enum(['code', 'direct', 'cookie']),
  })
  .partial();

export interface FakePage {
  id: string;
  /** Text to draw as handwriting, or the bytes of a `.rm` file or `.note` layer. */
  content: string | Buffer;
  createdAt: Date;
  modifiedAt: Date;
  isDeleted?: boolean;
}

export interface FakeNotebook {
  id: string;
  name: string;
  directoryName: string;
  pages: FakePage[];
  isTrashed?: boolean;
}

export interface FakeAccount {
  notebooks: FakeNotebook[];
  behavior: z.output<typeof cloudBehaviorSchema>;
  /** Incrementing it revokes the credentials that were issued. */
  credentialsVersion: number;
  /** Incrementing it expires reMarkable's user tokens and Supernote's CSRF tokens. */
  sessionVersion: number;
  /** By notebook name: `.rm` files for reMarkable, and whole `.note` files for Supernote. */
  downloadCounts: Record<string, number>;
  requestPaths: string[];
  sentCodeCount: number;
}

/** Returns the `.rm` file or `.note` layer of a page. */
export type PageEncoder = (page: FakePage) => Promise<Buffer>;

export function createEmptyAccount(): FakeAccount {
  return {
    notebooks: [],
    behavior: {},
    credentialsVersion: 0,
    sessionVersion: 0,
    downloadCounts: {},
    requestPaths: [],
    sentCodeCount: 0,
  };
}

/** Returns the same UUID for the same name, so that ids survive a restart of the server. */
export function deriveUuid(name: string): string {
  return hash('md5', name).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

export function getOrCreateNotebook(account: FakeAccount, name: string): FakeNotebook {
  const existing = account.notebooks.find((notebook) => notebook.name === name);
  if (existing) return existing;
  const notebook = {
    id: deriveUuid(`notebook ${name}`),
    name,
    directoryName: 'Notebooks',
    pages: [],
  };
  account.notebooks.push(notebook);
  return notebook;
}

export function appendPage(
  notebook: FakeNotebook,
  content: FakePage['content'],
  writtenAt = new Date(),
): void {
  const id = deriveUuid(`${notebook.id} ${notebook.pages.length} ${writtenAt.toISOString()}`);
  notebook.pages.push({ id, content, createdAt: writtenAt, modifiedAt: writtenAt });
}

export function getModifiedTime({ pages }: FakeNotebook): number {
  return Math.max(0, ...pages.map((page) => page.modifiedAt.getTime()));
}

/** Records each request, and answers it with the behavior's `status` when that applies. */
export function createBehaviorMiddleware(account: FakeAccount): RequestHandler {
  return (request, response, next) => {
    const { behavior } = account;
    account.requestPaths.push(request.path);
    if (!behavior.status || behavior.notebookName) return next();
    if (behavior.successCount) {
      behavior.successCount -= 1;
      return next();
    }
    if (behavior.retryAfterSeconds) response.set('Retry-After', String(behavior.retryAfterSeconds));
    response.sendStatus(behavior.status);
  };
}

export function sendDownload(
  account: FakeAccount,
  notebookName: string,
  bytes: Buffer,
  response: Response,
): void {
  const { behavior, downloadCounts } = account;
  downloadCounts[notebookName] = (downloadCounts[notebookName] ?? 0) + 1;
  if (behavior.status && behavior.notebookName === notebookName)
    response.sendStatus(behavior.status);
  else response.send(bytes);
}
