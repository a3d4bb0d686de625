import { createApiClient, readResponse } from '../api/client';
import { startSession } from './sessionLifecycle';
import type { Session } from './sessionState';

export async function requestSignInLink(session: Session, email: string): Promise<void> {
  await readResponse(createApiClient(session.dependencies).POST('/auth/link', { body: { email } }));
}

export async function signInWithToken(session: Session, token: string): Promise<void> {
  const api = createApiClient(session.dependencies);
  const { sessionToken, user } = await readResponse(api.POST('/auth/verify', { body: { token } }));
  await startSession(session, sessionToken, user);
}
