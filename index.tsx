import './services/device/polyfills';
import { registerRootComponent } from 'expo';
import { AppRoot } from './AppRoot';
import { createServerBilling } from './services/billing/serverBilling';
import type { Dependencies } from './services/dependencies';
import { createCrashReporter } from './services/device/crashReporter';
import { createDeviceDependencies } from './services/device/deviceDependencies';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https URL at build time, received ${apiUrl}`);
}

const dependencies: Dependencies = {
  ...createDeviceDependencies(apiUrl.replace(/\/+$/, '')),
  createBilling: createServerBilling,
  crashReporter: createCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
};

registerRootComponent(() => <AppRoot dependencies={dependencies} />);
