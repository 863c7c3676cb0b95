import { navigateTo, openTab, pressButton } from '../support/device';
import { createStaffedSchool } from '../support/factories';
import { printDocument } from '../support/printing';
import { captureLoadStates, captureScreen, test } from '../support/screenshots';
import { TODAY } from '../support/server';

test('follow-up lists', async ({ openApp, demoUsers }) => {
  const page = await openApp({ user: demoUsers.admin });
  const countsButton = page.getByRole('button', { name: /open cases/ });
  await countsButton.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'follow-up-first');
  await countsButton.click();
  await captureScreen(page, 'follow-up-cases');

  await pressButton(page, /^Print/);
  await captureScreen(page, 'call-list');
  const documentPage = await printDocument(page);
  await documentPage.emulateMedia({ media: 'print', colorScheme: 'light' });
  await documentPage.screenshot({ path: 'screenshots/documents/call-list.png', fullPage: true });
  await documentPage.close();

  await openTab(page, 'Away');
  await captureScreen(page, 'follow-up-away');
  await captureLoadStates(page, 'follow-up-priority');
});

test('a case', async ({ openApp, demoUsers }) => {
  const { items } = await demoUsers.admin.get('/analysis/follow-up-priority?follow_up=due');
  const page = await openApp({ user: demoUsers.admin });
  await navigateTo(page, 'PupilTimeline', { pupilId: items[0].pupil_id });
  await captureScreen(page, 'case');
  await pressButton(page, 'Add note');
  await captureScreen(page, 'case-note-sheet');
  await pressButton(page, 'Close');
  await pressButton(page, 'Close case');
  await captureScreen(page, 'case-close-sheet');
  await pressButton(page, 'Close');
  await pressButton(page, /In charge/);
  await captureScreen(page, 'case-assignee');
  await pressButton(page, 'Close');
  await pressButton(page, / due /);
  await captureScreen(page, 'case-next-step');
  await pressButton(page, 'Close');
  await pressButton(page, 'More actions');
  await captureScreen(page, 'case-menu');
  await pressButton(page, /^Record a leave/);
  await captureScreen(page, 'leave-sheet');
  await pressButton(page, 'Close');
  await captureLoadStates(page, 'case');
});

test('a supervisor’s follow-ups and a concern', async ({ openApp, demoUsers }) => {
  const { items } = await demoUsers.admin.get('/cases');
  const page = await openApp({ user: demoUsers.teacher });
  await page
    .getByRole('button', { name: /open case/ })
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'own-follow-ups');

  const pupilId = items.find(({ trigger }) => trigger === 'concern').pupil_id;
  await navigateTo(page, 'PupilDetail', { pupilId });
  await pressButton(page, /^Report a concern/);
  await captureScreen(page, 'concern-sheet');
});

test('a leave and a closed case', async ({ openApp, server }) => {
  const { admin, pupils } = await createStaffedSchool(server, 2);
  const leave = { reason: 'leave', date: TODAY, expected_return_date: '2027-04-12' };
  await admin.post(`/pupils/${pupils[0].id}/withdrawal`, leave);
  const { id } = await admin.post('/cases', { pupil_id: pupils[1].id });
  await admin.patch(`/cases/${id}`, { state: 'closed', outcome: 'returned' });
  const page = await openApp({ user: admin });
  await navigateTo(page, 'PupilTimeline', { pupilId: pupils[0].id });
  await captureScreen(page, 'case.leave');
  await pressButton(page, 'Record the return');
  await captureScreen(page, 'case.return');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await navigateTo(page, 'PupilTimeline', { pupilId: pupils[1].id });
  await captureScreen(page, 'case.closed');
});
