import { expect } from '@playwright/test';

import { getVisibleText, pressButton } from '../support/device';
import {
  buildRollPayload,
  createClass,
  createPupil,
  createSchool,
  createStaffedSchool,
} from '../support/factories';
import { captureScreen, test, waitForToastToHide } from '../support/screenshots';
import { TODAY } from '../support/server';
import { advanceClocks } from '../support/term';

test('set-up steps that have an import', async ({ server, openApp }) => {
  const { admin, school } = await createSchool(server);
  const classGroup = await createClass(admin, school);
  const page = await openApp({ user: admin });
  await captureScreen(page, 'home.setup-pupils');

  await createPupil(admin, classGroup);
  await pressButton(page, 'Set up the roll');
  await pressButton(page, 'Save');
  await getVisibleText(page, 'Import a timetable').waitFor();
  await waitForToastToHide(page);
  await captureScreen(page, 'home.setup-timetable');

  await admin.patch(`/schools/${school.id}`, { roll_mode: 'daily' });
  await getVisibleText(page, 'Import teachers').waitFor();
  await captureScreen(page, 'home.setup-teachers');
});

test('prompt for the timetable', async ({ isolatedServer: server, openApp }) => {
  const { admin, pupils, slot } = await createStaffedSchool(server, 2);
  await admin.put('/rolls', buildRollPayload(slot, '2026-06-04', pupils));
  await admin.delete(`/slots/${slot.id}`);
  const page = await openApp({ user: admin });
  await getVisibleText(page, 'Collège Baobab').waitFor();
  await advanceClocks(server, '2027-02-26T09:00', [page]);

  await getVisibleText(page, 'Import a timetable').waitFor();
  await captureScreen(page, 'admin-home.timetable-prompt');
});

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
