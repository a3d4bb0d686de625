import type { LocalAuthentication } from '@/services/lock/localAuthentication';

export function createLocalAuthentication(): LocalAuthentication {
  return {
    authenticateUser: async () => 'success',
    setAppSwitcherProtection: async () => undefined,
  };
}
