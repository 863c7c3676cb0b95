import { usePreferencesStore } from '@/stores/preferencesStore';

import { monitorConnectivity } from './api/connectivity';
import { registerDeviceServices } from './device/deviceServices';
import type { DeviceServices } from './device/types';
import { reportError } from './errorReporting';
import { restoreServer } from './server';
import { clearSession, restoreSession } from './session';

const restorations = new WeakMap<DeviceServices, Promise<void>>();

async function restoreState(apiUrl: string | undefined, services: DeviceServices): Promise<void> {
  registerDeviceServices(services);
  await restoreServer(apiUrl);
  monitorConnectivity();
  await usePreferencesStore.persist.rehydrate();
  await restoreSession();
}

/** The app and the background task can share a process, and must then share one session. */
export async function restoreStateOnce(
  apiUrl: string | undefined,
  services: DeviceServices,
): Promise<void> {
  const restoration = restorations.get(services) ?? restoreState(apiUrl, services);
  restorations.set(services, restoration);
  try {
    await restoration;
  } catch (error) {
    restorations.delete(services);
    throw error;
  }
}

export async function startServices(
  apiUrl: string | undefined,
  services: DeviceServices,
): Promise<void> {
  try {
    await restoreStateOnce(apiUrl, services);
  } catch (error) {
    // Unreadable storage leads to Sign-in instead of an account without its token.
    reportError(error);
    await clearSession().catch(reportError);
  }
}
