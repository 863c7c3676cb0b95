import AsyncStorage from '@react-native-async-storage/async-storage';

import { ApiError } from '@/services/api/errors';
import { queryClient } from '@/services/api/queryClient';
import { closeQueryCache, openQueryCache } from '@/services/api/queryPersistence';

import { buildNote } from '../support/cases';

const LARGE_DATA = 'x'.repeat(400_000);

async function fetchData(name, data) {
  await queryClient.fetchQuery({ queryKey: [name], queryFn: () => data });
  await jest.advanceTimersByTimeAsync(1);
}

/** Empties the in-memory cache, keeps AsyncStorage, and returns the names of the restored queries. */
async function restartAs(userId) {
  await jest.advanceTimersByTimeAsync(2000);
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await closeQueryCache();
  await AsyncStorage.multiSet(entries);
  await openQueryCache({ serverUrl: '', userId });
  return queryClient
    .getQueryCache()
    .getAll()
    .map(({ queryKey }) => queryKey[0]);
}

beforeEach(() => openQueryCache({ serverUrl: '', userId: 'user-1' }));

it('restores a query after 30 days', async () => {
  await fetchData('pupils', ['Fatou']);
  jest.advanceTimersByTime(30 * 24 * 3600 * 1000);

  await restartAs('user-1');

  expect(queryClient.getQueryData(['pupils'])).toEqual(['Fatou']);
});

it('drops a query that is over 30 days older than the last fetch', async () => {
  await fetchData('parents', ['Khady']);
  jest.advanceTimersByTime(31 * 24 * 3600 * 1000);
  await fetchData('pupils', ['Fatou']);

  expect(await restartAs('user-1')).toEqual(['pupils']);
});

it('keeps new queries after the correction of a clock that was a year ahead', async () => {
  const correctTime = Date.now();
  jest.setSystemTime(correctTime + 365 * 24 * 3600 * 1000);
  await fetchData('parents', ['Khady']);
  await restartAs('user-1');
  jest.setSystemTime(correctTime);
  await restartAs('user-1');

  await fetchData('pupils', ['Fatou']);

  expect(await restartAs('user-1')).toContain('pupils');
});

it('restores no confidential note', async () => {
  const sharedNote = buildNote({ cause: 'fees', is_confidential: false });
  await fetchData('alert', { notes: [buildNote(), sharedNote] });

  await restartAs('user-1');

  expect(queryClient.getQueryData(['alert'])).toEqual({ notes: [sharedNote] });
});

it('restores nothing of another user', async () => {
  await fetchData('pupils', ['Fatou']);

  expect(await restartAs('user-2')).toEqual([]);
});

it('evicts the oldest query when the cache exceeds its limit', async () => {
  for (const name of ['first', 'second', 'third']) await fetchData(name, LARGE_DATA);

  expect(await restartAs('user-1')).toEqual(['third', 'second']);
});

it('deletes a query that the server now refuses', async () => {
  await fetchData('pupil', 'Fatou');

  await queryClient.prefetchQuery({
    queryKey: ['pupil'],
    queryFn: () => Promise.reject(new ApiError('forbidden', 403)),
    staleTime: 0,
  });

  expect(await restartAs('user-1')).toEqual([]);
});

it('keeps a query whose refetch failed', async () => {
  await fetchData('pupil', 'Fatou');

  await queryClient.prefetchQuery({
    queryKey: ['pupil'],
    queryFn: () => Promise.reject(new ApiError('network')),
    staleTime: 0,
  });

  expect(await restartAs('user-1')).toEqual(['pupil']);
});
