import { usePreferencesStore } from '@/stores/preferencesStore';

import { monitorConnectivity } from './api/connectivity';
import { registerDeviceServices } from './device/deviceServices';
import type { DeviceServices } from './device/types';
import { reportError } from './errorReporting';
import { restoreServer } from './server';
import { clearSession, restoreSession } from './session';

export async function startServices(
  apiUrl: string | undefined,
  services: DeviceServices,
): Promise<void> {
  registerDeviceServices(services);
  await restoreServer(apiUrl);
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
