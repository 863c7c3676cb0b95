import { linkSmsParent, openAbsenceAlerts, selectAlert } from './support/alerts';
import {
  fillField,
  getVisibleText,
  openSettingsRow,
  openTab,
  pickDateTime,
  pressButton,
  selectOption,
} from './support/device';
import { buildRollPayload, createSlot, createStaffedSchool } from './support/factories';
import { expect, test } from './support/fixtures';
import { getPupilRow } from './support/rolls';
import { LAST_WEEK, TODAY } from './support/server';

test('a third absence opens no alert once the admin has excused an earlier one', async ({
  server,
  openApp,
}) => {
  const { admin, teacher, teacherMember, classGroup, pupils, slot } = await createStaffedSchool(
    server,
    2,
  );
  const [pupil] = pupils;
  const mondaySlot = await createSlot(admin, classGroup, teacherMember, { weekday: 1 });
  await admin.put('/rolls', buildRollPayload(slot, LAST_WEEK, pupils, [pupil]));
  await admin.put('/rolls', buildRollPayload(mondaySlot, '2027-02-22', pupils, [pupil]));
  const listExcusedFlags = async () =>
    (await admin.get(`/pupils/${pupil.id}/absences`)).items.map(({ excused }) => excused);

  const adminPage = await openApp({ user: admin, path: `/pupils/${pupil.id}` });
  await pressButton(adminPage, 'Mark day as excused');
  await expect.poll(listExcusedFlags).toEqual([false, true]);

  const teacherPage = await openApp({ user: teacher });
  await pressButton(teacherPage, 'Take roll');
  await getPupilRow(teacherPage, 'BA Aïssatou').click();
  await pressButton(teacherPage, 'Submit roll');
  await expect.poll(listExcusedFlags).toEqual([false, false, true]);

  await pressButton(adminPage, 'Back');
  await openTab(adminPage, 'Alerts');
  await expect(getVisibleText(adminPage, 'No open alerts')).toBeVisible();
  expect((await admin.get('/alerts?state=all')).items).toEqual([]);
});

test('an admin follows up a pupil from Home and resolves the alert', async ({
  server,
  openApp,
}) => {
  const staffedSchool = await createStaffedSchool(server, 2);
  const { admin, pupils } = staffedSchool;
  await linkSmsParent(admin, pupils[0]);
  await openAbsenceAlerts(staffedSchool, [pupils[0]]);
  const page = await openApp({ user: admin });

  await pressButton(page, /Aïssatou Ba.*No follow-up yet/);
  await expect(getVisibleText(page, 'SMS sent to Khady Sow')).toBeVisible();
  await pressButton(page, 'Add note');
  await page.getByRole('checkbox', { name: 'Phone call' }).click();
  await fillField(page, 'Note', 'Helping at the market this week.');
  await selectOption(page, 'Cause', 'Work');
  await pickDateTime(page, 'Next step', '2027-02-26');
  await pressButton(page, 'Save');
  await expect(page.getByRole('listitem').first()).toContainText(
    /Phone call.*Abdou Sarr.*Cause: work · Next step Fri 26 Feb.*Helping at the market/,
  );

  await pressButton(page, 'Resolve');
  await getVisibleText(page, 'Resolve this alert?').waitFor();
  await pressButton(page, 'Resolve');
  await expect(page.getByRole('listitem').first()).toContainText('Alert resolved');

  await pressButton(page, 'Back');
  await expect(getVisibleText(page, 'Next step Fri 26 Feb')).toBeVisible();
});

test('an admin acknowledges two of the girls’ alerts in one action', async ({
  server,
  openApp,
}) => {
  const staffedSchool = await createStaffedSchool(server, 5);
  const { admin, pupils } = staffedSchool;
  await openAbsenceAlerts(staffedSchool, pupils);
  const page = await openApp({ user: admin });

  await openTab(page, 'Alerts');
  await pressButton(page, 'Gender');
  await page.getByRole('radio', { name: 'Girls' }).click();
  await getVisibleText(page, '3 open · newest first').waitFor();
  await pressButton(page, 'Select alerts');
  await selectAlert(page, 'Aïssatou Ba');
  await selectAlert(page, 'Khady Ba');
  await pressButton(page, 'Acknowledge');

  await expect(getVisibleText(page, '2 alerts acknowledged')).toBeVisible();
  const { items } = await admin.get('/alerts?state=acknowledged');
  expect(items.map(({ pupil }) => pupil.first_name).sort()).toEqual(['Aïssatou', 'Khady']);
});

test('a threshold saved in Settings applies to the next roll', async ({ server, openApp }) => {
  const { admin, pupils, slot } = await createStaffedSchool(server, 1);
  const page = await openApp({ user: admin });

  await openSettingsRow(page, 'Alert thresholds');
  await page.getByRole('radio', { name: 'Day', exact: true }).click();
  await fillField(page, 'Number of absences', '1');
  await page.getByText('Today, 0 pupils of 1 would be alerted.').waitFor();
  await pressButton(page, 'Save');
  await getVisibleText(page, 'Thresholds saved').waitFor();
  await admin.put('/rolls', buildRollPayload(slot, TODAY, pupils, pupils));
  await openTab(page, 'Alerts');

  await expect(getVisibleText(page, '1 unexcused day of absence in 14 days')).toBeVisible();
});
