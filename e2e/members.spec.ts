import { signInUser } from './support/api';
import {
  fillField,
  getVisibleText,
  openSettingsRow,
  openTab,
  pressButton,
  pressSheetButton,
} from './support/device';
import { createStaffedSchool } from './support/factories';
import { expect, test } from './support/fixtures';
import { createSchoolWithFamilies, readInviteCode } from './support/members';

test('a parent invited for a pupil sees only that pupil', async ({ openApp, server }) => {
  const { admin } = await createSchoolWithFamilies(server);
  const page = await openApp({ user: admin });
  await openSettingsRow(page, 'Members');

  await pressButton(page, 'Invite someone');
  await pressButton(page, /^Parent/);
  await pressButton(page, /^DIALLO Fatou/);
  await fillField(page, 'Name', 'Awa Diallo');
  await pressButton(page, 'Continue');
  const parent = await signInUser(server);
  await parent.post('/invites/redeem', { code: await readInviteCode(page), display_name: 'Awa' });

  expect((await parent.get('/pupils')).items).toMatchObject([{ first_name: 'Fatou' }]);
});

test('an admin sets up SMS and confirms that two pupils are one family', async ({
  openApp,
  server,
}) => {
  const { admin } = await createSchoolWithFamilies(server);
  const page = await openApp({ user: admin });
  await openSettingsRow(page, 'Members');
  await openTab(page, 'Parents');

  await pressButton(page, /^Unreachable families/);
  await pressButton(page, 'Set up SMS for 3 pupils');
  await page.getByRole('checkbox', { name: '+221 77 123 45 67' }).click();
  await pressButton(page, 'Turn on SMS alerts');

  await expect(getVisibleText(page, /^1 pupil$/)).toBeVisible();
  const { items } = await admin.get('/members?role=parent');
  expect(items.map(({ pupils }) => pupils.map(({ first_name }) => first_name))).toEqual([
    ['Khady'],
    ['Fatou', 'Omar'],
  ]);
});

test('Class detail offers SMS set-up until every phone is linked', async ({ openApp, server }) => {
  const { admin } = await createSchoolWithFamilies(server);
  const page = await openApp({ user: admin });
  await openTab(page, 'Classes');
  await pressButton(page, /^6e A/);

  await pressButton(page, 'Set up SMS for 3 pupils');
  await pressButton(page, 'Turn on SMS alerts');

  await expect(getVisibleText(page, 'Set up SMS for 3 pupils')).toBeHidden();
  expect((await admin.get('/members?role=parent')).items).toHaveLength(3);
});

test('revoking a teacher closes their app and lists their lessons', async ({ openApp, server }) => {
  const { admin, teacher } = await createStaffedSchool(server, 1);
  const teacherPage = await openApp({ user: teacher });
  await getVisibleText(teacherPage, /Mathematics/).waitFor();
  const page = await openApp({ user: admin });
  await openSettingsRow(page, 'Members');

  await pressButton(page, /^Mariama Ndiaye/);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Revoke access');
  await pressSheetButton(page, 'Revoke access?', 'Revoke access');

  await expect(getVisibleText(teacherPage, /^Your access to Collège Baobab/)).toBeVisible();
  await expect(getVisibleText(page, /^Lessons to reassign$/)).toBeVisible();
  await expect(page.getByRole('button', { name: '6e A · Mathematics' })).toBeVisible();
  await expect(getVisibleText(teacherPage, 'Join school')).toBeVisible();
});
