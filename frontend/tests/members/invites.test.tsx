import { screen } from '@testing-library/react-native';

import { InviteEveryoneScreen } from '@/app/screens/members/InviteEveryoneScreen';
import { AddParentButton } from '@/components/members/AddParentButton';

import { filterShownButtons, pressButton } from '../support/interactions';
import { buildLinkedPupil, buildMember } from '../support/members';
import { buildPage, mockApi } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';

const MISSING_PHONE_ACTIONS = ['members.batch.sms.importPhones', 'members.batch.sms.shareCodes'];

it.each([
  [2, MISSING_PHONE_ACTIONS],
  [3, []],
])('with phones for %i of 3 teachers, offers %j', async (sms_recipient_count, expected) => {
  mockApi.onGet(/^\/invites\/batch/).reply(200, {
    has_sms_gateway: true,
    recipient_count: 3,
    sms_recipient_count,
    recent_sms_count: 0,
    sms_segment_count: sms_recipient_count,
    remaining_sms_segment_count: 160,
  });
  mockApi.onGet(/^\/classes/).reply(200, buildPage([]));

  renderScreen(InviteEveryoneScreen);

  await screen.findByText('3 teachers have not joined');
  expect(filterShownButtons(...MISSING_PHONE_ACTIONS)).toEqual(expected);
});

it.each([
  ['+221779999999', '+221 77 123 45 67'],
  [buildLinkedPupil().parent_phone, ''],
])('beside a parent at %s, proposes "%s" for a new parent', async (phone, expected) => {
  mockApi.onGet(/^\/members/).reply(200, buildPage([buildMember({ role: 'parent', phone })]));
  const { user } = renderScreen(() => <AddParentButton pupil={buildLinkedPupil()} parents={[]} />);

  await pressButton(user, 'Add a parent');
  await pressButton(user, /^Invite a parent/);

  expect(await screen.findByLabelText('Phone')).toHaveDisplayValue(expected);
});
