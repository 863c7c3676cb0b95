import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';

import { clearSession } from '@/services/session';
import { enqueueRoll } from '@/services/sync/rollQueue';
import { startRollUploader } from '@/services/sync/rollUploader';
import { useRollQueueStore } from '@/stores/rollQueueStore';
import { useSessionStore } from '@/stores/sessionStore';

import { buildAccount, TODAY } from '../../support/accounts';
import { advanceTime, setOnline } from '../../support/interactions';
import { buildErrorBody, mockApi } from '../../support/mockApi';
import { createUploadHandler, listUploads } from '../../support/rolls';
import { buildSlot } from '../../support/timetable';

let stopUploader;

/** Also stands for a restart: the queue is read from storage again. */
async function signIn(role = 'teacher', token = `token-${role}`) {
  stopUploader?.();
  const account = buildAccount(role);
  useSessionStore.setState({ account, token });
  stopUploader = startRollUploader({ userId: account.id, token });
  await advanceTime();
}

async function queueRollsOffline(...slotIds) {
  onlineManager.setOnline(false);
  await signIn();
  for (const id of slotIds) {
    await enqueueRoll({ slot: buildSlot({ id }), date: TODAY, statuses: { Awa: 'late' } }, 0);
  }
}

function listQueueStates() {
  return useRollQueueStore.getState().submissions.map(({ slot, state }) => `${slot.id} ${state}`);
}

function listUploadedSlotIds() {
  return listUploads().map(({ slot_id }) => slot_id);
}

function failFirstUpload(status, body) {
  mockApi.onPut('/rolls').replyOnce(status, body).onPut('/rolls').reply(createUploadHandler());
}

afterEach(() => {
  stopUploader();
  focusManager.setFocused(undefined);
});

it('saves two rolls once and keeps a refused one, across a restart and an expired token', async () => {
  await queueRollsOffline('first', 'second', 'third');
  await signIn();
  mockApi.onPut('/rolls').replyOnce(401, buildErrorBody('unauthorized'));
  await setOnline(true);
  mockApi.reset();

  failFirstUpload(422, buildErrorBody('roll_slot_inactive'));
  await signIn('teacher', 'new-token');

  expect(listUploadedSlotIds()).toEqual(['first', 'second', 'third']);
  expect(listQueueStates()).toEqual(['first refused']);
});

it('sends a roll only under the account that took it', async () => {
  mockApi.onPut('/rolls').reply(createUploadHandler());
  await queueRollsOffline('first');
  await clearSession();

  await signIn('admin');
  await setOnline(true);
  await signIn('teacher');

  expect(mockApi.history.put.map(({ headers }) => headers.Authorization)).toEqual([
    'Bearer token-teacher',
  ]);
});

it.each([
  ['a top-up page', 200, '<html>Top up your credit</html>'],
  ['another client id', 200, { client_id: 'other', submission_outcome: 'applied' }],
  ['a proxy’s refusal', 403, 'Forbidden'],
  ['a rate limit', 429, buildErrorBody('rate_limited')],
])('keeps a roll queued after %s', async (_description, status, body) => {
  failFirstUpload(status, body);
  await queueRollsOffline('first');

  await setOnline(true);

  expect(listQueueStates()).toEqual(['first queued']);
});

it('retries with the same client id', async () => {
  failFirstUpload(502, 'Bad Gateway');
  await queueRollsOffline('first');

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
  await queueRollsOffline('first');

  await setOnline(true);
  await advanceTime(20 * 60_000);

  const ratios = [2, 4, 8, 16, 32, 64, 128, 256, 300, 300].map(
    (seconds, index) => (attemptTimes[index + 1] - attemptTimes[index]) / (seconds * 1000),
  );
  expect(Math.min(...ratios)).toBeGreaterThanOrEqual(0.5);
  expect(Math.max(...ratios)).toBeLessThanOrEqual(1);
  expect(new Set(ratios).size).toBeGreaterThan(1);
});

it('retries at once when the app returns to the foreground', async () => {
  failFirstUpload(502, 'Bad Gateway');
  await queueRollsOffline('first');
  await setOnline(true);

  focusManager.setFocused(false);
  focusManager.setFocused(true);
  await advanceTime();

  expect(listQueueStates()).toEqual([]);
});

it('delays only the submissions of a lesson that causes a server error', async () => {
  failFirstUpload(500, buildErrorBody('server_error'));
  await queueRollsOffline('first', 'first', 'second');

  await setOnline(true);

  expect(listQueueStates()).toEqual(['first queued', 'first queued']);
});

it('evicts the query cache when storage is full', async () => {
  await queueRollsOffline();
  await AsyncStorage.setItem('query:1:user-teacher:dashboard', '{}');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

  await enqueueRoll({ slot: buildSlot(), date: TODAY, statuses: { Awa: 'late' } }, 0);
  await signIn();

  expect(listQueueStates()).toEqual(['slot-1 queued']);
  expect(await AsyncStorage.getItem('query:1:user-teacher:dashboard')).toBeNull();
});
