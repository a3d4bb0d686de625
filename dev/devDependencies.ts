import { Platform } from 'react-native';
import type { Dependencies } from '@/services/dependencies';
import { createDeviceDependencies } from '@/services/device/deviceDependencies';
import { createFakeBilling } from './billing/fakeBilling';
import { browserAdapters } from './browser/adapters';
import { getDevSettings } from './devSettings';

export function createDevDependencies(): Dependencies {
  return {
    ...createDeviceDependencies(getDevSettings().apiUrl),
    ...(Platform.OS === 'web' && browserAdapters),
    clock: { getCurrentTime: () => new Date(Date.now() + getDevSettings().clockOffsetMs) },
    createBilling: (api) => createFakeBilling(api, getDevSettings),
    crashReporter: { reportError: (error) => console.error(error) },
  };
}
