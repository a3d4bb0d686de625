import type { LocalAuthentication } from '@/services/lock/localAuthentication';

/** A confirmation dialog stands in for biometrics. A browser has no app switcher. */
export const localAuthentication: LocalAuthentication = {
  authenticateUser: async (promptMessage) => (confirm(promptMessage) ? 'success' : 'cancelled'),
  setAppSwitcherProtection: async () => undefined,
};
