import { screen } from '@testing-library/react-native';

import { DashboardHomeScreen } from '@/app/tabs/DashboardHomeScreen';
import { usePreferencesStore } from '@/stores/preferencesStore';

import { addMembership, buildAccount, buildSchool } from '../../support/accounts';
import { getTranslation, pressButton, selectRadio } from '../../support/interactions';
import { buildPage, mockApi } from '../../support/mockApi';
import { renderScreen } from '../../support/renderScreen';
import { buildDashboard } from '../../support/reports';

const NO_SETUP = { first_class_id: null, has_pupils: false, has_teachers: false, has_slots: false };

function renderHome(overrides = {}, account = buildAccount('admin')) {
  mockApi.onGet(/^\/dashboard/).reply(200, buildDashboard(overrides));
  mockApi.onGet().reply(200, buildPage([]));
  return renderScreen(DashboardHomeScreen, { account });
}

it('shows rolls taken of rolls expected', async () => {
  renderHome();

  expect(await screen.findByRole('button', { name: '1 of 3 rolls' })).toBeVisible();
});

it('shows the last sync time', async () => {
  renderHome();

  expect(await screen.findByText(/^Thu 25 Feb · Last sync \d\d:\d\d$/)).toBeVisible();
});

it('shows a dash and a sentence before the day’s first roll', async () => {
  renderHome({ attendance_rate: null, absent_pupil_count: 0 });

  expect(await screen.findByLabelText(/^Attendance today: —. No roll taken yet/)).toBeVisible();
});

it('shows a no-lessons notice on a Sunday and offers the last school day', async () => {
  renderHome({ date: '2027-02-21', last_roll_date: '2027-02-19', attendance_rate: null });

  expect(await screen.findByText('No lessons')).toBeVisible();
  expect(screen.getByRole('button', { name: 'See the last school day' })).toBeVisible();
});

it('shows 0% when every pupil is absent', async () => {
  renderHome({ attendance_rate: 0 });

  expect(await screen.findByText('0.0%')).toBeVisible();
});

it('formats the rate in French', async () => {
  usePreferencesStore.setState({ language: 'fr' });
  renderHome({ attendance_rate: 20 });

  expect(await screen.findByText('20,0 %')).toBeVisible();
});

it('shows the date of figures that are not today’s', async () => {
  renderHome({ date: '2027-02-24' });

  expect(await screen.findByText('Attendance on 24 Feb')).toBeVisible();
});

it('hides the list of decisions when none is pending', async () => {
  renderHome();

  await screen.findByText('93.3%');

  expect(screen.queryByText(getTranslation('dashboard.decisions.title'))).toBeNull();
});

it('lists only the kinds of decision that are pending', async () => {
  renderHome({ pending_decisions: { roll_count: 2, excuse_count: 0, deletion_request_count: 0 } });

  expect(await screen.findByText('2 rolls to approve')).toBeVisible();
  for (const kind of ['excuses', 'deletions']) {
    expect(
      screen.queryByText(getTranslation(`dashboard.decisions.${kind}`, { count: 0 })),
    ).toBeNull();
  }
});

it.each([
  ['Add your first class', {}],
  ['Add your first pupils', { first_class_id: 'class-1', has_teachers: true }],
  ['Set up the roll', { first_class_id: 'class-1', has_pupils: true }],
  ['Invite your teachers', { first_class_id: 'class-1', has_pupils: true, has_slots: true }],
  [
    'Take the first roll',
    { first_class_id: 'class-1', has_pupils: true, has_teachers: true, has_slots: true },
  ],
])('offers "%s" as the next set-up step', async (name, progress) => {
  renderHome({ setup: { ...NO_SETUP, ...progress } });

  expect(await screen.findByRole('button', { name })).toBeVisible();
});

it('lets an official switch to the figures of another school', async () => {
  const school = buildSchool({ id: 'school-2', name: 'Lycée du Fleuve' });
  const account = addMembership(buildAccount('official'), 'official', school);
  mockApi.onGet(/^\/dashboard.*school-2/).reply(200, buildDashboard({ attendance_rate: 71 }));
  const { user } = renderHome({}, account);

  await pressButton(user, 'Switch school');
  await selectRadio(user, /Lycée du Fleuve/);

  expect(await screen.findByText('71.0%')).toBeVisible();
});

it('links to the missing rolls before the first roll is counted', async () => {
  renderHome({ setup: { ...NO_SETUP, missing_roll_count: 3 } });

  expect(await screen.findByRole('button', { name: /3 missing rolls/ })).toBeVisible();
  expect(screen.getByText('No roll has been counted yet')).toBeVisible();
});

it('shows a notice instead of the follow-up list for a school without pupils', async () => {
  renderHome({ has_enrolled_pupils: false }, buildAccount('official'));

  expect(await screen.findByText('No pupil is enrolled in this school.')).toBeVisible();
});
