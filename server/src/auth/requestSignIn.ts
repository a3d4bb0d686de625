import { eq } from 'drizzle-orm';
import { signInRequests } from '../database/schema.js';
import type { Dependencies } from '../dependencies.js';
import { HOUR_MS } from '../durations.js';
import { generateCode, hashCode } from './signInCodes.js';
import { createSignInMail } from './signInMail.js';
import { generateToken, hashToken } from './tokens.js';

const LINK_LIFETIME_MS = HOUR_MS;

/** Mails a link and a code. It never reads `users`, so known and unknown addresses answer alike. */
export async function requestSignIn(dependencies: Dependencies, email: string): Promise<void> {
  const { config, database, mailer, getCurrentTime } = dependencies;
  const token = generateToken();
  const code = generateCode();
  const tokenHash = hashToken(token);
  await database.insert(signInRequests).values({
    tokenHash,
    email,
    codeHash: hashCode(config, email, code),
    expiresAt: new Date(getCurrentTime().getTime() + LINK_LIFETIME_MS),
  });
  try {
    await mailer.sendMail(createSignInMail(config.PUBLIC_URL, { email, token, code }));
  } catch (error) {
    // A failed mail does not count against the address, so its code must not remain guessable.
    await database.delete(signInRequests).where(eq(signInRequests.tokenHash, tokenHash));
    throw error;
  }
}
