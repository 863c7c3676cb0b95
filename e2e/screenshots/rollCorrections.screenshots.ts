import { fillField, navigateTo, pickDateTime, pressButton } from '../support/device';
import {
  buildRollPayload,
  createPupil,
  createStaffedSchool,
  inviteMember,
} from '../support/factories';
import { getPupilRow } from '../support/rolls';
import { captureScreen, test, waitForToastToHide } from '../support/screenshots';
import { TODAY } from '../support/server';

const EARLIER_DATES = ['2027-01-21', '2027-01-28', '2027-02-04', '2027-02-11', '2027-02-18'];

test('lesson not held', async ({ server, openApp }) => {
  const { admin, school, teacher, slot, pupils } = await createStaffedSchool(server, 10);
  await teacher.put('/rolls', buildRollPayload(slot, TODAY, pupils, pupils));
  const page = await openApp({ user: teacher });
  await navigateTo(page, 'TakeRoll', { slotId: slot.id });
  await pressButton(page, 'Submit roll');
  await captureScreen(page, 'take-roll.all-absent');
  await pressButton(page, /^Lesson not held/);
  await captureScreen(page, 'take-roll.not-held-reason');
  await pressButton(page, 'Exam');
  await waitForToastToHide(page);
  await captureScreen(page, 'teacher-home.not-held');
  await pressButton(page, /Not held$/);
  await captureScreen(page, 'take-roll.not-held');
  await navigateTo(page, 'RollHistory', { slotId: slot.id, date: TODAY });
  await captureScreen(page, 'roll-history.deleted');

  const adminPage = await openApp({ user: admin });
  await navigateTo(adminPage, 'MissingRolls', { schoolId: school.id });
  await adminPage.getByRole('tab', { name: 'Not held' }).click();
  await captureScreen(adminPage, 'missing-rolls.not-held');
});

test('away and unmarked pupils', async ({ server, openApp }) => {
  const { admin, teacher, classGroup, slot, pupils } = await createStaffedSchool(server, 4);
  for (const date of EARLIER_DATES) {
    await admin.put('/rolls', buildRollPayload(slot, date, pupils, pupils.slice(0, 2)));
  }
  const page = await openApp({ user: teacher });
  await pressButton(page, 'Take roll');
  await pressButton(page, 'Submit roll');
  await page.getByRole('dialog').getByRole('checkbox').first().click();
  await captureScreen(page, 'take-roll.away-pupils');
  await pressButton(page, 'Confirm and submit');
  await waitForToastToHide(page);
  await createPupil(admin, classGroup, { first_name: 'Dior', last_name: 'Aw' });
  await pressButton(page, /Done$/);
  await getPupilRow(page, 'AW Dior').waitFor();
  await captureScreen(page, 'take-roll.unmarked');
  await pressButton(page, 'More actions');
  await captureScreen(page, 'take-roll.menu');
});

test('closure over a saved roll', async ({ server, openApp }) => {
  const { admin, slot, pupils } = await createStaffedSchool(server, 4);
  await admin.put('/rolls', buildRollPayload(slot, TODAY, pupils, pupils));
  const page = await openApp({ user: admin });
  await navigateTo(page, 'CalendarPeriodForm', { kind: 'closures' });
  await fillField(page, 'Name', 'Grève');
  await pickDateTime(page, 'First day', TODAY);
  await pressButton(page, /^Classes:/);
  await page.getByRole('checkbox', { name: '6e A' }).click();
  await captureScreen(page, 'closure-form.classes');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');
  await page.getByRole('alertdialog').waitFor();
  await captureScreen(page, 'closure-form.covered-rolls');
  await pressButton(page, /^Keep/);
  await page.getByText('Tell the families?').waitFor();
  await captureScreen(page, 'closure-form.announcement');
});

test('draft of a removed substitute', async ({ server, openApp }) => {
  const { admin, school, classGroup, slot } = await createStaffedSchool(server, 2);
  await createPupil(admin, classGroup);
  const { user, member } = await inviteMember(admin, school, 'teacher', 'Paul Mendy');
  const lesson = { slot_id: slot.id, date: TODAY };
  const substitution = await admin.post('/substitutions', {
    ...lesson,
    teacher_member_id: member.id,
  });
  const page = await openApp({ user });
  await navigateTo(page, 'TakeRoll', { slotId: slot.id });
  await getPupilRow(page, 'DIALLO Fatou').first().click();
  await admin.delete(`/substitutions/${substitution.id}`);
  await page.getByText(/given to another teacher/).waitFor();
  await captureScreen(page, 'take-roll.reassigned-draft');
  await pressButton(page, 'Submit roll');
  await page.getByText('1 to be approved').waitFor();
});
