export interface CrashReporter {
  /** Reports an error that the app has caught. */
  captureError(error: unknown): void;
}
