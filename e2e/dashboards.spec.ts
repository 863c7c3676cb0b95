import {
  getVisibleText,
  openTab,
  pressButton,
  restartApp,
  setAirplaneMode,
  waitForPersistedQueries,
} from './support/device';
import {
  buildRollPayload,
  createSchool,
  createStaffedSchool,
  inviteMember,
} from './support/factories';
import { expect, test } from './support/fixtures';
import { type Server, TODAY } from './support/server';

/** Today, 2 of the 10 girls and 1 of the 10 boys are absent. */
async function createSchoolWithGap(server: Server) {
  const school = await createStaffedSchool(server, 20);
  const { teacher, slot, pupils } = school;
  await teacher.put('/rolls', buildRollPayload(slot, TODAY, pupils, pupils.slice(0, 3)));
  return school;
}

test('an admin sees a flagged gap of −10 for girls at 80% and boys at 90%', async ({
  openApp,
  server,
}) => {
  const { admin } = await createSchoolWithGap(server);
  const page = await openApp({ user: admin });

  await openTab(page, 'Analysis');
  await openTab(page, 'Month');

  const name = '6e A. 10 girls: 80.0%. 10 boys: 90.0%. Wide gap −10';
  const row = page.getByRole('button', { name });
  await expect(row).toContainText('−10');
  await expect(row).not.toHaveCSS('background-color', 'rgba(0, 0, 0, 0)');
});

test('an admin navigates from today’s rate to a pupil who is absent', async ({
  openApp,
  server,
}) => {
  const { admin } = await createSchoolWithGap(server);
  const page = await openApp({ user: admin });

  await pressButton(page, /^Attendance today: 85.0%. 3 pupils absent/);
  await pressButton(page, /^6e A/);
  await pressButton(page, /^Khady Ba 1 lesson missed/);

  await expect(page.getByRole('heading', { name: 'Khady Ba' })).toBeVisible();
});

test('an official navigates from the comparison to a pupil of their second school', async ({
  openApp,
  server,
}) => {
  const first = await createSchool(server, { name: 'CEM Acacia' });
  const second = await createSchoolWithGap(server);
  const { user } = await inviteMember(first.admin, first.school, 'official', 'Rokhaya Thiam');
  await inviteMember(second.admin, second.school, 'official', 'Rokhaya Thiam', user);
  const page = await openApp({ user });

  await openTab(page, 'Schools');
  await pressButton(page, /^Collège Baobab.*Gap −10/);
  await pressButton(page, /^6e A/);
  await pressButton(page, /^Khady Ba/);

  await expect(page.getByRole('heading', { name: 'Khady Ba' })).toBeVisible();
});

test('the next day, an official’s dashboards open offline and show their sync time', async ({
  openApp,
  server,
}) => {
  const { admin, school } = await createSchoolWithGap(server);
  const { user } = await inviteMember(admin, school, 'official', 'Rokhaya Thiam');
  const page = await openApp({ user });
  const contentByTab = { Home: /: 85.0%/, Schools: /Gap −10/, Analysis: /^Dropouts/ };
  for (const [tab, name] of Object.entries(contentByTab)) {
    await openTab(page, tab);
    await page.getByRole('button', { name }).waitFor();
  }

  await waitForPersistedQueries(page);
  await setAirplaneMode(page, true);
  await page.clock.setSystemTime('2027-02-26T09:00:00Z');
  await restartApp(page);

  await expect(getVisibleText(page, 'Attendance on 25 Feb')).toBeVisible();
  for (const [tab, name] of Object.entries(contentByTab)) {
    await openTab(page, tab);
    await expect(page.getByRole('button', { name })).toBeVisible();
  }
  await expect(page.getByText(/^Offline · Last sync 25 Feb, 10:/)).toHaveCount(3);
});

test('a class opened from Analysis keeps the period, also before the first term', async ({
  openApp,
  server,
}) => {
  const { admin, slot, pupils } = await createStaffedSchool(server, 4);
  await admin.put('/rolls', buildRollPayload(slot, '2026-12-10', pupils, [pupils[0]]));
  const page = await openApp({ user: admin });

  await openTab(page, 'Analysis');
  await pressButton(page, 'Previous month');
  await getVisibleText(page, 'January 2027').waitFor();
  await pressButton(page, 'Previous month');
  await getVisibleText(page, 'December 2026').waitFor();
  await pressButton(page, /^6e A/);

  await expect(page.getByRole('button', { name: /1 lesson missed/ })).toBeVisible();
});

test('an admin excuses a pupil from the list of today’s absences', async ({ openApp, server }) => {
  const { admin } = await createSchoolWithGap(server);
  const page = await openApp({ user: admin });

  await pressButton(page, /^Absent today/);
  await pressButton(page, 'Excuse Khady Ba');
  await pressButton(page, 'Mark as excused');

  await expect(page.getByRole('heading', { name: 'Excused' })).toBeVisible();
});
