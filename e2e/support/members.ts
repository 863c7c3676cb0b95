import type { Page } from '@playwright/test';

import { fillField, pickDateTime, pressButton, selectOption } from './device';
import { createClass, createPupil, createSchool } from './factories';
import type { Server } from './server';

/** Fatou and Omar share a parent_phone, Khady has her own and Moussa has none. */
export async function createSchoolWithFamilies(server: Server) {
  const { admin, school } = await createSchool(server);
  const classGroup = await createClass(admin, school);
  const pupils = [];
  for (const overrides of [
    { parent_phone: '77 123 45 67' },
    { first_name: 'Omar', gender: 'M', parent_phone: '77 123 45 67' },
    { first_name: 'Khady', last_name: 'Cissé', parent_phone: '78 111 22 33' },
    { first_name: 'Moussa', last_name: 'Sy', gender: 'M' },
  ]) {
    pupils.push(await createPupil(admin, classGroup, overrides));
  }
  return { admin, school, classGroup, pupils };
}

/** Reads the open invite sheet. */
export async function readInviteCode(page: Page) {
  return page.getByRole('img', { name: /^Invite code/ }).textContent();
}

export async function submitInviteCode(page: Page, code: string) {
  await fillField(page, 'Invite code', code);
  await pressButton(page, 'Join');
}

export async function submitNewSchool(page: Page) {
  await pressButton(page, /^Create school/);
  await fillField(page, 'School name', 'Collège Baobab');
  await fillField(page, 'Your name', 'Abdou Sarr');
  await selectOption(page, 'Country', 'Senegal');
  await fillField(page, 'City', 'Thiès');
  await pickDateTime(page, 'First day of term', '2027-01-04');
  await pickDateTime(page, 'Last day of term', '2027-03-27');
  await pressButton(page, 'Create school');
}
