import { generateEmail, signInUser } from './support/api';
import { fillField, getVisibleText, openSettingsRow, openTab, pressButton } from './support/device';
import { createSchool, inviteMember } from './support/factories';
import { expect, test } from './support/fixtures';
import {
  createSchoolWithFamilies,
  readInviteCode,
  submitInviteCode,
  submitNewSchool,
} from './support/members';
import { completeSignIn } from './support/signIn';

test('a new user creates a school and becomes its admin', async ({ openApp, server }) => {
  const page = await openApp();
  await completeSignIn(page, server, generateEmail());

  await submitNewSchool(page);

  await expect(getVisibleText(page, 'Add your first class')).toBeVisible();
  await openTab(page, 'Settings');
  await expect(getVisibleText(page, /^Administrator$/)).toBeVisible();
});

test('an invite code admits its first user and refuses the second', async ({ openApp, server }) => {
  const { admin } = await createSchool(server);
  const adminPage = await openApp({ user: admin });
  await openSettingsRow(adminPage, 'Members');
  await pressButton(adminPage, 'Invite someone');
  await pressButton(adminPage, /^Teacher/);
  await fillField(adminPage, 'Teacher’s name', 'Mariama Ndiaye');
  await pressButton(adminPage, 'Continue');
  const code = await readInviteCode(adminPage);

  const firstPage = await openApp({ user: await signInUser(server) });
  await submitInviteCode(firstPage, code.toLowerCase());
  await expect(firstPage.getByRole('tab', { name: 'Timetable' })).toBeVisible();
  const secondPage = await openApp({ user: await signInUser(server) });
  await submitInviteCode(secondPage, code);

  await expect(getVisibleText(secondPage, 'Code invalid or used')).toBeVisible();
});

test('a parent adds a child with a second code', async ({ openApp, server }) => {
  const { admin, school, pupils } = await createSchoolWithFamilies(server);
  const { user } = await inviteMember(admin, school, 'parent', 'Awa Sy');
  const role = { school_id: school.id, role: 'parent' };
  const member = await admin.post('/members', { ...role, pupil_ids: [pupils[3].id] });
  const { code } = await admin.post('/invites', { ...role, member_id: member.id });
  const page = await openApp({ user });

  await openSettingsRow(page, 'Join or create a school');
  await submitInviteCode(page, code);

  await expect(getVisibleText(page, 'Moussa')).toBeVisible();
});

test('an admin joins another school and switches back', async ({ openApp, server }) => {
  const { admin } = await createSchool(server);
  const other = await createSchool(server, { name: 'Lycée du Fleuve' });
  const { code } = await other.admin.post('/invites', {
    school_id: other.school.id,
    role: 'teacher',
  });
  const page = await openApp({ user: admin });

  await openSettingsRow(page, 'Join or create a school');
  await submitInviteCode(page, code);
  await fillField(page, 'Your name', 'Abdou Sarr');
  await pressButton(page, 'Join');
  await expect(page.getByRole('tab', { name: 'Timetable' })).toBeVisible();
  await openSettingsRow(page, 'Switch school or role');
  await page.getByRole('radio', { name: 'Collège Baobab' }).click();

  await expect(getVisibleText(page, 'Add your first class')).toBeVisible();
});

test('a 401 on an unsaved form returns to Sign-in with the reason', async ({ openApp, server }) => {
  const { admin } = await createSchool(server);
  const page = await openApp({ user: admin });
  await pressButton(page, 'Add your first class');
  await fillField(page, 'Name', '6e A');

  await admin.delete('/auth/session');
  await page.evaluate(() => void globalThis.queryClient.invalidateQueries());

  await expect(getVisibleText(page, 'Your session has ended.')).toBeVisible();
  await expect(getVisibleText(page, 'Continue with account')).toBeVisible();
  await expect(page.getByRole('alertdialog')).toBeHidden();
});
