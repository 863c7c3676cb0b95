import { expect, type Page } from '@playwright/test';

import { getVisibleText, openTab, pressButton, setAirplaneMode } from '../support/device';
import { captureScreen, test } from '../support/screenshots';

async function capturePrintSheet(page: Page, screenText: string | RegExp, name: string) {
  await expect(getVisibleText(page, screenText)).toBeVisible();
  await pressButton(page, 'Print or share');
  await expect(page.getByRole('dialog')).toBeInViewport();
  await captureScreen(page, name);
}

test('report sheets', async ({ openApp, demoUsers }) => {
  const page = await openApp({ user: demoUsers.official });
  await capturePrintSheet(page, 'Open alerts', 'print-dashboard');
  await pressButton(page, 'Close');
  await openTab(page, 'Schools');
  await capturePrintSheet(page, 'Widest gap first', 'print-schools');
  await page.getByRole('tab', { name: 'Monthly return' }).click();
  await expect(getVisibleText(page, 'Export the return (CSV)')).toBeVisible();
  await captureScreen(page, 'print-monthly-return');
  await pressButton(page, 'Close');
  await openTab(page, 'Analysis');
  await capturePrintSheet(page, 'Attendance by class', 'print-analysis');
});

test('an admin’s monthly return', async ({ openApp, demoUsers }) => {
  const page = await openApp({ user: demoUsers.admin });
  await pressButton(page, 'Print or share');
  await openTab(page, 'Monthly return');
  await captureScreen(page, 'print-monthly-return.admin');
});

test('timetable sheet', async ({ openApp, demoUsers }) => {
  const page = await openApp({ user: demoUsers.admin });
  await openTab(page, 'Classes');
  await pressButton(page, /^6e A/);
  await pressButton(page, 'Timetable');
  await capturePrintSheet(page, /hours a week/, 'print-timetable');
});

test('register sheet', async ({ openApp, demoUsers }) => {
  const page = await openApp({ user: demoUsers.teacher });
  await openTab(page, 'Classes');
  await pressButton(page, /^6e A/);
  await capturePrintSheet(page, 'At risk', 'print-register');
  await openTab(page, 'Blank');
  await captureScreen(page, 'print-register.blank');
  await openTab(page, 'Monthly');
  await setAirplaneMode(page, true);
  await pressButton(page, 'Previous month');
  await captureScreen(page, 'print-register.offline');
});
