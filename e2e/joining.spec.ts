import type { Page } from '@playwright/test';

import { ApiUser } from './support/api';
import {
  fillField,
  getVisibleText,
  openSettingsRow,
  openTab,
  pressButton,
  pressDialogButton,
  restartApp,
} from './support/device';
import { createStaffedSchool } from './support/factories';
import { expect, test } from './support/fixtures';
import {
  createSchoolWithNewTeacher,
  generatePhone,
  readSms,
  readSmsCode,
  requestSmsCode,
} from './support/joining';
import { listSmsBodies } from './support/messages';
import { getPupilRow } from './support/rolls';
import { NOW } from './support/server';

function getField(page: Page, label: string) {
  return page.getByRole('textbox', { name: label, exact: true });
}

/** Counts the clicks in each document that page loads from now on. */
async function startTapCounter(page: Page) {
  const counter = { tapCount: 0 };
  await page.exposeFunction('countTap', () => (counter.tapCount += 1));
  await page.addInitScript(() => addEventListener('click', () => globalThis.countTap(), true));
  return counter;
}

test('a teacher with only a phone goes from an SMS invite to today’s roll in 7 taps, on a server that the build does not know', async ({
  isolatedServer: schoolServer,
  openApp,
}) => {
  const { admin, phone } = await createSchoolWithNewTeacher(schoolServer);
  const adminPage = await openApp({ user: admin });
  await openSettingsRow(adminPage, 'Members');
  await pressButton(adminPage, /^Invite everyone/);
  await pressButton(adminPage, 'Send 1 invite');
  await pressDialogButton(adminPage, 'Send');
  const page = await openApp();
  const counter = await startTapCounter(page);

  // The link in the SMS.
  counter.tapCount += 1;
  await page.goto(await readSms(schoolServer, phone, /(http\S+)$/));
  const appLink = page.getByRole('link', { name: /^Open in Nipo/ });
  // A phone would give the link to the app.
  await appLink.evaluate((link) =>
    link.addEventListener('click', (event) => event.preventDefault()),
  );
  await appLink.click();
  await page.goto((await appLink.getAttribute('href')).replace('nipo:/', ''));
  await expect(page.getByRole('alertdialog')).toContainText(new URL(schoolServer.url).host);
  await pressDialogButton(page, 'Connect');
  await getVisibleText(page, 'Invitation to join a school').waitFor();
  await pressButton(page, 'Continue with account');
  await expect(getField(page, 'Phone number')).toBeFocused();
  await page.keyboard.type(phone.replace('+221', ''));
  await pressButton(page, 'Send code');
  await expect(getField(page, 'Sign-in code')).toBeFocused();
  // The keyboard's one-time-code suggestion.
  counter.tapCount += 1;
  await page.keyboard.insertText(await readSmsCode(schoolServer, phone));
  await pressButton(page, 'Take roll');

  await expect(getPupilRow(page, 'BA Khady')).toBeVisible();
  expect(counter.tapCount).toBe(7);
  await pressButton(adminPage, 'Back');
  await expect(adminPage.getByRole('button', { name: /Mariama Ndiaye/ })).toContainText(
    'Joined with +221',
  );
});

test('a parent joins by typing the link on a printed slip', async ({ server, openApp }) => {
  const { admin, school } = await createSchoolWithNewTeacher(server);
  const adminPage = await openApp({ user: admin });
  await openSettingsRow(adminPage, 'Members');
  await pressButton(adminPage, /^Invite everyone/);
  await openTab(adminPage, 'Parents');
  await pressButton(adminPage, 'Print 3 slips');
  await adminPage.getByRole('dialog', { name: 'Invitations' }).waitFor();
  const [invite] = (await admin.get(`/invites?school_id=${school.id}`)).items;
  const page = await openApp();
  const phone = generatePhone();

  await pressButton(page, 'Continue with account');
  await pressButton(page, 'Change');
  await fillField(page, 'Server address', `${server.url}/join#${invite.code}`);
  await pressButton(page, 'Connect');
  await openTab(page, 'Phone');
  await fillField(page, 'Phone number', phone);
  await pressButton(page, 'Send code');
  await fillField(page, 'Sign-in code', await readSmsCode(server, phone));
  await expect(getField(page, 'Invite code')).toHaveValue(invite.code);
  await fillField(page, 'Your name', 'Awa Ba');
  await pressButton(page, 'Join');

  await expect(getVisibleText(page, invite.pupils[0].first_name)).toBeVisible();
});

