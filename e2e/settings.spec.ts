import {
  getVisibleText,
  openSettingsRow,
  pressButton,
  pressDialogButton,
  pressSheetButton,
  readStorage,
  selectOption,
  setAirplaneMode,
} from './support/device';
import { createSchool, createStaffedSchool } from './support/factories';
import { expect, test } from './support/fixtures';

test('the last admin names a successor, who erases their data', async ({ openApp, server }) => {
  const { admin, teacher } = await createStaffedSchool(server, 0);
  const adminPage = await openApp({ user: admin });
  await openSettingsRow(adminPage, 'Request data deletion');
  await selectOption(adminPage, 'Next administrator', 'Mariama Ndiaye');
  await pressButton(adminPage, 'Request data deletion');
  await pressButton(adminPage, 'Delete my data');
  await expect(getVisibleText(adminPage, 'Join school')).toBeVisible();

  const successorPage = await openApp({ user: teacher });
  await openSettingsRow(successorPage, 'Deletion requests');
  await expect(getVisibleText(successorPage, 'Due 27 March 2027')).toBeVisible();
  await pressButton(successorPage, 'Erase data: Abdou Sarr');
  await pressSheetButton(successorPage, 'Erase this person’s data?', 'Erase data');

  await expect(getVisibleText(successorPage, 'No requests waiting')).toBeVisible();
  expect((await admin.sendRequest('GET', '/me')).status).toBe(401);
});

test('a language chosen offline reaches the server on reconnection', async ({
  openApp,
  server,
}) => {
  const { admin } = await createSchool(server);
  const page = await openApp({ user: admin });
  await openSettingsRow(page, 'Language');
  await setAirplaneMode(page, true);

  await page.getByRole('radio', { name: 'Français' }).click();
  await expect(page.getByRole('tab', { name: 'Réglages' })).toBeVisible();
  await setAirplaneMode(page, false);

  await expect.poll(() => admin.get('/me')).toMatchObject({ language: 'fr' });
});

test('signing out offline removes the school’s data from the phone', async ({
  openApp,
  server,
}) => {
  const { teacher } = await createStaffedSchool(server, 1);
  const page = await openApp({ user: teacher });
  await expect.poll(() => readStorage(page)).toContain('Aïssatou');
  await setAirplaneMode(page, true);

  await openSettingsRow(page, 'Sign out');
  await pressDialogButton(page, 'Sign out');

  await expect(getVisibleText(page, 'Continue with account')).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toMatch(/Aïssatou|Baobab/);
});
