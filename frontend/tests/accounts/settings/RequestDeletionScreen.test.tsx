import { screen } from '@testing-library/react-native';

import { RequestDeletionScreen } from '@/app/screens/accounts/settings/RequestDeletionScreen';

import { buildAccount } from '../../support/accounts';
import { pressButton, selectRadio } from '../../support/interactions';
import { buildMember } from '../../support/members';
import { buildPage, listRequestBodies, mockApi } from '../../support/mockApi';
import { renderScreen } from '../../support/renderScreen';
import { openStoredSession } from '../../support/session';

function renderWithStaff(staff) {
  mockApi.onGet(/^\/members/).reply(200, buildPage(staff));
  return renderScreen(RequestDeletionScreen);
}

it('asks the last admin for a successor first', async () => {
  const { user } = renderWithStaff([
    buildMember(),
    buildMember({ id: 'member-2', role: 'admin', user_id: null }),
  ]);

  await pressButton(user, 'Request data deletion');

  expect(await screen.findByText('This field is required.')).toBeOnTheScreen();
});

it('lets the last admin leave without a successor', async () => {
  await openStoredSession(buildAccount('admin'));
  mockApi.onPost('/deletion-requests').reply(201, {});
  mockApi.onGet('/me').reply(200, { ...buildAccount('admin'), memberships: [] });
  const { user } = renderWithStaff([buildMember()]);

  await pressButton(user, /^Next administrator/);
  await selectRadio(user, /Nobody for now/);
  await pressButton(user, 'Request data deletion');
  await pressButton(user, 'Delete my data');

  expect(await screen.findByText(/^Request sent/)).toBeOnTheScreen();
  expect(listRequestBodies('post')).toEqual([
    { id: expect.any(String), member_id: 'member-admin' },
  ]);
});

it('asks for no successor when another admin remains', async () => {
  const { user } = renderWithStaff([buildMember({ role: 'admin' })]);

  await pressButton(user, 'Request data deletion');

  expect(await screen.findByText('Delete your data?')).toBeOnTheScreen();
});
