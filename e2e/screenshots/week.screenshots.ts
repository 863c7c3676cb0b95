import { navigateTo, openSettingsRow, pressButton } from '../support/device';
import { buildRollPayload } from '../support/factories';
import { captureLoadStates, captureScreen, test } from '../support/screenshots';
import { createFullDay, createLanguageGroups, createRegisterSchool } from '../support/week';

test('a class’s groups', async ({ server, openApp }) => {
  const { admin, classGroup } = await createLanguageGroups(server);
  const page = await openApp({ user: admin });
  await navigateTo(page, 'PupilGroups', { classId: classGroup.id });
  await captureScreen(page, 'groups');
  await pressButton(page, /^Spanish/);
  await captureScreen(page, 'group-form');
  await navigateTo(page, 'ClassTimetable', { classId: classGroup.id });
  await pressButton(page, /Spanish, 6e A/);
  await captureScreen(page, 'timetable.groups');
  await pressButton(page, /^6e A · Spanish/);
  await pressButton(page, 'Edit');
  await captureScreen(page, 'slot-form.group');
});

test('the first roll of an empty group', async ({ server, openApp }) => {
  const page = await openApp({ user: (await createLanguageGroups(server)).teacher });
  await pressButton(page, 'Take roll');
  await captureScreen(page, 'take-roll.group-picker');
});

test('pupils with no group', async ({ server, openApp }) => {
  const { admin, teacher, pupils } = await createLanguageGroups(server);
  const group = (await admin.get('/pupil-groups')).items.find(({ name }) => name === 'Spanish');
  await admin.patch(`/pupil-groups/${group.id}`, { pupil_ids: [pupils[2].id] });
  const page = await openApp({ user: teacher });
  await pressButton(page, 'Take roll');
  await captureScreen(page, 'take-roll.ungrouped');
});

test('registers', async ({ server, openApp }) => {
  const { admin, school, supervisor, pupils } = await createRegisterSchool(server);
  await admin.patch(`/schools/${school.id}`, { roll_mode: 'twice_daily' });
  const adminPage = await openApp({ user: admin });
  await captureScreen(adminPage, 'home.setup-registers');
  await openSettingsRow(adminPage, 'How the roll is taken');
  await captureScreen(adminPage, 'roll-mode');
  await pressButton(adminPage, /^Class supervisors/);
  await captureScreen(adminPage, 'register-supervisors');

  const slot = (await admin.get('/slots')).items.findLast(({ weekday }) => weekday === 3);
  await admin.put('/rolls', buildRollPayload(slot, '2027-02-24', pupils, pupils.slice(0, 3)));
  const page = await openApp({ user: supervisor });
  await captureScreen(page, 'teacher-home.register');
  await pressButton(page, 'Take roll');
  await captureScreen(page, 'take-roll.same-absences');
});

test('a whole day’s sheet', async ({ server, openApp }) => {
  const { admin, classGroup } = await createFullDay(server);
  const page = await openApp({ user: admin });
  await navigateTo(page, 'DaySheet', { classId: classGroup.id, date: '2027-02-24' });
  await pressButton(page, 'BA Aïssatou');
  await pressButton(page, 'Show each roll of Fatou Ba');
  await pressButton(page, '14:00 · Mathematics · Fatou Ba');
  await captureScreen(page, 'day-sheet');
  await captureLoadStates(page, 'day-sheet');
});

test('a class with no group', async ({ server, openApp }) => {
  const { admin, classGroup } = await createFullDay(server);
  const page = await openApp({ user: admin });
  await navigateTo(page, 'PupilGroups', { classId: classGroup.id });
  await captureScreen(page, 'groups.empty');
  await captureLoadStates(page, 'groups');
});
