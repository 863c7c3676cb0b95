import { usePreferencesStore } from '@/stores/preferencesStore';

import { monitorConnectivity } from './api/connectivity';
import { configureApiClient } from './api/httpClient';
import { registerDeviceServices } from './device/deviceServices';
import type { DeviceServices } from './device/types';
import { reportError } from './errorReporting';
import { restoreSession } from './session';

export async function startServices(apiUrl: string, services: DeviceServices): Promise<void> {
  registerDeviceServices(services);
  configureApiClient(apiUrl);
  monitorConnectivity();
  await usePreferencesStore.persist.rehydrate();
  // Unreadable storage leads to Sign-in instead of an app that cannot start.
  await restoreSession().catch(reportError);
}
