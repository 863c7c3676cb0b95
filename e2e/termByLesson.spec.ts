import {
  fillField,
  getVisibleText,
  openTab,
  pickDateTime,
  pressButton,
  pressDialogButton,
  restartApp,
  setAirplaneMode,
  waitForFetches,
} from './support/device';
import { inviteMember } from './support/factories';
import { expect, test } from './support/fixtures';
import { importStaff, importTimetable } from './support/imports';
import { readSms } from './support/joining';
import { replyBySms } from './support/messages';
import { printDocument } from './support/printing';
import { getAttendanceGauge, getPupilRow, waitForOfflineData } from './support/rolls';
import {
  acceptSmsInvite,
  advanceClocks,
  createSchoolWithPupils,
  PARENT_PHONE,
  recordLeave,
  recordReturn,
  sendSmsInvites,
  startNewYear,
  submitDayRolls,
} from './support/term';

const TEACHER_PHONE = '+221781000001';
const SPANISH_GROUP_NAMES = ['BA Aïssatou', 'BA Fatou', 'BA Khady', 'BA Moussa'];

function buildTimetableLines(className: string) {
  return [
    'Classe;Groupe;Matière;Jour;Horaire;Professeur',
    ...['Lundi', 'Mardi', 'Mercredi', 'Jeudi', 'Vendredi'].flatMap((weekday) => [
      `${className};;Maths;${weekday};8h-10h;Paul Mendy`,
      `${className};Espagnol;Espagnol;${weekday};10h-11h;Mariama Ndiaye`,
    ]),
  ];
}

