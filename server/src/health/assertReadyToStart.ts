import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { describeError } from '../commands/runCommand.js';
import { hasPendingMigrations } from '../database/migrateDatabase.js';
import type { Dependencies } from '../dependencies.js';

/** The server logs no failed request, so a wrong setting has to be reported before it listens. */
export async function assertReadyToStart({ database, blobStore }: Dependencies): Promise<void> {
  const isOutdated = await hasPendingMigrations(database).catch((error: unknown) => {
    throw new Error(`Cannot use the database at DATABASE_URL (${describeError(error)})`);
  });
  if (isOutdated) throw new Error('The database schema is out of date; run `npm run migrate`');

  const probeUserId = randomUUID();
  await blobStore.writeBlob(probeUserId, Readable.from([])).catch((error: unknown) => {
    throw new Error(`Cannot write to BLOB_DIRECTORY (${describeError(error)})`);
  });
  await blobStore.deleteUserBlobs(probeUserId);
}
