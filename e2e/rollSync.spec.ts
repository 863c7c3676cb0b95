import type { Page } from '@playwright/test';

import {
  dropNextResponse,
  getVisibleText,
  openTab,
  pressButton,
  readStorage,
  restartApp,
  setAirplaneMode,
  setBackground,
} from './support/device';
import { createPupil, createStaffedSchool } from './support/factories';
import { expect, test } from './support/fixtures';
import {
  countSavedStatuses,
  getPupilRow,
  submitTwoAbsencesInFourTaps,
  waitForOfflineData,
} from './support/rolls';
import { TODAY } from './support/server';

async function queueRollOffline(page: Page) {
  await waitForOfflineData(page);
  await setAirplaneMode(page, true);
  await submitTwoAbsencesInFourTaps(page);
  await expect(page.getByRole('button', { name: '1 pending sync' })).toBeVisible();
}

/** The app receives no live event for the change. */
async function changeWhileClosed(page: Page, applyChange: () => Promise<unknown>) {
  await waitForOfflineData(page);
  await page.goto('about:blank');
  await applyChange();
  await page.goto('/');
}

test('a pupil who joins between a roll and its upload is not marked', async ({
  server,
  openApp,
}) => {
  const { admin, teacher, classGroup, slot } = await createStaffedSchool(server, 6);
  const page = await openApp({ user: teacher });
  await queueRollOffline(page);

  await createPupil(admin, classGroup);
  await setAirplaneMode(page, false);

  await expect(page.getByRole('button', { name: /6e A.*Done/ })).toBeVisible();
  expect(await countSavedStatuses(admin, slot)).toEqual({ present: 4, absent: 2 });
});

test('a present pupil who is deleted before the upload is reported', async ({
  server,
  openApp,
}) => {
  const { admin, teacher, classGroup, slot } = await createStaffedSchool(server, 6);
  const pupil = await createPupil(admin, classGroup);
  const page = await openApp({ user: teacher });
  await queueRollOffline(page);

  await admin.sendRequest('DELETE', `/pupils/${pupil.id}`);
  await setAirplaneMode(page, false);

  await expect(page.getByRole('button', { name: '1 partly saved' })).toBeVisible();
  expect(await countSavedStatuses(admin, slot)).toEqual({ present: 4, absent: 2 });
});

test('a roll whose response is lost is saved once', async ({ server, openApp }) => {
  const { admin, teacher, slot } = await createStaffedSchool(server, 6);
  const page = await openApp({ user: teacher });
  await dropNextResponse(page, '/rolls');
  const retryResponse = page.waitForResponse(`${server.url}/rolls`);

  await submitTwoAbsencesInFourTaps(page);

  expect(await (await retryResponse).json()).toMatchObject({ outcome: 'duplicate' });
  await expect(page.getByRole('button', { name: /6e A.*Done/ })).toBeVisible();
  expect(await countSavedStatuses(admin, slot)).toEqual({ present: 4, absent: 2 });
});

test('a correction marks an absent pupil present', async ({ server, openApp }) => {
  const { admin, teacher, slot } = await createStaffedSchool(server, 6);
  const page = await openApp({ user: teacher });
  await submitTwoAbsencesInFourTaps(page);

  await pressButton(page, /6e A.*Done/);
  await getPupilRow(page, 'BA Fatou').click();
  await getPupilRow(page, 'BA Fatou').click();
  await pressButton(page, 'Submit roll');

  await expect.poll(() => countSavedStatuses(admin, slot)).toEqual({ present: 5, absent: 1 });
});

test('a closure added while the app is closed shows at its start', async ({ server, openApp }) => {
  const { admin, teacher, school } = await createStaffedSchool(server, 2);
  const page = await openApp({ user: teacher });
  const closure = { school_id: school.id, name: 'Strike', start_date: TODAY, end_date: TODAY };

  await changeWhileClosed(page, () => admin.post('/closures', closure));

  await expect(getVisibleText(page, 'The school is closed: Strike.')).toBeVisible();
});

test('a revocation while the app is closed deletes the stored class', async ({
  server,
  openApp,
}) => {
  const { admin, teacher, classGroup, slot } = await createStaffedSchool(server, 2);
  const page = await openApp({ user: teacher });

  await changeWhileClosed(page, () =>
    admin.patch(`/members/${slot.teacher_member_id}`, { active: false }),
  );

  await expect(getVisibleText(page, 'Join school')).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toContain(classGroup.id);
});

for (const isSocketBlocked of [false, true]) {
  test(`a revocation in the background applies on return, with isSocketBlocked=${isSocketBlocked}`, async ({
    server,
    openApp,
  }) => {
    const { admin, teacher, slot } = await createStaffedSchool(server, 2);
    const page = await openApp({ user: teacher });
    if (isSocketBlocked) await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
    await restartApp(page);
    await waitForOfflineData(page);
    await setBackground(page, true);

    await admin.patch(`/members/${slot.teacher_member_id}`, { active: false });
    await page.clock.setSystemTime(`${TODAY}T11:00:00+00:00`);
    await setBackground(page, false);

    // A connection attempt can last 20 s.
    await expect(getVisibleText(page, 'Join school')).toBeVisible({ timeout: 40_000 });
  });
}

test('a timetable that was never opened shows after an offline restart', async ({
  server,
  openApp,
}) => {
  const { teacher } = await createStaffedSchool(server, 2);
  const page = await openApp({ user: teacher });
  await waitForOfflineData(page);
  await setAirplaneMode(page, true);
  await restartApp(page);

  await openTab(page, 'Timetable');

  await expect(
    page.getByRole('button', { name: /Thursday.*Mathematics|Mathematics.*Thursday/ }),
  ).toBeVisible();
});
