import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { redactError } from '../errorReporting';
import type { CrashReporter } from './types';

export function createCrashlyticsReporter(): CrashReporter {
  // A build without the google-services files has no Firebase app.
  if (getApps().length === 0) return { recordError: () => {} };

  // getCrashlytics installs a global handler that would upload an uncaught error's message.
  const crashlytics = getCrashlytics();
  const handleUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => handleUncaughtError(redactError(error), isFatal));
  return { recordError: (error) => recordError(crashlytics, error) };
}
