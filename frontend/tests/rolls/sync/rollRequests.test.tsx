import { act, screen } from '@testing-library/react-native';

import { getScheduleSyncOptions } from '@/hooks/rolls/sync/scheduleQuery';
import { queryClient } from '@/services/api/queryClient';
import { isQueryAffected } from '@/services/live/changeEvents';
import { clearSession } from '@/services/session';
import { cacheSavedRoll, getRecentRollOptions } from '@/services/sync/offlineQueries';

import { TODAY } from '../../support/accounts';
import { advanceTime, getButton, pressButtons, setOnline } from '../../support/interactions';
import { delayHandler, listRequestedPaths, mockApi } from '../../support/mockApi';
import {
  buildEnrollment,
  buildRollSummary,
  createUploadHandler,
  LAST_WEEK,
  mockRollData,
} from '../../support/rolls';
import { openRoll, renderRollScreens } from '../../support/rollScreens';
import { buildCalendarPeriod, buildSlot } from '../../support/timetable';

async function renderSyncedHome(data = {}) {
  mockRollData(data);
  const { user } = await renderRollScreens();
  mockApi.resetHistory();
  return { user };
}

function mockSlowSchedule() {
  const schedule = { terms: [], closures: [], slots: [buildSlot()], substitutions: [] };
  mockApi
    .onGet(/^\/me\/schedule/)
    .reply(delayHandler(() => [200, { version: '1', schedule }], 2000));
}

async function receiveEvent(topic) {
  const event = { school_id: 'school-1', topic };
  act(() => {
    void queryClient.invalidateQueries({
      predicate: ({ queryKey }) => isQueryAffected(queryKey, event),
    });
  });
  await advanceTime();
}

it('reads once for a new roll that takes five minutes', async () => {
  const { user } = await renderSyncedHome();
  // The response arrives after the roll's screen has closed.
  mockApi.onPut('/rolls').reply(delayHandler(createUploadHandler(), 500));

  await openRoll();
  await advanceTime(5 * 60_000);
  await pressButtons(user, /Awa/, 'Submit roll');
  await advanceTime(60_000);

  expect(listRequestedPaths()).toEqual(['/classes/class-1/rolls']);
});

it.each([
  ['a correction', [buildRollSummary()], {}],
  ['a duplicate', [], { outcome: 'duplicate' }],
  ['a partly saved roll', [], { skipped_pupil_ids: ['Awa'] }],
  ['a change to an unseen roll', [], { revision: 2 }],
])('refetches the recent rolls after %s', async (_description, rolls, result) => {
  const { user } = await renderSyncedHome({ rolls });
  mockApi.onPut('/rolls').reply(createUploadHandler(result));

  await openRoll();
  await pressButtons(user, /Awa/, 'Submit roll');

  expect(listRequestedPaths()).toContain('/rolls/recent');
});

it('keeps the recent rolls stale when a roll is saved before their refetch', async () => {
  const options = getRecentRollOptions('school-1');
  mockRollData();
  await queryClient.fetchQuery(options);
  await queryClient.invalidateQueries();

  await cacheSavedRoll('school-1', buildRollSummary());

  expect(queryClient.getQueryState(options.queryKey).isInvalidated).toBe(true);
});

it('stores the changed roster that comes with the class’s rolls', async () => {
  const { user } = await renderSyncedHome();
  mockRollData({ enrollments: [buildEnrollment('Dieynaba')] });
  await openRoll();
  await setOnline(false);
  await pressButtons(user, 'Submit roll');

  await openRoll({ date: LAST_WEEK });

  expect(getButton(/Dieynaba/)).toBeOnTheScreen();
  expect(listRequestedPaths()).toEqual(['/classes/class-1/rolls']);
});

it('shows an excuse that is accepted while the roll is open', async () => {
  await renderSyncedHome();
  await openRoll();
  mockRollData({
    excuses: [{ pupil_id: 'Awa', slot_id: null, start_date: TODAY, end_date: TODAY }],
  });

  await receiveEvent('excuses');

  expect(getButton('BA Awa, Already excused')).toBeOnTheScreen();
});

it.each([
  ['calendar', { closures: [buildCalendarPeriod('Strike', TODAY, TODAY)] }, /closed: Strike/],
  ['timetable', { slots: [buildSlot({ subject: 'Physics' })] }, /Physics/],
])('updates Home in one request after a %s event', async (topic, data, expectedText) => {
  await renderSyncedHome();
  mockRollData(data);

  await receiveEvent(topic);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(listRequestedPaths().filter((path) => path !== '/rolls/recent')).toEqual(['/me/schedule']);
});

it('does not repeat a slow schedule request when a roll is opened', async () => {
  mockRollData();
  mockSlowSchedule();
  await renderRollScreens();

  await openRoll();
  await advanceTime(2000);

  expect(listRequestedPaths().filter((path) => path === '/me/schedule')).toHaveLength(1);
});

it('caches nothing from a schedule that arrives after a sign-out', async () => {
  mockSlowSchedule();
  void queryClient.prefetchQuery(getScheduleSyncOptions('school-1', 'member-teacher'));
  await advanceTime();

  await clearSession();
  await advanceTime(2000);

  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});
