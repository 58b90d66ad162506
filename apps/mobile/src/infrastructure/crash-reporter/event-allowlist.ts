import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';
import { Platform } from 'react-native';

/** The names under which Sentry looks up the bundle's source map. */
const BUNDLE_FILENAME =
  Platform.OS === 'ios' ? 'app:///main.jsbundle' : 'app:///index.android.bundle';

const ERROR_CLASS_NAME_PATTERN = /^[A-Z][A-Za-z]*Error$/;

/** Returns a new event with only the fields of `event` that cannot hold journal text. */
export function buildAllowlistedEvent(event: ErrorEvent): ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: 'javascript',
    release: event.release,
    environment: event.environment,
    debug_meta: event.debug_meta,
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    exception: { values: event.exception?.values?.map(buildAllowlistedException) },
  };
}

function buildAllowlistedException(exception: Exception): Exception {
  const { type = '', value: message = '', mechanism, stacktrace } = exception;
  return {
    type: ERROR_CLASS_NAME_PATTERN.test(type) ? type : 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: {
      frames: stacktrace?.frames
        ?.filter((frame) => isCodePosition(frame, message))
        .map(({ lineno, colno }) => ({ filename: BUNDLE_FILENAME, lineno, colno })),
    },
  };
}

/** Sentry also parses a line of `message` that starts with "at" as a frame, digits included. */
function isCodePosition({ lineno, colno }: StackFrame, message: string): boolean {
  if (lineno === undefined || colno === undefined) return false;
  return !new RegExp(`:0*${lineno}:0*${colno}`).test(message);
}
