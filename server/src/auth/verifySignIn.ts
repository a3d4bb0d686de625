import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Database, Transaction } from '../database/client.js';
import { signInRequests } from '../database/schema.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import { createSession, type NewSession } from './sessions.js';
import { hashCode } from './signInCodes.js';
import { hashToken } from './tokens.js';

const MAX_WRONG_CODE_COUNT = 5;

/** Returns the address that `token` signs in, without consuming the token. */
export async function getTokenEmail(
  database: Database | Transaction,
  token: string,
  currentTime: Date,
): Promise<string> {
  const [signInRequest] = await database
    .select({ email: signInRequests.email })
    .from(signInRequests)
    .where(
      and(
        eq(signInRequests.tokenHash, hashToken(token)),
        gt(signInRequests.expiresAt, currentTime),
      ),
    );
  if (!signInRequest) throw new ApiError('link_expired', 'The token has expired or was used');
  return signInRequest.email;
}

export async function verifyToken(
  { database, getCurrentTime }: Dependencies,
  token: string,
): Promise<NewSession> {
  const currentTime = getCurrentTime();
  const email = await getTokenEmail(database, token, currentTime);
  return database.transaction(async (transaction) => {
    await lockEmail(transaction, email);
    // Throws if a concurrent verification for `email` held the lock first.
    await getTokenEmail(transaction, token, currentTime);
    return completeSignIn(transaction, email, currentTime);
  });
}

/** `code` is compared with every live code of `email`, so a wrong one counts against them all. */
export async function verifyCode(
  { config, database, getCurrentTime }: Dependencies,
  email: string,
  code: string,
): Promise<NewSession> {
  const currentTime = getCurrentTime();
  const codeHash = hashCode(config, email, code);
  const session = await database.transaction(async (transaction) => {
    await lockEmail(transaction, email);
    const liveRequests = await transaction
      .update(signInRequests)
      .set({ wrongCodeCount: sql`${signInRequests.wrongCodeCount} + 1` })
      .where(
        and(
          eq(signInRequests.email, email),
          gt(signInRequests.expiresAt, currentTime),
          lt(signInRequests.wrongCodeCount, MAX_WRONG_CODE_COUNT),
        ),
      )
      .returning();
    const isMatch = liveRequests.some((request) => request.codeHash === codeHash);
    return isMatch ? completeSignIn(transaction, email, currentTime) : undefined;
  });
  // Throwing inside the transaction would roll back `wrongCodeCount`.
  if (!session) throw new ApiError('code_invalid', 'The code is wrong, has expired or was used');
  return session;
}

/** Serializes verifications for `email`. Row locks could deadlock, since it has several rows. */
async function lockEmail(transaction: Transaction, email: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${email}, 0))`);
}

async function completeSignIn(
  transaction: Transaction,
  email: string,
  currentTime: Date,
): Promise<NewSession> {
  await transaction.delete(signInRequests).where(eq(signInRequests.email, email));
  return createSession(transaction, email, currentTime);
}
