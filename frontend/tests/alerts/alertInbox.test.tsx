import { screen } from '@testing-library/react-native';

import { SchoolAlertsScreen } from '@/app/screens/alerts/SchoolAlertsScreen';
import { AlertsScreen } from '@/app/tabs/AlertsScreen';

import { buildAccount } from '../support/accounts';
import { buildAlert, buildAlertPupil } from '../support/alerts';
import { filterShownButtons, pressButton, selectRadio } from '../support/interactions';
import { buildCountedPage, buildPage, listRequestBodies, mockApi } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';

const boyAlert = buildAlert({
  id: 'alert-2',
  pupil: buildAlertPupil({ first_name: 'Omar', gender: 'M' }),
});

function mockAlerts(alerts) {
  mockApi.onGet(/^\/classes/).reply(200, buildPage([]));
  mockApi.onGet(/^\/alerts/).reply(200, buildCountedPage(alerts));
  mockApi.onPatch('/alerts').reply(204);
}

it.each([
  [{}, '3 unexcused absences in 14 days'],
  [{ count_unit: 'day' }, '3 unexcused days of absence in 14 days'],
  [{ kind: 'low_rate' }, 'Term attendance fell to 82.4%'],
  [{ state: 'acknowledged', notes: [{}, {}] }, 'Acknowledged · 2 notes'],
  [{ state: 'resolved', resolution_reason: 'corrected' }, 'Corrected or excused'],
])('describes an alert with %j', async (overrides, expectedText) => {
  mockAlerts([buildAlert(overrides)]);
  renderScreen(AlertsScreen);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('acknowledges an alert from its card', async () => {
  mockAlerts([buildAlert()]);
  const { user } = renderScreen(AlertsScreen);

  await pressButton(user, 'Acknowledge');

  await screen.findByText('Alert acknowledged');
  expect(listRequestBodies('patch')).toEqual([
    { school_id: 'school-1', alert_ids: ['alert-1'], state: 'acknowledged' },
  ]);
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
  await pressButton(user, 'Select all shown');

  await pressButton(user, 'Gender');
  await selectRadio(user, /Boys/);
  await screen.findByText('1 selected');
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
