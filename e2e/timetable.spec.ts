import type { Page } from '@playwright/test';

import {
  fillField,
  getVisibleText,
  openSettingsRow,
  openTab,
  pickDateTime,
  pressButton,
  selectOption,
} from './support/device';
import { createSlot, createStaffedSchool, inviteMember } from './support/factories';
import { expect, test } from './support/fixtures';

async function openClassTimetable(page: Page) {
  await openTab(page, 'Classes');
  await pressButton(page, /6e A/);
  await pressButton(page, 'Timetable');
}

test('an admin cannot add a lesson that overlaps another of the class', async ({
  openApp,
  server,
}) => {
  const { admin, school, classGroup, teacherMember } = await createStaffedSchool(server, 1);
  await createSlot(admin, classGroup, teacherMember, { weekday: 1, start: '08:00', end: '09:00' });
  await inviteMember(admin, school, 'teacher', 'Paul Mendy');
  const page = await openApp({ user: admin });
  await openClassTimetable(page);

  await pressButton(page, 'Add a lesson: Monday, 09:00–10:00');
  await fillField(page, 'Subject', 'French');
  await selectOption(page, 'Teacher', 'Paul Mendy');
  await pickDateTime(page, 'Start', '08:30');
  await pressButton(page, 'Save');

  await expect(
    getVisibleText(page, '6e A already has Mathematics on Monday, 08:00–09:00.'),
  ).toBeVisible();
  expect((await admin.get('/slots')).items).toHaveLength(2);
});

test('an admin repeats a lesson for a teacher who has not joined', async ({ openApp, server }) => {
  const { admin } = await createStaffedSchool(server, 1);
  const page = await openApp({ user: admin });
  await openClassTimetable(page);

  await pressButton(page, 'Add a lesson: Monday, 08:00–09:00');
  await pressButton(page, 'English');
  await pressButton(page, 'Add a teacher who has not joined yet');
  await fillField(page, 'Teacher’s name', 'Paul Mendy');
  await pressButton(page, 'Add');
  await page.getByRole('checkbox', { name: 'Wednesday' }).click();
  await pressButton(page, 'Save');
  await pressButton(page, 'English, 6e A, Wednesday, 08:00–09:00');

  await expect(page.getByRole('dialog', { name: 'English' })).toContainText('Paul Mendy');
});

test('a substitute finds the assigned lesson on Home', async ({ openApp, server }) => {
  const { admin, school } = await createStaffedSchool(server, 1);
  const { user: substitute } = await inviteMember(admin, school, 'teacher', 'Paul Mendy');
  const page = await openApp({ user: admin });
  await openClassTimetable(page);

  await pressButton(page, 'Mathematics, 6e A, Thursday, 10:00–11:00');
  await pressButton(page, 'Substitute');
  await selectOption(page, 'Substitute', 'Paul Mendy');
  await pressButton(page, 'Assign');
  await expect(getVisibleText(page, 'Substitute assigned')).toBeVisible();

  const substitutePage = await openApp({ user: substitute });
  await expect(getVisibleText(substitutePage, '6e A · Mathematics')).toBeVisible();
});

test('an admin who also teaches finds their lesson under the teacher role', async ({
  openApp,
  server,
}) => {
  const { admin } = await createStaffedSchool(server, 1);
  const page = await openApp({ user: admin });
  await openClassTimetable(page);

  await pressButton(page, 'Add a lesson: Thursday, 11:00–12:00');
  await pressButton(page, 'English');
  await selectOption(page, 'Teacher', 'Abdou Sarr');
  await page.getByRole('button', { name: 'Teacher: Abdou Sarr' }).waitFor();
  await pressButton(page, 'Save');
  await getVisibleText(page, 'Lesson added').waitFor();
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await openSettingsRow(page, 'Switch school or role');
  await page.getByRole('radio', { name: 'Teacher' }).click();

  await expect(getVisibleText(page, '6e A · English')).toBeVisible();
});
