import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { LocalAuthentication } from '../lock/localAuthentication';

export const localAuthentication: LocalAuthentication = {
  async authenticateUser(promptMessage) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';
    const { success } = await authenticateAsync({ promptMessage });
    return success ? 'success' : 'cancelled';
  },
};
