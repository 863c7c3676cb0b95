import type { Page } from '@playwright/test';

import {
  fillField,
  getVisibleText,
  openSettingsRow,
  openTab,
  pickDateTime,
  pressButton,
  pressDialogButton,
  setAirplaneMode,
  waitForFetches,
} from './support/device';
import { expect, test } from './support/fixtures';
import { importStaff } from './support/imports';
import { sendMessage } from './support/messages';
import { downloadFile } from './support/printing';
import { getAttendanceGauge, getPupilRow, waitForOfflineData } from './support/rolls';
import {
  acceptSmsInvite,
  advanceClocks,
  createSchoolWithPupils,
  PARENT_PHONE,
  recordLeave,
  recordReturn,
  sendSmsInvites,
  startNewYear,
  submitDayRolls,
} from './support/term';

const SUPERVISOR_PHONE = '+221781000001';

async function assignSupervisor(adminPage: Page) {
  await pressButton(adminPage, 'Name the supervisors');
  await pressButton(adminPage, /No supervisor$/);
  await pressButton(adminPage, /^Add a supervisor/);
  await adminPage.getByRole('radio', { name: 'Paul Mendy' }).click();
  await pressButton(adminPage, 'Back');
}

async function submitAbsence(supervisorPage: Page) {
  await pressButton(supervisorPage, 'Take roll');
  await getPupilRow(supervisorPage, 'BA Fatou').click();
  await pressButton(supervisorPage, 'Submit roll');
}

