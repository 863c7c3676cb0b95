import { screen, waitFor, within } from '@testing-library/react-native';

import { SettingsScreen } from '@/app/tabs/SettingsScreen';
import { useSessionStore } from '@/stores/sessionStore';

import { buildAccount } from '../../support/accounts';
import { pressButton } from '../../support/interactions';
import { queueMessage } from '../../support/messages';
import { mockApi } from '../../support/mockApi';
import { renderScreen } from '../../support/renderScreen';
import { queueRolls } from '../../support/rollQueue';
import { openStoredSession } from '../../support/session';

const ROLE_SPECIFIC_ROWS = ['Members', 'Alert thresholds', 'Rolls on this phone', 'SMS alerts'];

async function confirmSignOut() {
  const { user } = renderScreen(SettingsScreen);
  await pressButton(user, 'Sign out');
  await user.press(
    within(screen.getByLabelText('Sign out?')).getByRole('button', { name: 'Sign out' }),
  );
}

it.each([
  ['admin', ['Members', 'Alert thresholds', 'Rolls on this phone']],
  ['teacher', ['Rolls on this phone']],
  ['official', []],
  ['parent', ['SMS alerts']],
])('shows the %s only their own rows', async (role, expectedRows) => {
  renderScreen(SettingsScreen, { account: buildAccount(role) });

  await screen.findByText('Request data deletion');
  expect(ROLE_SPECIFIC_ROWS.filter((title) => screen.queryByText(title))).toEqual(expectedRows);
});

it('ends the server session on sign-out', async () => {
  mockApi.onDelete('/auth/session').reply(204);

  await confirmSignOut();

  await waitFor(() =>
    expect(mockApi.history.delete).toMatchObject([
      { headers: { Authorization: 'Bearer test-token' } },
    ]),
  );
});

it('signs out while the server does not answer', async () => {
  mockApi.onDelete('/auth/session').reply(() => new Promise(() => {}));

  await confirmSignOut();

  expect(useSessionStore.getState()).toMatchObject({ token: null, account: null });
});

it('warns about queued rolls before signing out', async () => {
  await openStoredSession();
  await queueRolls('first', 'second');
  const { user } = renderScreen(SettingsScreen, { account: buildAccount('teacher') });

  await pressButton(user, 'Sign out');

  expect(screen.getByRole('heading', { name: '2 rolls are not sent yet' })).toBeOnTheScreen();
});

it('warns about an unsent message before signing out', async () => {
  const account = buildAccount('parent');
  await openStoredSession(account);
  await queueMessage('Bonjour');
  const { user } = renderScreen(SettingsScreen, { account });

  await pressButton(user, 'Sign out');

  expect(screen.getByRole('heading', { name: '1 message is not sent yet' })).toBeOnTheScreen();
});
