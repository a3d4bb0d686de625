/** `unavailable` means that the phone has neither biometrics nor a passcode. */
export type AuthenticationResult = 'success' | 'cancelled' | 'unavailable';

export interface LocalAuthentication {
  authenticateUser(promptMessage: string): Promise<AuthenticationResult>;
  /** Makes the system hide the app's content in the app switcher. */
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
}
