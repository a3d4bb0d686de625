import { and, eq, gt } from 'drizzle-orm';
import { signInRequests } from '../database/schema.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import { createSession, type NewSession } from './sessions.js';
import { generateToken, hashToken } from './tokens.js';

const LINK_LIFETIME_MS = 60 * 60 * 1000;

export async function sendSignInLink(dependencies: Dependencies, email: string): Promise<void> {
  const { config, database, mailer, getCurrentTime } = dependencies;
  const token = generateToken();
  const expiresAt = new Date(getCurrentTime().getTime() + LINK_LIFETIME_MS);
  await database.insert(signInRequests).values({ tokenHash: hashToken(token), email, expiresAt });
  await mailer.sendMail({
    to: email,
    subject: 'Sign in to Longhand',
    text: `Open this link on your phone:\n\n${config.PUBLIC_URL}/auth/open#token=${token}\n`,
  });
}

/** Deleting the row consumes the token, so only one of several concurrent calls succeeds. */
export function verifySignInToken(dependencies: Dependencies, token: string): Promise<NewSession> {
  const currentTime = dependencies.getCurrentTime();
  return dependencies.database.transaction(async (transaction) => {
    const [signInRequest] = await transaction
      .delete(signInRequests)
      .where(
        and(
          eq(signInRequests.tokenHash, hashToken(token)),
          gt(signInRequests.expiresAt, currentTime),
        ),
      )
      .returning();
    if (!signInRequest) throw new ApiError('link_expired', 'The token has expired or was used');
    return createSession(transaction, signInRequest.email, currentTime);
  });
}
