import { screen } from '@testing-library/react-native';

import { ParentAlertsScreen } from '@/app/tabs/ParentAlertsScreen';

import { buildAccount } from '../support/accounts';
import { buildAlert } from '../support/alerts';
import { buildCountedPage, mockApi } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';

function renderAlerts(alerts) {
  mockApi.onGet(/^\/alerts/).reply(200, buildCountedPage(alerts));
  renderScreen(ParentAlertsScreen, { account: buildAccount('parent') });
}

it('shows a child’s two alerts on one card, with today’s figures', async () => {
  renderAlerts([buildAlert(), buildAlert({ id: 'alert-2', kind: 'low_rate' })]);

  expect(await screen.findAllByText('Fatou Diallo')).toHaveLength(1);
  expect(screen.getByText(/missed 40 lessons without an excuse/)).toBeOnTheScreen();
  expect(screen.getByText(/has attended 71.2%/)).toBeOnTheScreen();
});

it('no longer reports absences as unexcused once they are excused', async () => {
  renderAlerts([buildAlert({ state: 'resolved', resolution_reason: 'corrected' })]);

  await screen.findByText('Absences excused or corrected');

  expect(screen.queryByText(/without an excuse/)).toBeNull();
});
