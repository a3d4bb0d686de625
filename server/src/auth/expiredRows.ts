import { lte } from 'drizzle-orm';
import { accountDeletions, rateLimits, sessions, signInRequests } from '../database/schema.js';
import type { Dependencies } from '../dependencies.js';
import { getIdleCutoff } from './sessions.js';

/** Reads already ignore these rows; deleting them removes addresses and bounds the tables. */
export async function deleteExpiredAuthRows({
  database,
  getCurrentTime,
}: Pick<Dependencies, 'database' | 'getCurrentTime'>): Promise<void> {
  const currentTime = getCurrentTime();
  const idleCutoff = getIdleCutoff(currentTime);
  await database.delete(signInRequests).where(lte(signInRequests.expiresAt, currentTime));
  await database.delete(sessions).where(lte(sessions.lastUsedAt, idleCutoff));
  await database.delete(accountDeletions).where(lte(accountDeletions.deletedAt, idleCutoff));
  await database.delete(rateLimits).where(lte(rateLimits.expire, currentTime.getTime()));
}
