import express from 'express';
import type { TabletKind } from '../../src/tablets/schemas.js';
import { startLoopbackServer, type LoopbackServer } from '../loopbackServer.js';
import type { KnownPages } from '../model/knownPages.js';
import type { FakeAccount } from './fakeAccount.js';
import { createPageEncoder } from './pageFiles.js';
import { createRemarkableCloud } from './remarkableCloud.js';
import { createSeededAccount } from './seedAccount.js';
import { createSupernoteCloud } from './supernoteCloud.js';

export interface TabletClouds extends LoopbackServer {
  accounts: Record<TabletKind, FakeAccount>;
  settings: Record<string, string>;
}

/** Starts fakes of both tablet clouds, each with one account. */
export async function startTabletClouds(knownPages: KnownPages): Promise<TabletClouds> {
  const remarkable = createSeededAccount('remarkable');
  const supernote = createSeededAccount('supernote');
  const app = express();
  app.use(
    '/remarkable',
    createRemarkableCloud(remarkable, createPageEncoder('remarkable', knownPages)),
  );
  app.use(
    '/supernote',
    createSupernoteCloud(supernote, createPageEncoder('supernote', knownPages)),
  );

  const server = await startLoopbackServer(app);
  const settings = {
    REMARKABLE_AUTH_URL: `${server.url}/remarkable`,
    REMARKABLE_SYNC_URL: `${server.url}/remarkable`,
    SUPERNOTE_API_URL: `${server.url}/supernote/api`,
  };
  return { ...server, accounts: { remarkable, supernote }, settings };
}
