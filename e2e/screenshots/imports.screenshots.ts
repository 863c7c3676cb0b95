import { getVisibleText, navigateTo, openTab, pickDateTime, pressButton } from '../support/device';
import { createSchool } from '../support/factories';
import { pickCsvFile } from '../support/imports';
import { captureScreen, test, waitForToastToHide } from '../support/screenshots';

const PUPIL_HEADER = 'N°;Matricule;Classe;Nom et prénoms;Sexe;Né(e) le;Numéro du tuteur';
const FET_HEADER = 'Activity Id,Day,Hour,Students Sets,Subject,Teachers';
const SUBJECTS = ['Mathematics', 'English', 'Life Science', 'History'];

async function openImport(server, openApp, routeName) {
  const { admin } = await createSchool(server);
  const page = await openApp({ user: admin });
  await navigateTo(page, routeName, {});
  return page;
}

function buildFetLines(days) {
  const lessons = days.flatMap((day, dayIndex) =>
    [1, 2, 3].map((period) => {
      const subject = SUBJECTS[(dayIndex + period) % SUBJECTS.length];
      return `${day},Period ${period},8a,${subject},Mr Amutenya`;
    }),
  );
  lessons.push(
    'Monday,Period 4,8a Afr,Afrikaans,Mrs Nel+Mr Beukes',
    'Monday,Period 4,8a Osh,Oshindonga,Mrs Shilongo',
    'Monday,Period 1,8b,Art,Mr Amutenya',
  );
  return [FET_HEADER, ...lessons.map((lesson, index) => `${index + 1},${lesson}`)];
}

test('import-menu', async ({ server, openApp }) => {
  const { admin } = await createSchool(server);
  const page = await openApp({ user: admin });
  await openTab(page, 'Classes');
  await pressButton(page, 'Import from a file');
  await captureScreen(page, 'import-menu');
});

test('import-pupils', async ({ server, openApp }) => {
  const page = await openImport(server, openApp, 'ImportPupils');
  await pickCsvFile(page, 'Choose a file', ['Nom;Prénom;Moyenne', 'Ba;Awa;14']);
  await getVisibleText(page, 'Choose a column').waitFor();
  await captureScreen(page, 'import-pupils.missing-columns');

  await pickCsvFile(page, 'Change', [
    PUPIL_HEADER,
    '1;24-0417;6e A;BADJI Éloïse Marie;F;03/04/2014;77 123 45 67',
    '2;24-0418;6e B;BARRY Mamadou;G;vers 2013;',
    '3;24-0419;5e A;SECK Bineta;X;30/01/2014;77 12',
  ]);
  await getVisibleText(page, 'Matricule').waitFor();
  await captureScreen(page, 'import-pupils.columns');
  await pressButton(page, /^Parent’s phone:/);
  await captureScreen(page, 'import-pupils.column-choice');
  await pressButton(page, 'Close');

  await pressButton(page, 'Review the pupils');
  await captureScreen(page, 'import-pupils.preview');
  await pressButton(page, /SECK Bineta/);
  await captureScreen(page, 'import-pupils.correction');
  await pressButton(page, 'Close');
  await pressButton(page, 'Import 2 pupils');
  await getVisibleText(page, '2 pupils imported').waitFor();

  await waitForToastToHide(page);
  await navigateTo(page, 'ImportPupils', {});
  await captureScreen(page, 'import-pupils');
  await pressButton(page, 'Undo');
  await captureScreen(page, 'import-pupils.undo');
  await pressButton(page, /^Keep/);
  await pickCsvFile(page, 'Choose a file', [
    PUPIL_HEADER,
    '1;24-0417;6e B;BADJI Éloïse Marie;F;03/04/2014;78 111 22 33',
  ]);
  await pressButton(page, 'Review the pupils');
  await captureScreen(page, 'import-pupils.update');
});

test('import-staff', async ({ server, openApp }) => {
  const page = await openImport(server, openApp, 'ImportStaff');
  await captureScreen(page, 'import-staff');
  await pickCsvFile(page, 'Choose a file', ['Nom;Tél', 'Ousmane Faye;781112233', 'Mme Gomis;78 1']);
  await getVisibleText(page, 'Ready to import').waitFor();
  await captureScreen(page, 'import-staff.preview');

  await page.route('**/members/import', () => {});
  await pressButton(page, 'Import 1 teacher');
  await captureScreen(page, 'import-staff.uploading');
});

test('import-timetable', async ({ server, openApp }) => {
  const page = await openImport(server, openApp, 'ImportTimetable');
  await captureScreen(page, 'import-timetable');
  await pickCsvFile(
    page,
    'Choose a file',
    buildFetLines([1, 2, 3, 4, 5, 6, 7].map((day) => `Day ${day}`)),
  );
  await getVisibleText(page, 'This timetable rotates').waitFor();
  await waitForToastToHide(page);
  await captureScreen(page, 'import-timetable.rotation');

  await pickCsvFile(
    page,
    'Change',
    buildFetLines(['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday']),
  );
  await getVisibleText(page, 'Set the times').waitFor();
  await captureScreen(page, 'import-timetable.mapping');
  await pressButton(page, /^Period 1:/);
  await pickDateTime(page, 'Start', '07:30');
  await pickDateTime(page, 'End', '08:10');
  await captureScreen(page, 'import-timetable.period');
  await pressButton(page, 'Apply');
  await pressButton(page, /^8a Afr:/);
  await captureScreen(page, 'import-timetable.student-set');
  await pressButton(page, 'Close');
  await pressButton(page, 'Review the timetable');
  await captureScreen(page, 'import-timetable.preview');
});
