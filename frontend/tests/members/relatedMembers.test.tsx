import { screen, within } from '@testing-library/react-native';

import { DeletionRequestsScreen } from '@/app/screens/members/DeletionRequestsScreen';
import { MemberDetailScreen } from '@/app/screens/members/MemberDetailScreen';
import { i18n } from '@/i18n';

import { advanceTime, filterShownButtons, getButton, pressButtons } from '../support/interactions';
import { buildDeletionRequest, buildMember } from '../support/members';
import { buildPage, listRequestBodies, mockApi } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';

const RELATED_MEMBERS = [
  buildMember({ id: 'teacher-role', relation: 'same_account' }),
  buildMember({ id: 'former-role', role: 'official', active: false, relation: 'same_account' }),
  buildMember({ id: 'same-phone', role: 'parent', display_name: 'Awa Sy', relation: 'same_phone' }),
];

async function openRevokeSheet(role, relatedMembers = RELATED_MEMBERS) {
  mockApi.onGet('/members/member-1').reply(200, buildMember({ role }));
  mockApi
    .onGet('/members/member-1/related')
    .reply(relatedMembers ? 200 : 502, buildPage(relatedMembers));
  const { user } = renderScreen(MemberDetailScreen, { params: { memberId: 'member-1' } });
  await advanceTime();
  await pressButtons(user, 'More actions', 'Revoke access');
  return user;
}

beforeEach(() => void mockApi.onPatch().reply(200, {}));

it('revokes the other active roles and the parents with the same number', async () => {
  const user = await openRevokeSheet('parent');

  await pressButtons(user, 'Revoke access');

  expect(listRequestBodies('patch')).toEqual([
    { active: false, related_member_ids: ['teacher-role', 'same-phone'] },
  ]);
});

it('omits a record that the admin unchecks', async () => {
  const user = await openRevokeSheet('parent');

  await user.press(screen.getByRole('checkbox', { name: /Awa Sy/ }));
  await pressButtons(user, 'Revoke access');

  expect(listRequestBodies('patch')).toMatchObject([{ related_member_ids: ['teacher-role'] }]);
});

it('omits the admin’s own membership when they revoke their other role', async () => {
  const ownMember = buildMember({ id: 'member-admin', role: 'admin', relation: 'same_account' });
  const user = await openRevokeSheet('teacher', [ownMember]);

  await pressButtons(user, 'Revoke access');

  expect(listRequestBodies('patch')).toMatchObject([{ related_member_ids: [] }]);
});

it('warns that revoking an admin cancels the unused codes', async () => {
  await openRevokeSheet('admin', []);

  expect(screen.getByText(/unused invite codes are cancelled/)).toBeOnTheScreen();
});

it('offers only a retry when the related records fail to load', async () => {
  await openRevokeSheet('parent', null);

  expect(getButton(i18n.t('common.retry'))).toBeEnabled();
  expect(filterShownButtons('members.access.revoke')).toEqual([]);
});

it('erases the parents with the same number and no other role', async () => {
  mockApi.onGet(/^\/deletion-requests/).reply(200, buildPage([buildDeletionRequest()]));
  mockApi.onGet('/members/member-1/related').reply(200, buildPage(RELATED_MEMBERS));
  const { user } = renderScreen(DeletionRequestsScreen);
  await advanceTime();

  await pressButtons(user, 'Erase data: Paul Mendy');
  const sheet = within(screen.getByLabelText('Erase this person’s data?'));
  await user.press(sheet.getByRole('button', { name: 'Erase data' }));
  await advanceTime();

  expect(listRequestBodies('patch')).toEqual([
    { state: 'done', related_member_ids: ['same-phone'] },
  ]);
});
