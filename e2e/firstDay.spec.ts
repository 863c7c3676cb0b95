/** A school's first day, through the screens alone. */

import type { Page } from '@playwright/test';

import { generateEmail } from './support/api';
import {
  fillField,
  getVisibleText,
  pressButton,
  restartApp,
  selectOption,
  setAirplaneMode,
} from './support/device';
import { buildPupilIdentity } from './support/factories';
import { expect, test } from './support/fixtures';
import { pickCsvFile } from './support/imports';
import { readInviteCode, submitInviteCode, submitNewSchool } from './support/members';
import {
  getAttendanceGauge,
  getPupilRow,
  submitTwoAbsencesInFourTaps,
  waitForOfflineData,
} from './support/rolls';
import { completeSignIn } from './support/signIn';

async function addClassOfThirty(page: Page) {
  const rows = Array.from({ length: 30 }, (_, index) => {
    const { last_name, first_name, gender } = buildPupilIdentity(index);
    return `${last_name},${first_name},${gender},2014-04-03`;
  });
  await pressButton(page, 'Add your first class');
  await fillField(page, 'Name', '6e A');
  await fillField(page, 'Level', '6e');
  await pressButton(page, 'Save');
  await pressButton(page, 'Import pupils');
  await pickCsvFile(page, 'Choose a file', ['last_name,first_name,gender,birth_date', ...rows]);
  await pressButton(page, 'Import 30 pupils');
  await getPupilRow(page, 'BA Fatou').waitFor();
  await pressButton(page, 'Back');
}

/** Returns the invite code. */
async function inviteTeacher(page: Page) {
  await pressButton(page, /Invite teachers/);
  await pressButton(page, 'Invite a new teacher');
  await fillField(page, 'Teacher’s name', 'Mariama Ndiaye');
  await pressButton(page, 'Continue');
  const code = await readInviteCode(page);
  await pressButton(page, 'Close');
  return code;
}

async function addSlot(page: Page) {
  await pressButton(page, 'Set up the roll');
  await pressButton(page, 'Save');
  await pressButton(page, 'Add the timetable');
  await pressButton(page, 'Add lessons one by one');
  await pressButton(page, 'Add a lesson: Thursday, 10:00–11:00');
  await pressButton(page, 'Mathematics');
  await selectOption(page, 'Teacher', 'Mariama Ndiaye');
  await pressButton(page, 'Save');
  await getVisibleText(page, 'Lesson added').waitFor();
}

test('a new school’s first roll, taken offline, shows the admin 93.3%', async ({
  openApp,
  server,
}) => {
  test.slow();
  const adminPage = await openApp();
  await completeSignIn(adminPage, server, generateEmail());
  await submitNewSchool(adminPage);
  await addClassOfThirty(adminPage);
  const code = await inviteTeacher(adminPage);
  await addSlot(adminPage);
  await pressButton(adminPage, 'Back');

  const teacherPage = await openApp();
  await completeSignIn(teacherPage, server, generateEmail());
  await submitInviteCode(teacherPage, code, 'Mariama Ndiaye');
  await waitForOfflineData(teacherPage);
  await setAirplaneMode(teacherPage, true);
  await restartApp(teacherPage);
  await submitTwoAbsencesInFourTaps(teacherPage);
  await expect(teacherPage.getByRole('button', { name: '1 pending sync' })).toBeVisible();
  await setAirplaneMode(teacherPage, false);

  await expect(getAttendanceGauge(adminPage)).toContainText('93.3%');
});
