import { expect } from '@playwright/test';

import { getVisibleText, navigateTo, pressButton, setAirplaneMode } from '../support/device';
import {
  buildRollPayload,
  createClass,
  createPupil,
  createPupils,
  createSchool,
  createSlot,
  createStaffedSchool,
  inviteMember,
} from '../support/factories';
import { getPupilRow, waitForOfflineData } from '../support/rolls';
import { captureLoadStates, captureScreen, test, waitForToastToHide } from '../support/screenshots';
import { LAST_WEEK, TODAY } from '../support/server';

async function markAbsent(page, slot, date = TODAY) {
  await navigateTo(page, 'TakeRoll', { slotId: slot.id, date });
  await getPupilRow(page, 'BA Khady').click();
}

async function submitAbsence(page, slot, date = TODAY) {
  await markAbsent(page, slot, date);
  await pressButton(page, 'Submit roll');
  await expect(page.getByRole('button', { name: 'Submit roll' })).toBeHidden();
}

test('teacher home', async ({ demoUsers, openApp }) => {
  const page = await openApp({ user: demoUsers.teacher });
  await captureScreen(page, 'teacher-home');
  await page.getByRole('radio', { name: /^Wednesday/ }).click();
  await captureScreen(page, 'teacher-home.earlier-day');
  await page.getByRole('radio', { name: /^Friday/ }).click();
  await captureScreen(page, 'teacher-home.later-day');
  await captureLoadStates(page, 'teacher-home');
});

test('roll of a demo class', async ({ demoUsers, openApp }) => {
  const page = await openApp({ user: demoUsers.teacher });
  await pressButton(page, 'Take roll');
  const rows = page.getByRole('button').filter({ hasText: /(Present|Absent|Late)$/ });
  await rows.nth(0).click();
  await rows.nth(2).dblclick();
  await rows.nth(3).click();
  await captureScreen(page, 'take-roll.demo');
  await rows.nth(3).evaluate((row) => row.scrollIntoView());
  await captureScreen(page, 'take-roll.scrolled');
});

test('teacher home without lessons', async ({ server, openApp }) => {
  const { admin, school } = await createSchool(server);
  const { user, member } = await inviteMember(admin, school, 'teacher', 'Mariama Ndiaye');
  const page = await openApp({ user });
  await captureScreen(page, 'teacher-home.empty');

  const slot = await createSlot(admin, await createClass(admin, school), member, { weekday: 3 });
  const closure = { name: 'Korité', start_date: TODAY, end_date: '2027-02-26' };
  await admin.post('/closures', { school_id: school.id, ...closure });
  await expect(getVisibleText(page, 'Korité')).toBeVisible();
  await captureScreen(page, 'teacher-home.closure');
  await navigateTo(page, 'TakeRoll', { slotId: slot.id });
  await captureScreen(page, 'take-roll.empty');
});

test('take roll', async ({ server, openApp }) => {
  const { admin, school, teacher, classGroup, pupils } = await createStaffedSchool(server, 12);
  await createPupil(admin, classGroup, {
    first_name: 'Marie-Joséphine Ndèye Coumba',
    last_name: 'Abdourahmane-Diagne de la Fontaine',
  });
  const { member } = await inviteMember(admin, school, 'teacher', 'Paul Mendy');
  const earlierSlot = await createSlot(admin, classGroup, member, { start: '09:00', end: '10:00' });
  const otherClassSlot = await createSlot(
    admin,
    await createClass(admin, school, { name: '5e B' }),
    member,
  );
  await admin.put('/rolls', buildRollPayload(earlierSlot, TODAY, pupils, [pupils[4]]));
  await admin.post('/excuses', { pupil_id: pupils[1].id, start_date: TODAY, end_date: TODAY });
  const page = await openApp({ user: teacher });

  await navigateTo(page, 'TakeRoll', { slotId: earlierSlot.id });
  await captureScreen(page, 'take-roll.other-teacher');
  await navigateTo(page, 'TakeRoll', { slotId: otherClassSlot.id });
  await captureScreen(page, 'take-roll.other-class');
  await pressButton(page, 'Back');
  await pressButton(page, 'Take roll');
  await getPupilRow(page, 'BA Fatou').click();
  await getPupilRow(page, 'BA Aïssatou').dblclick();
  await captureScreen(page, 'take-roll');
  await pressButton(page, 'Change the date');
  await captureScreen(page, 'take-roll.dates');
  await pressButton(page, 'Close');
  await page.getByRole('searchbox').fill('zz');
  await captureScreen(page, 'take-roll.no-results');
  await pressButton(page, 'Clear');
  await captureLoadStates(page, 'take-roll');
});

test('past roll as an admin', async ({ server, openApp }) => {
  const { admin, classGroup, pupils, slot } = await createStaffedSchool(server, 2);
  await admin.put('/rolls', buildRollPayload(slot, LAST_WEEK, pupils, [pupils[0]]));
  await createPupil(admin, classGroup);
  const page = await openApp({ user: admin });

  await navigateTo(page, 'TakeRoll', { slotId: slot.id, date: LAST_WEEK });
  await captureScreen(page, 'take-roll.admin');
  await pressButton(page, 'Change the date');
  await captureScreen(page, 'take-roll.admin-dates');
});

test('sync queue', async ({ server, openApp }) => {
  const { admin, school, teacher, teacherMember, slot } = await createStaffedSchool(server, 6);
  const classGroup = await createClass(admin, school, { name: '5e B' });
  const pupils = await createPupils(admin, classGroup, 6);
  const slots = [];
  for (const [start, end] of [
    ['08:00', '09:00'],
    ['09:00', '10:00'],
    ['15:00', '16:00'],
  ]) {
    slots.push(await createSlot(admin, classGroup, teacherMember, { start, end, room: '9' }));
  }
  const page = await openApp({ user: teacher });
  await waitForOfflineData(page, 2);
  await navigateTo(page, 'SyncQueue');
  await captureScreen(page, 'sync-queue.empty');
  await pressButton(page, 'Done');

  await setAirplaneMode(page, true);
  await submitAbsence(page, slots[0]);
  await submitAbsence(page, slot, LAST_WEEK);
  await admin.put('/rolls', {
    ...buildRollPayload(slots[0], TODAY, pupils),
    records: pupils.map(({ id }) => ({ pupil_id: id, status: 'late' })),
  });
  const closure = { name: 'Grève', start_date: LAST_WEEK, end_date: LAST_WEEK };
  await admin.post('/closures', { school_id: school.id, ...closure });
  await setAirplaneMode(page, false);
  await expect(page.getByRole('button', { name: '1 roll refused' })).toBeVisible();

  await setAirplaneMode(page, true);
  await submitAbsence(page, slots[1]);
  await markAbsent(page, slots[2]);
  await pressButton(page, 'Back');
  await waitForToastToHide(page);
  await captureScreen(page, 'teacher-home.pending-sync');
  await pressButton(page, /Pending sync$/);
  await captureScreen(page, 'take-roll.pending-sync');
  await pressButton(page, 'Back');
  await pressButton(page, '1 pending sync');
  await captureScreen(page, 'sync-queue');
  await pressButton(page, /Refused/);
  await captureScreen(page, 'sync-queue.actions');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'sync-queue.delete');
});
