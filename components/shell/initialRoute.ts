import { router } from 'expo-router';
import type { AppPhase } from '@/services/auth/appPhase';
import { navigateBack } from '../ui/navigateBack';

/** Lists the phases in which Home is guarded. */
const INITIAL_ROUTES: Partial<Record<AppPhase, string>> = {
  signedOut: '/welcome',
  awaitingMail: '/check-inbox',
  accountDeleted: '/account-deleted',
  orphanedJournal: '/orphaned-journal',
  keySetup: '/key-setup',
  keyRestore: '/key-restore',
  restoringJournal: '/restoring',
  paywall: '/paywall',
};

export function getInitialRoute(phase: AppPhase): string {
  return INITIAL_ROUTES[phase] ?? '/';
}

/** Leaves a route that exists in every phase, and may be alone in the stack. */
export function leavePublicRoute(phase: AppPhase): void {
  if (phase in INITIAL_ROUTES) router.dismissTo(getInitialRoute(phase));
  else navigateBack();
}
