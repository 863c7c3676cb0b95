import { screen } from '@testing-library/react-native';

import { TODAY } from '../../support/accounts';
import {
  advanceTime,
  getButton,
  pressButtons,
  receiveEvent,
  setOnline,
} from '../../support/interactions';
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

it('sends one GET for a new roll that takes five minutes', async () => {
  const { user } = await renderSyncedHome();
  // The response arrives after the roll's screen has closed.
  mockApi.onPut('/rolls').reply(delayHandler(createUploadHandler(), 500));

  await openRoll();
  await advanceTime(5 * 60_000);
  await pressButtons(user, /Awa/, 'Submit roll');
  await advanceTime(60_000);

  expect(listRequestedPaths()).toEqual(['/classes/class-1/rolls']);
});

it('shows the roll that the server saved without another request', async () => {
  const { user } = await renderSyncedHome();
  const roll = buildRollSummary({
    revision: 2,
    absent_pupil_ids: ['Awa'],
    late_pupil_ids: ['Binta'],
  });
  mockApi.onPut('/rolls').reply(createUploadHandler({ roll }));
  mockApi.onGet(/^\/classes\/class-1\/rolls/).networkError();

  await pressButtons(user, 'Take roll', /Awa/, 'Submit roll');

  expect(getButton(/^10:00/)).toHaveTextContent(/1 absent · 1 late.*Done/);
  expect(listRequestedPaths()).not.toContain('/rolls/recent');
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
  expect(
    listRequestedPaths().filter((path) => !['/rolls/recent', '/roster-versions'].includes(path)),
  ).toEqual(['/me/schedule']);
});

it('does not repeat a slow schedule request when a roll is opened', async () => {
  mockRollData();
  mockSlowSchedule();
  await renderRollScreens();

  await openRoll();
  await advanceTime(2000);

  expect(listRequestedPaths().filter((path) => path === '/me/schedule')).toHaveLength(1);
});
