/** Decides when the open app syncs, and retries a failed sync with backoff. */

import { onlineManager } from '@tanstack/react-query';

import { subscribeToActivity } from '@/services/live/activity';
import type { ServerSession } from '@/stores/sessionStore';

import { expireDownloads, syncOfflineData } from './sync';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;
/** Covers a network that blocks live events. */
const REFRESH_INTERVAL_MS = 3 * 3_600_000;

let scheduledSession: ServerSession | undefined;
let retryTimer: ReturnType<typeof setTimeout> | undefined;

/** The jitter spreads the retries of phones that lost the network together. */
function calculateRetryDelay(retryCount: number): number {
  const maxDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
  return (maxDelayMs * (1 + Math.random())) / 2;
}

async function syncWithRetry(session: ServerSession, retryCount: number): Promise<void> {
  clearTimeout(retryTimer);
  const isComplete = await syncOfflineData(session);
  if (isComplete || session !== scheduledSession || !onlineManager.isOnline()) return;
  // A concurrent sync can have scheduled its own retry.
  clearTimeout(retryTimer);
  retryTimer = setTimeout(
    () => void syncWithRetry(session, retryCount + 1),
    calculateRetryDelay(retryCount),
  );
}

/** Syncs at once and restarts the backoff. */
export async function requestSync(): Promise<void> {
  if (scheduledSession) await syncWithRetry(scheduledSession, 0);
}

/** Syncs, and checks every download against the server. */
export function refreshOfflineData(): Promise<void> {
  expireDownloads();
  return requestSync();
}

/** Returns a function that stops the scheduler. */
export function startSyncScheduler(session: ServerSession): () => void {
  scheduledSession = session;
  const refreshTimer = setInterval(() => void refreshOfflineData(), REFRESH_INTERVAL_MS);
  // No live event arrives offline or in the background.
  const unsubscribe = subscribeToActivity((isActive) =>
    isActive ? void requestSync() : expireDownloads(),
  );
  return () => {
    scheduledSession = undefined;
    unsubscribe();
    clearInterval(refreshTimer);
    clearTimeout(retryTimer);
  };
}
