import { offlineStore } from '@/services/offline/offlineStore';
import { expireDownloads, syncOfflineData } from '@/services/offline/sync';
import { clearSession } from '@/services/session';

import { buildAccount, NOW, TODAY } from '../../support/accounts';
import { advanceTime } from '../../support/interactions';
import { buildPage, delayHandler, listRequestedPaths, mockApi } from '../../support/mockApi';
import { queueRolls, runSync } from '../../support/rollQueue';
import {
  buildEnrollment,
  buildRollSummary,
  createUploadHandler,
  LAST_WEEK,
  mockRollData,
} from '../../support/rolls';
import { openStoredSession, readStorageText } from '../../support/session';
import { buildSlot } from '../../support/timetable';

/** Returns the requested paths. */
async function recordSync() {
  mockApi.resetHistory();
  await runSync();
  return listRequestedPaths();
}

async function storeExpiredData(role = 'teacher', data = {}) {
  mockRollData(data);
  await syncOfflineData(await openStoredSession(buildAccount(role)));
  expireDownloads();
}

function getStoredData(kind, id) {
  return offlineStore.getState()[kind][id]?.data;
}

it('requests nothing while the data is current', async () => {
  mockRollData();
  await syncOfflineData(await openStoredSession());

  expect(await recordSync()).toEqual([]);
});

it('requests nothing for a parent', async () => {
  await openStoredSession(buildAccount('parent'));

  expect(await recordSync()).toEqual([]);
});

it('checks a teacher’s unchanged data in three requests', async () => {
  await storeExpiredData();

  expect((await recordSync()).sort()).toEqual([
    '/me/schedule',
    '/rolls/recent',
    '/roster-versions',
  ]);
});

it('sends the version of the stored schedule', async () => {
  await storeExpiredData();

  await recordSync();

  expect(mockApi.history.get.find(({ url }) => url.startsWith('/me/schedule')).url).toMatch(
    /&version=\w+$/,
  );
});

it('downloads a roster whose version has changed', async () => {
  await storeExpiredData();
  const enrollments = [buildEnrollment('Dieynaba')];
  mockRollData({ enrollments });

  await runSync();

  expect(getStoredData('rosters', 'class-1').enrollments).toEqual(enrollments);
});

it('deletes the roster of a class that the teacher no longer teaches', async () => {
  await storeExpiredData();
  mockApi.onGet(/^\/roster-versions/).reply(200, buildPage([]));

  await runSync();

  expect(await readStorageText()).not.toContain('Binta');
});

it('merges an incremental response into the saved rolls', async () => {
  const earlierRoll = buildRollSummary({ date: LAST_WEEK });
  const changedRoll = buildRollSummary({ revision: 2 });
  await storeExpiredData('teacher', { rolls: [earlierRoll, buildRollSummary()] });
  mockRollData({ rolls: [changedRoll] });

  await runSync();

  expect(getStoredData('savedRolls', 'school-1').items).toEqual([earlierRoll, changedRoll]);
});

it('keeps a roll that is uploaded during a complete download of the saved rolls', async () => {
  await storeExpiredData('teacher', { rolls: [buildRollSummary({ date: LAST_WEEK })] });
  const emptyPage = { ...buildPage([]), synced_at: NOW, is_incremental: false };
  mockApi.onGet(/^\/rolls\/recent/).reply(delayHandler(() => [200, emptyPage], 2000));
  mockApi.onPut('/rolls').reply(createUploadHandler());
  void runSync();
  await advanceTime();

  await queueRolls('slot-1');
  void runSync();
  await advanceTime(2000);

  expect(getStoredData('savedRolls', 'school-1').items).toMatchObject([{ date: TODAY }]);
});

it('stores nothing from a response that arrives after a sign-out', async () => {
  mockRollData();
  const roster = { class_id: 'class-1', enrollments: [buildEnrollment('Binta')], excuses: [] };
  mockApi.onGet('/classes/class-1/roster').reply(delayHandler(() => [200, roster], 2000));
  void syncOfflineData(await openStoredSession());
  await advanceTime();

  await clearSession();
  await advanceTime(2000);

  expect(await readStorageText()).not.toContain('Binta');
});

it('does not download the class timetables again after an admin’s save', async () => {
  await storeExpiredData('admin');

  expect(await recordSync()).not.toContain('/slots');
});

it('stores each class’s part of the school’s timetable for an admin', async () => {
  const slots = [buildSlot(), buildSlot({ id: 'slot-2', class_id: 'class-2' })];

  await storeExpiredData('admin', { slots });

  expect(getStoredData('timetables', 'class-1')).toEqual([slots[0]]);
});
