import { onlineManager } from '@tanstack/react-query';

/** Offline, the previous results would stay and appear to match the new search. */
export function keepResultsWhileOnline<Data>(previousData: Data | undefined): Data | undefined {
  return onlineManager.isOnline() ? previousData : undefined;
}
