import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { MemberDetailScreen } from '@/app/screens/members/MemberDetailScreen';
import { getDeviceServices } from '@/services/device/deviceServices';

import { filterShownButtons, getTranslation, pressButton } from '../support/interactions';
import { buildLinkedPupil, buildMember } from '../support/members';
import { buildErrorBody, buildPage, listRequestBodies, mockApi } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';

const FATOU = buildLinkedPupil();
const INVITE = {
  id: 'invite-1',
  code: 'K7M4XR',
  role: 'parent',
  display_name: null,
  pupils: [FATOU],
  expires_at: '2027-03-04T10:04:00Z',
};

function renderMember(overrides) {
  const member = buildMember({ role: 'parent', ...overrides });
  mockApi.onGet(`/members/${member.id}`).reply(() => [200, member]);
  mockApi.onPut().reply(200, member);
  const { user } = renderScreen(MemberDetailScreen, { params: { memberId: member.id } });
  return { member, user };
}

it.each([
  ['Use this number', [{ phone: FATOU.parent_phone }]],
  ['Not now', []],
])(
  'proposes a linked pupil’s phone and follows the answer "%s"',
  async (answer, expectedBodies) => {
    mockApi.onGet(/^\/pupils/).reply(200, buildPage([FATOU]));
    mockApi.onPatch().reply(200, {});
    const { user } = renderMember();

    await pressButton(user, 'Link a child');
    await pressButton(user, /DIALLO Fatou/);
    await pressButton(user, 'Link');
    await pressButton(user, answer);

    expect(listRequestBodies('patch')).toEqual(expectedBodies);
  },
);

it('keeps a link that another admin added when it unlinks a child', async () => {
  const { member, user } = renderMember({ pupils: [FATOU] });
  await pressButton(user, 'Unlink Fatou Diallo');
  member.pupils = [FATOU, buildLinkedPupil({ id: 'pupil-2' })];

  await pressButton(user, 'Unlink');

  await screen.findByText('Child unlinked');
  expect(listRequestBodies('put')).toEqual([{ pupil_ids: ['pupil-2'] }]);
});

it('shares the member’s unused code instead of creating another', async () => {
  mockApi.onGet(/^\/invites/).reply(200, buildPage([INVITE]));
  const { user } = renderMember({ user_id: null });

  await pressButton(user, 'Invite to the app');
  await pressButton(user, 'Share code');

  expect(getDeviceServices().sharing.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/^Collège Baobab .*K7M4XR.*Thursday 4 March/),
  );
  expect(mockApi.history.post).toEqual([]);
});

it('revokes an invite after a confirmation', async () => {
  mockApi.onGet(/^\/invites/).reply(200, buildPage([INVITE]));
  mockApi.onDelete('/invites/invite-1').reply(204);
  const { user } = renderMember({ user_id: null });
  await pressButton(user, 'Invite to the app');

  await pressButton(user, 'Revoke code');
  await screen.findByText('Revoke code K7M4XR?');
  await pressButton(user, 'Revoke code');

  expect(await screen.findByText('Code revoked')).toBeOnTheScreen();
});

it('records a deletion request after a confirmation', async () => {
  mockApi.onPost('/deletion-requests').reply(201, {});
  const { user } = renderMember();

  await pressButton(user, 'More actions');
  await pressButton(user, 'Record a deletion request');
  await pressButton(user, 'Record request');

  await screen.findByText('Request recorded');
  expect(listRequestBodies('post')).toEqual([{ member_id: 'member-1' }]);
});

it('restores a revoked member’s access', async () => {
  mockApi.onPatch('/members/member-1').reply(200, {});
  const { user } = renderMember({ active: false });

  await pressButton(user, 'Restore access');

  await screen.findByText('Access restored');
  expect(listRequestBodies('patch')).toEqual([{ active: true }]);
});

it('closes the invite sheet when its request fails', async () => {
  mockApi.onGet(/^\/invites/).networkError();
  const { user } = renderMember({ user_id: null });

  await pressButton(user, 'Invite to the app');

  await screen.findByText('The server cannot be reached. Check your connection.');
  await waitFor(() => expect(screen.queryByText('Invite a parent')).toBeNull());
});

it('turns the SMS switch back on when the opt-out is not saved', async () => {
  mockApi.onPatch().networkError();
  renderMember({ phone: FATOU.parent_phone });

  fireEvent(await screen.findByLabelText('SMS alerts'), 'valueChange', false);

  await screen.findByText('The server cannot be reached. Check your connection.');
  expect(await screen.findByText('When notifications are off')).toBeOnTheScreen();
});

it('asks for a phone number from the SMS row of a parent who has none', async () => {
  const { user } = renderMember({ phone: null });

  await pressButton(user, /SMS alerts/);

  expect(await screen.findByLabelText('Phone')).toBeOnTheScreen();
});

it('labels an SMS-only parent with their child’s name', async () => {
  renderMember({ display_name: null, pupils: [FATOU] });

  expect(await screen.findByText('Parent of Fatou Diallo')).toBeOnTheScreen();
});

it('offers no change for a member who has requested deletion', async () => {
  renderMember({ active: false, has_deletion_request: true, pupils: [FATOU] });

  await screen.findByText('Deletion requested');
  expect(
    filterShownButtons(
      'members.access.restore',
      'members.children.link',
      'common.moreActions',
      'members.nameAndPhone',
    ),
  ).toEqual([]);
  expect(
    screen.queryByLabelText(getTranslation('members.children.unlinkLabel', { pupil: 'Fatou' }), {
      exact: false,
    }),
  ).toBeNull();
});

it('does not offer an admin to revoke their own access', async () => {
  renderMember({ id: 'member-admin', role: 'admin' });

  await screen.findByText('Paul Mendy');
  expect(filterShownButtons('common.moreActions')).toEqual([]);
});

it('shows a notice for a member who has been deleted', async () => {
  mockApi.onGet('/members/member-1').reply(403, buildErrorBody('forbidden'));

  renderScreen(MemberDetailScreen, { params: { memberId: 'member-1' } });

  expect(await screen.findByText('This person has been removed')).toBeOnTheScreen();
});
