import { navigateTo, pressButton, selectOption } from '../support/device';
import {
  createSchoolWithPastRolls,
  openArchivedClass,
  openFirstClass,
  submitBackdatedMove,
} from '../support/pastLessons';
import { captureScreen, test, waitForToastToHide } from '../support/screenshots';

test('replaced lesson', async ({ openApp, server }) => {
  const { admin, slot, classGroup } = await createSchoolWithPastRolls(server);
  await admin.patch(`/slots/${slot.id}`, { weekday: 3 });
  const page = await openApp({ user: admin });
  await openFirstClass(page);
  await pressButton(page, 'Take roll');
  await captureScreen(page, 'lesson-picker.former-timetable');

  await pressButton(page, 'Close');
  await pressButton(page, 'Timetable');
  await pressButton(page, /^Mathematics, 6e A/);
  await captureScreen(page, 'lesson-sheet.successor');

  await pressButton(page, 'Correct the subject’s spelling');
  await captureScreen(page, 'subject-spelling');

  await pressButton(page, 'Close');
  const cell = { weekday: slot.weekday, start: slot.start, end: slot.end };
  await navigateTo(page, 'SlotForm', { classId: classGroup.id, cell });
  await pressButton(page, 'English');
  await selectOption(page, 'Teacher', 'Mariama Ndiaye');
  await pressButton(page, 'Save');
  await page.getByRole('alertdialog').waitFor();
  await captureScreen(page, 'slot-form.taken-today');
});

test('backdated move', async ({ openApp, server }) => {
  const page = await openApp({ user: (await createSchoolWithPastRolls(server)).admin });
  await openFirstClass(page);
  await submitBackdatedMove(page);
  await captureScreen(page, 'pupil-move.conflicting-records');
});

test('new school year in mid-term', async ({ openApp, server }) => {
  const { admin, classGroup } = await createSchoolWithPastRolls(server);
  const page = await openApp({ user: admin });
  await navigateTo(page, 'NewYear', { classId: classGroup.id });
  await page.getByRole('radio', { name: 'Graduates' }).click();
  await pressButton(page, 'Continue');
  await captureScreen(page, 'new-year.mid-term');

  await pressButton(page, 'End the year');
  await openArchivedClass(page);
  await waitForToastToHide(page);
  await captureScreen(page, 'class-detail.promoted');
});
