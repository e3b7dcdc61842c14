import {
  browserGlobalHandlersIntegration,
  captureException,
  dedupeIntegration,
  type ErrorEvent,
  init,
  reactNativeErrorHandlersIntegration,
  type StackFrame,
} from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

const BUNDLE_NAME_PATTERN = /[\w.-]+\.(js|jsbundle|bundle)(?=$|\?)/;

/** A full `filename` can hold an iOS installation ID or a page address. */
function sanitizeFrame({ filename, function: functionName, lineno, colno }: StackFrame): StackFrame {
  const bundleName = filename?.match(BUNDLE_NAME_PATTERN)?.[0];
  return { filename: bundleName && `app:///${bundleName}`, function: functionName, lineno, colno };
}

/** An allowlist. It omits the error message, which can quote stored or typed text. */
function sanitizeEvent(event: ErrorEvent): ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    release: event.release,
    environment: event.environment,
    platform: 'javascript',
    tags: { os: Platform.OS },
    exception: {
      values: event.exception?.values?.map(({ type, stacktrace }) => ({
        type,
        stacktrace: { frames: stacktrace?.frames?.map(sanitizeFrame) },
      })),
    },
  };
}

/** Reports uncaught errors to `dsn`. Returns the function that reports a caught one. */
export function startSentry(dsn: string): (error: unknown) => void {
  init({
    dsn,
    release: `bellcote@${Constants.expoConfig?.version}`,
    // Native crash reports carry an installation ID and bypass beforeSend.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    defaultIntegrations: false,
    integrations: [
      Platform.OS === 'web' ? browserGlobalHandlersIntegration() : reactNativeErrorHandlersIntegration(),
      dedupeIntegration(),
    ],
    beforeSend: sanitizeEvent,
  });
  return captureException;
}
