import { screen } from '@testing-library/react-native';

import { SchoolAlertsScreen } from '@/app/screens/alerts/SchoolAlertsScreen';
import { AlertsScreen } from '@/app/tabs/AlertsScreen';

import { buildAccount } from '../support/accounts';
import { buildAlert, buildAlertPupil, buildCurrentAttendance } from '../support/alerts';
import { filterShownButtons, pressButton, selectRadio } from '../support/interactions';
import { buildCountedPage, buildPage, listRequestBodies, mockApi } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';

const boyAlert = buildAlert({
  id: 'alert-2',
  pupil_id: 'pupil-2',
  pupil: buildAlertPupil({ first_name: 'Omar', gender: 'M' }),
});

function mockAlerts(alerts) {
  mockApi.onGet(/^\/classes/).reply(200, buildPage([]));
  mockApi.onGet(/^\/alerts/).reply(200, buildCountedPage(alerts));
  mockApi.onPatch('/alerts').reply(204);
}

it.each([
  [{}, '40 unexcused absences in 14 days'],
  [{ count_unit: 'day', unexcused_count: 8 }, '8 unexcused days of absence in 14 days'],
  [
    { count_unit: 'day', unexcused_count: 0, unexcused_lesson_count: 1 },
    '1 unexcused absence in 14 days',
  ],
  [{ unexcused_count: 0, unexcused_lesson_count: 0 }, 'No unexcused absence in 14 days'],
  [{ excused_lesson_count: 6 }, '6 excused absences in 14 days'],
])('describes today’s attendance of %j', async (attendance, expectedText) => {
  mockAlerts([buildAlert({ current_attendance: buildCurrentAttendance(attendance) })]);
  renderScreen(AlertsScreen);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each([
  [{ kind: 'low_rate' }, 'Term attendance is 71.2%'],
  [{ kind: 'low_rate', state: 'resolved' }, 'Term attendance fell to 82.4%'],
  [{ state: 'acknowledged', notes: [{}, {}] }, 'Acknowledged · 2 notes'],
  [{ state: 'resolved', resolution_reason: 'corrected' }, 'Corrected or excused'],
])('describes an alert with %j', async (overrides, expectedText) => {
  mockAlerts([buildAlert(overrides)]);
  renderScreen(AlertsScreen);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('acknowledges a pupil’s two alerts from one card', async () => {
  mockAlerts([buildAlert(), buildAlert({ id: 'alert-3', kind: 'low_rate' })]);
  const { user } = renderScreen(AlertsScreen);

  await pressButton(user, 'Acknowledge');

  await screen.findByText('2 alerts acknowledged');
  expect(screen.getAllByText('Fatou Diallo')).toHaveLength(1);
  expect(listRequestBodies('patch')).toEqual([
    { school_id: 'school-1', alert_ids: ['alert-1', 'alert-3'], state: 'acknowledged' },
  ]);
});

it('selects the alerts of every page, and updates them in batches', async () => {
  const alerts = Array.from({ length: 250 }, (_, index) =>
    buildAlert({ id: `alert-${index}`, pupil_id: `pupil-${index}` }),
  );
  mockApi.onGet(/^\/alerts.*cursor=page-2/).reply(() => new Promise(() => {}));
  mockApi
    .onGet(/^\/alerts.*limit=30/)
    .reply(200, { items: alerts.slice(0, 2), next_cursor: 'page-2', total_count: 250 });
  mockAlerts(alerts);
  const { user } = renderScreen(AlertsScreen);
  await pressButton(user, 'Select alerts');

  await pressButton(user, 'Select all');
  await screen.findByText('250 alerts selected');
  await pressButton(user, 'Acknowledge');

  await screen.findByText('250 alerts acknowledged');
  expect(listRequestBodies('patch').map(({ alert_ids }) => alert_ids.length)).toEqual([200, 50]);
});

it('resolves nothing when the admin cancels the confirmation', async () => {
  mockAlerts([buildAlert()]);
  const { user } = renderScreen(AlertsScreen);

  await pressButton(user, 'Resolve');
  await pressButton(user, 'Cancel');

  expect(listRequestBodies('patch')).toEqual([]);
});

it('starts a selection on a long press', async () => {
  mockAlerts([buildAlert(), boyAlert]);
  const { user } = renderScreen(AlertsScreen);

  await user.longPress(await screen.findByRole('button', { name: /Omar/ }), { duration: 600 });

  expect(screen.getByRole('checkbox', { name: /Omar/ })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: /Fatou/ })).not.toBeChecked();
});

it('does not act on a selected alert that a filter has hidden', async () => {
  mockApi.onGet(/^\/alerts.*gender=M/).reply(200, buildCountedPage([boyAlert]));
  mockAlerts([buildAlert(), boyAlert]);
  const { user } = renderScreen(AlertsScreen);
  await pressButton(user, 'Select alerts');
  await pressButton(user, 'Select all');

  await pressButton(user, 'Gender');
  await selectRadio(user, /Boys/);
  await screen.findByText('1 alert selected');
  await pressButton(user, 'Acknowledge');

  await screen.findByText('Alert acknowledged');
  expect(listRequestBodies('patch')[0].alert_ids).toEqual(['alert-2']);
});

it('offers to clear a filter that matches nothing', async () => {
  mockApi.onGet(/^\/alerts.*due_only=true/).reply(200, buildCountedPage([]));
  mockAlerts([buildAlert()]);
  const { user } = renderScreen(AlertsScreen);

  await user.press(screen.getByRole('checkbox', { name: 'Follow-up due' }));
  await pressButton(user, 'Clear filters');

  expect(await screen.findByText('Fatou Diallo')).toBeOnTheScreen();
});

it('gives an official no action and no follow-up filter', async () => {
  mockAlerts([buildAlert({ notes: null })]);
  renderScreen(SchoolAlertsScreen, {
    params: { schoolId: 'school-1' },
    account: buildAccount('official'),
  });

  await screen.findByText('Fatou Diallo');

  expect(
    filterShownButtons(
      'alerts.actions.acknowledge',
      'alerts.actions.addNote',
      'alerts.actions.resolve',
    ),
  ).toEqual([]);
  expect(screen.queryByRole('checkbox')).toBeNull();
});
