import { prefetchOfflineData } from '@/hooks/rolls/sync/prefetchOfflineData';
import { getSlotListOptions } from '@/hooks/timetable/useSlots';
import { queryClient } from '@/services/api/queryClient';
import { getCachedRoster, getRecentRollOptions } from '@/services/sync/offlineQueries';

import { buildAccount } from '../../support/accounts';
import { buildPage, listRequestedPaths, mockApi } from '../../support/mockApi';
import { buildEnrollment, buildRollSummary, LAST_WEEK, mockRollData } from '../../support/rolls';
import { buildSlot } from '../../support/timetable';

/** Returns the requested paths. */
async function runPrefetch(role = 'teacher') {
  mockApi.resetHistory();
  await prefetchOfflineData(buildAccount(role).memberships[0], 60_000);
  return listRequestedPaths();
}

async function cacheStaleData(role = 'teacher', data = {}) {
  mockRollData(data);
  await runPrefetch(role);
  await queryClient.invalidateQueries();
}

it('requests nothing while the data is fresh', async () => {
  mockRollData();
  await runPrefetch();

  expect(await runPrefetch()).toEqual([]);
});

it('requests nothing for a parent', async () => {
  expect(await runPrefetch('parent')).toEqual([]);
});

it('does not download an unchanged roster again', async () => {
  await cacheStaleData();

  expect((await runPrefetch()).filter((path) => path.includes('roster'))).toEqual([
    '/roster-versions',
  ]);
});

it('checks a teacher’s stale data in three requests', async () => {
  await cacheStaleData();

  expect((await runPrefetch()).sort()).toEqual([
    '/me/schedule',
    '/rolls/recent',
    '/roster-versions',
  ]);
});

it('sends the version of the stored schedule', async () => {
  await cacheStaleData();

  await runPrefetch();

  expect(mockApi.history.get.find(({ url }) => url.startsWith('/me/schedule')).url).toMatch(
    /&version=\w+$/,
  );
});

it('restores a list that was refetched during a change that is now undone', async () => {
  const { queryKey } = getSlotListOptions('school-1', { teacher_member_id: 'member-teacher' });
  await cacheStaleData();
  queryClient.setQueryData(queryKey, [buildSlot({ room: 'B12' })]);

  await runPrefetch();

  expect(queryClient.getQueryData(queryKey)).toEqual([buildSlot()]);
});

it('downloads a roster whose version has changed', async () => {
  await cacheStaleData();
  const enrollments = [buildEnrollment('Dieynaba')];
  mockRollData({ enrollments });

  await runPrefetch();

  expect(getCachedRoster('class-1').enrollments).toEqual(enrollments);
});

it('deletes the roster of a class that the teacher no longer teaches', async () => {
  await cacheStaleData();
  mockApi.onGet(/^\/roster-versions/).reply(200, buildPage([]));

  await runPrefetch();

  expect(getCachedRoster('class-1')).toBeUndefined();
});

it('merges an incremental response into the cached rolls', async () => {
  const earlierRoll = buildRollSummary({ date: LAST_WEEK });
  const changedRoll = buildRollSummary({ revision: 2 });
  await cacheStaleData('teacher', { rolls: [earlierRoll, buildRollSummary()] });
  mockRollData({ rolls: [changedRoll] });

  await runPrefetch();

  const { items } = queryClient.getQueryData(getRecentRollOptions('school-1').queryKey);
  expect(items).toEqual([earlierRoll, changedRoll]);
});

it('does not download the class timetables again after an admin’s save', async () => {
  await cacheStaleData('admin');

  expect(await runPrefetch('admin')).not.toContain('/slots');
});

it('stores each class’s part of the school’s timetable for an admin', async () => {
  const slots = [buildSlot(), buildSlot({ id: 'slot-2', class_id: 'class-2' })];

  await cacheStaleData('admin', { slots });

  const { queryKey } = getSlotListOptions('school-1', { class_id: 'class-1' });
  expect(queryClient.getQueryCache().find({ queryKey })).toMatchObject({
    state: { data: [slots[0]] },
    meta: { isRequiredOffline: true },
  });
});
