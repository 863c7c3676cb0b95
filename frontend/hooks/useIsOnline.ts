import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { isConnectionError } from '@/services/api/errors';

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** True also on a network that carries no data, which only a failed request reveals. */
export function useIsServerUnreachable(queryError: unknown): boolean {
  return !useIsOnline() || isConnectionError(queryError);
}
