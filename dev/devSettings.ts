import Constants from 'expo-constants';
import { Platform } from 'react-native';

interface DevSettings {
  apiUrl: string;
  isMenuVisible: boolean;
  /** Added to the real time. */
  clockOffsetMs: number;
}

declare global {
  /** Set by the browser tests before the app loads. */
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
    ...globalThis.longhandDevSettings,
  };
}
