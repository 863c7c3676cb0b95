/** Captures a screen in each theme, language and size, and checks its accessibility. */

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, type Route } from '@playwright/test';

import { type ApiUser, signInUser } from './api';
import { setAirplaneMode, waitForFetches } from './device';
import { test as base } from './fixtures';
import { translateOpenMessages } from './openMessages';
import { startServer } from './server';

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };
const DEFAULT_VARIANT = { theme: 'dark', language: 'en', viewport: LARGE_PHONE };
const SMALL_FRENCH_VARIANT = { theme: 'light', language: 'fr', viewport: SMALL_PHONE };
const ALL_VARIANTS = ['dark', 'light'].flatMap((theme) =>
  ['en', 'fr'].flatMap((language) =>
    [LARGE_PHONE, SMALL_PHONE].map((viewport) => ({ theme, language, viewport })),
  ),
);
const VARIANTS = process.env.QUICK_SCREENSHOTS
  ? [DEFAULT_VARIANT, SMALL_FRENCH_VARIANT]
  : ALL_VARIANTS;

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

async function applyVariant(page: Page, { viewport, ...preferences }) {
  await page.setViewportSize(viewport);
  await page.evaluate((state) => globalThis.usePreferencesStore.setState(state), preferences);
  await translateOpenMessages(page, preferences.language);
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
    const { theme, language, viewport } = variant;
    await applyVariant(page, variant);
    await takeStableScreenshot(
      page,
      `screenshots/${theme}-${language}-${viewport.width}/${name}.png`,
    );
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
