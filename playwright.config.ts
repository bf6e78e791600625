import {defineConfig} from '@playwright/test';
import {findChromium} from './e2e/support/findChromium';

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

export default defineConfig({
  testDir: 'e2e',
  // The screenshots project runs every test, and also e2e/states, which only captures. See e2e/support/checkScreen.ts.
  projects: [
    {name: 'e2e', testIgnore: 'states/**'},
    {name: 'screenshots', timeout: 600_000},
  ],
  globalSetup: require.resolve('./e2e/support/globalSetup.ts'),
  fullyParallel: true,
  workers: 2,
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
      args: [`--disable-features=${DISABLED_CHROMIUM_FEATURES.join(',')}`],
    },
  },
});
