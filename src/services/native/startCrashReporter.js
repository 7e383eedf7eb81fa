import * as Sentry from '@sentry/react-native';
import { scrubCrashEvent } from './scrubCrashEvent.js';

/** Reports unhandled errors to `dsn`. With a null `dsn` Sentry stays off and its calls do nothing. */
export function startCrashReporter({ dsn, appVersion }) {
  if (dsn) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      // Breadcrumbs hold URLs, console output and control labels. The native SDKs obey this too.
      maxBreadcrumbs: 0,
      beforeSend: scrubCrashEvent,
    });
    Sentry.setTag('app_version', appVersion);
  }

  return {
    reportError(error) {
      console.error(error);
      Sentry.captureException(error);
    },
    setRole: role => Sentry.setTag('role', role ?? 'none'),
  };
}
