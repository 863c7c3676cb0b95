/** Uploads the queue while the app is closed. */

import { focusManager } from '@tanstack/react-query';

import { refreshConnectivity } from './api/connectivity';
import { getDeviceServices } from './device/deviceServices';
import type { DeviceServices } from './device/types';
import { reportError } from './errorReporting';
import { offlineStore } from './offline/offlineStore';
import { selectHasQueuedUploads } from './offline/selectors';
import { syncOfflineData } from './offline/sync';
import { restoreStateOnce } from './startup';

function hasQueuedUploads(): boolean {
  return selectHasQueuedUploads(offlineStore.getState());
}

/** The background task's body. Resolves to whether the queue is empty, and does not reject. */
export async function runBackgroundSync(
  apiUrl: string | undefined,
  services: DeviceServices,
): Promise<boolean> {
  try {
    await restoreStateOnce(apiUrl, services);
    const { session } = offlineStore.getState();
    if (session === null || !hasQueuedUploads()) return true;
    await refreshConnectivity();
    await syncOfflineData(session);
    return !hasQueuedUploads();
  } catch (error) {
    reportError(error);
    return false;
  }
}

/** Keeps the task scheduled while uploads are queued. Returns a function that unsubscribes. */
export function startBackgroundScheduling(): () => void {
  const { backgroundTask } = getDeviceServices();
  let isScheduled: boolean | undefined;
  let latestRequest = Promise.resolve();

  function updateTask(): void {
    const isNeeded = hasQueuedUploads();
    // In the background, the task itself can be running.
    if (isNeeded === isScheduled || (!isNeeded && !focusManager.isFocused())) return;
    isScheduled = isNeeded;
    // In sequence, so that a slow cancel cannot undo the next schedule.
    latestRequest = latestRequest
      .then(() => (isNeeded ? backgroundTask.schedule() : backgroundTask.cancel()))
      .catch(reportError);
  }

  updateTask();
  return offlineStore.subscribe(updateTask);
}
