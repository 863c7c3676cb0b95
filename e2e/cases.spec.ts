import {
  fillField,
  getVisibleText,
  navigateTo,
  pickDateTime,
  pressButton,
  readStorage,
  restartApp,
  setAirplaneMode,
} from './support/device';
import { createStaffedSchool, inviteMember } from './support/factories';
import { expect, test } from './support/fixtures';

test('a supervisor follows up a teacher’s concern, offline too, and closes the case', async ({
  server,
  openApp,
}) => {
  const { admin, school, teacher, classGroup, pupils } = await createStaffedSchool(server, 2);
  const supervisor = await inviteMember(admin, school, 'teacher', 'Paul Mendy');
  await admin.put(`/classes/${classGroup.id}/supervisors`, { member_ids: [supervisor.member.id] });

  const teacherPage = await openApp({ user: teacher, path: `/pupils/${pupils[0].id}` });
  await pressButton(teacherPage, /^Report a concern/);
  await fillField(teacherPage, 'What have you noticed?', 'She talks of a wedding.');
  await pressButton(teacherPage, 'Report');
  await getVisibleText(teacherPage, 'The school will follow it up.').waitFor();

  const page = await openApp({ user: supervisor.user });
  await pressButton(page, /Aïssatou Ba.*Concern reported by a teacher.*No follow-up yet/);
  await pressButton(page, 'Add note');
  await page.getByRole('checkbox', { name: 'Phone call' }).click();
  await fillField(page, 'Note', 'Her mother agrees to a visit.');
  await pickDateTime(page, 'Next step', '2027-02-26');
  await page.getByRole('checkbox', { name: 'Home visit' }).last().click();
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, 'Home visit Fri 26 Feb')).toBeVisible();
  await expect.poll(() => readStorage(page)).toContain('Her mother agrees to a visit.');
  expect(await readStorage(page)).not.toContain('wedding');

  await setAirplaneMode(page, true);
  await restartApp(page);
  await navigateTo(page, 'PupilTimeline', { pupilId: pupils[0].id });
  await expect(getVisibleText(page, 'Her mother agrees to a visit.')).toBeVisible();

  await setAirplaneMode(page, false);
  await pressButton(page, 'Close case');
  await page.getByRole('radio', { name: 'Back at school' }).click();
  await pressButton(page, 'Close case');
  await expect(getVisibleText(page, 'Case closed 25 Feb')).toBeVisible();
});