test('a school that takes the roll in each lesson runs a term', async ({
  isolatedServer: server,
  openApp,
}) => {
  test.slow();
  const adminPage = await openApp({ apiUrl: server.url });

  const admin = await test.step('the admin creates the school and imports its pupils', () =>
    createSchoolWithPupils(adminPage, server));

  await test.step('the admin imports a timetable with a group', async () => {
    await pressButton(adminPage, 'Set up the roll');
    await pressButton(adminPage, 'Save');
    await pressButton(adminPage, 'Import a timetable');
    await importTimetable(adminPage, buildTimetableLines('4e A'));
  });

  const teacherPage = await test.step('a teacher joins from an SMS invite', async () => {
    await pressButton(adminPage, 'Invite your teachers');
    await pressButton(adminPage, 'Import their numbers');
    await importStaff(adminPage, ['Nom;Téléphone', `Mariama Ndiaye;${TEACHER_PHONE}`]);
    await sendSmsInvites(adminPage, 'Send 1 invite');
    await pressButton(adminPage, 'Back');
    return acceptSmsInvite(openApp, server, TEACHER_PHONE);
  });
  const pages = [adminPage, teacherPage];

  await test.step('offline, she picks her group’s pupils and takes the first roll', async () => {
    await waitForOfflineData(teacherPage);
    await setAirplaneMode(teacherPage, true);
    await restartApp(teacherPage);
    await pressButton(teacherPage, 'Take roll');
    for (const name of SPANISH_GROUP_NAMES) {
      await teacherPage.getByRole('checkbox', { name }).click();
    }
    await pressButton(teacherPage, 'Continue');
    await getPupilRow(teacherPage, 'BA Moussa').click();
    await pressButton(teacherPage, 'Submit roll');
    await expect(teacherPage.getByRole('button', { name: '1 pending sync' })).toBeVisible();
    await setAirplaneMode(teacherPage, false);
    await expect(getAttendanceGauge(adminPage)).toContainText('75.0%');
  });

  await test.step('the admin turns on SMS alerts and makes her the supervisor', async () => {
    await pressButton(adminPage, 'Set up SMS alerts');
    await pressButton(adminPage, 'Turn on SMS alerts');
    await openTab(adminPage, 'Classes');
    await pressButton(adminPage, /^4e A/);
    await pressButton(adminPage, 'More actions');
    await pressButton(adminPage, /^Supervisors/);
    await pressButton(adminPage, /^Add a supervisor/);
    await adminPage.getByRole('radio', { name: 'Mariama Ndiaye' }).click();
    await pressButton(adminPage, 'Back');
    await openTab(adminPage, 'Home');
    await expect(getVisibleText(teacherPage, 'The class you supervise')).toBeVisible();
  });

  await test.step('Fatou’s fifth missed day opens a case and texts her family', async () => {
    await submitDayRolls(admin, '2027-03-01', ['Fatou Ba']);
    await submitDayRolls(admin, '2027-03-02');
    for (const date of ['2027-03-03', '2027-03-04', '2027-03-05', '2027-03-08']) {
      await submitDayRolls(admin, date, ['Fatou Ba']);
    }
    await advanceClocks(server, '2027-03-08T17:05', pages);
    await readSms(server, PARENT_PHONE, /Fatou continue de manquer l'école/);
    await pressButton(teacherPage, /^Fatou Ba.*Not seen since Tuesday 2 March/);
  });

  await test.step('the supervisor invites the family, who answer by SMS', async () => {
    await pressButton(teacherPage, 'Message');
    await pressButton(teacherPage, 'Invite to a meeting');
    await pickDateTime(teacherPage, 'Date', '2027-03-09');
    await pressButton(teacherPage, 'Use this text');
    await pressButton(teacherPage, 'Send');
    await readSms(server, PARENT_PHONE, /le mardi 9 mars à 10:00/);
    await replyBySms(server, PARENT_PHONE, 'Elle est malade.');
    await expect(getVisibleText(teacherPage, 'Elle est malade.')).toBeVisible();
    await pressButton(teacherPage, 'Back');
    await expect(getVisibleText(teacherPage, 'The family replied')).toBeVisible();
    await pressButton(teacherPage, 'Back');
  });

  await test.step('her leave takes her off the roll and keeps her case listed', async () => {
    await advanceClocks(server, '2027-03-09T10:05', pages);
    await recordLeave(adminPage, '2027-03-22');
    await expect(getVisibleText(teacherPage, '3 pupils')).toBeVisible();
    await pressButton(teacherPage, '1 open case');
    await expect(teacherPage.getByRole('tab', { name: 'Cases', selected: true })).toBeVisible();
    await expect(getPupilRow(teacherPage, 'Fatou Ba')).toContainText('On leave until 22 March');
    await pressButton(teacherPage, 'Back');
  });

  await test.step('a lesson that the admin moves shows at its new time', async () => {
    await openTab(adminPage, 'Classes');
    await pressButton(adminPage, /^4e A/);
    await pressButton(adminPage, 'Timetable');
    await pressButton(adminPage, /^Espagnol, 4e A, Wednesday/);
    await pressButton(adminPage, 'Edit');
    await pickDateTime(adminPage, 'Start', '11:00');
    await pressButton(adminPage, 'Save');
    await getVisibleText(adminPage, 'The change applies from tomorrow.').waitFor();
    await pressButton(adminPage, 'Back');
    await pressButton(adminPage, 'Back');
    await openTab(adminPage, 'Home');
    await submitDayRolls(admin, '2027-03-09');
    await advanceClocks(server, '2027-03-10T11:05', pages);
    await expect(getVisibleText(teacherPage, 'Now · 11:00–12:00')).toBeVisible();
  });

  await test.step('a strike deletes the day’s absences and is announced by SMS', async () => {
    await pressButton(teacherPage, 'Take roll');
    await getPupilRow(teacherPage, 'BA Khady').click();
    await pressButton(teacherPage, 'Submit roll');
    await pressButton(adminPage, '1 of 2 rolls');
    await openTab(adminPage, 'Today');
    await waitForFetches(adminPage);
    await pressButton(adminPage, 'School was closed');
    await fillField(adminPage, 'Name', 'Grève');
    await pickDateTime(adminPage, 'Last day', '2027-03-19');
    await pressButton(adminPage, 'Save');
    await pressDialogButton(adminPage, 'Delete');
    await pressDialogButton(adminPage, 'Write announcement');
    await pressButton(adminPage, 'Continue');
    await pressButton(adminPage, 'Send now');
    await expect(getVisibleText(adminPage, 'No roll is missing')).toBeVisible();
    await pressButton(adminPage, 'Done');
    await readSms(server, '+221771000000', /Grève : il n'y a pas cours/);
    await expect(getVisibleText(teacherPage, 'The school is closed: Grève.')).toBeVisible();
  });

  await test.step('her return puts her back on her group’s roll', async () => {
    await advanceClocks(server, '2027-03-22T10:05', pages);
    await recordReturn(adminPage);
    await pressButton(teacherPage, 'Take roll');
    await expect(getPupilRow(teacherPage, 'BA Fatou')).toContainText('Present');
    await pressButton(teacherPage, 'Submit roll');
    await expect(getAttendanceGauge(adminPage)).toContainText('100.0%');
  });

  await test.step('on 1 April, an official prints the return for March', async () => {
    const [{ school }] = (await admin.get('/me')).memberships;
    const { user } = await inviteMember(admin, school, 'official', 'Awa Thiam');
    const officialPage = await openApp({ user });
    await openTab(officialPage, 'Schools');
    await advanceClocks(server, '2027-04-01T09:00', [officialPage]);
    await getVisibleText(officialPage, 'Widest gap first').waitFor();
    await pressButton(officialPage, 'Print or share');
    await openTab(officialPage, 'Monthly return');
    const documentPage = await printDocument(officialPage);
    // Girls missed 10 of 64 lessons. The last figures are the rolls taken, expected and not held.
    await expect(documentPage.getByRole('row').last()).toHaveAccessibleName(
      'Collège Baobab 6 6 84.4% 100.0% 1 0 <5 <5 0 0 1 0 15 24 0',
    );
  });

  await test.step('Home leads the admin through the new year to its timetable', async () => {
    await advanceClocks(server, '2027-08-02T09:00', [adminPage]);
    await startNewYear(adminPage);
    await pressButton(adminPage, 'Import a timetable');
    await importTimetable(adminPage, buildTimetableLines('3e A'));
    await advanceClocks(server, '2027-10-04T10:05', [teacherPage]);
    await expect(getVisibleText(teacherPage, '3e A · Espagnol')).toBeVisible();
  });
});
