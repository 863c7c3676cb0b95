import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { MembersScreen } from '@/app/screens/members/MembersScreen';
import { queryClient } from '@/services/api/queryClient';

import { advanceTime } from '../support/interactions';
import { buildMember } from '../support/members';
import { buildPage, mockApi } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';

async function renderMembers() {
  mockApi.onGet(/^\/members\/counts/).reply(200, { staff_count: 1, parent_count: 0 });
  mockApi.onGet(/search=Thiam/).reply(200, buildPage([]));
  mockApi.onGet(/^\/members/).reply(200, buildPage([buildMember()]));
  const { user } = renderScreen(MembersScreen);
  await screen.findByText('Paul Mendy');
  return user;
}

it('searches on the server', async () => {
  const user = await renderMembers();

  await user.paste(screen.getByLabelText('Find a staff member'), 'Thiam');

  expect(await screen.findByText('No results')).toBeOnTheScreen();
});

it('does not show the previous rows as the result of an offline search', async () => {
  const user = await renderMembers();
  act(() => onlineManager.setOnline(false));

  await user.paste(screen.getByLabelText('Find a staff member'), 'Thiam');

  expect(await screen.findByText('You are offline')).toBeOnTheScreen();
});

it('evicts the results of an earlier search from the cache', async () => {
  const user = await renderMembers();
  await user.paste(screen.getByLabelText('Find a staff member'), 'Thiam');
  await screen.findByText('No results');

  await user.clear(screen.getByLabelText('Find a staff member'));
  await screen.findByText('Paul Mendy');
  await advanceTime(3 * 60_000);

  expect(JSON.stringify(queryClient.getQueriesData({}))).not.toContain('Thiam');
});
