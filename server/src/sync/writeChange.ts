import { eq, sql } from 'drizzle-orm';
import type { Database, Transaction } from '../database/client.js';
import { cachePreparedQuery } from '../database/preparedQuery.js';
import { users } from '../database/schema.js';
import { ApiError } from '../http/errors.js';

export interface Change {
  transaction: Transaction;
  userId: string;
  changeNumber: number;
  cursorEpoch: number;
}

const getIncrementQuery = cachePreparedQuery((database) =>
  database
    .update(users)
    .set({ changeCounter: sql`${users.changeCounter} + 1` })
    .where(eq(users.id, sql.placeholder('userId')))
    .returning({ changeNumber: users.changeCounter, cursorEpoch: users.cursorEpoch })
    .prepare('increment_change_counter'),
);

/**
 * Runs `write` in a transaction that first increments the user's change counter. The row lock
 * serializes the user's writes, so they commit in `changeNumber` order and a cursor skips none.
 */
export function writeChange<Result>(
  database: Database,
  userId: string,
  write: (change: Change) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (transaction) => {
    const [counter] = await getIncrementQuery(transaction).execute({ userId });
    if (!counter) throw new ApiError('unauthorized', 'The account was deleted');
    return write({ transaction, userId, ...counter });
  });
}

/** Starts above `cursorEpoch`, so a version lost in a backup restore is never issued again. */
export function getNextVersion(change: Change, currentVersion: number): number {
  return Math.max(currentVersion, change.cursorEpoch) + 1;
}

export function assertBaseVersion(baseVersion: number | undefined, currentVersion: number): void {
  if (baseVersion !== currentVersion) {
    throw new ApiError(
      'version_conflict',
      `baseVersion must be ${currentVersion}, received ${baseVersion}`,
    );
  }
}
