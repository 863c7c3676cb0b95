import {
  fillField,
  getVisibleText,
  navigateTo,
  pickDateTime,
  pressButton,
} from '../support/device';
import { createClass, createSchool } from '../support/factories';
import { captureLoadStates, captureScreen, test } from '../support/screenshots';

const PERIODS = [
  ['/terms', 'Trimestre de rentrée', '2026-10-05', '2026-12-19'],
  ['/terms', '3e trimestre', '2027-04-12', '2027-07-03'],
  ['/closures', 'Korité', '2027-03-10', '2027-03-10'],
  ['/closures', 'Compositions du deuxième trimestre', '2027-03-15', '2027-03-20'],
];

test('calendar', async ({ openApp, server }) => {
  const { admin, school } = await createSchool(server);
  for (const [path, name, start_date, end_date] of PERIODS) {
    await admin.post(path, { school_id: school.id, name, start_date, end_date });
  }
  const page = await openApp({ user: admin });
  await navigateTo(page, 'Calendar');
  await captureScreen(page, 'calendar');

  await pressButton(page, /Korité/);
  await captureScreen(page, 'closure-form');

  await pressButton(page, 'Delete this closure');
  await captureScreen(page, 'closure-deletion');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await pressButton(page, 'Add a closure');
  await pressButton(page, 'Save');
  await captureScreen(page, 'closure-form.invalid');

  await pressButton(page, 'Back');
  await pressButton(page, /3e trimestre/);
  await captureScreen(page, 'term-form');

  await pressButton(page, 'Delete this term');
  await captureScreen(page, 'term-deletion');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await captureLoadStates(page, 'calendar');
});

test('calendar after the last term', async ({ openApp, server }) => {
  const { admin, school } = await createSchool(server, { term_end: '2027-02-19' });
  await createClass(admin, school);
  await admin.post('/closures', {
    school_id: school.id,
    name: 'Congés de février',
    start_date: '2027-02-20',
    end_date: '2027-02-28',
  });
  const page = await openApp({ user: admin });
  await captureScreen(page, 'calendar-notice');

  await navigateTo(page, 'Calendar');
  await captureScreen(page, 'calendar.empty');

  await pressButton(page, 'Add a term');
  await fillField(page, 'Name', '3e trimestre');
  await pickDateTime(page, 'First day', '2027-02-15');
  await pickDateTime(page, 'Last day', '2027-06-30');
  await pressButton(page, 'Save');
  await getVisibleText(page, 'These dates overlap').waitFor();
  await captureScreen(page, 'term-form.overlap');
});
