import { captureException, init, type ReactNativeOptions } from '@sentry/react-native';

import type { CrashReporter } from '../crashReporter';
import { redactBreadcrumb, redactEvent } from './crashRedaction';

/** Starts Sentry, which from then on also reports uncaught errors and native crashes. */
export function startSentryCrashReporter(options: Pick<ReactNativeOptions, 'dsn' | 'transport'>): CrashReporter {
  init({
    ...options,
    sendDefaultPii: false,
    beforeBreadcrumb: redactBreadcrumb,
    beforeSend: redactEvent,
    // A native crash is sent without passing `beforeSend`, and these breadcrumbs would add tile URLs and button titles.
    enableNetworkBreadcrumbs: false,
    enableAutoBreadcrumbTracking: false,
  });
  return { captureError: error => captureException(error) };
}
