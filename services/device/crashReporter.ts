import { captureException } from '@sentry/react-native';
import type { CrashReporter } from '../dependencies';

export function createCrashReporter(): CrashReporter {
  return { reportError: (error) => void captureException(error) };
}
