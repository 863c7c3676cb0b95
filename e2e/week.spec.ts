import {
  countTaps,
  getVisibleText,
  navigateTo,
  openTab,
  pressButton,
  selectOption,
} from './support/device';
import { createClass, createPupils, createStaffedSchool } from './support/factories';
import { expect, test } from './support/fixtures';
import { countSavedStatuses } from './support/rolls';
import { createFullDay } from './support/week';

test('an admin combines two classes, whose rolls the teacher takes in turn', async ({
  server,
  openApp,
}) => {
  const { admin, school, teacher } = await createStaffedSchool(server, 2);
  const otherClass = await createClass(admin, school, { name: '6e B' });
  await createPupils(admin, otherClass, 2);
  const adminPage = await openApp({ user: admin });
  await navigateTo(adminPage, 'ClassTimetable', { classId: otherClass.id });
  await pressButton(adminPage, 'Add a lesson: Thursday, 10:00–11:00');
  await pressButton(adminPage, 'Mathematics');
  await selectOption(adminPage, 'Teacher', 'Mariama Ndiaye');
  await getVisibleText(adminPage, 'Combined with another class').click();
  await pressButton(adminPage, 'Save');
  await getVisibleText(adminPage, 'Lesson added').waitFor();

  const page = await openApp({ user: teacher });
  await pressButton(page, 'Take roll');
  await pressButton(page, 'Submit, then 6e B');
  await pressButton(page, 'Submit roll');

  await expect(getVisibleText(page, '2 of 2 taken')).toBeVisible();
});

test('the office enters 7 absentees of 6 lessons in 12 taps', async ({ server, openApp }) => {
  const { admin, pupils, slots } = await createFullDay(server);
  const page = await openApp({ user: admin });

  const tapCount = await countTaps(page, async () => {
    await openTab(page, 'Classes');
    await pressButton(page, /6e A/);
    await pressButton(page, 'Take roll');
    await pressButton(page, 'Whole day');
    for (const { last_name, first_name } of pupils.slice(0, 7)) {
      await pressButton(page, `${last_name.toUpperCase()} ${first_name}`);
    }
    await pressButton(page, 'Submit 6 rolls');
  });

  expect(tapCount).toBe(12);
  for (const slot of slots) {
    await expect
      .poll(() => countSavedStatuses(admin, slot, '2027-02-24'))
      .toEqual({ absent: 7, present: 5 });
  }
});
