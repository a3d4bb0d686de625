import { and, eq, ne, sql } from 'drizzle-orm';
import type { Database, Transaction } from '../database/client.js';
import { cachePreparedQuery } from '../database/preparedQuery.js';
import { accountDeletions, sessions, users, type UserRow } from '../database/schema.js';
import type { Dependencies } from '../dependencies.js';
import { DAY_MS, HOUR_MS } from '../durations.js';
import { ApiError } from '../http/errors.js';
import { generateToken, hashToken } from './tokens.js';

const IDLE_TIMEOUT_MS = 90 * DAY_MS;
const LAST_USED_UPDATE_INTERVAL_MS = HOUR_MS;

export interface Session {
  tokenHash: string;
  user: UserRow;
}

export interface NewSession {
  sessionToken: string;
  user: UserRow;
}

const getSessionQuery = cachePreparedQuery((database) =>
  database
    .select({ lastUsedAt: sessions.lastUsedAt, user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('select_session'),
);

/** A session whose `lastUsedAt` is at or before the returned time has ended. */
export function getIdleCutoff(currentTime: Date): Date {
  return new Date(currentTime.getTime() - IDLE_TIMEOUT_MS);
}

/** Creates a session for the verified address `email`, and its account if there is none. */
export async function createSession(
  transaction: Transaction,
  email: string,
  currentTime: Date,
): Promise<NewSession> {
  const [user] = await transaction
    .insert(users)
    .values({ email, createdAt: currentTime })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  if (!user) throw new Error('The upsert into users returned no row');

  const sessionToken = generateToken();
  await transaction
    .insert(sessions)
    .values({ tokenHash: hashToken(sessionToken), userId: user.id, lastUsedAt: currentTime });
  return { sessionToken, user };
}

/** Runs one prepared read; it writes `lastUsedAt` at most once an hour per session. */
export async function authenticateSession(
  { database, getCurrentTime }: Dependencies,
  authorizationHeader: string | undefined,
): Promise<Session> {
  const sessionToken = authorizationHeader?.match(/^Bearer (\S+)$/i)?.[1];
  if (!sessionToken) throw new ApiError('unauthorized', 'A bearer token is required');

  const tokenHash = hashToken(sessionToken);
  const currentTime = getCurrentTime();
  const [row] = await getSessionQuery(database).execute({ tokenHash });
  if (!row && (await hasDeletedAccount(database, tokenHash))) {
    throw new ApiError('account_deleted', 'This session deleted its account');
  }
  if (!row || row.lastUsedAt <= getIdleCutoff(currentTime)) {
    throw new ApiError('unauthorized', 'The session has ended');
  }
  if (currentTime.getTime() - row.lastUsedAt.getTime() >= LAST_USED_UPDATE_INTERVAL_MS) {
    await database
      .update(sessions)
      .set({ lastUsedAt: currentTime })
      .where(eq(sessions.tokenHash, tokenHash));
  }
  return { tokenHash, user: row.user };
}

async function hasDeletedAccount(database: Database, tokenHash: string): Promise<boolean> {
  return (await database.$count(accountDeletions, eq(accountDeletions.tokenHash, tokenHash))) > 0;
}

export async function endSession(database: Database, { tokenHash }: Session): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function endOtherSessions(
  database: Database,
  { tokenHash, user }: Session,
): Promise<void> {
  await database
    .delete(sessions)
    .where(and(eq(sessions.userId, user.id), ne(sessions.tokenHash, tokenHash)));
}
