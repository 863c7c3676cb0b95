import { focusManager, onlineManager } from '@tanstack/react-query';

import { offlineStore } from '@/services/offline/offlineStore';
import { startSyncScheduler } from '@/services/offline/syncScheduler';

import { advanceTime, setOnline } from '../../support/interactions';
import { listRequestedPaths, mockApi } from '../../support/mockApi';
import { failFirstUpload, listQueueStates, queueRolls } from '../../support/rollQueue';
import { listUploads, mockRollData } from '../../support/rolls';
import { openStoredSession } from '../../support/session';

let stopScheduler;

beforeEach(async () => {
  mockRollData();
  onlineManager.setOnline(false);
  stopScheduler = startSyncScheduler(await openStoredSession());
});

afterEach(() => {
  stopScheduler();
  focusManager.setFocused(undefined);
});

it('retries with the same client id', async () => {
  failFirstUpload(502, 'Bad Gateway');
  await queueRolls('first');

  await setOnline(true);
  await advanceTime(2000);

  const [upload, retry] = listUploads();
  expect(retry).toEqual(upload);
  expect(listQueueStates()).toEqual([]);
});

it('doubles the retry delay up to 5 minutes, less up to half for jitter', async () => {
  const attemptTimes = [];
  mockApi.onPut('/rolls').reply(() => {
    attemptTimes.push(Date.now());
    return [502, 'Bad Gateway'];
  });
  await queueRolls('first');

  await setOnline(true);
  await advanceTime(20 * 60_000);

  const ratios = [2, 4, 8, 16, 32, 64, 128, 256, 300, 300].map(
    (seconds, index) => (attemptTimes[index + 1] - attemptTimes[index]) / (seconds * 1000),
  );
  expect(Math.min(...ratios)).toBeGreaterThanOrEqual(0.5);
  expect(Math.max(...ratios)).toBeLessThanOrEqual(1);
  expect(new Set(ratios).size).toBeGreaterThan(1);
});

it('retries immediately when the app returns to the foreground', async () => {
  failFirstUpload(502, 'Bad Gateway');
  await queueRolls('first');
  await setOnline(true);

  focusManager.setFocused(false);
  focusManager.setFocused(true);
  await advanceTime();

  expect(listQueueStates()).toEqual([]);
});

it('retries a failed download', async () => {
  mockApi.onGet('/classes/class-1/roster').networkError();
  await setOnline(true);
  mockRollData();

  await advanceTime(2000);

  expect(offlineStore.getState().rosters).toHaveProperty('class-1');
});

it.each([
  [2, []],
  [3, ['/me/schedule', '/rolls/recent', '/roster-versions']],
])('after %i hours with no event, requests %j', async (hourCount, expectedPaths) => {
  await setOnline(true);
  mockApi.resetHistory();

  await advanceTime(hourCount * 3_600_000);

  expect(listRequestedPaths().sort()).toEqual(expectedPaths);
});
