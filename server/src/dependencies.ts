import { createMailer, type Mailer } from './auth/mailer.js';
import type { Config } from './config.js';
import { createDatabase, type Database } from './database/client.js';
import { createModelClient, type ModelClient } from './model/modelClient.js';
import { createBlobStore, type BlobStore } from './storage/blobStore.js';

export interface Dependencies {
  config: Config;
  database: Database;
  blobStore: BlobStore;
  mailer: Mailer;
  modelClient: ModelClient;
  getCurrentTime: () => Date;
}

export function createDependencies(config: Config): Dependencies {
  return {
    config,
    database: createDatabase(config.DATABASE_URL),
    blobStore: createBlobStore(config.BLOB_DIRECTORY),
    mailer: createMailer(config),
    modelClient: createModelClient(config),
    getCurrentTime: () => new Date(),
  };
}

export async function closeDependencies({ database }: Dependencies): Promise<void> {
  await database.$client.end();
}
