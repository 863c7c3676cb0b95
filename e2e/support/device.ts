/** A browser context that stands for one phone. */

import { type Browser, expect, type Page } from '@playwright/test';

import type { ApiUser } from './api';
import { NOW, type Server } from './server';

export interface DeviceOptions {
  /** Starts signed in as this user. */
  user?: ApiUser;
  /** The path that the app opens on, as a deep link would. */
  path?: string;
  /** Replaces the server's address, such as with a proxy's. */
  apiUrl?: string;
  language?: 'en' | 'fr';
  colorScheme?: 'dark' | 'light';
  viewport?: { width: number; height: number };
  timezoneId?: string;
}

export async function openDevice(
  browser: Browser,
  server: Server,
  baseURL: string,
  options: DeviceOptions,
) {
  const { user, path = '/', apiUrl, language = 'en', ...contextOptions } = options;
  const localStorage = [{ name: 'dev:apiUrl', value: apiUrl ?? (user?.server ?? server).url }];
  if (user) {
    const state = { account: await user.get('/me'), activeMemberId: null };
    localStorage.push(
      { name: 'dev:token', value: user.token },
      { name: 'session', value: JSON.stringify({ state, version: 0 }) },
    );
  }
  const context = await browser.newContext({
    locale: language,
    colorScheme: 'dark',
    viewport: { width: 390, height: 844 },
    timezoneId: 'Africa/Dakar',
    reducedMotion: 'reduce',
    permissions: ['local-network-access'],
    storageState: { cookies: [], origins: [{ origin: baseURL, localStorage }] },
    ...contextOptions,
  });
  // Disables hot reloading when the tests run against an Expo server.
  await context.routeWebSocket(/\/(hot|message)$/, () => {});
  await context.clock.setSystemTime(NOW);
  const page = await context.newPage();
  await page.goto(path);
  return page;
}

export function setAirplaneMode(page: Page, isEnabled: boolean) {
  return page.context().setOffline(isEnabled);
}

export function setBackground(page: Page, isBackground: boolean) {
  return page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    isBackground ? 'hidden' : 'visible',
  );
}

/** Reloads the app. Its own files stay available in airplane mode, as on a phone. */
export async function restartApp(page: Page) {
  const { origin } = new URL(page.url());
  await page.route(`${origin}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await page.goto('/');
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function fillField(page: Page, label: string, value: string) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(value);
}

/** Screens under the current one stay in the document, hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

export async function selectOption(page: Page, label: string, optionName: string) {
  await pressButton(page, new RegExp(`^${label}:`));
  const sheet = page.getByRole('dialog', { name: label, exact: true });
  await sheet.getByRole('radio', { name: optionName }).first().click();
  await expect(sheet).toBeHidden();
}

/** value is `YYYY-MM-DD` or `HH:mm`. */
export async function pickDateTime(page: Page, label: string, value: string) {
  await pressButton(page, new RegExp(`^${label}:`));
  const sheet = page.getByRole('dialog', { name: label, exact: true });
  await sheet.locator('input').fill(value);
  await sheet.getByRole('button').last().click();
  await expect(sheet).toBeHidden();
}

export function waitForFetches(page: Page) {
  return page.waitForFunction(() => {
    const { isUploading, isDownloading } = globalThis.offlineStore.getState();
    return !isUploading && !isDownloading && globalThis.queryClient.isFetching() === 0;
  });
}

export function readStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

/** The query cache is written at most once a second. */
export function waitForPersistedQueries(page: Page) {
  return page.waitForFunction(() => {
    const { queries } = JSON.parse(localStorage.getItem('queries')).clientState;
    const fetchedQueries = globalThis.queryClient.getQueriesData({}).filter(([, data]) => data);
    return queries.length === fetchedQueries.length;
  });
}

export async function openSettingsRow(page: Page, title: string) {
  await openTab(page, 'Settings');
  await pressButton(page, new RegExp(`^${title}`));
}

export function pressDialogButton(page: Page, name: string) {
  return page.getByRole('alertdialog').getByRole('button', { name }).click();
}

export function pressSheetButton(page: Page, title: string, name: string) {
  return page.getByRole('dialog', { name: title }).getByRole('button', { name }).click();
}

export async function navigateTo(page: Page, routeName: string, params?: object) {
  await page.waitForFunction(() => globalThis.navigationRef?.isReady());
  await page.evaluate((route) => globalThis.navigationRef.navigate(...route), [routeName, params]);
}

/** Counts each click, and each text field that is filled, since a finger would tap it first. */
export async function countTaps(page: Page, action: () => Promise<void>) {
  await page.evaluate(() => {
    globalThis.tapCount = 0;
    for (const type of ['pointerdown', 'input']) {
      document.addEventListener(type, () => (globalThis.tapCount += 1), { capture: true });
    }
  });
  await action();
  return page.evaluate(() => globalThis.tapCount);
}

/** The server handles the next request to path, but its response does not arrive. */
export function dropNextResponse(page: Page, path: string) {
  return page.route(`**${path}`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
}
