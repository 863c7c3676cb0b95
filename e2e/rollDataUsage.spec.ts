/** The budgets cover every byte to and from the API but CORS preflights, which a phone does not send. */

import { startCountingProxy } from './support/countingProxy';
import { pressButton, restartApp, setBackground, waitForFetches } from './support/device';
import {
  createClass,
  createPupils,
  createSchool,
  createSlot,
  createStaffedSchool,
  inviteMember,
} from './support/factories';
import { expect, test as base } from './support/fixtures';
import { getPupilRow, waitForOfflineData } from './support/rolls';
import { TODAY } from './support/server';

const ABSENT_NAMES = ['BA Aïssatou', 'BA Fatou', 'BA Ibrahima', 'BA Khady', 'BA Moussa'];

/** Longer than the delay of a live event's refetch. */
const BACKGROUND_WORK_DELAY_MS = 5000;

const test = base.extend({
  async countingProxy({ server }, provide) {
    const countingProxy = await startCountingProxy(server);
    await provide(countingProxy);
    countingProxy.stop();
  },
});

/** Prints the bytes of each route, and returns their total. */
function reportBytes(transfers) {
  const byteCounts = { total: 0 };
  for (const { request, byteCount } of transfers) {
    const route = request.replace(/[\da-f-]{36}/, '{id}');
    byteCounts[route] = (byteCounts[route] ?? 0) + byteCount;
    byteCounts.total += byteCount;
  }
  console.log(test.info().title, byteCounts);
  return byteCounts.total;
}

async function takeRoll(page, className: string) {
  await pressButton(page, 'Take roll');
  for (const name of ABSENT_NAMES) await getPupilRow(page, name).click();
  await pressButton(page, 'Submit roll');
  await expect(page.getByRole('button', { name: new RegExp(`${className}.*Done`) })).toBeVisible();
  await page.clock.fastForward(BACKGROUND_WORK_DELAY_MS);
  await waitForFetches(page);
}

test('opening and saving a roll of 60 pupils uses under 6 kB with headers', async ({
  server,
  countingProxy,
  openApp,
}) => {
  const { teacher } = await createStaffedSchool(server, 60);
  const page = await openApp({ user: teacher, apiUrl: countingProxy.url });
  await waitForOfflineData(page);
  countingProxy.drainTransfers();

  await takeRoll(page, '6e A');

  expect(reportBytes(countingProxy.drainTransfers())).toBeLessThan(6000);
});

async function resumeApp(page) {
  await Promise.all([page.waitForResponse(/\/me$/), setBackground(page, false)]);
}

for (const [description, reopenApp] of Object.entries({
  'a restart': restartApp,
  'an hour in the background': resumeApp,
})) {
  test(`a first sync and six rolls, each after ${description}, use under 100 kB with headers`, async ({
    server,
    countingProxy,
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
    // It stays unread, so the total includes the badge's counts.
    await admin.post('/announcements', { school_id: school.id, audience: 'staff', body: 'Exams' });
    const page = await openApp({ user, apiUrl: countingProxy.url });
    await waitForOfflineData(page, hours.length);

    for (const hour of hours) {
      const now = `${TODAY}T${hour}:10:00+00:00`;
      await setBackground(page, true);
      await admin.put('/dev/clock', { now });
      await page.clock.setSystemTime(now);
      await reopenApp(page);
      await takeRoll(page, `Class ${hour}`);
    }

    expect(reportBytes(countingProxy.drainTransfers())).toBeLessThan(100_000);
  });
}
