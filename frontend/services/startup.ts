import { usePreferencesStore } from '@/stores/preferencesStore';

import { monitorConnectivity } from './api/connectivity';
import { configureApiClient } from './api/httpClient';
import { registerDeviceServices } from './device/deviceServices';
import type { DeviceServices } from './device/types';
import { reportError } from './errorReporting';
import { clearSession, restoreSession } from './session';

export async function startServices(apiUrl: string, services: DeviceServices): Promise<void> {
  registerDeviceServices(services);
  configureApiClient(apiUrl);
  monitorConnectivity();
  await usePreferencesStore.persist.rehydrate();
  try {
    await restoreSession();
  } catch (error) {
    // Unreadable storage leads to Sign-in instead of an account without its token.
    reportError(error);
    await clearSession().catch(reportError);
  }
}