test('an unknown number gets the same screen and no SMS', async ({ server, openApp }) => {
  const { phone } = await createSchoolWithNewTeacher(server);
  const unknownPhone = generatePhone();
  const screenTexts = [];

  for (const typedPhone of [unknownPhone, phone]) {
    const page = await openApp();
    await requestSmsCode(page, typedPhone);
    await getVisibleText(page, 'Check your SMS').waitFor();
    screenTexts.push((await page.locator('body').innerText()).replace(/\+221[\d ]+/, ''));
  }
  // The server sends codes in order.
  await readSmsCode(server, phone);

  expect(screenTexts[0]).toBe(screenTexts[1]);
  expect(await listSmsBodies(server, unknownPhone)).toEqual([]);
});

/** Each takes a valid code, and returns the one to type. */
const CODE_FAULTS = {
  wrong: async (_api, _phone, code) => (code === '000000' ? '111111' : '000000'),
  async expired(api, _phone, code) {
    await api.put('/dev/clock', { now: new Date(Date.parse(NOW) + 10 * 60_000) });
    return code;
  },
  async reused(api, phone, code) {
    await api.post('/auth/session', { phone, code });
    return code;
  },
};

for (const [faultName, applyFault] of Object.entries(CODE_FAULTS)) {
  test(`a code that is ${faultName} gets a message and stays in its field`, async ({
    server,
    openApp,
  }) => {
    const { phone } = await createSchoolWithNewTeacher(server);
    const page = await openApp();
    await requestSmsCode(page, phone);
    const code = await applyFault(new ApiUser(server), phone, await readSmsCode(server, phone));

    await fillField(page, 'Sign-in code', code);

    await expect(
      getVisibleText(page, 'This code is wrong, expired or already used.'),
    ).toBeVisible();
    await expect(getField(page, 'Sign-in code')).toHaveValue(code);
  });
}

test('a gateway that is down gets a message and keeps the number', async ({
  isolatedServer,
  openApp,
}) => {
  const { admin, phone } = await createSchoolWithNewTeacher(isolatedServer);
  await admin.put('/dev/sms-gateway', { is_up: false });
  const page = await openApp({ apiUrl: isolatedServer.url });

  await requestSmsCode(page, phone);

  await expect(getVisibleText(page, 'SMS cannot be sent at the moment.')).toBeVisible();
  await expect(getField(page, 'Phone number')).toHaveValue(phone);
});

test('an address that is not a Nipo server gets a message and stays in its field', async ({
  baseURL,
  openApp,
}) => {
  const page = await openApp();
  await pressButton(page, 'Continue with account');
  await pressButton(page, 'Change');

  // The app's own file server answers every path with HTML.
  await fillField(page, 'Server address', baseURL);
  await pressButton(page, 'Connect');

  await expect(getVisibleText(page, 'No Nipo server answers at this address.')).toBeVisible();
  await expect(getField(page, 'Server address')).toHaveValue(baseURL);
});

test('a sign-in, its server and its invite survive a restart while the user reads the code', async ({
  isolatedServer: schoolServer,
  openApp,
}) => {
  const { admin, school, phone } = await createSchoolWithNewTeacher(schoolServer);
  const [{ code }] = (await admin.post('/invites/batch', { school_id: school.id })).items;
  const page = await openApp({ path: `/invites/${code}?server=${schoolServer.url}` });
  await pressDialogButton(page, 'Connect');
  await getVisibleText(page, 'Invitation to join a school').waitFor();
  await requestSmsCode(page, phone);
  await getVisibleText(page, 'Check your SMS').waitFor();

  await restartApp(page);
  await fillField(page, 'Sign-in code', await readSmsCode(schoolServer, phone));

  await expect(page.getByRole('button', { name: 'Take roll', exact: true })).toBeVisible();
});

test('a teacher adds a phone to her account, then signs in with it', async ({
  server,
  openApp,
}) => {
  const { teacher } = await createStaffedSchool(server, 2);
  const phone = generatePhone();
  const page = await openApp({ user: teacher });

  await openSettingsRow(page, 'Sign-in phone');
  await fillField(page, 'Phone number', phone);
  await pressButton(page, 'Send code');
  await fillField(page, 'Sign-in code', await readSmsCode(server, phone));
  await expect(page.getByRole('button', { name: /^Sign-in phone/ })).toContainText('+221');

  const otherPage = await openApp();
  await requestSmsCode(otherPage, phone);
  await expect.poll(() => listSmsBodies(server, phone)).toHaveLength(2);
  await fillField(otherPage, 'Sign-in code', await readSmsCode(server, phone));
  await expect(otherPage.getByRole('button', { name: 'Take roll', exact: true })).toBeVisible();
});
