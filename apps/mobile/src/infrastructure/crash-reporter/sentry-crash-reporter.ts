import {
  captureException,
  createReactNativeRewriteFrames,
  init as initSentry,
  reactNativeErrorHandlersIntegration,
  type ReactNativeOptions,
} from '@sentry/react-native';

import type { CrashReporter } from './crash-reporter';
import { buildAllowlistedEvent } from './event-allowlist';
import { APP_VERSION } from '../app-version';

/**
 * Also reports uncaught errors from this call onwards. A null `dsn` leaves Sentry uninitialized.
 * `transport` defaults to Sentry's fetch transport, which drops an event that it cannot send.
 */
export function createSentryCrashReporter(
  dsn: string | null,
  transport?: ReactNativeOptions['transport'],
): CrashReporter {
  if (dsn === null) return { reportError: () => undefined };

  initSentry({
    dsn,
    transport,
    release: `firsthand@${APP_VERSION}`,
    // The native SDKs bypass `beforeSend` and store unsent events on disk.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    defaultIntegrations: false,
    integrations: [
      reactNativeErrorHandlersIntegration({ onunhandledrejection: false }),
      createReactNativeRewriteFrames(),
    ],
    beforeSend: buildAllowlistedEvent,
  });
  return { reportError: (error) => void captureException(error) };
}
