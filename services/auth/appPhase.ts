import type { Access } from '../billing/access';
import type { SessionState } from './sessionState';

/** Decides which routes exist. */
export type AppPhase =
  Exclude<SessionState['status'], 'ready'> | 'paywall' | 'readOnly' | 'entitled';

/** `access` is null until a journal is open. */
export function getAppPhase(status: SessionState['status'], access: Access | null): AppPhase {
  if (status !== 'ready') return status;
  if (access?.isEntitled) return 'entitled';
  if (!access || access.verification === 'pending') return 'loading';
  return access.isBrowsingReadOnly ? 'readOnly' : 'paywall';
}
