import { screen, waitFor } from '@testing-library/react-native';

import { SignInCodeScreen } from '@/app/auth/SignInCodeScreen';
import { getDeviceServices } from '@/services/device/deviceServices';

import { buildAccount } from '../../support/accounts';
import { pressButton } from '../../support/interactions';
import { buildErrorBody, mockApi } from '../../support/mockApi';
import { renderScreen } from '../../support/renderScreen';

async function enterCode(code) {
  const { user } = renderScreen(SignInCodeScreen, {
    params: { address: { email: 'awa@example.org' }, id: 'request-1' },
    account: null,
  });
  await user.paste(screen.getByLabelText('Sign-in code'), code);
  return user;
}

it('stores the session token after a valid code', async () => {
  mockApi.onPost('/auth/session').reply(200, { token: 'new-token' });
  mockApi.onGet('/me').reply(200, buildAccount('teacher'));

  await enterCode('123 456');

  await waitFor(async () =>
    expect(await getDeviceServices().tokenStorage.readToken()).toBe('new-token'),
  );
});

it('sends no request for an incomplete code', async () => {
  await pressButton(await enterCode('123'), 'Sign in');

  expect(await screen.findByText('Enter the 6 digits.')).toBeOnTheScreen();
  expect(mockApi.history.post).toEqual([]);
});

it('shows a rejected code beside the field and in a toast', async () => {
  mockApi
    .onPost('/auth/session')
    .reply(422, buildErrorBody('code_invalid', { fields: { code: 'code_invalid' } }));

  await enterCode('123456');

  await waitFor(() =>
    expect(screen.getAllByText('This code is wrong, expired or already used.')).toHaveLength(2),
  );
});

it('keeps the typed code after a timeout', async () => {
  mockApi.onPost('/auth/session').timeout();

  await enterCode('123456');

  await screen.findByText('The server is taking too long. Try again.');
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('123456');
});

it('reports a server error once', async () => {
  mockApi.onPost('/auth/session').reply(500, buildErrorBody('server_error'));

  await enterCode('123456');
  await screen.findByText('Something went wrong. Try again.');

  expect(getDeviceServices().crashReporter.recordError).toHaveBeenCalledTimes(1);
});
