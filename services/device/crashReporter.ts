import * as Sentry from '@sentry/react-native';
import { applicationId, nativeApplicationVersion, nativeBuildVersion } from 'expo-application';
import type { CrashReporter } from '../dependencies';

type SentryClient = NonNullable<ReturnType<typeof Sentry.getClient>>;

const STACK_FRAME_PATTERN = /^\s+at .+:\d+:\d+\)?$/;

/** Reports the type and stack of each error to Sentry. Without a `dsn`, Sentry is not started. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { reportError: () => undefined };

  Sentry.init({
    dsn,
    // Events of the native SDKs bypass `beforeSend`, and can hold an exception's message.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    // The default integrations add breadcrumbs, linked causes and device details.
    defaultIntegrations: false,
    integrations: [
      Sentry.reactNativeErrorHandlersIntegration(),
      { name: 'ExceptionWithoutMessage', preprocessEvent: replaceException },
      Sentry.createReactNativeRewriteFrames(),
    ],
    release: `${applicationId}@${nativeApplicationVersion}+${nativeBuildVersion}`,
    dist: nativeBuildVersion ?? undefined,
    beforeSend: pickAllowedFields,
  });
  return { reportError: (error) => void Sentry.captureException(error) };
}

/** Sentry parses every line of `stack`, so the lines of a message could become frames. */
function replaceException(
  event: Sentry.Event,
  { originalException: error }: { originalException?: unknown },
  client: SentryClient,
): void {
  const isError = error instanceof Error;
  const frames = isError ? client.getOptions().stackParser(getStackWithoutMessage(error)) : [];
  event.exception = {
    values: [{ type: isError ? error.name : 'NonError', stacktrace: { frames } }],
  };
}

function getStackWithoutMessage({ stack = '', message }: Error): string {
  const messageIndex = stack.indexOf(message);
  // If `message` was reassigned, the end of the original message in `stack` is unknown.
  if (messageIndex < 0) return '';
  return stack
    .slice(messageIndex + message.length)
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line))
    .join('\n');
}

function pickAllowedFields(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { type, event_id, timestamp, level, release, dist, environment, exception } = event;
  const platform = 'javascript';
  return { type, event_id, timestamp, platform, level, release, dist, environment, exception };
}
