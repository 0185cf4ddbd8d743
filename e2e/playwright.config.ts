import {defineConfig} from '@playwright/test';
import {findChromium} from '../scripts/programs';

export default defineConfig({
  outputDir: '../test-results',
  fullyParallel: true,
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    viewport: {width: 390, height: 844},
    // Far from the accounts' own zone, so that a date shifted by the phone's zone would show.
    timezoneId: 'Pacific/Auckland',
    contextOptions: {reducedMotion: 'reduce'},
    actionTimeout: 15_000,
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium()},
  },
  projects: [
    {name: 'tests', testMatch: '*.spec.ts'},
    {
      name: 'screenshots',
      testMatch: 'screenshots.ts',
      use: {timezoneId: 'America/Chicago'},
    },
  ],
});
