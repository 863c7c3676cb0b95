import { expect } from '@playwright/test';

import { getVisibleText } from '../support/device';
import { buildRollPayload, createPupil, createStaffedSchool } from '../support/factories';
import { captureScreen, test } from '../support/screenshots';
import { TODAY } from '../support/server';

test('prompt for SMS alerts', async ({ server, openApp }) => {
  const { admin, classGroup, slot } = await createStaffedSchool(server, 0);
  const pupil = await createPupil(admin, classGroup, { parent_phone: '+221771234567' });
  await admin.put('/rolls', buildRollPayload(slot, TODAY, [pupil]));
  const page = await openApp({ user: admin });

  await page.getByRole('button', { name: 'Set up SMS alerts' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'admin-home.sms-prompt');
});

test('prompt for the new school year', async ({ server, openApp }) => {
  const { admin, classGroup, pupils, slot } = await createStaffedSchool(server, 2);
  await admin.patch(`/classes/${classGroup.id}`, { year: 2025 });
  await admin.put('/rolls', buildRollPayload(slot, '2026-06-04', pupils));
  const page = await openApp({ user: admin });

  await expect(getVisibleText(page, 'New school year')).toBeVisible();
  await captureScreen(page, 'admin-home.new-year-prompt');
});
