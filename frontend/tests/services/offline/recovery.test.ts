/** The queue after wrong clocks, full storage, refusals and a restored server. */

import AsyncStorage from '@react-native-async-storage/async-storage';

import { getSavedRolls } from '@/services/offline/downloads';
import { enqueueRoll, queueSubmission } from '@/services/offline/rollQueue';
import { expireDownloads } from '@/services/offline/sync';

import { buildErrorBody, buildPage, mockApi } from '../../support/mockApi';
import {
  failFirstUpload,
  listQueueStates,
  listSubmissions,
  queueRolls,
  runSync,
} from '../../support/rollQueue';
import { buildRollSummary, createUploadHandler, mockRollData } from '../../support/rolls';
import { openStoredSession } from '../../support/session';
import { buildSlot } from '../../support/timetable';

const PENDING_RESULT = { submission_outcome: 'pending_approval', approval_reason: 'late' };

beforeEach(() => openStoredSession());

it('keeps a roll queued, and sends the next, while the server’s date is behind', async () => {
  failFirstUpload(422, buildErrorBody('roll_date_future'));
  await queueRolls('first', 'second');

  await runSync();

  expect(listQueueStates()).toEqual(['first queued']);
});

it('refuses a roll whose date is in the future on the phone too', async () => {
  failFirstUpload(422, buildErrorBody('roll_date_future'));
  await enqueueRoll({ slot: buildSlot(), date: '2027-03-04', statuses: { Awa: 'late' } }, 0);

  await runSync();

  expect(listQueueStates()).toEqual(['slot-1 refused']);
});

it('sends the next roll when a refusal cannot be stored', async () => {
  failFirstUpload(422, buildErrorBody('roll_slot_inactive'));
  await queueRolls('first', 'second');

  await AsyncStorage.setItem.withImplementation(
    () => Promise.reject(new Error('database or disk is full')),
    runSync,
  );

  expect(listQueueStates()).toEqual(['first refused']);
});

it('leaves no refused original after its correction is resent', async () => {
  mockApi.onPut('/rolls').reply(422, buildErrorBody('roll_date_closed'));
  await queueRolls('first', 'first');
  await runSync();
  mockApi.onPut('/rolls').reply(createUploadHandler());

  await queueSubmission(listSubmissions().at(-1));
  await runSync();

  expect(listQueueStates()).toEqual([]);
});

it('keeps only the later of two submissions that await approval', async () => {
  mockApi.onPut('/rolls').reply(createUploadHandler(PENDING_RESULT));
  await queueRolls('first', 'first');

  await runSync();

  expect(listSubmissions()).toMatchObject([{ sequenceNumber: 2 }]);
});

it('queues again a pending submission that a restored server has lost', async () => {
  mockApi.onPut('/rolls').reply(createUploadHandler(PENDING_RESULT));
  mockApi.onGet(/^\/roll-submissions/).reply(200, buildPage([]));
  await queueRolls('first');

  await runSync();

  expect(listQueueStates()).toEqual(['first queued']);
});

it('stores the lower revision of a restored server', async () => {
  mockRollData({ rolls: [buildRollSummary({ revision: 5 })] });
  await runSync();
  mockRollData({ rolls: [buildRollSummary({ revision: 2 })] });

  expireDownloads();
  await runSync();

  expect(getSavedRolls('school-1').items).toMatchObject([{ revision: 2 }]);
});
