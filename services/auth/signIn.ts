import { createApiClient, readResponse } from '../api/client';
import { AppError } from '../errors';
import { startSession } from './sessionLifecycle';
import { findAccount, type Session } from './sessionState';

const CODE_LENGTH = 8;
/** 32 bytes in base64url. */
const TOKEN_PATTERN = /^[\w-]{43}$/;

type Credential = { token: string } | { email: string; code: string };

/** Only `signedIn` has consumed the link. */
type LinkResult =
  | { status: 'signedIn' }
  | { status: 'currentAccount'; email: string }
  | { status: 'otherAccount' | 'unrequested'; email: string };

/**
 * Signs in only if this phone requested a link for the token's address. Anyone can send a link to
 * their own account, and would then receive the pages added on this phone.
 */
export async function openSignInLink(session: Session, token: string): Promise<LinkResult> {
  if (!TOKEN_PATTERN.test(token)) throw new AppError('link_expired', 'token is malformed');
  // Signing in remounts the navigator, which can open the link's route again.
  if (session.linkSignIn?.token === token && findAccount(session)) return { status: 'signedIn' };

  const api = createApiClient(session.dependencies);
  const { email } = await readResponse(api.POST('/auth/inspect', { body: { token } }));
  const state = session.state.getState();
  if ('account' in state) {
    return {
      status: email === state.account.user.email ? 'currentAccount' : 'otherAccount',
      email,
    };
  }
  const isRequested = state.status === 'awaitingMail' && state.request.email === email;
  if (!isRequested) return { status: 'unrequested', email };

  await signInWithToken(session, token);
  return { status: 'signedIn' };
}

/** Calls with the same `token` share one verification, unless it fails. */
export function signInWithToken(session: Session, token: string): Promise<void> {
  if (session.linkSignIn?.token !== token) {
    const result = signIn(session, { token }).catch((error: unknown) => {
      session.linkSignIn = null;
      throw error;
    });
    session.linkSignIn = { token, result };
  }
  return session.linkSignIn.result;
}

/** A `code` of the wrong length is not sent, because the server allows only five wrong codes. */
export async function signInWithCode(session: Session, email: string, code: string): Promise<void> {
  const { length } = code.replace(/[^\p{L}\p{N}]/gu, '');
  if (length !== CODE_LENGTH) {
    const message = `code must have ${CODE_LENGTH} characters, received ${length}`;
    throw new AppError('invalid_request', message);
  }
  await signIn(session, { email, code });
}

async function signIn(session: Session, body: Credential): Promise<void> {
  const api = createApiClient(session.dependencies);
  const { sessionToken, user } = await readResponse(api.POST('/auth/verify', { body }));
  const previousAccount = findAccount(session);
  await startSession(session, sessionToken, user);
  await previousAccount?.revokeSession();
}
