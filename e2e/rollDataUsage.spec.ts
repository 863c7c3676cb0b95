import { recordDataUsage } from './support/dataUsage';
import { pressButton, restartApp, waitForFetches } from './support/device';
import {
  createClass,
  createPupils,
  createSchool,
  createSlot,
  createStaffedSchool,
  inviteMember,
} from './support/factories';
import { expect, test } from './support/fixtures';
import { getPupilRow, waitForPrefetch } from './support/rolls';
import { TODAY } from './support/server';

const ABSENT_NAMES = ['BA Aïssatou', 'BA Fatou', 'BA Ibrahima', 'BA Khady', 'BA Moussa'];

async function takeRoll(page, className: string) {
  await pressButton(page, 'Take roll');
  for (const name of ABSENT_NAMES) await getPupilRow(page, name).click();
  await pressButton(page, 'Submit roll');
  await expect(page.getByRole('button', { name: new RegExp(`${className}.*Done`) })).toBeVisible();
  await waitForFetches(page);
}

test('opening and saving a roll of 60 pupils uses under 6 kB', async ({ server, openApp }) => {
  const { teacher } = await createStaffedSchool(server, 60);
  const page = await openApp({ user: teacher });
  await waitForPrefetch(page);
  const readDataUsage = recordDataUsage(page, server);

  await takeRoll(page, '6e A');

  expect((await readDataUsage()).byteCount).toBeLessThan(6000);
});

test('a first sync and six rolls, each after a restart, use under 100 kB', async ({
  server,
  openApp,
}) => {
  test.slow();
  const hours = [10, 11, 12, 13, 14, 15];
  const { admin, school } = await createSchool(server);
  const { user, member } = await inviteMember(admin, school, 'teacher', 'Mariama Ndiaye');
  for (const hour of hours) {
    const classGroup = await createClass(admin, school, { name: `Class ${hour}` });
    await createPupils(admin, classGroup, 60);
    await createSlot(admin, classGroup, member, {
      start: `${hour}:00`,
      end: `${hour + 1}:00`,
      repeat_weekdays: [1, 2, 3, 5],
    });
  }
  const page = await openApp({ user });
  const readDataUsage = recordDataUsage(page, server);
  await waitForPrefetch(page, hours.length);

  for (const hour of hours) {
    const now = `${TODAY}T${hour}:10:00+00:00`;
    await admin.put('/dev/clock', { now });
    await page.clock.setSystemTime(now);
    await restartApp(page);
    await takeRoll(page, `Class ${hour}`);
  }

  expect((await readDataUsage()).byteCount).toBeLessThan(100_000);
});
