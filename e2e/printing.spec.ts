import {
  openTab,
  pressButton,
  restartApp,
  setAirplaneMode,
  waitForPersistedQueries,
} from './support/device';
import { buildRollPayload, createStaffedSchool, inviteMember } from './support/factories';
import { expect, test } from './support/fixtures';
import { downloadFile, printDocument } from './support/printing';
import { waitForOfflineData } from './support/rolls';
import { TODAY } from './support/server';

async function createSchoolWithRoll(server) {
  const staffedSchool = await createStaffedSchool(server, 4);
  const { teacher, slot, pupils } = staffedSchool;
  await teacher.put('/rolls', buildRollPayload(slot, TODAY, pupils, [pupils[0]]));
  return staffedSchool;
}

test('an admin prints the dashboard with its classes', async ({ server, openApp }) => {
  const { admin } = await createSchoolWithRoll(server);
  const page = await openApp({ user: admin });

  await pressButton(page, 'Print or share');
  const documentPage = await printDocument(page);

  await expect(documentPage.getByRole('row', { name: '6e A 1 75.0%' })).toBeVisible();
});

test('an admin exports the month for French Excel', async ({ server, openApp }) => {
  const { admin, pupils } = await createSchoolWithRoll(server);
  const page = await openApp({ user: admin, language: 'fr' });

  await openTab(page, 'Analyse');
  await expect(page.getByText('Présence par classe')).toBeVisible();
  await pressButton(page, 'Imprimer ou partager');
  const content = await downloadFile(page, /^Exporter les totaux/);

  expect(content).toMatch(/^\ufeffÉcole;Classe;/);
  expect(content).toContain(`;${pupils[0].first_name};F;1;1;0;0;0,0;\r\n`);
});

test('an official prints the school comparison', async ({ server, openApp }) => {
  const { admin, school } = await createSchoolWithRoll(server);
  const { user } = await inviteMember(admin, school, 'official', 'Rokhaya Thiam');
  const page = await openApp({ user });

  await openTab(page, 'Schools');
  await expect(page.getByText('Widest gap first')).toBeVisible();
  await pressButton(page, 'Print or share');
  const documentPage = await printDocument(page);

  await expect(
    documentPage.getByRole('row', { name: /Baobab.*50.0% 100.0% ◆\s−50/ }),
  ).toBeVisible();
});

test('an admin prints a class’s monthly register', async ({ server, openApp }) => {
  const { admin, pupils } = await createSchoolWithRoll(server);
  const page = await openApp({ user: admin });

  await openTab(page, 'Classes');
  await pressButton(page, /^6e A/);
  await pressButton(page, 'More actions');
  await pressButton(page, /^Print a register/);
  const documentPage = await printDocument(page);

  await expect(
    documentPage.getByRole('row', { name: `${pupils[0].first_name} F A 1 0 0 0.0%` }),
  ).toBeVisible();
});

test('a teacher prints a blank register offline for a class never opened', async ({
  server,
  openApp,
}) => {
  const { teacher } = await createSchoolWithRoll(server);
  const page = await openApp({ user: teacher });
  await openTab(page, 'Classes');
  await expect(page.getByText('1 class · 4 pupils')).toBeVisible();
  await waitForOfflineData(page);
  await waitForPersistedQueries(page);
  await setAirplaneMode(page, true);
  await restartApp(page);

  await openTab(page, 'Classes');
  await pressButton(page, /^6e A/);
  await pressButton(page, 'Print or share');
  const documentPage = await printDocument(page);

  await expect(documentPage.getByRole('heading')).toHaveText('Blank register');
  await expect(documentPage.getByRole('cell', { name: /^BA / })).toHaveCount(4);
});
