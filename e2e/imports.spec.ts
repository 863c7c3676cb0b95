import {
  getVisibleText,
  openTab,
  pickDateTime,
  pressButton,
  pressDialogButton,
} from './support/device';
import { createSchool } from './support/factories';
import { expect, test } from './support/fixtures';
import { pickCsvFile } from './support/imports';

const PUPIL_LINES = [
  'N°;Classe;Nom et prénoms;Sexe;Né le',
  '1;6e A;BA Awa;F;2014',
  '2;5e B;SY Omar;G;21/11/2013',
];

async function openClassesTab(server, openApp) {
  const { admin } = await createSchool(server);
  const page = await openApp({ user: admin });
  await openTab(page, 'Classes');
  return { admin, page };
}

async function openImport(page, title) {
  await pressButton(page, 'Import from a file');
  await pressButton(page, title);
}

test('an admin corrects a row, imports it and undoes the import', async ({ server, openApp }) => {
  const { admin, page } = await openClassesTab(server, openApp);
  await openImport(page, 'Import pupils');
  await pickCsvFile(page, 'Choose a file', [...PUPIL_LINES, '3;6e A;KANE Adama;X;2014']);
  await pressButton(page, 'Review the pupils');
  await pressButton(page, /KANE Adama/);
  await page.getByRole('dialog').getByRole('radio', { name: 'Girl' }).click();
  await pressButton(page, 'Apply');
  await pressButton(page, 'Back');
  await pressButton(page, 'Review the pupils');
  await pressButton(page, 'Import 3 pupils');

  await openImport(page, 'Import pupils');
  await pressButton(page, 'Undo');
  await pressDialogButton(page, 'Undo the import');

  await expect(getVisibleText(page, 'Import undone')).toBeVisible();
  expect((await admin.get('/classes')).items).toEqual([]);
});

test('the times of a FET export’s first period fill in the next', async ({ server, openApp }) => {
  const { admin, page } = await openClassesTab(server, openApp);
  await openImport(page, 'Import a timetable');
  await pickCsvFile(page, 'Choose a file', [
    'Activity Id,Day,Hour,Students Sets,Subject,Teachers,Activity Tags,Room,Comments',
    '1,Monday,Period 1,8a,Art,Nel,,,',
    '1,Monday,Period 2,8a,Art,Nel,,,',
  ]);

  await pressButton(page, 'Period 1: Set the times');
  await pickDateTime(page, 'Start', '07:30');
  await pickDateTime(page, 'End', '08:10');
  await pressButton(page, 'Apply');
  await pressButton(page, 'Review the timetable');
  await pressButton(page, 'Import 1 lesson');

  await expect(getVisibleText(page, '1 lesson imported')).toBeVisible();
  expect((await admin.get('/slots')).items).toMatchObject([{ start: '07:30', end: '08:50' }]);
});
