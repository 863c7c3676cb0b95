import { screen } from '@testing-library/react-native';

import { RequestDeletionScreen } from '@/app/screens/settings/RequestDeletionScreen';

import { buildAccount } from '../support/accounts';
import { buildMember } from '../support/members';
import { buildPage, mockApi } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';

function renderWithStaff(staff) {
  mockApi.onGet(/^\/members/).reply(200, buildPage(staff));
  const { user } = renderScreen(RequestDeletionScreen);
  return async (name, role = 'button') => user.press(await screen.findByRole(role, { name }));
}

it('asks the last admin for a successor first', async () => {
  const pressControl = renderWithStaff([
    buildMember(),
    buildMember({ id: 'member-2', role: 'admin', user_id: null }),
  ]);

  await pressControl('Request data deletion');

  expect(await screen.findByText('This field is required.')).toBeOnTheScreen();
});

it('lets the last admin leave without a successor', async () => {
  mockApi.onPost('/deletion-requests', { member_id: 'member-admin' }).reply(201, {});
  mockApi.onGet('/me').reply(200, { ...buildAccount('admin'), memberships: [] });
  const pressControl = renderWithStaff([buildMember()]);

  await pressControl(/^Next administrator/);
  await pressControl(/Nobody for now/, 'radio');
  await pressControl('Request data deletion');
  await pressControl('Delete my data');

  expect(await screen.findByText(/^Request sent/)).toBeOnTheScreen();
});

it('asks for no successor when another admin remains', async () => {
  const pressControl = renderWithStaff([buildMember({ role: 'admin' })]);

  await pressControl('Request data deletion');

  expect(await screen.findByText('Delete your data?')).toBeOnTheScreen();
});
