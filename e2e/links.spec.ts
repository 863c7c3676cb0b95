import { generateEmail } from './support/api';
import { fillField, getVisibleText, pressButton } from './support/device';
import { createSchool, createStaffedSchool, inviteMember } from './support/factories';
import { expect, test } from './support/fixtures';
import { countSavedStatuses, getPupilRow } from './support/rolls';
import { LAST_WEEK } from './support/server';
import { completeSignIn } from './support/signIn';

test('a pupil link survives sign-in and has Home beneath it', async ({ server, openApp }) => {
  const { teacher, pupils } = await createStaffedSchool(server, 1);
  const page = await openApp({ path: `/pupils/${pupils[0].id}` });

  await completeSignIn(page, server, teacher.email);

  await expect(page.getByRole('heading', { name: 'Aïssatou Ba' })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('a new user joins a school from an invite link', async ({ server, openApp }) => {
  const { admin, school } = await createSchool(server);
  const { code } = await admin.post('/invites', { school_id: school.id, role: 'teacher' });
  const page = await openApp({ path: `/invites/${code}` });

  await completeSignIn(page, server, generateEmail());
  await expect(page.getByRole('textbox', { name: 'Invite code' })).toHaveValue(code);
  await fillField(page, 'Your name', 'Mariama Ndiaye');
  await pressButton(page, 'Join');

  await expect(page.getByRole('tab', { name: 'Timetable' })).toBeVisible();
});

test('a roll link opens its date under the membership of its school', async ({
  server,
  openApp,
}) => {
  const { admin, teacher, slot } = await createStaffedSchool(server, 2);
  const { admin: otherAdmin, school } = await createSchool(server, { name: 'Académie Kër' });
  await inviteMember(otherAdmin, school, 'parent', 'Mariama Ndiaye', teacher);
  const page = await openApp({ user: teacher, path: `/rolls/${slot.id}/${LAST_WEEK}` });

  await getPupilRow(page, 'BA Aïssatou').click();
  await pressButton(page, 'Submit roll');

  await expect
    .poll(() => countSavedStatuses(admin, slot, LAST_WEEK))
    .toEqual({ present: 1, absent: 1 });
  await expect(page.getByRole('tab', { name: 'Classes' })).toBeVisible();
});

test('a truncated link shows an error', async ({ server, openApp }) => {
  const { admin } = await createSchool(server);

  const page = await openApp({ user: admin, path: '/pupils/3f2b8c1e' });

  await expect(getVisibleText(page, /This link is incomplete/)).toBeVisible();
});
