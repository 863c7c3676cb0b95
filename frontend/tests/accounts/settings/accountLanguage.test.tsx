import { screen } from '@testing-library/react-native';

import { useSessionStore } from '@/stores/sessionStore';

import { buildAccount } from '../../support/accounts';
import { advanceTime, pressButton, selectRadio } from '../../support/interactions';
import { listRequestBodies, mockApi } from '../../support/mockApi';
import { renderApp } from '../../support/renderApp';

beforeEach(() => {
  const account = { ...buildAccount('parent'), language: 'fr' };
  useSessionStore.setState({ account });
  mockApi.onGet('/me').reply(200, account);
  mockApi.onPatch('/me').reply(200, account);
});

it('does not change a French account that is opened on an English phone', async () => {
  await renderApp();

  expect(listRequestBodies('patch')).toEqual([]);
});

it('shows in Settings that messages use another language than the phone', async () => {
  const { user } = await renderApp();

  await user.press(screen.getByLabelText('Settings'));

  expect(await screen.findByText('English · SMS and notifications in French')).toBeOnTheScreen();
});

it.each([
  ['English', 'en'],
  ['Français', 'fr'],
])('sends the language %s that is selected in Settings', async (name, language) => {
  const { user } = await renderApp();
  await user.press(screen.getByLabelText('Settings'));
  await pressButton(user, /^Language/);

  await selectRadio(user, name);
  await advanceTime();

  expect(listRequestBodies('patch')).toEqual([{ language }]);
});
