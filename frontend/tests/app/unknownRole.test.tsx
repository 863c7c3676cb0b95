import { screen } from '@testing-library/react-native';

import { useSessionStore } from '@/stores/sessionStore';

import { buildAccount } from '../support/accounts';
import { getButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

beforeEach(() => useSessionStore.setState({ account: buildAccount('school_nurse') }));

it('asks a member whose role is unknown to update the app', async () => {
  await renderApp();

  expect(screen.getByText('Update Nipo')).toBeOnTheScreen();
});

it('shows an unknown role in Settings and offers Sign out', async () => {
  const { user } = await renderApp();

  await user.press(screen.getByLabelText('Settings'));

  expect(screen.getByText('school nurse')).toBeOnTheScreen();
  expect(getButton('Sign out')).toBeEnabled();
});
