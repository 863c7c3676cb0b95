import { readFile } from 'node:fs/promises';

import {
  fillField,
  getVisibleText,
  openTab,
  pickDateTime,
  pressButton,
  selectOption,
} from './support/device';
import { createClass, createPupil, createSchool } from './support/factories';
import { expect, test } from './support/fixtures';
import { pickCsvFile } from './support/imports';

async function createSchoolWithClass(server) {
  const { admin, school } = await createSchool(server);
  return { admin, school, classGroup: await createClass(admin, school) };
}

async function openClass(openApp, user, language = 'en') {
  const page = await openApp({ user, language });
  await openTab(page, 'Classes');
  await pressButton(page, /^6e A/);
  return page;
}

test('an admin adds a class and a pupil, who is listed with no rate', async ({
  server,
  openApp,
}) => {
  const { admin } = await createSchool(server);
  const page = await openApp({ user: admin });

  await openTab(page, 'Classes');
  await pressButton(page, 'Add a class');
  await fillField(page, 'Name', '6e A');
  await fillField(page, 'Level', '6e');
  await pressButton(page, 'Save');
  await pressButton(page, 'Add a pupil');
  await fillField(page, 'First name', 'Awa');
  await fillField(page, 'Last name', 'Ba');
  await page.getByRole('radio', { name: 'Girl' }).click();
  await pickDateTime(page, 'Date of birth', '2014-04-03');
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: /BA Awa/ })).toContainText('—');
});

test('an import flags a row with gender X and saves the others', async ({ server, openApp }) => {
  const { admin } = await createSchoolWithClass(server);
  const page = await openClass(openApp, admin);

  await pressButton(page, 'Import pupils');
  await pickCsvFile(page, 'Choose a file', [
    'last_name,first_name,gender,birth_date,parent_phone',
    'Ba,Awa,F,2014-04-03,',
    'Kane,Adama,X,2014-05-06,',
    'Sy,Omar,M,2013-11-21,77 123 45 67',
  ]);
  await expect(getVisibleText(page, 'Gender is “X”. Use F or M.')).toBeVisible();
  await pressButton(page, 'Import 2 pupils');

  await expect(getVisibleText(page, '2 pupils imported')).toBeVisible();
  const { items } = await admin.get('/pupils');
  expect(items.map((pupil) => pupil.first_name)).toEqual(['Awa', 'Omar']);
});

for (const [language, importLabel, templateLabel] of [
  ['en', 'Import pupils', 'Share a blank template'],
  ['fr', 'Importer', 'Partager un modèle vierge'],
]) {
  test(`the server reads every column of the ${language} template`, async ({ server, openApp }) => {
    const { admin, classGroup } = await createSchoolWithClass(server);
    const page = await openClass(openApp, admin, language);
    await pressButton(page, importLabel);
    const download = page.waitForEvent('download');
    await pressButton(page, templateLabel);
    const buffer = await readFile(await (await download).path());

    const response = await page.request.post(`${server.url}/pupils/import`, {
      headers: { Authorization: `Bearer ${admin.token}` },
      multipart: {
        class_id: classGroup.id,
        dry_run: true,
        file: { name: 'template.csv', mimeType: 'text/csv', buffer },
      },
    });

    expect(await response.json()).toMatchObject({ has_phone_column: true, rows: [] });
  });
}

test('an admin records a dropout from the delete confirmation', async ({ server, openApp }) => {
  const { admin, classGroup } = await createSchoolWithClass(server);
  await createPupil(admin, classGroup);
  const page = await openClass(openApp, admin);

  await pressButton(page, /DIALLO Fatou/);
  await pressButton(page, 'Manage pupil');
  await pressButton(page, 'Delete pupil');
  await pressButton(page, 'Withdraw instead');
  await selectOption(page, 'Reason', 'Dropout');
  await pressButton(page, 'Withdraw');
  await getVisibleText(page, 'Fatou Diallo withdrawn').waitFor();
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: /DIALLO Fatou/ })).toContainText('Dropout');
});

test('deleting a pupil from her form returns to the class', async ({ server, openApp }) => {
  const { admin, classGroup } = await createSchoolWithClass(server);
  await createPupil(admin, classGroup);
  const page = await openClass(openApp, admin);

  await pressButton(page, /DIALLO Fatou/);
  await pressButton(page, 'Manage pupil');
  await pressButton(page, 'Edit pupil');
  await expect(page.getByRole('dialog')).toBeHidden();
  await fillField(page, 'First name', 'Fatoumata');
  await pressButton(page, 'Delete pupil');
  await pressButton(page, 'Delete for good');

  await expect(getVisibleText(page, 'No pupils in this class')).toBeVisible();
});

test('an admin moves a class to the new year with one repeater', async ({ server, openApp }) => {
  const { admin, school, classGroup } = await createSchoolWithClass(server);
  await createClass(admin, school, { name: '5e A', level: '5e', year: 2027 });
  await createPupil(admin, classGroup);
  await createPupil(admin, classGroup, { first_name: 'Awa', last_name: 'Ba' });
  const page = await openClass(openApp, admin);

  await pressButton(page, 'More actions');
  await pressButton(page, /^New school year/);
  await pressButton(page, /BA Awa.*Moves up/);
  await page.getByRole('radio', { name: 'Repeats' }).click();
  await pressButton(page, 'Continue');
  await selectOption(page, 'Next year’s class', '5e A');
  await selectOption(page, 'Class for those who repeat', 'Create a class');
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: 'Class for those who repeat: 6e A' }).waitFor();
  await pressButton(page, 'End the year');

  await expect(page.getByRole('button', { name: /^5e A/ })).toContainText('1 pupil · 2027–2028');
  await expect(page.getByRole('button', { name: /^6e A/ })).toContainText('1 pupil · 2027–2028');
  await expect(page.getByRole('tab', { name: 'Archived' })).toBeVisible();
});
