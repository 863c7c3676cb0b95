import { createSchoolWithPendingRolls, LATE_ROLL_DATE } from './support/approvals';
import { getVisibleText, pressButton, pressDialogButton } from './support/device';
import { buildRollPayload, createSlot, createStaffedSchool } from './support/factories';
import { expect, test } from './support/fixtures';
import { TODAY } from './support/server';

test('an admin takes a missing roll from its row', async ({ openApp, server }) => {
  const { admin, classGroup, teacherMember, slot, pupils } = await createStaffedSchool(server, 2);
  await admin.put('/rolls', buildRollPayload(slot, TODAY, pupils));
  await createSlot(admin, classGroup, teacherMember, { start: '08:00', end: '09:00' });
  const page = await openApp({ user: admin });

  await pressButton(page, '1 of 2 rolls');
  await pressButton(page, /6e A · Mathematics/);
  await pressButton(page, 'Submit roll');

  await expect(getVisibleText(page, 'No roll is missing')).toBeVisible();
});

test('an admin approves every pending roll in one action', async ({ openApp, server }) => {
  const { admin, slot } = await createSchoolWithPendingRolls(server);
  const page = await openApp({ user: admin });

  await pressButton(page, /to approve/);
  await pressButton(page, 'Approve all (2)');
  await pressDialogButton(page, 'Approve');

  await expect(getVisibleText(page, 'Nothing to approve')).toBeVisible();
  const { items } = await admin.get(`/rolls?slot_id=${slot.id}&date=${LATE_ROLL_DATE}`);
  expect(items).toHaveLength(1);
});
