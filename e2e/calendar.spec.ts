import { fillField, getVisibleText, openTab, pickDateTime, pressButton } from './support/device';
import { createClass, createSchool, createStaffedSchool } from './support/factories';
import { expect, test } from './support/fixtures';
import { TODAY } from './support/server';

test('a teacher’s Home shows the holiday that the admin added', async ({ openApp, server }) => {
  const { admin, teacher } = await createStaffedSchool(server, 1);
  const page = await openApp({ user: admin });

  await openTab(page, 'Settings');
  await pressButton(page, /calendar/i);
  await pressButton(page, 'Add a closure');
  await fillField(page, 'Name', 'Korité');
  await pickDateTime(page, 'First day', TODAY);
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, 'Closure saved')).toBeVisible();

  const teacherPage = await openApp({ user: teacher });
  await expect(getVisibleText(teacherPage, 'Korité')).toBeVisible();
});

test('admin Home asks for the next term until it is added', async ({ openApp, server }) => {
  const { admin, school } = await createSchool(server, { term_end: '2027-02-19' });
  await createClass(admin, school);
  const page = await openApp({ user: admin });

  await pressButton(page, 'Add the next term');
  await fillField(page, 'Name', 'Term 3');
  await pickDateTime(page, 'First day', '2027-03-08');
  await pickDateTime(page, 'Last day', '2027-06-30');
  await pressButton(page, 'Save');

  await expect(getVisibleText(page, 'Term 3 starts on Monday 8 March.')).toBeVisible();
});
