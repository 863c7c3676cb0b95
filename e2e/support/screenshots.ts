/** Captures a screen in each of VARIANTS, and checks its accessibility and that its text fits. */

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, type Route } from '@playwright/test';

import { type ApiUser, signInUser } from './api';
import { setAirplaneMode, waitForFetches } from './device';
import { test as base } from './fixtures';
import { setFontScale } from './fontScale';
import { translateOpenMessages } from './openMessages';
import { startServer } from './server';
import { listTextOverflows } from './textOverflow';

const LARGE_FONT_SCALE = 1.3;
const VARIANTS = [
  { theme: 'dark', language: 'en', width: 390, height: 844, fontScale: 1 },
  { theme: 'light', language: 'en', width: 320, height: 568, fontScale: LARGE_FONT_SCALE },
  { theme: 'light', language: 'fr', width: 360, height: 640, fontScale: 1 },
  { theme: 'dark', language: 'fr', width: 320, height: 568, fontScale: LARGE_FONT_SCALE },
];
const [DEFAULT_VARIANT] = VARIANTS;

/** Adds a server with the demo schools, and its test login for each role. */
export const test = base.extend<object, { demoUsers: Record<string, ApiUser> }>({
  demoUsers: [
    async ({}, provide) => {
      const server = await startServer('--demo');
      const users = {};
      for (const role of ['admin', 'teacher', 'official', 'parent']) {
        users[role] = await signInUser(server, `${role}@example.org`);
      }
      await provide(users);
      server.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
});

export function waitForToastToHide(page: Page) {
  return expect(page.getByRole('alert')).toBeHidden({ timeout: 15_000 });
}

/** Returns a screenshot once two consecutive ones are identical. */
async function takeStableScreenshot(page: Page, path?: string) {
  let previousImage = Buffer.alloc(0);
  await expect
    .poll(
      async () => {
        const image = await page.screenshot({ path, animations: 'disabled' });
        const isStable = image.equals(previousImage);
        previousImage = image;
        return isStable;
      },
      { intervals: [100] },
    )
    .toBe(true);
}

async function applyVariant(page: Page, { width, height, fontScale, ...preferences }) {
  await page.setViewportSize({ width, height });
  await page.evaluate((state) => globalThis.usePreferencesStore.setState(state), preferences);
  await translateOpenMessages(page, preferences.language);
  await setFontScale(page, fontScale);
}

async function checkAccessibility(page: Page, name: string) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // These rules concern a browser document or a hardware keyboard.
    .disableRules(['document-title', 'scrollable-region-focusable'])
    .analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
  );
  expect.soft(descriptions, `accessibility violations in ${name}`).toEqual([]);
}

async function captureVariants(page: Page, name: string) {
  await page.mouse.move(0, 0);
  const checkedThemes = new Set();
  for (const variant of VARIANTS) {
    const { theme, language, width, fontScale } = variant;
    const variantName = `${theme}-${language}-${width}${fontScale > 1 ? '-large' : ''}`;
    await applyVariant(page, variant);
    await takeStableScreenshot(page, `screenshots/${variantName}/${name}.png`);
    expect.soft(await listTextOverflows(page), `text in ${name} (${variantName})`).toEqual([]);
    if (!checkedThemes.has(theme)) await checkAccessibility(page, `${name} (${theme})`);
    checkedThemes.add(theme);
  }
  await applyVariant(page, DEFAULT_VARIANT);
}

async function waitForQueries(page: Page) {
  await page.waitForFunction(() => globalThis.navigationRef?.isReady());
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await waitForFetches(page);
}

/** Captures the current screen, sheet or dialog once its data has loaded. */
export async function captureScreen(page: Page, name: string) {
  await waitForQueries(page);
  await captureVariants(page, name);
}

function buildErrorResponder(status: number, code: string) {
  return (route: Route) =>
    route.fulfill({ status, json: { code, message: code, fields: {}, details: {} } });
}

/** Captures the current screen when it is offline, failed, refused and loading. Call it last. */
export async function captureLoadStates(page: Page, name: string) {
  const apiUrl = await page.evaluate(() => localStorage.getItem('dev:apiUrl'));
  const resetData = () =>
    page.evaluate(() => {
      const { offlineStore, queryClient, refreshOfflineData } = globalThis;
      const { session } = offlineStore.getState();
      offlineStore.setState({ ...offlineStore.getInitialState(), session });
      void refreshOfflineData();
      void queryClient.resetQueries();
    });

  await waitForQueries(page);
  await setAirplaneMode(page, true);
  await captureVariants(page, `${name}.offline`);
  await resetData();
  await captureVariants(page, `${name}.offline-empty`);

  await page.route(`${apiUrl}/**`, (route) => route.abort());
  await setAirplaneMode(page, false);
  await captureScreen(page, `${name}.error`);

  await page.route(`${apiUrl}/**`, buildErrorResponder(403, 'forbidden'));
  await resetData();
  await captureScreen(page, `${name}.refused`);

  await page.route(`${apiUrl}/**`, () => {});
  await resetData();
  await captureVariants(page, `${name}.loading`);
}
