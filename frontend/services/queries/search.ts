import { onlineManager } from '@tanstack/react-query';

const SEARCH_CACHE_TIME_MS = 2 * 60_000;

/** The results of each typed prefix would otherwise evict screens from the stored cache. */
export function getSearchCacheTime(search: string): number {
  return search === '' ? Infinity : SEARCH_CACHE_TIME_MS;
}

/** Offline, the previous results would stay and appear to match the new search. */
export function keepResultsWhileOnline<Data>(previousData: Data | undefined): Data | undefined {
  return onlineManager.isOnline() ? previousData : undefined;
}
