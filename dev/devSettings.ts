import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { DEFAULT_BILLING_SETTINGS, type FakeBillingSettings } from './billing/fakeBilling';

interface DevSettings extends FakeBillingSettings {
  apiUrl: string;
  isMenuVisible: boolean;
  /** Added to the real time. */
  clockOffsetMs: number;
  /** Reported by the browser preview from the next resize, since a browser has no text size. */
  fontScale: number;
}

declare global {
  /** Overrides from the dev menu and the browser tests. */
  var longhandDevSettings: Partial<DevSettings> | undefined;
}

/** The server runs on the computer that serves the bundle. */
function getServerHostname(): string {
  return Platform.OS === 'web'
    ? location.hostname
    : new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
}

export function getDevSettings(): DevSettings {
  return {
    apiUrl: `http://${getServerHostname()}:${process.env.EXPO_PUBLIC_SERVER_PORT ?? 4000}`,
    isMenuVisible: true,
    clockOffsetMs: 0,
    fontScale: 1,
    ...DEFAULT_BILLING_SETTINGS,
    ...globalThis.longhandDevSettings,
  };
}

/** The changes last until the app is reloaded. */
export function updateDevSettings(changes: Partial<DevSettings>): void {
  globalThis.longhandDevSettings = { ...globalThis.longhandDevSettings, ...changes };
}
