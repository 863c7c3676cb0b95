import { test as base, expect, type Page } from '@playwright/test';

import { ApiUser } from './api';
import { type DeviceOptions, openDevice } from './device';
import { NOW, type Server, startServer } from './server';

export { expect };

export const test = base.extend<
  { openApp: (options?: DeviceOptions) => Promise<Page>; isolatedServer: Server },
  { server: Server }
>({
  server: [
    async ({}, provide) => {
      const server = await startServer();
      await provide(server);
      server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  /** For a test that moves the clock by days: a server refuses writes once it is set back. */
  async isolatedServer({}, provide) {
    const server = await startServer();
    await provide(server);
    server.stop();
  },

  /** Opens the app on a new device. An uncaught error on any device fails the test. */
  async openApp({ browser, server, baseURL }, provide) {
    const pages: Page[] = [];
    await provide(async (options = {}) => {
      const page = await openDevice(browser, server, baseURL, options);
      pages.push(page);
      return page;
    });
    const uncaughtErrors = await Promise.all(pages.map((page) => page.pageErrors()));
    await Promise.all(pages.map((page) => page.unrouteAll({ behavior: 'ignoreErrors' })));
    await Promise.all(pages.map((page) => page.context().close()));
    await new ApiUser(server).put('/dev/clock', { now: NOW });
    expect(uncaughtErrors.flat()).toEqual([]);
  },
});
