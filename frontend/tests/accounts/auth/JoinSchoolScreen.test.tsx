import { screen } from '@testing-library/react-native';

import { JoinSchoolScreen } from '@/app/onboarding/JoinSchoolScreen';
import { useSessionStore } from '@/stores/sessionStore';
import { updateSignIn } from '@/stores/signInStore';

import { buildAccount } from '../../support/accounts';
import { pressButton } from '../../support/interactions';
import { buildMember } from '../../support/members';
import { buildErrorBody, listRequestBodies, mockApi } from '../../support/mockApi';
import { renderApp } from '../../support/renderApp';
import { renderScreen } from '../../support/renderScreen';

async function submitLinkedCode(code) {
  const account = { ...buildAccount('teacher'), memberships: [] };
  const { user } = renderScreen(JoinSchoolScreen, { account, params: { code } });
  await pressButton(user, 'Join');
  return user;
}

it('sends no request for an incomplete code', async () => {
  await submitLinkedCode('K7M');

  expect(await screen.findByText('Enter the 6 characters.')).toBeOnTheScreen();
  expect(mockApi.history.post).toEqual([]);
});

it('joins without a name when the invite names its member', async () => {
  mockApi.onPost('/invites/redeem').reply(200, buildMember());
  mockApi.onGet('/me').reply(200, buildAccount('teacher'));

  await submitLinkedCode('K7M4XR');

  await screen.findByText('Welcome to Collège Baobab.');
  expect(listRequestBodies('post')).toEqual([{ code: 'K7M4XR', phone: '' }]);
});

it('asks for a name when the invite names nobody', async () => {
  const fields = { display_name: 'validation_failed' };
  mockApi.onPost('/invites/redeem').replyOnce(422, buildErrorBody('validation_failed', { fields }));
  mockApi.onPost('/invites/redeem').reply(200, buildMember());
  mockApi.onGet('/me').reply(200, buildAccount('teacher'));
  const user = await submitLinkedCode('K7M4XR');

  await user.paste(await screen.findByLabelText('Your name'), 'Paul Mendy');
  await pressButton(user, 'Join');

  await screen.findByText('Welcome to Collège Baobab.');
  expect(listRequestBodies('post').at(-1)).toMatchObject({ display_name: 'Paul Mendy' });
});

it('asks at once for the name that an invite lacked at sign-in', async () => {
  const account = { ...buildAccount('teacher'), memberships: [] };
  useSessionStore.setState({ account });
  updateSignIn({ inviteCode: 'K7M4XR' });
  mockApi.onGet('/me').reply(200, account);

  await renderApp();

  expect(await screen.findByLabelText('Your name')).toBeOnTheScreen();
});

it('keeps the input after a rejected code', async () => {
  const error = buildErrorBody('invite_invalid', { fields: { code: 'invite_invalid' } });
  mockApi.onPost('/invites/redeem').reply(422, error);

  await submitLinkedCode('K7M4XR');

  await screen.findAllByText('Code invalid or used');
  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7M4XR');
});

it('joins at the second attempt when the account refresh fails', async () => {
  mockApi.onPost('/invites/redeem').reply(200, buildMember());
  mockApi.onGet('/me').timeoutOnce().onGet('/me').reply(200, buildAccount('teacher'));
  const user = await submitLinkedCode('K7M4XR');
  await screen.findByText('The server is taking too long. Try again.');

  await pressButton(user, 'Join');

  expect(await screen.findByText('Welcome to Collège Baobab.')).toBeOnTheScreen();
});

it('redeems another code that is typed after a failed account refresh', async () => {
  mockApi.onPost('/invites/redeem').reply(200, buildMember());
  mockApi.onGet('/me').timeoutOnce().onGet('/me').reply(200, buildAccount('teacher'));
  const user = await submitLinkedCode('K7M4XR');
  await screen.findByText('The server is taking too long. Try again.');

  await user.paste(screen.getByLabelText('Invite code'), 'P3N8WT');
  await pressButton(user, 'Join');
  await screen.findByText('Welcome to Collège Baobab.');

  expect(listRequestBodies('post').map(({ code }) => code)).toEqual(['K7M4XR', 'P3N8WT']);
});

it.each([
  [true, 'Create school'],
  [false, /to let teacher@example.org create a school/],
])('with can_create_school=%s, shows %s', async (can_create_school, expectedText) => {
  renderScreen(JoinSchoolScreen, { account: { ...buildAccount('teacher'), can_create_school } });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('offers Create school once the operator has allowed it', async () => {
  const account = { ...buildAccount('admin'), memberships: [] };
  mockApi.onGet('/me').reply(200, account);
  const { user } = renderScreen(JoinSchoolScreen, {
    account: { ...account, can_create_school: false },
  });

  await user.press(screen.getByRole('button', { name: 'Check again' }));

  expect(await screen.findByRole('button', { name: /^Create school/ })).toBeOnTheScreen();
});

it('deletes the account after a confirmation, and returns to Sign-in', async () => {
  const account = { ...buildAccount('teacher'), memberships: [] };
  useSessionStore.setState({ account });
  mockApi.onGet('/me').reply(200, account).onDelete('/me').reply(204);
  const { user } = await renderApp();

  await pressButton(user, 'Account');
  await pressButton(user, 'Delete my account');
  await screen.findByText('Delete your account?');
  await pressButton(user, 'Delete my account');

  await screen.findByText('Your account is being deleted.');
  expect(screen.getByText('Continue with account')).toBeOnTheScreen();
});
