import type { Page } from '@playwright/test';

import type { ApiUser } from '../support/api';
import {
  getVisibleText,
  navigateTo,
  openTab,
  pressButton,
  waitForFetches,
} from '../support/device';
import { createFamily } from '../support/families';
import { captureLoadStates, captureScreen, test } from '../support/screenshots';
import { LAST_WEEK, TODAY } from '../support/server';

const LONG_FIRST_NAME = 'Mame Diarra Bousso Aïssatou Marie-Madeleine Khadidiatou Anta';

async function findDemoChild(parent: ApiUser) {
  const { items } = await parent.get('/me/children');
  return items.find(({ first_name }) => first_name === 'Fatou');
}

/** Selects a tab of Pupil detail and scrolls it to the top of the screen. */
async function captureHistoryTab(page: Page, tabName: string, name: string) {
  const tab = page.getByRole('tab', { name: tabName, exact: true });
  await tab.click();
  await waitForFetches(page);
  await page.getByRole('progressbar').first().waitFor({ state: 'detached' });
  await tab.evaluate((element) => element.scrollIntoView());
  await captureScreen(page, name);
}

test('pupil detail for an admin', async ({ openApp, demoUsers }) => {
  const { id } = await findDemoChild(demoUsers.parent);
  const page = await openApp({ user: demoUsers.admin });
  await navigateTo(page, 'PupilDetail', { pupilId: id });
  await captureScreen(page, 'pupil-detail.admin');

  await pressButton(page, /^Tuesday 23 February/);
  await captureScreen(page, 'absence-day.admin');
  await pressButton(page, 'Close');

  await captureHistoryTab(page, 'Absences', 'pupil-detail.admin.absences');
  await captureHistoryTab(page, 'Alerts', 'pupil-detail.admin.alerts');
  await captureHistoryTab(page, 'Family', 'pupil-detail.admin.family');

  await pressButton(page, 'Add excuse');
  await page.getByRole('radio', { name: 'A lesson' }).click();
  await captureScreen(page, 'excuse-form.admin');
});

for (const role of ['teacher', 'official']) {
  test(`pupil detail for the ${role} role`, async ({ openApp, demoUsers }) => {
    const { id } = await findDemoChild(demoUsers.parent);
    const page = await openApp({ user: demoUsers[role] });
    await navigateTo(page, 'PupilDetail', { pupilId: id });
    await captureScreen(page, `pupil-detail.${role}`);
  });
}

test('pupil detail for a parent', async ({ openApp, demoUsers }) => {
  const page = await openApp({ user: demoUsers.parent });
  await pressButton(page, /^Fatou/);
  await captureScreen(page, 'pupil-detail.parent');

  await pressButton(page, /^Monday 22 February/);
  await captureScreen(page, 'absence-day.parent');
  await pressButton(page, 'Close');

  await captureHistoryTab(page, 'My notes', 'pupil-detail.parent.notes');
  await captureHistoryTab(page, 'Absences', 'pupil-detail.parent.absences');
  await captureLoadStates(page, 'pupil-detail');
});

test('pupil detail of a withdrawn pupil with no records', async ({ openApp, server }) => {
  const { admin, child } = await createFamily(server, []);
  await admin.patch(`/pupils/${child.id}`, { first_name: LONG_FIRST_NAME });
  await admin.post(`/pupils/${child.id}/withdrawal`, { date: TODAY, reason: 'dropout' });
  const page = await openApp({ user: admin });
  await navigateTo(page, 'PupilDetail', { pupilId: child.id });
  await captureScreen(page, 'pupil-detail.withdrawn');
  await captureHistoryTab(page, 'Absences', 'pupil-detail.empty');
});

test('excuse form for a parent', async ({ openApp, demoUsers }) => {
  const page = await openApp({ user: demoUsers.parent });
  await pressButton(page, 'Explain an absence');
  await captureScreen(page, 'excuse-form.parent');

  await page.getByRole('radio', { name: 'Longer' }).click();
  await pressButton(page, 'Send to the school');
  await getVisibleText(page, 'Choose a reason').waitFor();
  await captureScreen(page, 'excuse-form.invalid');
  await captureLoadStates(page, 'excuse-form');
});

test('excuse review', async ({ openApp, demoUsers }) => {
  const page = await openApp({ user: demoUsers.admin });
  await navigateTo(page, 'ExcuseReview');
  await captureScreen(page, 'excuse-review');
  await captureLoadStates(page, 'excuse-review');
});

test('answered notes and past alerts', async ({ openApp, server }) => {
  const family = await createFamily(server, [LAST_WEEK, TODAY], { alert_absences: 2 });
  const { admin, parent, child } = family;
  await admin.patch(`/pupils/${child.id}`, { first_name: LONG_FIRST_NAME });
  const excuse = await parent.post('/excuses', {
    pupil_id: child.id,
    start_date: LAST_WEEK,
    end_date: TODAY,
    note: 'She had malaria and the health post told us to keep her at home for a week.',
  });
  await admin.patch(`/excuses/${excuse.id}`, { state: 'accepted' });

  const adminPage = await openApp({ user: admin });
  await navigateTo(adminPage, 'ExcuseReview');
  await captureScreen(adminPage, 'excuse-review.empty');
  await openTab(adminPage, 'Answered');
  await captureScreen(adminPage, 'excuse-review.answered');
  await pressButton(adminPage, 'Undo excuse');
  await captureScreen(adminPage, 'excuse-review.undo');

  const parentPage = await openApp({ user: parent });
  await captureScreen(parentPage, 'parent-home.long-name');
  await openTab(parentPage, 'Alerts');
  await captureScreen(parentPage, 'parent-alerts.empty');
  await openTab(parentPage, 'Past');
  await captureScreen(parentPage, 'parent-alerts.past');
});

test('parent home', async ({ openApp, demoUsers }) => {
  const page = await openApp({ user: demoUsers.parent });
  await captureScreen(page, 'parent-home');
  await captureLoadStates(page, 'parent-home');
});

test('parent home with no linked child', async ({ openApp, server }) => {
  const { admin, parent, parentMember } = await createFamily(server, []);
  await admin.put(`/members/${parentMember.id}/pupils`, { pupil_ids: [] });
  await captureScreen(await openApp({ user: parent }), 'parent-home.empty');
});

test('parent alerts', async ({ openApp, demoUsers }) => {
  const page = await openApp({ user: demoUsers.parent });
  await openTab(page, 'Alerts');
  await captureScreen(page, 'parent-alerts');
  await captureLoadStates(page, 'parent-alerts');
});
