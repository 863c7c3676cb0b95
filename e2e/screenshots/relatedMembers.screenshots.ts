import { fillField, navigateTo, pressButton } from '../support/device';
import { createSchool, inviteMember } from '../support/factories';
import { createSharedPhoneFamily } from '../support/families';
import { captureScreen, test } from '../support/screenshots';

async function openRevokeSheet(page, member) {
  await navigateTo(page, 'MemberDetail', { memberId: member.id });
  await pressButton(page, 'More actions');
  await pressButton(page, 'Revoke access');
}

test('revoke an admin who also teaches', async ({ server, openApp }) => {
  const { admin, school } = await createSchool(server);
  const { user, member } = await inviteMember(admin, school, 'admin', 'Mariama Ndiaye');
  await inviteMember(admin, school, 'teacher', 'Mariama Ndiaye', user);
  const page = await openApp({ user: admin });
  await openRevokeSheet(page, member);
  await captureScreen(page, 'member.revoke-other-roles');
});

test('revoke and erase a parent whose number is shared', async ({ server, openApp }) => {
  const { admin, parents } = await createSharedPhoneFamily(server);
  const page = await openApp({ user: admin });
  await openRevokeSheet(page, parents[0]);
  await captureScreen(page, 'member.revoke-same-phone');
  await pressButton(page, 'Close');
  await admin.post('/deletion-requests', { member_id: parents[0].id });
  await navigateTo(page, 'DeletionRequests');
  await pressButton(page, /^Erase data:/);
  await captureScreen(page, 'deletion-requests.same-phone');
});

test('correct a parent phone whose number is shared', async ({ server, openApp }) => {
  const { admin, pupils } = await createSharedPhoneFamily(server);
  const page = await openApp({ user: admin });
  await navigateTo(page, 'PupilForm', { pupilId: pupils[0].id });
  await fillField(page, 'Parent’s phone', '77 765 43 21');
  await pressButton(page, 'Save');
  await page.getByRole('alertdialog').waitFor();
  await captureScreen(page, 'pupil-form.siblings');
});
