export interface CrashReporter {
  /** Reports the type of `error` and where it was thrown, never its message. It does not throw. */
  reportError(error: Error): void;
}
