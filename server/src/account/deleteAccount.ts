import { eq } from 'drizzle-orm';
import type { Session } from '../auth/sessions.js';
import type { Database } from '../database/client.js';
import {
  accountDeletions,
  pendingBlobDeletions,
  signInRequests,
  users,
} from '../database/schema.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';

/**
 * Deletes the user's rows, then the blobs. The transaction records that blobs remain, so that
 * `finishAccountDeletions` removes them if this process ends in between.
 */
export async function deleteAccount(
  dependencies: Dependencies,
  { tokenHash, user }: Session,
): Promise<void> {
  await dependencies.database.transaction(async (transaction) => {
    // Sign-in locks these two tables in the same order, which prevents a deadlock.
    await transaction.delete(signInRequests).where(eq(signInRequests.email, user.email));
    await transaction.delete(users).where(eq(users.id, user.id));
    await transaction
      .insert(pendingBlobDeletions)
      .values({ userId: user.id })
      .onConflictDoNothing();
    await transaction
      .insert(accountDeletions)
      .values({ tokenHash, deletedAt: dependencies.getCurrentTime() })
      .onConflictDoNothing();
  });
  // The account no longer exists, so the request has succeeded; maintenance retries a failure.
  await deleteAccountBlobs(dependencies, user.id).catch(() => undefined);
}

/** An account whose blobs cannot be removed stays pending, and does not block the others. */
export async function finishAccountDeletions(dependencies: Dependencies): Promise<void> {
  const deletions = await dependencies.database.select().from(pendingBlobDeletions);
  await Promise.allSettled(deletions.map(({ userId }) => deleteAccountBlobs(dependencies, userId)));
}

export async function assertAccountExists(database: Database, userId: string): Promise<void> {
  if ((await database.$count(users, eq(users.id, userId))) === 0) {
    throw new ApiError('unauthorized', 'The account was deleted');
  }
}

async function deleteAccountBlobs(
  { database, blobStore }: Dependencies,
  userId: string,
): Promise<void> {
  await blobStore.deleteUserBlobs(userId);
  await database.delete(pendingBlobDeletions).where(eq(pendingBlobDeletions.userId, userId));
}
