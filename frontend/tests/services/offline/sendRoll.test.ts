import { digestStringAsync } from 'expo-crypto';

import { enqueueRoll } from '@/services/offline/rollQueue';

import { TODAY } from '../../support/accounts';
import { buildErrorBody, mockApi } from '../../support/mockApi';
import { listSubmissions, runSync } from '../../support/rollQueue';
import { calculateDigest, createUploadHandler, listUploads } from '../../support/rolls';
import { openStoredSession } from '../../support/session';
import { buildSlot } from '../../support/timetable';

async function uploadRoll() {
  const statuses = { Coumba: 'present', Awa: 'absent', Binta: 'late' };
  await enqueueRoll({ slot: buildSlot(), date: TODAY, statuses }, 0);
  await runSync();
}

function mockDigestMismatch() {
  mockApi.onPut('/rolls').replyOnce(409, buildErrorBody('pupil_digest_mismatch'));
}

beforeEach(() => openStoredSession());

it('sends a digest of the sorted pupil ids in place of the present pupils', async () => {
  mockApi.onPut('/rolls').reply(createUploadHandler());

  await uploadRoll();

  expect(listUploads()).toEqual([
    {
      client_id: expect.any(String),
      slot_id: 'slot-1',
      date: TODAY,
      base_revision: 0,
      records: [
        { pupil_id: 'Awa', status: 'absent' },
        { pupil_id: 'Binta', status: 'late' },
      ],
      pupil_digest: calculateDigest('Awa,Binta,Coumba'),
    },
  ]);
});

it('sends the full list immediately, with the same client id, when the class has changed', async () => {
  mockDigestMismatch();
  mockApi.onPut('/rolls').reply(createUploadHandler());

  await uploadRoll();

  const [upload, fullUpload] = listUploads();
  expect(fullUpload).toEqual({ ...upload, pupil_digest: undefined, present_pupil_ids: ['Coumba'] });
  expect(listSubmissions()).toEqual([]);
});

it('reports a skipped pupil after the response to the full list is lost', async () => {
  mockDigestMismatch();
  mockApi.onPut('/rolls').networkErrorOnce();
  mockDigestMismatch();
  mockApi
    .onPut('/rolls')
    .replyOnce(createUploadHandler({ outcome: 'duplicate', skipped_pupil_ids: ['Coumba'] }));

  await uploadRoll();
  await runSync();

  expect(listSubmissions()).toMatchObject([{ state: 'partly_saved', skippedCount: 1 }]);
});

it('keeps every status of a roll that awaits approval', async () => {
  const outcome = 'pending_approval';
  mockApi
    .onPut('/rolls')
    .reply(createUploadHandler({ outcome, submission_outcome: outcome, approval_reason: 'late' }));

  await uploadRoll();

  expect(listSubmissions()).toMatchObject([
    { state: outcome, statuses: { Awa: 'absent', Binta: 'late', Coumba: 'present' } },
  ]);
});

it('sends the full list when the digest cannot be calculated', async () => {
  digestStringAsync.mockRejectedValueOnce(new Error('SHA-256 is unavailable'));
  mockApi.onPut('/rolls').reply(createUploadHandler());

  await uploadRoll();

  expect(listUploads()).toMatchObject([{ present_pupil_ids: ['Coumba'] }]);
  expect(listSubmissions()).toEqual([]);
});
