import { execFileSync } from 'node:child_process';

import { defineConfig, type LaunchOptions } from '@playwright/test';

function findFreePort(): string {
  const script = `const server = net.createServer().listen(0, () => {
    process.stdout.write(String(server.address().port));
    server.close();
  })`;
  return execFileSync(process.execPath, ['--eval', script], { encoding: 'utf8' });
}

// Each worker loads this file again, and inherits the variable from the runner.
process.env.EXPORT_PORT ??= findFreePort();
const EXPORT_PORT = Number(process.env.EXPORT_PORT);

// APP_URL selects a running Expo server instead of the exported bundle.
const appUrl = process.env.APP_URL;

const DISABLED_CHROMIUM_FEATURES = [
  // Each context would start processes for an address bar and a next tab: a second of CPU time.
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // Playwright's own list, which a second --disable-features replaces.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'ThirdPartyStoragePartitioning',
];

// A test's page closes before optimized code repays its compilation.
const SHORT_RUN_FLAG = '--js-flags=--disable-optimizing-compilers --wasm-lazy-validation';

function buildLaunchOptions(...flags: string[]): LaunchOptions {
  return {
    args: [`--disable-features=${DISABLED_CHROMIUM_FEATURES.join(',')}`, ...flags],
    executablePath:
      process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
  };
}

const LONG_TEST_PATTERN = '{termBy*,schoolSetup}.spec.ts';
const e2eProject = { name: 'e2e', use: { launchOptions: buildLaunchOptions(SHORT_RUN_FLAG) } };

export default defineConfig({
  testDir: 'e2e',
  projects: [
    // The longest tests start first, so that no worker runs them alone at the end.
    { ...e2eProject, testMatch: LONG_TEST_PATTERN },
    { ...e2eProject, testMatch: '*.spec.ts', testIgnore: LONG_TEST_PATTERN },
    { name: 'screenshots', testMatch: '*.screenshots.ts', timeout: 300_000 },
    { name: 'benchmark', testMatch: '*.benchmark.ts', timeout: 900_000 },
  ],
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: appUrl ?? `http://127.0.0.1:${EXPORT_PORT}`,
    actionTimeout: 30_000,
    launchOptions: buildLaunchOptions(),
  },
  webServer: appUrl
    ? undefined
    : {
        command: `sirv dev/frontend/dist --single --quiet --host 127.0.0.1 --port ${EXPORT_PORT}`,
        port: EXPORT_PORT,
      },
});
