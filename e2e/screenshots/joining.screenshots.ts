import {
  fillField,
  getVisibleText,
  openSettingsRow,
  openTab,
  pressButton,
  pressDialogButton,
} from '../support/device';
import { createSchoolWithNewTeacher, generatePhone } from '../support/joining';
import { captureLoadStates, captureScreen, test, waitForToastToHide } from '../support/screenshots';

test('joining from an invite', async ({ isolatedServer, openApp, baseURL }) => {
  await createSchoolWithNewTeacher(isolatedServer);
  const page = await openApp({ path: `/invites/K7M4XR?server=${isolatedServer.url}` });
  await page.getByRole('alertdialog').waitFor();
  await captureScreen(page, 'server-confirmation');
  await pressDialogButton(page, 'Connect');
  await getVisibleText(page, 'Invitation to join a school').waitFor();
  await captureScreen(page, 'sign-in.invited');

  await pressButton(page, 'Continue with account');
  await fillField(page, 'Phone number', '77 123 45 67');
  await captureScreen(page, 'sign-in-phone');
  await pressButton(page, 'Send code');
  await getVisibleText(page, 'Check your SMS').waitFor();
  await captureScreen(page, 'sign-in-code.sms');

  await pressButton(page, 'Back');
  await pressButton(page, 'Change');
  await fillField(page, 'Server address', baseURL);
  await pressButton(page, 'Connect');
  await getVisibleText(page, 'No Nipo server answers').waitFor();
  await captureScreen(page, 'server-address.invalid');

  await page.goto(`${isolatedServer.url}/join#K7M4XR`);
  await page.screenshot({ path: 'screenshots/invite-page.png' });
});

test('inviting everyone', async ({ server, openApp }) => {
  const { admin, school } = await createSchoolWithNewTeacher(server);
  await admin.post('/members', { school_id: school.id, role: 'teacher', display_name: 'Paul Sy' });
  const page = await openApp({ user: admin });
  await openSettingsRow(page, 'Sign-in phone');
  await captureScreen(page, 'change-address');
  await fillField(page, 'Phone number', generatePhone());
  await pressButton(page, 'Send code');
  await getVisibleText(page, 'Check your SMS').waitFor();
  await captureScreen(page, 'verify-address');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await openSettingsRow(page, 'Members');
  await captureScreen(page, 'members.joined');
  await pressButton(page, /^Invite everyone/);
  await captureScreen(page, 'invite-everyone');
  await pressButton(page, 'Send 1 invite');
  await pressDialogButton(page, 'Send');
  await getVisibleText(page, '1 invited in the last 24 hours.').waitFor();
  await waitForToastToHide(page);
  await pressButton(page, 'Back');
  await openTab(page, 'Invites');
  await captureScreen(page, 'invites.sms');

  await pressButton(page, /^Invite everyone/);
  await openTab(page, 'Parents');
  await captureScreen(page, 'invite-everyone.parents');
  await captureLoadStates(page, 'invite-everyone');
});
