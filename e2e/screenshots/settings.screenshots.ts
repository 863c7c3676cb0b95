import {
  getVisibleText,
  openSettingsRow,
  openTab,
  pressButton,
  setAirplaneMode,
} from '../support/device';
import { createSchool, createStaffedSchool, inviteMember } from '../support/factories';
import { submitTwoAbsencesInFourTaps, waitForOfflineData } from '../support/rolls';
import { captureLoadStates, captureScreen, test, waitForToastToHide } from '../support/screenshots';

for (const role of ['admin', 'teacher', 'official', 'parent']) {
  test(`settings of the ${role}`, async ({ openApp, server }) => {
    const { admin, school } = await createSchool(server);
    const { user } = await inviteMember(admin, school, role, 'Mariama Ndiaye');
    const page = await openApp({ user });
    await openTab(page, 'Settings');
    await captureScreen(page, `settings.${role}`);
  });
}

test('settings sheets', async ({ openApp, server }) => {
  const { admin, school } = await createSchool(server, {
    name: 'Collège d’enseignement moyen Cheikh Ahmadou Bamba de Touba',
    display_name: 'Marie-Joséphine Ndèye Aïssatou Bineta Diallo Ndiaye Sarr Sow',
  });
  await inviteMember(admin, school, 'parent', 'Marie Diallo', admin);
  const page = await openApp({ user: admin });

  for (const [title, name] of [
    ['Edit your profile', 'profile'],
    ['Switch school or role', 'switch'],
    ['Language', 'language'],
    ['Appearance', 'theme'],
  ]) {
    await openSettingsRow(page, title);
    await captureScreen(page, `settings.${name}`);
    await pressButton(page, 'Close');
  }
  await getVisibleText(page, /^Nipo \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings.account');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'settings.sign-out');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^School details/);
  await captureScreen(page, 'school-details');
});

test('sign-out with a queued roll', async ({ openApp, server }) => {
  const { teacher } = await createStaffedSchool(server, 6);
  const page = await openApp({ user: teacher });
  await waitForOfflineData(page);
  await setAirplaneMode(page, true);
  await submitTwoAbsencesInFourTaps(page);
  await openTab(page, 'Settings');
  await waitForToastToHide(page);
  await captureScreen(page, 'settings.queued-roll');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'settings.sign-out.queued-roll');
});

test('toast', async ({ openApp, server }) => {
  const { admin } = await createSchool(server);
  const page = await openApp({ user: admin });
  await openSettingsRow(page, 'Edit your profile');
  // Drops timers as long as the toast's, so that it stays open for every variant.
  await page.evaluate(() => {
    const { setTimeout } = globalThis;
    Object.assign(globalThis, {
      setTimeout: (callback, delayMs = 0) => delayMs < 3000 && setTimeout(callback, delayMs),
    });
  });
  await pressButton(page, 'Save');
  await getVisibleText(page, 'Changes saved').waitFor();
  await captureScreen(page, 'toast');
});

test('request deletion', async ({ openApp, server }) => {
  const { admin, teacher } = await createStaffedSchool(server, 0);
  const teacherPage = await openApp({ user: teacher });
  await openSettingsRow(teacherPage, 'Request data deletion');
  await captureScreen(teacherPage, 'request-deletion');
  await pressButton(teacherPage, 'Request data deletion');
  await captureScreen(teacherPage, 'request-deletion.confirm');

  const adminPage = await openApp({ user: admin });
  await openSettingsRow(adminPage, 'Request data deletion');
  await captureScreen(adminPage, 'request-deletion.last-admin');
  await captureLoadStates(adminPage, 'request-deletion');
});
