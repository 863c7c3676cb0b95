import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from './types';

export function createCrashlyticsReporter(): CrashReporter {
  // A build without the google-services files has no Firebase app.
  const crashlytics = getApps().length > 0 ? getCrashlytics() : undefined;
  return {
    recordError(error) {
      if (crashlytics) recordError(crashlytics, error);
    },
  };
}
