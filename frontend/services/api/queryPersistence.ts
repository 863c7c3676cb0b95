/** Persists the query cache, so that recently opened screens also open offline. */

import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type PersistedClient, persistQueryClient } from '@tanstack/query-persist-client-core';

import { reportError } from '@/services/errorReporting';
import type { ServerSession } from '@/stores/sessionStore';
import { omitConfidentialNotes } from '@/utils/domain/confidentialNotes';

import { queryClient } from './queryClient';

const STORAGE_KEY = 'queries';
/** Increment when a response changes shape: a cache of another version is discarded. */
const CACHE_VERSION = 3;
/** Android cannot read an entry above 2 MB. */
const MAX_CACHE_LENGTH = 1_000_000;
/** Limits how long erased data stays. It is counted from the last fetch, so not while offline. */
const MAX_QUERY_AGE_MS = 30 * 24 * 3_600_000;

let stopPersisting: (() => unknown) | undefined;

/** Keeps the most recently fetched queries that fit in MAX_CACHE_LENGTH. */
function serializeCache({ clientState, ...client }: PersistedClient): string {
  let totalLength = 0;
  const fetchTimes = clientState.queries.map(({ state }) => state.dataUpdatedAt);
  // A fetch time is in the future after the correction of a clock that was ahead.
  const lastFetchedAt = Math.min(Math.max(...fetchTimes), Date.now());
  const queries = clientState.queries
    .filter(({ state }) => lastFetchedAt - state.dataUpdatedAt <= MAX_QUERY_AGE_MS)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (totalLength + length > MAX_CACHE_LENGTH) return false;
      totalLength += length;
      return true;
    });
  const persistedClient = { ...client, clientState: { mutations: [], queries } };
  return JSON.stringify(persistedClient, omitConfidentialNotes);
}

/** Restores the session's queries, and persists their changes from now on. */
export async function openQueryCache({ serverUrl, userId }: ServerSession): Promise<void> {
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: STORAGE_KEY,
    serialize: serializeCache,
  });
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister,
    maxAge: Infinity,
    buster: [CACHE_VERSION, serverUrl, userId].join(' '),
    // The default would drop a query whose refetch failed on a network that carries no data.
    dehydrateOptions: { shouldDehydrateQuery: ({ state }) => state.data !== undefined },
  });
  stopPersisting = () => {
    unsubscribe();
    // This also cancels a throttled write.
    return persister.removeClient();
  };
  await restoration.catch(reportError);
  // The data can have changed while the app was closed.
  await queryClient.invalidateQueries({ refetchType: 'none' });
}

export function deletePersistedQueries(): Promise<void> {
  return AsyncStorage.removeItem(STORAGE_KEY);
}

export async function closeQueryCache(): Promise<void> {
  const removal = stopPersisting?.() ?? deletePersistedQueries();
  queryClient.clear();
  await removal;
}
