import { AxiosError } from 'axios';

import { createClass, getAccount, listClasses } from '@/services/api/generated';
import { queryClient } from '@/services/api/queryClient';
import { useSessionStore } from '@/stores/sessionStore';

import { buildAccount } from '../support/accounts';
import { buildErrorBody, buildPage, mockApi } from '../support/mockApi';

beforeEach(() => {
  useSessionStore.setState({ token: 'token-1', account: buildAccount('teacher') });
});

it('sends the session token', async () => {
  mockApi.onGet().reply(200, buildPage([]));

  await listClasses();

  expect(mockApi.history.get[0].headers.Authorization).toBe('Bearer token-1');
});

it('limits a request to 15 seconds', async () => {
  mockApi.onGet().timeout();

  await expect(listClasses()).rejects.toMatchObject({ code: 'timeout' });
  expect(mockApi.history.get[0].timeout).toBe(15_000);
});

it('reports Android’s network error after 15 seconds as a timeout', async () => {
  mockApi.onGet().reply((config) => {
    jest.advanceTimersByTime(15_000);
    return Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
  });

  await expect(listClasses()).rejects.toMatchObject({ code: 'timeout' });
});

it('ends the session and clears the cache on a 401', async () => {
  queryClient.setQueryData(['pupils'], ['Fatou Diallo']);
  mockApi.onGet().reply(401, buildErrorBody('unauthorized'));

  await expect(getAccount()).rejects.toMatchObject({ status: 401 });

  expect(useSessionStore.getState()).toMatchObject({ token: null, account: null });
  expect(queryClient.getQueryData(['pupils'])).toBeUndefined();
});

it('ignores a 401 for the token of an earlier session', async () => {
  mockApi.onGet().reply(401, buildErrorBody('unauthorized'));

  await expect(getAccount({ auth: 'token-0' })).rejects.toMatchObject({ status: 401 });

  expect(useSessionStore.getState().token).toBe('token-1');
});

it('keeps the session after a network failure', async () => {
  mockApi.onGet().networkError();

  await expect(getAccount()).rejects.toMatchObject({ code: 'network' });

  expect(useSessionStore.getState().token).toBe('token-1');
});

it.each([200, 401, 403])('treats a captive portal’s %i as a network failure', async (status) => {
  mockApi.onPost().reply(status, '<html>Top up</html>', { 'content-type': 'text/html' });

  await expect(createClass({ body: {} })).rejects.toMatchObject({ code: 'network' });

  expect(useSessionStore.getState().token).toBe('token-1');
});
