import { eq } from 'drizzle-orm';
import type { Transaction } from '../database/client.js';
import { sessions, users, type UserRow } from '../database/schema.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import { generateToken, hashToken } from './tokens.js';

export interface Session {
  tokenHash: string;
  user: UserRow;
}

export interface NewSession {
  sessionToken: string;
  user: UserRow;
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

export async function authenticateSession(
  { database }: Dependencies,
  authorizationHeader: string | undefined,
): Promise<Session> {
  const sessionToken = authorizationHeader?.match(/^Bearer (\S+)$/i)?.[1];
  if (!sessionToken) throw new ApiError('unauthorized', 'A bearer token is required');

  const [session] = await database
    .select({ tokenHash: sessions.tokenHash, user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, hashToken(sessionToken)));
  if (!session) throw new ApiError('unauthorized', 'The session has ended');
  return session;
}
