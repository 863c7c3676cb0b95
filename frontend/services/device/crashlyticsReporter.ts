import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { redactError } from '../errorReporting';
import type { CrashReporter } from './types';

/** Crashlytics tracks the rejections of a Promise polyfill that Hermes does not use. */
function trackUnhandledRejections(onRejection: (error: unknown) => void): void {
  const hermes = typeof HermesInternal === 'object' ? HermesInternal : null;
  if (!hermes || !('enablePromiseRejectionTracker' in hermes)) return;
  if (typeof hermes.enablePromiseRejectionTracker !== 'function') return;
  hermes.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id: number, error: unknown) => onRejection(error),
  });
}

export function createCrashlyticsReporter(): CrashReporter {
  // A build without the google-services files has no Firebase app.
  if (getApps().length === 0) return { recordError: () => {} };

  // getCrashlytics installs a global handler that would upload an uncaught error's message.
  const crashlytics = getCrashlytics();
  const handleUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => handleUncaughtError(redactError(error), isFatal));
  trackUnhandledRejections((error) => recordError(crashlytics, redactError(error)));
  return { recordError: (error) => recordError(crashlytics, error) };
}
