import type { LocalAuthentication } from '@/services/lock/localAuthentication';

/** A confirmation dialog stands in for biometrics. */
export const localAuthentication: LocalAuthentication = {
  authenticateUser: async (promptMessage) => (confirm(promptMessage) ? 'success' : 'cancelled'),
};
