import type { Page } from '@playwright/test';

import { openTab, pickDateTime, pressButton, selectOption } from './device';
import { buildRollPayload, createClass, createStaffedSchool } from './factories';
import type { Server } from './server';

const ROLL_DATES = ['2027-02-04', '2027-02-11', '2027-02-18'];

/** Aïssatou Ba of 6e A missed the last three Thursdays. 6e B is empty. */
export async function createSchoolWithPastRolls(server: Server) {
  const staffedSchool = await createStaffedSchool(server, 2);
  const { admin, school, slot, pupils } = staffedSchool;
  for (const date of ROLL_DATES) {
    await admin.put('/rolls', buildRollPayload(slot, date, pupils, [pupils[0]]));
  }
  return { ...staffedSchool, otherClass: await createClass(admin, school, { name: '6e B' }) };
}

export async function openFirstClass(page: Page) {
  await openTab(page, 'Classes');
  await pressButton(page, /^6e A/);
}

export async function submitBackdatedMove(page: Page) {
  await pressButton(page, /BA Aïssatou/);
  await pressButton(page, 'Manage pupil');
  await pressButton(page, 'Move to another class');
  await selectOption(page, 'New class', '6e B');
  await pickDateTime(page, 'First day in the class', '2027-02-01');
  await pressButton(page, 'Move');
  await page.getByRole('alertdialog').waitFor();
}

export async function openArchivedClass(page: Page) {
  await openTab(page, 'Classes');
  await openTab(page, 'Archived');
  await pressButton(page, /^6e A/);
}
