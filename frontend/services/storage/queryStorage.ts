/** Stores each query's data under its own AsyncStorage key, so that screens open offline. */

import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Query, QueryKey } from '@tanstack/react-query';

import { queryClient } from '@/services/api/queryClient';
import { reportError } from '@/services/errorReporting';

const KEY_PREFIX = 'query:';
/** Increment when a response changes shape: entries of other versions are deleted. */
const FORMAT_VERSION = 1;

// Android allows 2 MB an entry and 6 MB in all. The remainder is reserved for the roll queue.
const MAX_ENTRY_LENGTH = 1_000_000;
const MAX_TOTAL_LENGTH = 3_000_000;

interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
  isRequiredOffline: boolean;
}

type IndexEntry = Pick<StoredQuery, 'updatedAt' | 'isRequiredOffline'> & { length: number };

const entryIndex = new Map<string, IndexEntry>();
let unsubscribeFromCache: (() => void) | undefined;

function addToIndex(key: string, storedQuery: StoredQuery, length: number): void {
  const { updatedAt, isRequiredOffline } = storedQuery;
  entryIndex.set(key, { updatedAt, isRequiredOffline, length });
}

async function removeEntries(keys: readonly string[]): Promise<void> {
  keys.forEach((key) => entryIndex.delete(key));
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

/** Queries that are required offline are kept first, then the most recent. */
function listKeysOverLimit(): string[] {
  const entries = [...entryIndex].sort(
    ([, first], [, second]) =>
      Number(second.isRequiredOffline) - Number(first.isRequiredOffline) ||
      second.updatedAt - first.updatedAt,
  );
  let totalLength = 0;
  return entries
    .filter(([, { length }]) => {
      totalLength += length;
      return totalLength > MAX_TOTAL_LENGTH;
    })
    .map(([key]) => key);
}

async function storeQuery(key: string, query: Query): Promise<void> {
  const storedQuery: StoredQuery = {
    queryKey: query.queryKey,
    data: query.state.data,
    updatedAt: query.state.dataUpdatedAt,
    isRequiredOffline:
      query.meta?.isRequiredOffline ?? entryIndex.get(key)?.isRequiredOffline ?? false,
  };
  const json = JSON.stringify(storedQuery);
  if (storedQuery.data === undefined || json.length > MAX_ENTRY_LENGTH) return removeEntries([key]);

  addToIndex(key, storedQuery, json.length);
  const eviction = removeEntries(listKeysOverLimit());
  await Promise.all([eviction, entryIndex.has(key) && AsyncStorage.setItem(key, json)]);
}

async function listStoredKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
}

/** Loads the user's stored queries into the cache, and stores its changes from now on. */
export async function openQueryStorage(userId: string): Promise<void> {
  unsubscribeFromCache?.();
  const userPrefix = `${KEY_PREFIX}${FORMAT_VERSION}:${userId}:`;
  const keys = await listStoredKeys();
  await removeEntries(keys.filter((key) => !key.startsWith(userPrefix)));

  const entries = await AsyncStorage.multiGet(keys.filter((key) => key.startsWith(userPrefix)));
  for (const [key, json] of entries) {
    if (json === null) continue;
    const storedQuery: StoredQuery = JSON.parse(json);
    addToIndex(key, storedQuery, json.length);
    const { queryKey, data, updatedAt } = storedQuery;
    queryClient.setQueryData(queryKey, data, { updatedAt });
  }
  // The data can have changed while the app was closed.
  await queryClient.invalidateQueries({ refetchType: 'none' });

  unsubscribeFromCache = queryClient.getQueryCache().subscribe((event) => {
    const key = userPrefix + event.query.queryHash;
    if (event.type === 'removed') {
      removeEntries([key]).catch(reportError);
    } else if (event.type === 'updated' && ['success', 'setState'].includes(event.action.type)) {
      storeQuery(key, event.query).catch(reportError);
    }
  });
}

export async function deleteStoredQueries(): Promise<void> {
  entryIndex.clear();
  await removeEntries(await listStoredKeys());
}

export async function closeQueryStorage(): Promise<void> {
  unsubscribeFromCache?.();
  queryClient.clear();
  await deleteStoredQueries();
}
