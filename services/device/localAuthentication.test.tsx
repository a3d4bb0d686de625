import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { isSystemDialogOpen } from '../lock/systemDialogs';
import { localAuthentication } from './localAuthentication';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture');

beforeEach(() => {
  jest.resetAllMocks();
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
});

describe('authenticateUser', () => {
  it.each([
    [{ success: true }, 'success'],
    [{ success: false, error: 'user_cancel' }, 'cancelled'],
    [{ success: false, error: 'lockout' }, 'cancelled'],
  ])('maps %j to %s', async (nativeResult, expectedResult) => {
    authenticateAsync.mockResolvedValue(nativeResult);

    expect(await localAuthentication.authenticateUser('Unlock')).toBe(expectedResult);
  });

  it('is unavailable on a phone without a passcode', async () => {
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);

    expect(await localAuthentication.authenticateUser('Unlock')).toBe('unavailable');
  });

  it('tracks its prompt as a system dialog', async () => {
    let wasTracked = false;
    authenticateAsync.mockImplementation(async () => {
      await Promise.resolve();
      wasTracked = isSystemDialogOpen();
      return { success: true };
    });

    await localAuthentication.authenticateUser('Unlock');

    expect(wasTracked).toBe(true);
  });
});

describe('setAppSwitcherProtection', () => {
  it.each([
    [
      true,
      Platform.select({
        ios: 'enableAppSwitcherProtectionAsync',
        android: 'preventScreenCaptureAsync',
      }),
    ],
    [
      false,
      Platform.select({
        ios: 'disableAppSwitcherProtectionAsync',
        android: 'allowScreenCaptureAsync',
      }),
    ],
  ])('with %s calls %s', async (isEnabled, functionName) => {
    await localAuthentication.setAppSwitcherProtection(isEnabled);

    expect(ScreenCapture[functionName]).toHaveBeenCalledTimes(1);
  });
});
