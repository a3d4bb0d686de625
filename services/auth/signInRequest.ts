import { createApiClient, readResponse } from '../api/client';
import type { Clock, Dependencies } from '../dependencies';
import { AppError } from '../errors';
import { readPreference, writePreference } from '../preferences';
import { findLastUser, SIGN_IN_REQUEST, type SignInRequest } from './accountStorage';
import { findAccount, setSessionState, type Session, type SessionState } from './sessionState';

const RESEND_COOLDOWN_SECONDS = 60;
const LINK_LIFETIME_SECONDS = 60 * 60;
/** Catches an incomplete address without a request. The server has the full rule. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+\.[^\s@]+$/;

/** Has a link and a code mailed to `typedEmail`. A 429 only extends the cooldown. */
export async function requestSignInLink(session: Session, typedEmail: string): Promise<void> {
  const { dependencies } = session;
  const email = normalizeEmail(typedEmail);
  if (!EMAIL_PATTERN.test(email)) {
    throw new AppError('invalid_request', 'email must have the form name@example.com');
  }
  const cooldown = await sendLinkRequest(dependencies, email);
  const request = {
    email,
    requestedAt: dependencies.clock.getCurrentTime().getTime(),
    ...cooldown,
  };
  await saveSignInRequest(session, request, { status: 'awaitingMail', request });
}

/** Returns to the address form, with `request.email` to correct. */
export async function cancelSignInRequest(session: Session, request: SignInRequest): Promise<void> {
  const hasSessionExpired = (await findLastUser(session.dependencies)) !== null;
  await saveSignInRequest(session, null, {
    status: 'signedOut',
    lastEmail: request.email,
    hasSessionExpired,
  });
}

/** Returns 0 when the clock was set back, which leaves the decision to the server. */
export function getRemainingCooldownSeconds(request: SignInRequest, clock: Clock): number {
  const ageSeconds = getAgeSeconds(request, clock);
  return ageSeconds < 0 ? 0 : Math.max(0, Math.ceil(request.cooldownSeconds - ageSeconds));
}

/** Returns the address that was last used on this signed-out phone. */
export function getLastEmail(state: SessionState): string | undefined {
  if (state.status === 'awaitingMail') return state.request.email;
  return state.status === 'signedOut' ? state.lastEmail : undefined;
}

export async function readSignedOutState(dependencies: Dependencies): Promise<SessionState> {
  const request = await readPreference(dependencies, SIGN_IN_REQUEST);
  if (request && getAgeSeconds(request, dependencies.clock) < LINK_LIFETIME_SECONDS) {
    return { status: 'awaitingMail', request };
  }
  const lastUser = await findLastUser(dependencies);
  return lastUser
    ? { status: 'signedOut', lastEmail: lastUser.email, hasSessionExpired: true }
    : { status: 'signedOut', lastEmail: request?.email };
}

/** Returns the spelling that the server reports for a link, so that the two can be compared. */
function normalizeEmail(typedEmail: string): string {
  return typedEmail
    .replace(/\p{Cf}/gu, '')
    .replace(/[‘’]/g, "'")
    .normalize('NFKC')
    .trim()
    .toLowerCase();
}

async function sendLinkRequest(
  dependencies: Dependencies,
  email: string,
): Promise<Pick<SignInRequest, 'cooldownSeconds' | 'isRateLimited'>> {
  try {
    await readResponse(createApiClient(dependencies).POST('/auth/link', { body: { email } }));
    return { cooldownSeconds: RESEND_COOLDOWN_SECONDS, isRateLimited: false };
  } catch (error) {
    if (!(error instanceof AppError) || error.code !== 'rate_limited') throw error;
    const cooldownSeconds = error.response?.retryAfterSeconds ?? RESEND_COOLDOWN_SECONDS;
    return { cooldownSeconds, isRateLimited: true };
  }
}

/** Does nothing when an earlier link has signed in meanwhile. */
function saveSignInRequest(
  session: Session,
  request: SignInRequest | null,
  nextState: SessionState,
): Promise<void> {
  return session.mutex.runExclusive(async () => {
    if (findAccount(session)) return;
    await writePreference(session.dependencies, SIGN_IN_REQUEST, request);
    setSessionState(session, nextState);
  });
}

function getAgeSeconds({ requestedAt }: SignInRequest, clock: Clock): number {
  return (clock.getCurrentTime().getTime() - requestedAt) / 1000;
}
