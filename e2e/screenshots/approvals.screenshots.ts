import { CONFLICTING_ROLL_DATE, createSchoolWithPendingRolls } from '../support/approvals';
import { getVisibleText, navigateTo, pressButton } from '../support/device';
import { createStaffedSchool } from '../support/factories';
import { captureLoadStates, captureScreen, test } from '../support/screenshots';
import { TODAY } from '../support/server';

test('missing rolls', async ({ openApp, demoUsers }) => {
  const { memberships } = await demoUsers.admin.get('/me');
  const params = { schoolId: memberships[0].school_id };
  const officialPage = await openApp({ user: demoUsers.official });
  await navigateTo(officialPage, 'MissingRolls', params);
  await captureScreen(officialPage, 'missing-rolls.official');

  const page = await openApp({ user: demoUsers.admin });
  await navigateTo(page, 'MissingRolls', params);
  await captureScreen(page, 'missing-rolls.admin');

  await page.getByRole('tab', { name: 'By teacher' }).click();
  await captureScreen(page, 'missing-rolls.teachers');

  await pressButton(page, /\d+ missing$/);
  await captureScreen(page, 'missing-rolls.one-teacher');
  await captureLoadStates(page, 'missing-rolls');
});

test('roll approvals', async ({ openApp, server }) => {
  const { admin } = await createSchoolWithPendingRolls(server);
  const page = await openApp({ user: admin });
  await navigateTo(page, 'RollApprovals');
  await captureScreen(page, 'roll-approvals');

  await pressButton(page, 'Reject');
  await captureScreen(page, 'roll-approvals.reject');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Approve all (2)');
  await getVisibleText(page, 'Approve these 2 rolls?').waitFor();
  await captureScreen(page, 'roll-approvals.approve-all');

  await pressButton(page, 'Cancel');
  await captureLoadStates(page, 'roll-approvals');
});

test('roll history', async ({ openApp, server }) => {
  const { admin, slot } = await createSchoolWithPendingRolls(server);
  const { items } = await admin.get(`/roll-submissions?date=${CONFLICTING_ROLL_DATE}`);
  await admin.patch(`/roll-submissions/${items.at(-1).id}`, { outcome: 'applied' });
  const page = await openApp({ user: admin });
  await navigateTo(page, 'RollHistory', { slotId: slot.id, date: CONFLICTING_ROLL_DATE });
  await captureScreen(page, 'roll-history');
  await captureLoadStates(page, 'roll-history');
});

test('empty roll oversight', async ({ openApp, server }) => {
  const { admin, school, slot } = await createStaffedSchool(server, 1);
  const page = await openApp({ user: admin });
  await navigateTo(page, 'MissingRolls', { schoolId: school.id });
  await captureScreen(page, 'missing-rolls.empty');

  await navigateTo(page, 'RollApprovals');
  await captureScreen(page, 'roll-approvals.empty');

  await navigateTo(page, 'RollHistory', { slotId: slot.id, date: TODAY });
  await captureScreen(page, 'roll-history.empty');
});
