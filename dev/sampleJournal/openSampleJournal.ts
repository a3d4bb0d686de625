import { v4 as generateUuid } from 'uuid';
import { completeKeySetup } from '@/services/auth/keySetup';
import { startSession } from '@/services/auth/sessionLifecycle';
import type { Session } from '@/services/auth/sessionState';
import { verifyAccess } from '@/services/billing/access';
import type { DevApi } from '../devApi';
import { fillSampleJournal, type SampleProgress } from './fillSampleJournal';

/** Signs in to a new account and fills it with the sample journal, which then syncs as usual. */
export async function openSampleJournal(
  session: Session,
  devApi: DevApi,
  onProgress: (progress: SampleProgress) => void,
): Promise<void> {
  const email = `frances.${generateUuid().slice(0, 8)}@example.com`;
  const { sessionToken, user } = await devApi.createSession(email);
  await devApi.setEntitlementStatus(sessionToken, 'active');
  await startSession(session, sessionToken, user);
  await completeKeySetup(session);

  const state = session.state.getState();
  if (state.status !== 'ready') throw new Error(`status must be ready, received ${state.status}`);
  await verifyAccess(state.journal);
  await fillSampleJournal(state.journal, devApi, onProgress);
}
