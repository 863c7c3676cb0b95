import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { NativeDateTimePicker } from '@/components/ui/NativeDateTimePicker';
import { getConfiguredApiUrl } from '@/config/api';
import { runBackgroundSync } from '@/services/backgroundSync';
import { createCrashlyticsReporter } from '@/services/device/crashlyticsReporter';
import { defineBackgroundTask } from '@/services/device/nativeBackgroundTask';
import { nativeFilePicker } from '@/services/device/nativeFilePicker';
import { nativePush } from '@/services/device/nativePush';
import { nativeSharing } from '@/services/device/nativeSharing';
import { secureTokenStorage } from '@/services/device/secureTokenStorage';
import type { DeviceServices } from '@/services/device/types';

const apiUrl = getConfiguredApiUrl();

const services: DeviceServices = {
  tokenStorage: secureTokenStorage,
  crashReporter: createCrashlyticsReporter(),
  filePicker: nativeFilePicker,
  sharing: nativeSharing,
  push: nativePush,
  backgroundTask: defineBackgroundTask(() => runBackgroundSync(apiUrl, services)),
  DateTimePicker: NativeDateTimePicker,
};

registerRootComponent(() => createElement(App, { apiUrl, services }));
