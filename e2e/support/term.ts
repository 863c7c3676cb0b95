/** Steps that the two whole-term tests share. Their school has one class of 12 pupils. */

import { expect, type Page } from '@playwright/test';

import { ApiUser, generateEmail, signInUser } from './api';
import {
  fillField,
  getVisibleText,
  pickDateTime,
  pressButton,
  pressDialogButton,
  selectOption,
  setBackground,
  waitForFetches,
} from './device';
import { buildPupilIdentity, buildRollPayload } from './factories';
import { importPupils } from './imports';
import { readSms, readSmsCode, requestSmsCode } from './joining';
import { submitNewSchool } from './members';
import type { Server } from './server';
import { completeSignIn } from './signIn';

/** The parent_phone of Fatou Ba, the pupil whose absences open a case. */
export const PARENT_PHONE = '+221771000004';

const PUPIL_LINES = [
  'Classe;Nom;Prénom;Sexe;Né(e) le;Téléphone du tuteur',
  ...Array.from({ length: 12 }, (_, index) => {
    const { last_name, first_name, gender } = buildPupilIdentity(index);
    return `4e A;${last_name};${first_name};${gender};21/11/2012;${771_000_000 + index}`;
  }),
];

/** Moves the clocks of the server and of each page to time, which is `YYYY-MM-DDTHH:mm` in UTC. */
export async function advanceClocks(server: Server, time: string, pages: Page[] = []) {
  const api = new ApiUser(server);
  const now = `${time}:00Z`;
  await api.put('/dev/clock', { now });
  await api.post('/dev/periodic-tasks');
  for (const page of pages) {
    await setBackground(page, true);
    await page.clock.setSystemTime(now);
    await setBackground(page, false);
  }
  await Promise.all(pages.map(waitForFetches));
}

/** Moves the server to the evening of date, and submits every roll of that day through the API. */
export async function submitDayRolls(admin: ApiUser, date: string, absentNames: string[] = []) {
  await advanceClocks(admin.server, `${date}T17:00`);
  const [slots, pupils, groups] = await Promise.all(
    ['/slots', '/pupils', '/pupil-groups'].map(async (path) => (await admin.get(path)).items),
  );
  const absentPupils = pupils.filter(({ first_name, last_name }) =>
    absentNames.includes(`${first_name} ${last_name}`),
  );
  for (const slot of slots.filter(({ weekday }) => weekday === new Date(date).getUTCDay())) {
    const group = groups.find(({ id }) => id === slot.group_id);
    const roster = pupils.filter(({ id }) => !group || group.pupil_ids.includes(id));
    await admin.put('/rolls', buildRollPayload(slot, date, roster, absentPupils));
  }
}

/** Returns a second session of the admin, for the API. */
export async function createSchoolWithPupils(page: Page, server: Server) {
  const email = generateEmail();
  await completeSignIn(page, server, email);
  await submitNewSchool(page);
  await pressButton(page, 'Import all classes');
  await importPupils(page, PUPIL_LINES);
  return signInUser(server, email);
}

export async function sendSmsInvites(page: Page, buttonName: string) {
  await pressButton(page, buttonName);
  await pressDialogButton(page, 'Send');
  await getVisibleText(page, 'invited in the last 24 hours').waitFor();
}

/** Opens the invite that phone received by SMS, and signs in with that phone. */
export async function acceptSmsInvite(openApp, server: Server, phone: string): Promise<Page> {
  const inviteCode = await readSms(server, phone, /#(\w+)$/);
  const page = await openApp({ apiUrl: server.url, path: `/invites/${inviteCode}` });
  await requestSmsCode(page, phone);
  await fillField(page, 'Sign-in code', await readSmsCode(server, phone));
  return page;
}

/** Starts and ends on the admin's Home, as does recordReturn. */
export async function recordLeave(page: Page, expectedReturnDate: string) {
  await pressButton(page, /^Fatou Ba/);
  await pressButton(page, 'More actions');
  await pressButton(page, /^Record a leave/);
  await pickDateTime(page, 'Expected back', expectedReturnDate);
  await selectOption(page, 'Cause', 'Illness');
  await pressButton(page, 'Save');
  await getVisibleText(page, 'Leave saved').waitFor();
  await pressButton(page, 'Back');
}

export async function recordReturn(page: Page) {
  await pressButton(page, /^Fatou Ba/);
  await pressButton(page, 'Record the return');
  await pressButton(page, 'Re-enrol');
  await expect(page.getByRole('heading', { name: 'Back at school' })).toBeVisible();
  await pressButton(page, 'Back');
}

/** Follows the prompts on the admin's Home: adds a term, then moves 4e A up to a new 3e A. */
export async function startNewYear(page: Page) {
  await pressButton(page, 'Add the next term');
  await fillField(page, 'Name', 'Term 1');
  await pickDateTime(page, 'First day', '2027-10-04');
  await pickDateTime(page, 'Last day', '2027-12-22');
  await pressButton(page, 'Save');
  await pressButton(page, 'Continue with 4e A');
  await pressButton(page, 'Continue');
  await pressButton(page, /^Next year’s class/);
  await fillField(page, 'Name', '3e A');
  await fillField(page, 'Level', '3e');
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: 'Next year’s class: 3e A' }).waitFor();
  await pressButton(page, 'End the year');
}
