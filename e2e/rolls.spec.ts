import {
  getVisibleText,
  openTab,
  pressButton,
  restartApp,
  setAirplaneMode,
} from './support/device';
import {
  buildRollPayload,
  createPupil,
  createSlot,
  createStaffedSchool,
  inviteMember,
} from './support/factories';
import { expect, test } from './support/fixtures';
import {
  countSavedStatuses,
  getAttendanceGauge,
  getPupilRow,
  submitTwoAbsencesInFourTaps,
  waitForOfflineData,
} from './support/rolls';
import { LAST_WEEK, TODAY } from './support/server';

test('a teacher marks 2 of 30 absent, and an open dashboard shows 93.3%', async ({
  server,
  openApp,
}) => {
  const { admin, teacher, slot } = await createStaffedSchool(server, 30);
  const adminPage = await openApp({ user: admin });
  const page = await openApp({ user: teacher });

  await submitTwoAbsencesInFourTaps(page);

  await expect(page.getByRole('button', { name: /6e A.*2 absent.*Done/ })).toBeVisible();
  expect(await countSavedStatuses(admin, slot)).toEqual({ present: 28, absent: 2 });
  await expect(getAttendanceGauge(adminPage)).toContainText('93.3%');
});

test('a roll taken after an offline restart reaches a second device once', async ({
  server,
  openApp,
}) => {
  const { admin, teacher, slot } = await createStaffedSchool(server, 30);
  const page = await openApp({ user: teacher });
  await waitForOfflineData(page);

  await setAirplaneMode(page, true);
  await restartApp(page);
  await submitTwoAbsencesInFourTaps(page);
  const chip = page.getByRole('button', { name: '1 pending sync' });
  await expect(chip).toBeVisible();
  expect(await countSavedStatuses(admin, slot)).toEqual({});
  await setAirplaneMode(page, false);

  await expect(chip).toBeHidden();
  await expect(getAttendanceGauge(await openApp({ user: admin }))).toContainText('93.3%');
  expect(await countSavedStatuses(admin, slot)).toEqual({ present: 28, absent: 2 });
  expect((await admin.get('/roll-submissions')).items).toHaveLength(1);
});

test('an admin takes a roll offline in a class never opened', async ({ server, openApp }) => {
  const { admin, slot } = await createStaffedSchool(server, 6);
  const page = await openApp({ user: admin });
  await waitForOfflineData(page);
  await setAirplaneMode(page, true);

  await openTab(page, 'Classes');
  await pressButton(page, /^6e A.*6 pupils/);
  await pressButton(page, 'Take roll');
  await pressButton(page, /^Mathematics/);
  await pressButton(page, 'Submit roll');
  await setAirplaneMode(page, false);

  await expect.poll(() => countSavedStatuses(admin, slot)).toEqual({ present: 6 });
});

test('after five weeks offline, a new roll applies and the first awaits approval', async ({
  isolatedServer,
  openApp,
}) => {
  const laterTime = '2027-04-01T10:04:00+00:00';
  const { admin, teacher, slot } = await createStaffedSchool(isolatedServer, 6);
  const page = await openApp({ user: teacher });
  await waitForOfflineData(page);
  await setAirplaneMode(page, true);
  await submitTwoAbsencesInFourTaps(page);
  await expect(page.getByRole('button', { name: '1 pending sync' })).toBeVisible();

  await admin.put('/dev/clock', { now: laterTime });
  await page.clock.setSystemTime(laterTime);
  await restartApp(page);
  await submitTwoAbsencesInFourTaps(page);
  await setAirplaneMode(page, false);
  await pressButton(page, '1 to be approved');

  await expect
    .poll(() => countSavedStatuses(admin, slot, '2027-04-01'))
    .toEqual({ present: 4, absent: 2 });
  const { items } = await admin.get('/roll-submissions?outcome=pending_approval');
  await admin.patch(`/roll-submissions/${items[0].id}`, { outcome: 'applied' });
  await expect(getVisibleText(page, 'An administrator approved it.')).toBeVisible();
});

test('a teacher cannot submit the roll of another teacher’s slot', async ({ server, openApp }) => {
  const { admin, school, teacher, classGroup, pupils } = await createStaffedSchool(server, 2);
  const { member } = await inviteMember(admin, school, 'teacher', 'Paul Mendy');
  const slot = await createSlot(admin, classGroup, member, { start: '08:00', end: '09:00' });

  const page = await openApp({ user: teacher, path: `/rolls/${slot.id}` });
  const response = await teacher.sendRequest(
    'PUT',
    '/rolls',
    buildRollPayload(slot, TODAY, pupils),
  );

  await expect(getVisibleText(page, 'This is another teacher’s lesson.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Submit roll' })).toBeDisabled();
  expect(response.status).toBe(403);
});

test('an admin adds a later enrollment to a past roll with one tap', async ({
  server,
  openApp,
}) => {
  const { admin, classGroup, pupils, slot } = await createStaffedSchool(server, 2);
  await admin.put('/rolls', buildRollPayload(slot, LAST_WEEK, pupils));
  await createPupil(admin, classGroup);
  const page = await openApp({ user: admin, path: `/rolls/${slot.id}/${LAST_WEEK}` });

  await pressButton(page, 'Add Fatou Diallo to the roll');
  // A pupil without a record goes from Not marked to Present, then to Absent.
  await getPupilRow(page, 'DIALLO Fatou').click();
  await getPupilRow(page, 'DIALLO Fatou').click();
  await pressButton(page, 'Submit roll');

  await expect
    .poll(() => countSavedStatuses(admin, slot, LAST_WEEK))
    .toEqual({ present: 2, absent: 1 });
});
