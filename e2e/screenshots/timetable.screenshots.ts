import {
  fillField,
  getVisibleText,
  navigateTo,
  openTab,
  pickDateTime,
  pressButton,
  selectOption,
} from '../support/device';
import {
  createClass,
  createSchool,
  createSlot,
  createStaffedSchool,
  inviteMember,
} from '../support/factories';
import { captureLoadStates, captureScreen, test, waitForToastToHide } from '../support/screenshots';

const LONG_SUBJECT = 'Sciences de la vie et de la Terre, travaux pratiques dirigés';

for (const role of ['teacher', 'parent']) {
  test(`timetable tab of a ${role}`, async ({ openApp, demoUsers }) => {
    const page = await openApp({ user: demoUsers[role] });
    await openTab(page, 'Timetable');
    await captureScreen(page, `timetable.${role}`);

    await pressButton(page, /, Monday,/);
    await captureScreen(page, `lesson-sheet.${role}`);

    await pressButton(page, 'Close');
    await page.getByRole('radio').last().click();
    await captureScreen(page, `timetable.${role}.other-class`);
    await captureLoadStates(page, `timetable.${role}`);
  });
}

for (const role of ['admin', 'official']) {
  test(`class timetable of an ${role}`, async ({ openApp, demoUsers }) => {
    const { items: classes } = await demoUsers[role].get('/classes');
    const page = await openApp({ user: demoUsers[role] });
    await navigateTo(page, 'ClassTimetable', { classId: classes[0].id });
    await captureScreen(page, `class-timetable.${role}`);

    await pressButton(page, /, Monday,/);
    await captureScreen(page, `lesson-sheet.${role}`);

    await pressButton(page, 'Close');
    await pressButton(page, /^Switch class/);
    await captureScreen(page, `class-switcher.${role}`);
  });
}

test('empty timetables', async ({ openApp, server }) => {
  const { admin, school } = await createSchool(server);
  const classGroup = await createClass(admin, school);
  const { user } = await inviteMember(admin, school, 'teacher', 'Mariama Ndiaye');
  const teacherPage = await openApp({ user });
  await openTab(teacherPage, 'Timetable');
  await captureScreen(teacherPage, 'timetable.teacher.empty');

  const page = await openApp({ user: admin });
  await navigateTo(page, 'ClassTimetable', { classId: classGroup.id });
  await captureScreen(page, 'class-timetable.empty');
  await captureLoadStates(page, 'class-timetable');
});

test('slot form', async ({ openApp, server }) => {
  const { admin, classGroup } = await createStaffedSchool(server, 1);
  const page = await openApp({ user: admin });
  await navigateTo(page, 'ClassTimetable', { classId: classGroup.id });
  await pressButton(page, 'Add a lesson: Thursday, 09:00–10:00');
  await captureScreen(page, 'slot-form');

  await pressButton(page, 'Save');
  await captureScreen(page, 'slot-form.invalid');

  await pressButton(page, /^Teacher:/);
  await captureScreen(page, 'slot-form.teachers');
  await pressButton(page, 'Close');

  await pressButton(page, 'Add a teacher who has not joined yet');
  await fillField(page, 'Teacher’s name', 'Paul Mendy');
  await captureScreen(page, 'slot-form.new-teacher');

  await pressButton(page, 'Add');
  await pressButton(page, 'English');
  await pickDateTime(page, 'Start', '09:30');
  await pressButton(page, 'Save');
  await getVisibleText(page, 'already has').waitFor();
  await captureScreen(page, 'slot-form.overlap');

  await pressButton(page, 'Back');
  await captureScreen(page, 'slot-form.discard');
});

test('substitute and slot edit', async ({ openApp, server }) => {
  const { admin, school, classGroup, teacherMember } = await createStaffedSchool(server, 1);
  await inviteMember(admin, school, 'teacher', 'Paul Mendy');
  await createSlot(admin, classGroup, teacherMember, {
    subject: LONG_SUBJECT,
    weekday: 5,
    start: '07:40',
    end: '08:20',
    room: 'Laboratoire 2',
  });
  const page = await openApp({ user: admin });
  await navigateTo(page, 'ClassTimetable', { classId: classGroup.id });
  await captureScreen(page, 'class-timetable.short-lessons');

  await pressButton(page, /, Friday, 07:40/);
  await pressButton(page, 'Substitute');
  await selectOption(page, 'Substitute', 'Paul Mendy');
  await captureScreen(page, 'substitute-sheet');

  await pressButton(page, 'Assign');
  await pressButton(page, /, Friday, 07:40/);
  await waitForToastToHide(page);
  await captureScreen(page, 'lesson-sheet.substituted');

  await pressButton(page, /^Remove the substitute/);
  await captureScreen(page, 'substitute-removal');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Delete lesson');
  await captureScreen(page, 'slot-deletion');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'slot-form.edit');
  await captureLoadStates(page, 'slot-form');
});
