import { ApiUser } from '../support/api';
import { getVisibleText, navigateTo, openTab, pressButton } from '../support/device';
import { createSchool, createSlot, inviteMember } from '../support/factories';
import { createSchoolWithFamilies, readInviteCode } from '../support/members';
import { captureLoadStates, captureScreen, test, waitForToastToHide } from '../support/screenshots';
import { NOW } from '../support/server';

async function createSchoolWithMembers(server) {
  const { admin, school, classGroup, pupils } = await createSchoolWithFamilies(server);
  const addMember = (role, values) =>
    admin.post('/members', { school_id: school.id, role, ...values });
  const { member: teacher } = await inviteMember(admin, school, 'teacher', 'Mariama Ndiaye');
  await createSlot(admin, classGroup, teacher, { repeat_weekdays: [1, 2] });
  await inviteMember(admin, school, 'official', 'Rokhaya Thiam');
  await addMember('teacher', { display_name: 'Paul Mendy' });
  await addMember('parent', { phone: '76 555 01 02', pupil_ids: [pupils[3].id] });
  const parent = await addMember('parent', {
    display_name: 'Marie-Joséphine Ndèye Aïssatou Bineta Diallo Ndiaye Sarr Sow',
    phone: '78 111 22 33',
    pupil_ids: [pupils[3].id],
  });
  return { admin, teacher, parent, pupils };
}

test('members', async ({ openApp, server }) => {
  const { admin } = await createSchoolWithMembers(server);
  const page = await openApp({ user: admin });
  await navigateTo(page, 'Members');
  await captureScreen(page, 'members.staff');
  await page.getByRole('searchbox').fill('Zeynab');
  await getVisibleText(page, 'No results').waitFor();
  await captureScreen(page, 'members.no-results');
  await openTab(page, 'Parents');
  await captureScreen(page, 'members.parents');
  await captureLoadStates(page, 'members');
});

test('invites', async ({ openApp, server }) => {
  const { admin } = await createSchoolWithMembers(server);
  const page = await openApp({ user: admin });
  await navigateTo(page, 'Members');
  await pressButton(page, 'Invite someone');
  await captureScreen(page, 'invite.role');
  await pressButton(page, /^Teacher/);
  await getVisibleText(page, 'Someone else').waitFor();
  await captureScreen(page, 'invite.recipient');
  await pressButton(page, /^Paul Mendy/);
  await readInviteCode(page);
  await captureScreen(page, 'invite.teacher');
  await pressButton(page, 'Close');

  await pressButton(page, 'Invite someone');
  await pressButton(page, /^Parent/);
  await captureScreen(page, 'invite.pupil');
  await pressButton(page, /^DIALLO Fatou/);
  await getVisibleText(page, 'New parent').waitFor();
  await captureScreen(page, 'invite.parent-form');
  await pressButton(page, 'Continue');
  await readInviteCode(page);
  await captureScreen(page, 'invite.parent');
  await pressButton(page, 'Revoke code');
  await captureScreen(page, 'invite.revoke');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Close');
  await openTab(page, 'Invites');
  await captureScreen(page, 'members.invites');
});

test('member detail', async ({ openApp, server }) => {
  const { admin, teacher, parent } = await createSchoolWithMembers(server);
  const page = await openApp({ user: admin });
  await navigateTo(page, 'MemberDetail', { memberId: parent.id });
  await captureScreen(page, 'member.parent');
  await pressButton(page, 'Unlink Moussa Sy');
  await captureScreen(page, 'member.unlink');
  await pressButton(page, 'Cancel');

  await navigateTo(page, 'MemberDetail', { memberId: teacher.id });
  await captureScreen(page, 'member.teacher');
  await pressButton(page, 'More actions');
  await captureScreen(page, 'member.actions');
  await pressButton(page, 'Record a deletion request');
  await captureScreen(page, 'member.record-deletion');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Revoke access');
  await captureScreen(page, 'member.revoke');
  await pressButton(page, 'Revoke access');
  await getVisibleText(page, 'Restore access').waitFor();
  await waitForToastToHide(page);
  await captureScreen(page, 'member.revoked');
  await captureLoadStates(page, 'member');
});

test('linking a child', async ({ openApp, server }) => {
  const { admin, school } = await createSchoolWithFamilies(server);
  const { member } = await inviteMember(admin, school, 'parent', 'Aminata Diallo');
  const page = await openApp({ user: admin });
  await navigateTo(page, 'MemberDetail', { memberId: member.id });
  await captureScreen(page, 'member.no-children');
  await pressButton(page, 'Link a child');
  await pressButton(page, /^DIALLO Fatou/);
  await captureScreen(page, 'member.link-child');
  await pressButton(page, 'Link');
  await getVisibleText(page, 'Use this number').waitFor();
  await captureScreen(page, 'member.proposed-phone');
});

test('parents of a pupil', async ({ openApp, server }) => {
  const { admin, pupils } = await createSchoolWithMembers(server);
  const page = await openApp({ user: admin });
  await navigateTo(page, 'PupilDetail', { pupilId: pupils[0].id });
  await openTab(page, 'Family');
  await getVisibleText(page, 'Add a parent').scrollIntoViewIfNeeded();
  await captureScreen(page, 'pupil-parents');
  await pressButton(page, 'Add a parent');
  await captureScreen(page, 'pupil-parents.add');
  await pressButton(page, /^Add a number for SMS/);
  await captureScreen(page, 'pupil-parents.sms-form');
  await pressButton(page, 'Close');
  await pressButton(page, 'Add a parent');
  await pressButton(page, /^Link an existing parent/);
  await captureScreen(page, 'pupil-parents.picker');
});

test('unreachable families', async ({ openApp, server }) => {
  const { admin } = await createSchoolWithMembers(server);
  const page = await openApp({ user: admin });
  await navigateTo(page, 'UnreachableFamilies');
  await captureScreen(page, 'unreachable-families');
  await pressButton(page, /^Set up SMS/);
  await captureScreen(page, 'unreachable-families.sms');
  await pressButton(page, 'Close');
  await captureLoadStates(page, 'unreachable-families');
});

test('deletion requests', async ({ openApp, isolatedServer }) => {
  await new ApiUser(isolatedServer).put('/dev/clock', { now: '2027-01-20T09:00:00Z' });
  const { admin, teacher, parent } = await createSchoolWithMembers(isolatedServer);
  await admin.post('/deletion-requests', { member_id: parent.id });
  await admin.put('/dev/clock', { now: NOW });
  await admin.post('/deletion-requests', { member_id: teacher.id });
  const page = await openApp({ user: admin });
  await navigateTo(page, 'DeletionRequests');
  await captureScreen(page, 'deletion-requests');
  await pressButton(page, /^Erase data: Marie/);
  await captureScreen(page, 'deletion-requests.confirm');
  await pressButton(page, 'Close');
  await pressButton(page, 'Details');
  await captureScreen(page, 'member.deletion-requested');
  await pressButton(page, 'Back');
  await captureLoadStates(page, 'deletion-requests');
});

test('empty member lists', async ({ openApp, server }) => {
  const { admin } = await createSchool(server);
  const page = await openApp({ user: admin });
  for (const tab of ['parents', 'invites']) {
    await navigateTo(page, 'Members', { tab });
    await captureScreen(page, `members.${tab}.empty`);
  }
  await navigateTo(page, 'UnreachableFamilies');
  await captureScreen(page, 'unreachable-families.empty');
  await navigateTo(page, 'DeletionRequests');
  await captureScreen(page, 'deletion-requests.empty');
});
