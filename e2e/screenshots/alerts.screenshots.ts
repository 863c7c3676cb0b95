import { linkSmsParent, openAbsenceAlerts } from '../support/alerts';
import {
  fillField,
  getVisibleText,
  navigateTo,
  openTab,
  pickDateTime,
  pressButton,
} from '../support/device';
import { createPupil, createStaffedSchool } from '../support/factories';
import { captureLoadStates, captureScreen, test, waitForToastToHide } from '../support/screenshots';
import { TODAY } from '../support/server';

test('alert inbox', async ({ openApp, demoUsers }) => {
  const page = await openApp({ user: demoUsers.admin });
  await openTab(page, 'Alerts');
  await captureScreen(page, 'alerts');

  for (const filter of ['Class', 'Level', 'Risk', 'Gender']) {
    await pressButton(page, filter);
    await captureScreen(page, `alerts-filter-${filter.toLowerCase()}`);
    await pressButton(page, 'Close');
  }

  await pressButton(page, 'Select alerts');
  await page.getByRole('checkbox', { name: /·/ }).first().click();
  await captureScreen(page, 'alerts-selection');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Resolve');
  await captureScreen(page, 'alerts-resolve-dialog');
  await pressButton(page, 'Cancel');

  await openTab(page, 'Resolved');
  await pressButton(page, 'Gender');
  await page.getByRole('radio', { name: 'Girls' }).click();
  await captureScreen(page, 'alerts-resolved');
  await captureLoadStates(page, 'alerts');
});

for (const role of ['admin', 'teacher', 'official', 'parent']) {
  test(`alert detail for the ${role}`, async ({ openApp, demoUsers }) => {
    const { items } = await demoUsers.parent.get('/alerts');
    const alert = items.find(({ kind }) => kind === 'repeated_absence');
    const page = await openApp({ user: demoUsers[role] });
    await navigateTo(page, 'AlertDetail', { alertId: alert.id });
    await captureScreen(page, `alert-detail-${role}`);
    if (role === 'admin') await captureLoadStates(page, 'alert-detail');
  });
}

test('alert lists for the official', async ({ openApp, demoUsers }) => {
  const page = await openApp({ user: demoUsers.official });
  await pressButton(page, /^Open alerts/);
  await captureScreen(page, 'school-alerts');
  await pressButton(page, 'Follow up first');
  await captureScreen(page, 'follow-up-priority-official');
  await pressButton(page, 'Back');
  await captureLoadStates(page, 'school-alerts');
});

test('empty alert lists and thresholds', async ({ openApp, server }) => {
  const { admin } = await createStaffedSchool(server, 1);
  const page = await openApp({ user: admin });
  await openTab(page, 'Alerts');
  await captureScreen(page, 'alerts.empty');
  await pressButton(page, 'Follow up first');
  await captureScreen(page, 'follow-up-priority.empty');
  await page.getByRole('checkbox', { name: 'Mine' }).click();
  await captureScreen(page, 'follow-up-priority.no-match');

  await navigateTo(page, 'AlertThresholds');
  await captureScreen(page, 'alert-thresholds');
  await fillField(page, 'Period, in days', '120');
  await pressButton(page, 'Save');
  await captureScreen(page, 'alert-thresholds.invalid');
});

test('follow-up of a pupil with a long name', async ({ openApp, server }) => {
  const staffedSchool = await createStaffedSchool(server, 0);
  const { admin, classGroup } = staffedSchool;
  const pupil = await createPupil(admin, classGroup, {
    first_name: 'Marie-Madeleine Ndèye Fatoumata Bintou Aïssatou Mame Diarra',
    last_name: 'Ouédraogo-Kaboré',
    parent_phone: '77 123 45 67',
  });
  await linkSmsParent(admin, pupil);
  await openAbsenceAlerts({ ...staffedSchool, pupils: [pupil] }, [pupil]);
  const page = await openApp({ user: admin });
  await openTab(page, 'Alerts');
  await captureScreen(page, 'alerts.long-name');

  await pressButton(page, /Ouédraogo.*unexcused/);
  await pressButton(page, 'Call parent');
  await captureScreen(page, 'alert-contact-sheet');
  await pressButton(page, 'Close');

  await pressButton(page, 'Add note');
  await page.getByRole('checkbox', { name: 'Home visit' }).click();
  await fillField(page, 'Note', 'Helping at the market this week. Her mother agrees to meet.');
  await pickDateTime(page, 'Next step', TODAY);
  await captureScreen(page, 'alert-note-sheet');
  await pressButton(page, /^Cause:/);
  await captureScreen(page, 'alert-cause-sheet');
  await page.getByRole('radio', { name: 'Work' }).click();
  await pressButton(page, 'Save');
  await getVisibleText(page, 'Note added').waitFor();
  await waitForToastToHide(page);
  await captureScreen(page, 'alert-detail.long-name');

  await pressButton(page, 'See the pupil’s absences');
  await openTab(page, 'Alerts');
  await getVisibleText(page, 'Open · 1 note').scrollIntoViewIfNeeded();
  await captureScreen(page, 'pupil-alert-history');
});