test('a school that marks a daily register runs a term', async ({
  isolatedServer: server,
  openApp,
}) => {
  test.slow();
  const adminPage = await openApp({ apiUrl: server.url });

  const admin = await test.step('the admin creates the school and imports its pupils', () =>
    createSchoolWithPupils(adminPage, server));

  await test.step('the admin chooses the register and invites everyone by SMS', async () => {
    await pressButton(adminPage, 'Set up the roll');
    await adminPage.getByRole('radio', { name: 'Once a day' }).click();
    await pressButton(adminPage, 'Save');
    await pressButton(adminPage, 'Import teachers');
    await importStaff(adminPage, ['Nom;Téléphone', `Paul Mendy;${SUPERVISOR_PHONE}`]);
    await waitForFetches(adminPage);
    await pressButton(adminPage, 'Invite your teachers');
    await sendSmsInvites(adminPage, 'Send 1 invite');
    await openTab(adminPage, 'Parents');
    await pressButton(adminPage, 'Set up SMS for 12 pupils');
    await pressButton(adminPage, 'Turn on SMS alerts');
    await sendSmsInvites(adminPage, 'Send 12 invites');
    await pressButton(adminPage, 'Back');
    await assignSupervisor(adminPage);
  });

  const supervisorPage = await test.step('the supervisor joins', () =>
    acceptSmsInvite(openApp, server, SUPERVISOR_PHONE));

  const parentPage = await test.step('Fatou’s mother joins', async () => {
    const page = await acceptSmsInvite(openApp, server, PARENT_PHONE);
    await fillField(page, 'Your name', 'Awa Ba');
    await pressButton(page, 'Join');
    return page;
  });
  const pages = [adminPage, supervisorPage, parentPage];

  await test.step('two days of registers taken offline reach the admin', async () => {
    await waitForOfflineData(supervisorPage);
    await setAirplaneMode(supervisorPage, true);
    await submitAbsence(supervisorPage);
    await expect(supervisorPage.getByRole('button', { name: '1 pending sync' })).toBeVisible();
    await advanceClocks(server, '2027-02-26T08:05', pages);
    await submitAbsence(supervisorPage);
    await expect(supervisorPage.getByRole('button', { name: '2 pending sync' })).toBeVisible();
    await setAirplaneMode(supervisorPage, false);
    await expect(getAttendanceGauge(adminPage)).toContainText('91.7%');
  });

  await test.step('her fifth missed day opens a case and shows on her mother’s Home', async () => {
    for (const date of ['2027-03-01', '2027-03-02', '2027-03-03']) {
      await submitDayRolls(admin, date, ['Fatou Ba']);
    }
    await advanceClocks(server, '2027-03-04T07:30', pages);
    await expect(getVisibleText(parentPage, '5 days missed.')).toBeVisible();
    await pressButton(supervisorPage, /^Fatou Ba.*No follow-up yet/);
  });

  await test.step('the supervisor and the mother exchange messages', async () => {
    await pressButton(supervisorPage, 'Message');
    await sendMessage(supervisorPage, 'How is Fatou?');
    await pressButton(parentPage, 'Write to the school');
    await pressButton(parentPage, 'School office');
    await expect(getVisibleText(parentPage, 'How is Fatou?')).toBeVisible();
    await sendMessage(parentPage, 'She is in hospital.');
    await expect(getVisibleText(supervisorPage, 'She is in hospital.')).toBeVisible();
    await pressButton(parentPage, 'Back');
    await pressButton(supervisorPage, 'Back');
  });

  await test.step('the supervisor’s home visit shows on the admin’s Home', async () => {
    await pressButton(supervisorPage, 'Add note');
    await supervisorPage.getByRole('checkbox', { name: 'Home visit' }).click();
    await pressButton(supervisorPage, 'Save');
    await pressButton(supervisorPage, 'Back');
    await expect(getVisibleText(adminPage, 'Followed up Thu 4 Mar')).toBeVisible();
  });

  await test.step('her leave takes her off the register and shows to her mother', async () => {
    await recordLeave(adminPage, '2027-03-22');
    await expect(getVisibleText(supervisorPage, '11 pupils')).toBeVisible();
    await expect(getVisibleText(parentPage, 'On leave until 22 March 2027')).toBeVisible();
  });

  await test.step('a strike closes the school on every Home', async () => {
    await openSettingsRow(adminPage, 'Calendar');
    await pressButton(adminPage, 'Add a closure');
    await fillField(adminPage, 'Name', 'Strike');
    await pickDateTime(adminPage, 'First day', '2027-03-04');
    await pickDateTime(adminPage, 'Last day', '2027-03-19');
    await pressButton(adminPage, 'Save');
    await pressDialogButton(adminPage, 'Not now');
    await pressButton(adminPage, 'Back');
    await expect(getVisibleText(supervisorPage, 'The school is closed: Strike.')).toBeVisible();
    await expect(getVisibleText(parentPage, 'until the end of Friday 19 March')).toBeVisible();
  });

  await test.step('the school adds an afternoon register', async () => {
    await openSettingsRow(adminPage, 'How the roll is taken');
    await adminPage.getByRole('radio', { name: 'Morning and afternoon' }).click();
    await pressButton(adminPage, 'Save');
    await openTab(adminPage, 'Home');
    await advanceClocks(server, '2027-03-22T08:05', pages);
    await expect(getVisibleText(supervisorPage, '4e A · Morning register')).toBeVisible();
  });

  await test.step('her return puts her back on the register', async () => {
    await recordReturn(adminPage);
    await pressButton(supervisorPage, 'Take roll');
    await expect(getPupilRow(supervisorPage, 'BA Fatou')).toContainText('Present');
    await pressButton(supervisorPage, 'Submit roll');
    await expect(getVisibleText(parentPage, 'No absences this week')).toBeVisible();
  });

  await test.step('on 1 April, the admin exports the return for March', async () => {
    await advanceClocks(server, '2027-04-01T09:00', [adminPage]);
    await pressButton(adminPage, 'Print or share');
    await openTab(adminPage, 'Monthly return');
    const content = await downloadFile(adminPage, /^Export the return/);
    // By gender: enrollment, attendance (girls missed 3 of 24 days), chronic absence, cases,
    // dropouts and returns.
    expect(content).toContain(',6,6,87.5,100.0,1,0,1,0,0,0,1,0,');
  });

  await test.step('Home leads the admin through the new year to its supervisors', async () => {
    await advanceClocks(server, '2027-08-02T09:00', [adminPage]);
    await startNewYear(adminPage);
    await assignSupervisor(adminPage);
    await advanceClocks(server, '2027-10-04T08:05', [supervisorPage]);
    await expect(getVisibleText(supervisorPage, '3e A · Morning register')).toBeVisible();
  });
});
