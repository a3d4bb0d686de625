import { Platform } from 'react-native';
import { createServerBilling } from '@/services/billing/serverBilling';
import type { Dependencies } from '@/services/dependencies';
import { createDeviceDependencies } from '@/services/device/deviceDependencies';
import { browserAdapters } from './browser/adapters';

export function createDevDependencies(apiUrl: string): Dependencies {
  return {
    ...createDeviceDependencies(apiUrl),
    ...(Platform.OS === 'web' && browserAdapters),
    createBilling: createServerBilling,
    crashReporter: { reportError: (error) => console.error(error) },
  };
}
