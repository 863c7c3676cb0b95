import { configureApiClient } from '@/services/api/httpClient';
import { syncOfflineData } from '@/services/offline/sync';
import { clearSession } from '@/services/session';

import { buildAccount } from '../../support/accounts';
import { buildErrorBody, mockApi } from '../../support/mockApi';
import { failFirstUpload, listQueueStates, queueRolls, runSync } from '../../support/rollQueue';
import { createUploadHandler, listUploads } from '../../support/rolls';
import { openStoredSession } from '../../support/session';

const TEACHER = buildAccount('teacher');

beforeEach(() => openStoredSession(TEACHER));

it('uploads in the order of submission after a restart', async () => {
  mockApi.onPut('/rolls').reply(createUploadHandler());
  await queueRolls('first', 'second', 'third');
  await openStoredSession(TEACHER);

  await runSync();

  expect(listUploads().map(({ slot_id }) => slot_id)).toEqual(['first', 'second', 'third']);
});

it('uploads a roll once when two syncs overlap', async () => {
  mockApi.onPut('/rolls').reply(createUploadHandler());
  await queueRolls('first');

  await Promise.all([runSync(), runSync()]);

  expect(listUploads()).toHaveLength(1);
});

it('saves two rolls and keeps a refused one after an expired token', async () => {
  await queueRolls('first', 'second', 'third');
  mockApi.onPut('/rolls').replyOnce(401, buildErrorBody('unauthorized'));
  await runSync();
  mockApi.reset();
  failFirstUpload(422, buildErrorBody('roll_slot_inactive'));

  await syncOfflineData(await openStoredSession(TEACHER, 'new-token'));

  expect(listUploads()).toHaveLength(3);
  expect(listQueueStates()).toEqual(['first refused']);
});

it('sends a roll only under the account that took it', async () => {
  mockApi.onPut('/rolls').reply(createUploadHandler());
  await queueRolls('first');
  await clearSession();

  await syncOfflineData(await openStoredSession(buildAccount('admin')));
  await syncOfflineData(await openStoredSession(TEACHER));

  expect(mockApi.history.put.map(({ headers }) => headers.Authorization)).toEqual([
    'Bearer token-user-teacher',
  ]);
});

it('does not send a roll to another server', async () => {
  await queueRolls('first');
  configureApiClient('https://other.example.org');

  await syncOfflineData(await openStoredSession(TEACHER));

  expect(listUploads()).toEqual([]);
});

it.each([
  ['a top-up page', 200, '<html>Top up your credit</html>'],
  ['another client id', 200, { client_id: 'other', submission_outcome: 'applied' }],
  ['a proxy’s refusal', 403, 'Forbidden'],
  ['a server clock that is behind', 503, buildErrorBody('clock_behind')],
  ['a rate limit', 429, buildErrorBody('rate_limited')],
])('keeps a roll queued after %s', async (_description, status, body) => {
  failFirstUpload(status, body);
  await queueRolls('first');

  await runSync();

  expect(listQueueStates()).toEqual(['first queued']);
});

it('delays only the submissions of a lesson that causes a server error', async () => {
  failFirstUpload(500, buildErrorBody('server_error'));
  await queueRolls('first', 'first', 'second');

  await runSync();

  expect(listQueueStates()).toEqual(['first queued', 'first queued']);
});
