import { EventEmitter } from 'node:events';

import { focusManager, QueryObserver } from '@tanstack/react-query';
import { io } from 'socket.io-client';

import {
  getAccountQueryKey,
  getClassRosterQueryKey,
  getDashboardQueryKey,
} from '@/services/api/generated';
import { queryClient } from '@/services/api/queryClient';
import { TAGS_BY_TOPIC } from '@/services/api/topics';
import { startLiveUpdates } from '@/services/live/liveUpdates';

import openApiDocument from '../../../backend/openapi.json';
import { listRequestedPaths, mockApi } from '../support/mockApi';
import { runSync } from '../support/rollQueue';
import { mockRollData } from '../support/rolls';
import { openStoredSession } from '../support/session';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

const ROLL_EVENT = { school_id: 'school-1', topic: 'rolls' };
const DASHBOARD_KEY = getDashboardQueryKey({ query: { school_id: 'school-1' } });

class FakeSocket extends EventEmitter {
  active = false;

  connect() {
    this.active = true;
    this.emit('connect');
  }

  disconnect() {
    this.active = false;
    this.emit('disconnect');
  }
}

let socket;
let stopLiveUpdates;

/** Opens a query whose data is fresh, and returns its query function. */
function observeQuery(queryKey) {
  const queryFn = jest.fn(async () => ({}));
  new QueryObserver(queryClient, { queryKey, queryFn, initialData: {} }).subscribe(() => {});
  return queryFn;
}

async function receiveEvents(...events) {
  events.forEach((event) => socket.emit('change', event));
  await jest.advanceTimersByTimeAsync(1000);
}

beforeEach(() => {
  socket = new FakeSocket();
  jest.mocked(io).mockReturnValue(socket);
  focusManager.setFocused(true);
  stopLiveUpdates = startLiveUpdates({
    serverUrl: 'https://school.example.org/api',
    token: 'session-token',
  });
});

afterEach(() => stopLiveUpdates());

it('connects under the path of the API with the session token', () => {
  expect(io).toHaveBeenCalledWith(
    'https://school.example.org',
    expect.objectContaining({ path: '/api/socket.io', auth: { token: 'session-token' } }),
  );
});

it('refetches the dashboard once for a burst of rolls', async () => {
  const fetchDashboard = observeQuery(DASHBOARD_KEY);

  await receiveEvents(ROLL_EVENT, ROLL_EVENT, ROLL_EVENT);

  expect(fetchDashboard).toHaveBeenCalledTimes(1);
});

it('lets a slow refetch finish before the next one starts', async () => {
  const fetchDashboard = observeQuery(DASHBOARD_KEY);
  fetchDashboard.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 5000, {})));

  await receiveEvents(ROLL_EVENT);
  await receiveEvents(ROLL_EVENT);
  expect(fetchDashboard).toHaveBeenCalledTimes(1);

  await jest.advanceTimersByTimeAsync(5000);
  expect(fetchDashboard).toHaveBeenCalledTimes(2);
});

it('refetches after an event that arrived during the first fetch', async () => {
  const queryFn = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 5000, {})));
  new QueryObserver(queryClient, { queryKey: DASHBOARD_KEY, queryFn }).subscribe(() => {});

  await receiveEvents(ROLL_EVENT);
  await jest.advanceTimersByTimeAsync(5000);

  expect(queryFn).toHaveBeenCalledTimes(2);
});

it('refetches a dashboard that was fetched before the first connection', () => {
  const fetchDashboard = observeQuery(DASHBOARD_KEY);

  socket.emit('connect');

  expect(fetchDashboard).toHaveBeenCalledTimes(1);
});

it.each([
  ['a roster', getClassRosterQueryKey({ path: { class_id: 'class-1' } })],
  ['another school', getDashboardQueryKey({ query: { school_id: 'school-2' } })],
])('does not refetch %s after a roll and its alert', async (_, queryKey) => {
  const fetchData = observeQuery(queryKey);

  await receiveEvents(ROLL_EVENT, { ...ROLL_EVENT, topic: 'alerts' });

  expect(fetchData).not.toHaveBeenCalled();
});

it('disconnects in the background', () => {
  focusManager.setFocused(false);

  expect(socket.active).toBe(false);
});

it('refetches after a reconnection, since events can have been missed', () => {
  const fetchDashboard = observeQuery(DASHBOARD_KEY);

  focusManager.setFocused(false);
  focusManager.setFocused(true);

  expect(fetchDashboard).toHaveBeenCalledTimes(1);
});

it.each([
  ['a first fetch', undefined],
  ['a refetch', {}],
])('repeats %s that started before a reconnection', async (_, initialData) => {
  const queryFn = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 5000, {})));
  socket.disconnect();
  const options = { queryKey: DASHBOARD_KEY, queryFn, initialData, staleTime: 0 };
  new QueryObserver(queryClient, options).subscribe(() => {});

  socket.connect();
  await jest.advanceTimersByTimeAsync(6000);

  expect(queryFn).toHaveBeenCalledTimes(2);
});

it('completes a slow refetch although the socket reconnects during it', async () => {
  const queryFn = () => new Promise((resolve) => setTimeout(resolve, 5000, 'new'));
  const options = { queryKey: DASHBOARD_KEY, queryFn, initialData: 'old', staleTime: 0 };
  new QueryObserver(queryClient, options).subscribe(() => {});
  await jest.advanceTimersByTimeAsync(3000);

  socket.disconnect();
  socket.connect();
  await jest.advanceTimersByTimeAsync(3000);

  expect(queryClient.getQueryData(DASHBOARD_KEY)).toBe('new');
});

it('makes the schedule due after a disconnection, whichever screen is open', async () => {
  mockRollData();
  await openStoredSession();
  await runSync();
  mockApi.resetHistory();

  socket.disconnect();
  await runSync();

  expect(listRequestedPaths()).toContain('/me/schedule');
});

it('ignores a topic of a newer server', async () => {
  const fetchDashboard = observeQuery(DASHBOARD_KEY);

  await receiveEvents({ ...ROLL_EVENT, topic: 'canteen' }, ROLL_EVENT);

  expect(fetchDashboard).toHaveBeenCalledTimes(1);
});

it('refetches the account once in the foreground when the socket cannot connect', async () => {
  const fetchAccount = observeQuery(getAccountQueryKey());
  focusManager.setFocused(false);
  await jest.advanceTimersByTimeAsync(120_000);
  socket.connect = () => socket.emit('connect_error');

  focusManager.setFocused(true);
  await jest.advanceTimersByTimeAsync(120_000);
  socket.emit('connect_error');

  expect(fetchAccount).toHaveBeenCalledTimes(1);
});

it('has a topic for the tag of every read whose data can change', () => {
  const coveredTags = Object.values(TAGS_BY_TOPIC).flat();

  const uncoveredPaths = Object.entries(openApiDocument.paths)
    .filter(([, operations]) => operations.get && !coveredTags.includes(operations.get.tags[0]))
    .map(([path]) => path);

  expect(uncoveredPaths.sort()).toEqual([
    '/gateway/inbound',
    '/gateway/reports',
    '/health',
    '/server',
    '/timezones',
  ]);
});
