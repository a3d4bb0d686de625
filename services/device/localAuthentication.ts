import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { LocalAuthentication } from '../lock/localAuthentication';
import { trackSystemDialog } from '../lock/systemDialogs';

const SCREEN_CAPTURE_KEY = 'appLock';

export const localAuthentication: LocalAuthentication = {
  async authenticateUser(promptMessage) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';
    const { success } = await trackSystemDialog(authenticateAsync({ promptMessage }));
    return success ? 'success' : 'cancelled';
  },

  async setAppSwitcherProtection(isEnabled) {
    if (Platform.OS === 'ios') {
      await (isEnabled ? enableAppSwitcherProtectionAsync() : disableAppSwitcherProtectionAsync());
      return;
    }
    // The module ignores a key that it holds, even when Android has recreated the window since.
    await allowScreenCaptureAsync(SCREEN_CAPTURE_KEY);
    // One window flag blocks both screenshots and the preview in Android's app switcher.
    if (isEnabled) await preventScreenCaptureAsync(SCREEN_CAPTURE_KEY);
  },
};
