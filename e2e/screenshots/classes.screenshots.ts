import { fillField, navigateTo, openTab, pressButton } from '../support/device';
import {
  createClass,
  createPupil,
  createPupils,
  createSchool,
  inviteMember,
} from '../support/factories';
import { captureLoadStates, captureScreen, test, waitForToastToHide } from '../support/screenshots';

test('classes', async ({ demoUsers, openApp }) => {
  const page = await openApp({ user: demoUsers.admin });
  await openTab(page, 'Classes');
  await captureScreen(page, 'classes');
  await captureLoadStates(page, 'classes');
});

test('class-detail', async ({ demoUsers, openApp }) => {
  const page = await openApp({ user: demoUsers.admin });
  await openTab(page, 'Classes');
  await pressButton(page, /^6e A/);
  await captureScreen(page, 'class-detail');

  await pressButton(page, /^At risk/);
  await captureScreen(page, 'class-detail.at-risk');

  await pressButton(page, 'Take roll');
  await captureScreen(page, 'class-lessons');
  await pressButton(page, 'Close');

  await pressButton(page, 'More actions');
  await captureScreen(page, 'class-menu');
  await pressButton(page, 'Close');
  await captureLoadStates(page, 'class-detail');
});

test('class-form', async ({ demoUsers, openApp }) => {
  const { items } = await demoUsers.admin.get('/classes');
  const page = await openApp({ user: demoUsers.admin });
  await navigateTo(page, 'ClassForm', { classId: items[0].id });
  await captureScreen(page, 'class-form');
  await pressButton(page, /^School year:/);
  await captureScreen(page, 'class-form.year');
  await pressButton(page, 'Close');
  await captureLoadStates(page, 'class-form');
});

test('classes-read-only', async ({ demoUsers, openApp }) => {
  const teacherPage = await openApp({ user: demoUsers.teacher });
  await openTab(teacherPage, 'Classes');
  await captureScreen(teacherPage, 'classes.teacher');
  await pressButton(teacherPage, /pupils · 20/);
  await captureScreen(teacherPage, 'class-detail.teacher');
  await pressButton(teacherPage, 'Take roll');
  await captureScreen(teacherPage, 'class-lessons.teacher');

  const { items } = await demoUsers.official.get('/classes');
  const officialPage = await openApp({ user: demoUsers.official });
  await navigateTo(officialPage, 'ClassDetail', { classId: items[0].id });
  await captureScreen(officialPage, 'class-detail.official');
});

test('classes-empty', async ({ server, openApp }) => {
  const { admin, school } = await createSchool(server);
  const { user: teacher } = await inviteMember(admin, school, 'teacher', 'Paul Mendy');
  const teacherPage = await openApp({ user: teacher });
  await openTab(teacherPage, 'Classes');
  await captureScreen(teacherPage, 'classes.teacher-empty');

  const page = await openApp({ user: admin });
  await openTab(page, 'Classes');
  await captureScreen(page, 'classes.empty');
  await pressButton(page, 'Add a class');
  await fillField(page, 'Name', '6e A');
  await pressButton(page, 'Save');
  await captureScreen(page, 'class-form.invalid');
  await fillField(page, 'Level', 'Sixième');
  await pressButton(page, 'Save');
  await pressButton(page, 'Take roll');
  await waitForToastToHide(page);
  await captureScreen(page, 'class-lessons.empty');
  await pressButton(page, 'Close');
  await captureScreen(page, 'class-detail.empty');

  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete class');
  await captureScreen(page, 'class-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Archive class');
  await captureScreen(page, 'class-archive');
  await pressButton(page, 'Archive class');
  await page.getByText('This class is archived.').waitFor();
  await waitForToastToHide(page);
  await captureScreen(page, 'class-detail.archived');
  await pressButton(page, 'Back');
  await openTab(page, 'Archived');
  await captureScreen(page, 'classes.archived');
});

test('new-year', async ({ server, openApp }) => {
  const { admin, school } = await createSchool(server);
  const classGroup = await createClass(admin, school);
  await createPupils(admin, classGroup, 11);
  await createPupil(admin, classGroup, {
    first_name: 'Marie-Clémentine Aïssatou Ndèye Khady Fatoumata Bintou Rokia',
    last_name: 'Badiane',
  });
  const page = await openApp({ user: admin });
  await navigateTo(page, 'NewYear', { classId: classGroup.id });
  await pressButton(page, /BA Fatou/);
  await captureScreen(page, 'new-year-outcome');
  await page.getByRole('radio', { name: 'Repeats' }).click();
  await captureScreen(page, 'new-year');

  await pressButton(page, 'Continue');
  await captureScreen(page, 'new-year-classes');
  await pressButton(page, /^Class for those who repeat/);
  await captureScreen(page, 'new-year-create-class');
  await pressButton(page, 'Close');
  await page.getByRole('dialog', { name: 'New class' }).waitFor({ state: 'hidden' });
  await pressButton(page, 'Close');
  await captureLoadStates(page, 'new-year');
});
