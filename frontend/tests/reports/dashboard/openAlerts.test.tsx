import { act, screen } from '@testing-library/react-native';

import { navigationRef } from '@/app/navigation/stack';

import { buildAccount } from '../../support/accounts';
import { pressButton } from '../../support/interactions';
import { buildCountedPage, mockApi } from '../../support/mockApi';
import { renderApp } from '../../support/renderApp';
import { buildDashboard } from '../../support/reports';
import { openStoredSession } from '../../support/session';

function openTab(tabName) {
  return act(async () => navigationRef.navigate('Tabs', { screen: tabName }));
}

it('lists the open alerts from Home, whatever the Alerts tab shows', async () => {
  const account = buildAccount('admin');
  mockApi.onGet('/me').reply(200, account);
  mockApi.onGet(/^\/dashboard/).reply(200, buildDashboard());
  mockApi.onGet().reply(200, buildCountedPage([]));
  await openStoredSession(account);
  const { user } = await renderApp();
  await openTab('Alerts');
  await user.press(await screen.findByRole('tab', { name: 'Resolved' }));
  await openTab('Home');

  await pressButton(user, /Open alerts/);

  expect(await screen.findByRole('tab', { name: 'Open' })).toBeSelected();
});
