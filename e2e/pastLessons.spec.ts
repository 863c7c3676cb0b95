import { fillField, getVisibleText, pressButton } from './support/device';
import { expect, test } from './support/fixtures';
import {
  createSchoolWithPastRolls,
  openArchivedClass,
  openFirstClass,
  submitBackdatedMove,
} from './support/pastLessons';
import { countSavedStatuses, getPupilRow } from './support/rolls';

test('an admin corrects a past roll of a lesson that has since changed', async ({
  openApp,
  server,
}) => {
  const { admin, slot } = await createSchoolWithPastRolls(server);
  await admin.patch(`/slots/${slot.id}`, { subject: 'Physics', weekday: 3 });
  const page = await openApp({ user: admin });
  await openFirstClass(page);

  await pressButton(page, 'Timetable');
  await pressButton(page, 'Physics, 6e A, Wednesday, 10:00–11:00');
  await pressButton(page, 'Open today’s roll');
  await pressButton(page, 'Change the date');
  await page.getByRole('radio', { name: 'Thursday 11 February' }).click();
  await getPupilRow(page, 'BA Aïssatou').click();
  await pressButton(page, 'Submit roll');

  await expect
    .poll(() => countSavedStatuses(admin, slot, '2027-02-11'))
    .toEqual({ late: 1, present: 1 });
});

test('an admin opens a past roll of a deleted lesson', async ({ openApp, server }) => {
  const { admin, slot } = await createSchoolWithPastRolls(server);
  await admin.delete(`/slots/${slot.id}`);
  const page = await openApp({ user: admin });
  await openFirstClass(page);

  await pressButton(page, 'Take roll');
  await pressButton(page, /^Mathematics.*Former timetable/);

  await expect(getPupilRow(page, 'BA Aïssatou')).toContainText('Absent');
});

test('a corrected spelling reaches past absences', async ({ openApp, server }) => {
  const { admin, pupils } = await createSchoolWithPastRolls(server);
  const page = await openApp({ user: admin });
  await openFirstClass(page);

  await pressButton(page, 'Timetable');
  await pressButton(page, /^Mathematics, 6e A/);
  await pressButton(page, 'Correct the subject’s spelling');
  await fillField(page, 'Correct spelling', 'Maths');
  await pressButton(page, 'Correct everywhere');

  await expect(page.getByRole('button', { name: /^Maths, 6e A/ })).toBeVisible();
  expect((await admin.get(`/pupils/${pupils[0].id}/absences`)).items[0].subject).toBe('Maths');
});

test('a backdated move deletes the false absences', async ({ openApp, server }) => {
  const { admin, pupils } = await createSchoolWithPastRolls(server);
  const page = await openApp({ user: admin });
  await openFirstClass(page);

  await submitBackdatedMove(page);
  await expect(page.getByRole('alertdialog')).toContainText('Thu 4 Feb · 1 roll · 1 absence');
  await pressButton(page, 'Delete these marks');

  await expect(getVisibleText(page, 'Aïssatou is now in 6e B')).toBeVisible();
  expect((await admin.get(`/pupils/${pupils[0].id}/absences`)).items).toEqual([]);
});

test('a school year that was ended in mid-term is undone', async ({ openApp, server }) => {
  const { admin } = await createSchoolWithPastRolls(server);
  const page = await openApp({ user: admin });
  await openFirstClass(page);
  await pressButton(page, 'More actions');
  await pressButton(page, /^New school year/);
  await expect(getVisibleText(page, 'The term runs until 27 March 2027.')).toBeVisible();
  await page.getByRole('radio', { name: 'Graduates' }).click();
  await pressButton(page, 'Continue');
  await pressButton(page, 'End the year');

  await openArchivedClass(page);
  await pressButton(page, 'Undo the new school year');
  await pressButton(page, 'Bring the class back');

  await expect(getVisibleText(page, '6e A is back.')).toBeVisible();
  expect((await admin.get('/pupils')).items).toHaveLength(2);
});
