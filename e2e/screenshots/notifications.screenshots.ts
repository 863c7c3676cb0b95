import { getVisibleText, openTab, pressButton } from '../support/device';
import { createFamily } from '../support/families';
import { captureScreen, test } from '../support/screenshots';

test('notifications', async ({ server, openApp }) => {
  const { parent } = await createFamily(server, []);
  const page = await openApp({ user: parent });
  await page.getByRole('button', { name: 'Turn on notifications' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'notifications-opt-in');

  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Notifications' }).click();
  await captureScreen(page, 'notifications-explanation');

  await page.evaluate(() => localStorage.setItem('dev:pushPermission', 'denied'));
  await pressButton(page, 'Turn on notifications');
  await getVisibleText(page, 'Blocked in this phone’s settings').waitFor();
  await captureScreen(page, 'notifications-blocked');

  await pressButton(page, /Notifications/);
  await captureScreen(page, 'notifications-open-settings');
});
