import { generateEmail, signInUser } from './support/api';
import { countTaps, pressButton, pressDialogButton } from './support/device';
import { expect, test } from './support/fixtures';
import { importPupils, importStaff, importTimetable } from './support/imports';
import { submitNewSchool } from './support/members';
import { getPupilRow } from './support/rolls';
import { PUPIL_LINES, STAFF_LINES, TIMETABLE_LINES } from './support/schoolFiles';
import { completeSignIn } from './support/signIn';

test('a school of 1,700 pupils is ready for its first roll in under 100 taps', async ({
  isolatedServer: server,
  openApp,
}) => {
  test.slow();
  const email = generateEmail();
  const page = await openApp({ apiUrl: server.url });

  const tapCount = await countTaps(page, async () => {
    await completeSignIn(page, server, email);
    await submitNewSchool(page);
    await pressButton(page, 'Import all classes');
    await importPupils(page, PUPIL_LINES);
    await pressButton(page, 'Set up the roll');
    await pressButton(page, 'Save');
    await pressButton(page, 'Import a timetable');
    await importTimetable(page, TIMETABLE_LINES);
    await pressButton(page, 'Invite your teachers');
    await pressButton(page, 'Import their numbers');
    await importStaff(page, STAFF_LINES);
    await pressButton(page, 'Send 45 invites');
    await pressDialogButton(page, 'Send');
    await expect(page.getByRole('button', { name: 'Send 45 invites' })).toBeHidden();
    await pressButton(page, 'Back');
    await pressButton(page, 'Set up SMS alerts');
    await pressButton(page, 'Turn on SMS alerts');
    await pressButton(page, 'Take the first roll');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /10:00–11:00/ })
      .first()
      .click();
    await getPupilRow(page, 'BA Fatou').waitFor();
  });

  test.info().annotations.push({ type: 'tap count', description: String(tapCount) });
  expect(tapCount).toBeLessThan(100);
  const admin = await signInUser(server, email);
  const listItems = async (path: string) => (await admin.get(path)).items;
  const classes = await listItems('/classes/summaries');
  expect(classes).toHaveLength(24);
  expect(classes.reduce((total, { pupil_count }) => total + pupil_count, 0)).toBe(1700);
  expect(await listItems('/members?role=teacher')).toHaveLength(45);
  expect(await listItems('/slots?limit=1000')).toHaveLength(700);
  expect(await listItems('/pupil-groups')).toHaveLength(48);
});
