import type { CrashReporter } from '../../src/services/crashReporter';

export interface FakeCrashReporter extends CrashReporter {
  capturedErrors: unknown[];
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const capturedErrors: unknown[] = [];
  return { capturedErrors, captureError: error => capturedErrors.push(error) };
}
