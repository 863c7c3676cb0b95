import { screen, waitFor } from '@testing-library/react-native';

import { SignInCodeScreen } from '@/app/auth/SignInCodeScreen';
import { getDeviceServices } from '@/services/device/deviceServices';

import { buildAccount } from '../../support/accounts';
import { advanceTime, pressButton } from '../../support/interactions';
import { buildErrorBody, delayHandler, listRequestBodies, mockApi } from '../../support/mockApi';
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

it('submits a code that is pasted over a rejected one', async () => {
  mockApi.onPost('/auth/session').reply(422, buildErrorBody('code_invalid'));
  const user = await enterCode('123456');
  await screen.findByText('This code is wrong, expired or already used.');

  await user.paste(screen.getByLabelText('Sign-in code'), '654321');
  await advanceTime();

  expect(listRequestBodies('post').map(({ code }) => code)).toEqual(['123456', '654321']);
});

it('submits a code that is corrected during a slow request', async () => {
  mockApi.onPost().reply(delayHandler(() => [422, buildErrorBody('code_invalid')], 5000));
  const user = await enterCode('123456');

  await user.type(screen.getByLabelText('Sign-in code'), '{Backspace}7');
  await advanceTime(5000);
  await advanceTime(5000);

  expect(listRequestBodies('post').map(({ code }) => code)).toEqual(['123456', '123457']);
});

it('sends one request when Sign in is pressed after the sixth digit', async () => {
  mockApi.onPost('/auth/session').reply(() => new Promise(() => {}));

  await pressButton(await enterCode('123456'), 'Sign in');
  await advanceTime();

  expect(mockApi.history.post).toHaveLength(1);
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
