import NetInfo from '@react-native-community/netinfo';
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { deleteItemAsync, getItemAsync } from 'expo-secure-store';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { runBackgroundSync, startBackgroundScheduling } from '@/services/backgroundSync';
import { getDeviceServices, registerDeviceServices } from '@/services/device/deviceServices';
import { defineBackgroundTask } from '@/services/device/nativeBackgroundTask';
import { getOpenSession } from '@/services/offline/offlineStore';
import { startServices } from '@/services/startup';

import { advanceTime } from '../support/interactions';
import { queueMessage } from '../support/messages';
import { mockApi } from '../support/mockApi';
import { listQueueStates, queueRolls, runSync } from '../support/rollQueue';
import { createUploadHandler, listUploads } from '../support/rolls';
import { openStoredSession } from '../support/session';

// The task renders nothing.
jest.mock('@/app/App', () => ({}));
jest.mock('@/components/ui/NativeDateTimePicker', () => ({}));
jest.mock('@/config/api', () => ({
  ...jest.requireActual('@/config/api'),
  getConfiguredApiUrl: () => '',
}));
jest.mock('@/services/device/nativePush', () => ({}));
jest.mock('@react-native-firebase/app', () => ({ getApps: () => [] }));
jest.mock('@react-native-firebase/crashlytics', () => ({}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn(), deleteItemAsync: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

/** Loads the production entry again. Only the native modules, such as storage, keep their state. */
async function runTaskInNewProcess() {
  let api;
  jest.isolateModules(() => {
    jest.requireActual('@/index');
    api = jest.requireActual('../support/mockApi').mockApi;
  });
  api.onPut('/rolls').reply(createUploadHandler());
  api.onPost('/messages').reply(({ data }) => [201, JSON.parse(data)]);
  const [, runTask] = defineTask.mock.lastCall;
  const [result] = await Promise.all([runTask(), advanceTime(5000)]);
  return { result, requests: api.history };
}

beforeEach(async () => {
  getItemAsync.mockResolvedValue('stored-token');
  await openStoredSession();
});

describe('the task’s schedule', () => {
  let stopScheduling;

  beforeEach(async () => {
    registerDeviceServices({
      ...getDeviceServices(),
      backgroundTask: defineBackgroundTask(jest.fn()),
    });
    stopScheduling = startBackgroundScheduling();
    await queueRolls('first', 'second');
  });
  afterEach(() => stopScheduling());

  it('is registered once when rolls are queued', () => {
    expect(registerTaskAsync.mock.calls).toEqual([['background-sync', { minimumInterval: 15 }]]);
  });

  it('is cancelled when the open app empties the queue', async () => {
    mockApi.onPut('/rolls').reply(createUploadHandler());
    unregisterTaskAsync.mockClear();

    await runSync();

    expect(unregisterTaskAsync).toHaveBeenCalledTimes(1);
  });
});

it('repeats, under the same id, an upload during which the system killed the app', async () => {
  mockApi.onPut('/rolls').reply(() => new Promise(() => {}));
  await queueRolls('first');
  void runSync();
  await advanceTime();

  const { requests } = await runTaskInNewProcess();

  expect(requests.put.map(({ data }) => JSON.parse(data))).toEqual(listUploads());
  expect(requests.put[0].headers.Authorization).toBe('Bearer stored-token');
  await openStoredSession();
  expect(listQueueStates()).toEqual([]);
});

it('sends a queued message', async () => {
  await queueMessage('Is Awa well?');

  const { result, requests } = await runTaskInNewProcess();

  expect(JSON.parse(requests.post[0].data).body).toBe('Is Awa well?');
  expect(result).toBe(BackgroundTaskResult.Success);
});

it('sends nothing for an empty queue, and unregisters itself on Android only', async () => {
  const { result, requests } = await runTaskInNewProcess();

  expect([result, requests.length]).toEqual([BackgroundTaskResult.Success, 0]);
  expect(unregisterTaskAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

it('stays registered when the network is gone again', async () => {
  await queueRolls('first');
  NetInfo.refresh.mockResolvedValueOnce({ isConnected: false });

  const { result } = await runTaskInNewProcess();

  expect(result).toBe(BackgroundTaskResult.Failed);
  expect(unregisterTaskAsync).not.toHaveBeenCalled();
});

it('keeps the session when the keystore is unavailable', async () => {
  getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));

  const { result } = await runTaskInNewProcess();

  expect(result).toBe(BackgroundTaskResult.Failed);
  expect(deleteItemAsync).not.toHaveBeenCalled();
});

it('shares its session with an app that opens in the same process', async () => {
  await runBackgroundSync('', getDeviceServices());
  const session = getOpenSession();

  await startServices('', getDeviceServices());

  expect(getOpenSession()).toBe(session);
});
