import { signInUser } from '../support/api';
import { getVisibleText, navigateTo, pressButton } from '../support/device';
import { createSchool } from '../support/factories';
import { submitInviteCode } from '../support/members';
import { captureScreen, test, waitForToastToHide } from '../support/screenshots';

test('join school', async ({ openApp, server }) => {
  const page = await openApp({ user: await signInUser(server) });
  await captureScreen(page, 'join-school');

  await pressButton(page, 'Account');
  await captureScreen(page, 'join-school.account');
  await pressButton(page, 'Delete my account');
  await captureScreen(page, 'join-school.delete-account');
  await pressButton(page, 'Cancel');

  await submitInviteCode(page, 'K7M4XR');
  await getVisibleText(page, 'Code invalid or used').waitFor();
  await captureScreen(page, 'join-school.invalid');

  const { admin, school } = await createSchool(server);
  const { code } = await admin.post('/invites', { school_id: school.id, role: 'official' });
  await submitInviteCode(page, code);
  await getVisibleText(page, 'Your name').waitFor();
  await waitForToastToHide(page);
  await captureScreen(page, 'join-school.name');
});

test('join school when creation is disabled', async ({ openApp, server }) => {
  const user = await signInUser(server);
  const json = { ...(await user.get('/me')), can_create_school: false };
  const page = await openApp({ user });
  await page.route(`${server.url}/me`, (route) => route.fulfill({ json }));
  await page.reload();
  await captureScreen(page, 'join-school.creation-disabled');
});

test('create school and privacy', async ({ openApp, server }) => {
  const page = await openApp({ user: await signInUser(server) });
  await pressButton(page, /^Create school/);
  await captureScreen(page, 'create-school');

  await pressButton(page, /^Country:/);
  await captureScreen(page, 'create-school.country');
  await page.getByRole('radio', { name: 'Democratic Republic of the Congo' }).click();
  await pressButton(page, 'Create school');
  await captureScreen(page, 'create-school.invalid');

  await navigateTo(page, 'Privacy');
  await captureScreen(page, 'privacy');
});
