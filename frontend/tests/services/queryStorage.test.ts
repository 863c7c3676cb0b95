import AsyncStorage from '@react-native-async-storage/async-storage';

import { ApiError } from '@/services/api/errors';
import { queryClient } from '@/services/api/queryClient';
import { clearSession, refreshAccount } from '@/services/session';
import { closeQueryStorage, openQueryStorage } from '@/services/storage/queryStorage';
import { useSessionStore } from '@/stores/sessionStore';

import { buildAccount } from '../support/accounts';
import { mockApi } from '../support/mockApi';

const LARGE_DATA = 'x'.repeat(900_000);

async function fetchData(name, data, meta = undefined) {
  await queryClient.fetchQuery({ queryKey: [name], queryFn: () => data, meta });
  await jest.advanceTimersByTimeAsync(1);
}

/** Empties the in-memory cache, keeps AsyncStorage, and returns the names of the restored queries. */
async function restartAs(userId) {
  await jest.advanceTimersByTimeAsync(1);
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await closeQueryStorage();
  await AsyncStorage.multiSet(entries);
  await openQueryStorage(userId);
  return queryClient
    .getQueryCache()
    .getAll()
    .map(({ queryKey }) => queryKey[0]);
}

beforeEach(() => openQueryStorage('user-1'));

it('restores a query after 30 days', async () => {
  await fetchData('roster', ['Fatou']);
  jest.advanceTimersByTime(30 * 24 * 3600 * 1000);

  await restartAs('user-1');

  expect(queryClient.getQueryData(['roster'])).toEqual(['Fatou']);
});

it('restores nothing of another user', async () => {
  await fetchData('roster', ['Fatou']);

  expect(await restartAs('user-2')).toEqual([]);
});

it('evicts the oldest query that is not required offline', async () => {
  await fetchData('roster', LARGE_DATA, { isRequiredOffline: true });
  for (const name of ['first', 'second', 'third']) await fetchData(name, LARGE_DATA);

  expect(await restartAs('user-1')).toEqual(['roster', 'second', 'third']);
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

it('deletes the stored queries when a membership has gone', async () => {
  const account = buildAccount('teacher');
  useSessionStore.setState({ account });
  await fetchData('roster', ['Fatou']);
  mockApi.onGet('/me').reply(200, { ...account, memberships: [] });

  await refreshAccount();

  expect(await restartAs('user-1')).toEqual([]);
});

it('deletes the stored queries at sign-out', async () => {
  await fetchData('roster', ['Fatou']);

  await clearSession();

  expect(await restartAs('user-1')).toEqual([]);
});
