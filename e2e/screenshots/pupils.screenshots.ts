import {
  fillField,
  getVisibleText,
  navigateTo,
  pickDateTime,
  pressButton,
  selectOption,
} from '../support/device';
import { createClass, createPupil, createSchool } from '../support/factories';
import { captureLoadStates, captureScreen, test, waitForToastToHide } from '../support/screenshots';

test('pupil-form', async ({ demoUsers, openApp }) => {
  const { items } = await demoUsers.admin.get('/pupils?search=fatou+diallo');
  const [{ id: pupilId, class_id: classId }] = items;
  const page = await openApp({ user: demoUsers.admin });
  await navigateTo(page, 'PupilForm', { classId });
  await fillField(page, 'First name', 'Aïssatou');
  await fillField(page, 'Last name', 'N’Diaye');
  await page.getByRole('radio', { name: 'Girl' }).click();
  await pickDateTime(page, 'Date of birth', '2014-04-03');
  await fillField(page, 'Parent’s phone', '77 123 45');
  await pressButton(page, 'Save');
  await captureScreen(page, 'pupil-form.invalid');
  await pressButton(page, 'Back');
  await captureScreen(page, 'discard-changes');
  await pressButton(page, 'Discard');

  await navigateTo(page, 'PupilForm', { classId, pupilId });
  await captureScreen(page, 'pupil-form');
  await captureLoadStates(page, 'pupil-form');
});

test('pupil-form-identity', async ({ server, openApp }) => {
  const { admin, school } = await createSchool(server);
  const pupil = await createPupil(admin, await createClass(admin, school), {
    registration_number: '24-0417',
    is_birth_date_approximate: true,
  });
  const page = await openApp({ user: admin });
  await navigateTo(page, 'PupilForm', { classId: pupil.class_id, pupilId: pupil.id });
  await page.getByRole('textbox', { name: 'Pupil number' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'pupil-form.birth-year');
  await pressButton(page, 'Back');

  await navigateTo(page, 'PupilForm', { classId: pupil.class_id });
  await fillField(page, 'First name', pupil.first_name);
  await fillField(page, 'Last name', pupil.last_name);
  await page.getByRole('radio', { name: 'Girl' }).click();
  await pickDateTime(page, 'Date of birth', '2014-04-03');
  await pressButton(page, 'Save');
  await getVisibleText(page, 'Is this pupil already here?').waitFor();
  await captureScreen(page, 'pupil-form.duplicate');
});

test('pupil-search', async ({ demoUsers, openApp }) => {
  const { memberships } = await demoUsers.admin.get('/me');
  const page = await openApp({ user: demoUsers.admin });
  await navigateTo(page, 'PupilSearch', { schoolId: memberships[0].school_id, filter: 'at_risk' });
  await captureScreen(page, 'pupil-search');

  await pressButton(page, 'At risk');
  await captureScreen(page, 'pupil-search-filter');
  await page.getByRole('radio', { name: 'All pupils' }).click();
  await page.getByRole('searchbox').fill('zzz');
  await getVisibleText(page, 'No results').waitFor();
  await captureScreen(page, 'pupil-search.no-results');
  await pressButton(page, 'Clear');
  await getVisibleText(page, 'No results').waitFor({ state: 'hidden' });
  await captureLoadStates(page, 'pupil-search');
});

test('pupil-actions', async ({ server, openApp }) => {
  const { admin, school } = await createSchool(server);
  const pupil = await createPupil(admin, await createClass(admin, school));
  await createClass(admin, school, { name: '6e B' });
  const page = await openApp({ user: admin });
  await navigateTo(page, 'PupilSearch', { schoolId: school.id, filter: 'dropouts' });
  await captureScreen(page, 'pupil-search.empty');
  await navigateTo(page, 'PupilDetail', { pupilId: pupil.id });

  for (const [actionName, screenshotName] of [
    ['Move to another class', 'pupil-move'],
    ['Correct the arrival date', 'pupil-arrival-date'],
    ['Delete pupil', 'pupil-delete'],
  ]) {
    await pressButton(page, 'Manage pupil');
    await pressButton(page, actionName);
    await captureScreen(page, screenshotName);
    await pressButton(page, 'Close');
  }

  await pressButton(page, 'Manage pupil');
  await captureScreen(page, 'pupil-menu');
  await pressButton(page, /^Withdraw from school/);
  await selectOption(page, 'Reason', 'Dropout');
  await captureScreen(page, 'pupil-withdrawal');
  await pressButton(page, 'Withdraw');
  await pressButton(page, 'Manage pupil');
  await pressButton(page, 'Re-enrol');
  await waitForToastToHide(page);
  await captureScreen(page, 'pupil-reenrollment');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await captureScreen(page, 'pupil-search.dropouts');
});
