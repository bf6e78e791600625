import {defineConfig} from '@playwright/test';
import {availableParallelism} from 'node:os';
import {findChromium} from './e2e/support/findChromium';

/** Each worker's server opens up to a dozen of PostgreSQL's default 100 connections. */
const MAX_WORKER_COUNT = 6;

const DISABLED_CHROMIUM_FEATURES = [
  // Each browser context otherwise loads two address-bar pages, which cost as much CPU time as the app's launch.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // The switch replaces Playwright's own list, of which these use the network or delay input.
  'AimEnabled',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

// Test data need not survive a crash of PostgreSQL, so commits do not wait for the disk.
process.env.PGOPTIONS ??= '-c synchronous_commit=off';

export default defineConfig({
  testDir: 'e2e',
  // `checkScreen` does nothing in `e2e`, audits in `audit`, and also captures in `screenshots`.
  projects: [
    {name: 'e2e', testIgnore: 'states/**'},
    {name: 'audit', timeout: 300_000},
    {name: 'screenshots', timeout: 600_000},
  ],
  globalSetup: require.resolve('./e2e/support/globalSetup.ts'),
  fullyParallel: true,
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        // Without a GPU, Chromium emulates one, which costs more CPU time than its software compositor.
        '--disable-gpu',
        `--disable-features=${DISABLED_CHROMIUM_FEATURES.join(',')}`,
      ],
    },
  },
});
