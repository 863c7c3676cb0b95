import { screen } from '@testing-library/react-native';

import { DashboardHomeScreen } from '@/app/tabs/DashboardHomeScreen';
import { offlineStore } from '@/services/offline/offlineStore';

import { buildAccount } from '../../support/accounts';
import { buildClass } from '../../support/classes';
import { advanceTime, filterShownButtons } from '../../support/interactions';
import { buildPage, mockApi } from '../../support/mockApi';
import { renderScreen } from '../../support/renderScreen';
import { buildDashboard } from '../../support/reports';
import { buildSlot } from '../../support/timetable';

const TERM = { id: 'term-1', name: 'Term 1', start_date: '2027-02-22', end_date: '2027-05-22' };

async function renderHome(last_roll_date = '2026-06-30', account = buildAccount('admin')) {
  mockApi.onGet(/^\/dashboard/).reply(200, buildDashboard({ last_roll_date }));
  mockApi.onGet(/^\/terms/).reply(200, buildPage([TERM]));
  mockApi.onGet().reply(200, buildPage([]));
  renderScreen(DashboardHomeScreen, { account });
  await screen.findByText('93.3%');
  // A prompt's query starts after the one that it depends on.
  await advanceTime();
  await advanceTime();
}

it.each([
  ['2026-06-30', 1],
  [TERM.start_date, 0],
])('with a last roll on %s, shows %i prompt for last year’s class', async (date, expectedCount) => {
  mockApi.onGet(/^\/classes/).reply(200, buildPage([buildClass({ year: 2025 })]));

  await renderHome(date);

  expect(screen.queryAllByRole('button', { name: 'Continue with 6e A' })).toHaveLength(
    expectedCount,
  );
});

it.each([
  [0, ['dashboard.setup.timetable.action', 'dashboard.setup.timetable.import']],
  [1, []],
])('with %i slots in the new year, offers %j', async (slotCount, expected) => {
  mockApi.onGet(/^\/classes/).reply(200, buildPage([buildClass()]));
  mockApi.onGet(/^\/slots/).reply(200, buildPage(Array(slotCount).fill(buildSlot())));

  await renderHome();

  expect(
    filterShownButtons('dashboard.setup.timetable.action', 'dashboard.setup.timetable.import'),
  ).toEqual(expected);
});

it.each([
  [200, ['dashboard.setup.supervisors.action']],
  [502, []],
])('with registers and status %i for the classes, offers %j', async (status, expected) => {
  const account = buildAccount('admin');
  account.memberships[0].school = { ...account.memberships[0].school, roll_mode: 'daily' };
  // A stored class names no supervisors.
  offlineStore.setState({ classLists: { 'school-1': { updatedAt: 1, data: [buildClass()] } } });
  mockApi.onGet(/^\/classes/).reply(status, buildPage([buildClass()]));

  await renderHome(undefined, account);
  await advanceTime(10_000);

  expect(filterShownButtons('dashboard.setup.supervisors.action')).toEqual(expected);
});

it.each([
  [0, 12, ['dashboard.setup.sms.action']],
  [1, 12, []],
  [0, 0, []],
])(
  'with %i parents and %i unlinked phones, offers %j',
  async (parent_count, pupil_count, expected) => {
    mockApi.onGet(/^\/members\/counts/).reply(200, { parent_count });
    mockApi.onGet(/sms-parents/).reply(200, { pupil_count });

    await renderHome();

    expect(filterShownButtons('dashboard.setup.sms.action')).toEqual(expected);
  },
);
