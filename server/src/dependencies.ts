import { createMailer, type Mailer } from './auth/mailer.js';
import type { Config } from './config.js';
import { createDatabase, type Database } from './database/client.js';
import { createModelClient, type ModelClient } from './model/modelClient.js';
import { createRenderingPool, type RenderingPool } from './rendering/renderingPool.js';
import { createBlobStore, type BlobStore } from './storage/blobStore.js';

export interface Dependencies {
  config: Config;
  database: Database;
  blobStore: BlobStore;
  mailer: Mailer;
  modelClient: ModelClient;
  renderingPool: RenderingPool;
  getCurrentTime: () => Date;
}

export function createDependencies(config: Config, workerUrl: URL): Dependencies {
  return {
    config,
    database: createDatabase(config.DATABASE_URL),
    blobStore: createBlobStore(config.BLOB_DIRECTORY),
    mailer: createMailer(config),
    modelClient: createModelClient(config),
    renderingPool: createRenderingPool(workerUrl),
    getCurrentTime: () => new Date(),
  };
}

export async function closeDependencies({ database, renderingPool }: Dependencies): Promise<void> {
  await Promise.all([database.$client.end(), renderingPool.close()]);
}
