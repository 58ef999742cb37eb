import { defineConfig } from '@playwright/test';

import { SERVER_URL } from './dev/server-address';
import { findChromium } from './e2e/support/find-chromium';
import { VIEWPORTS } from './e2e/support/viewports';

const TIME_ZONE = 'Europe/Berlin';
// Local times in tests then denote the same instant in Node and in the browser.
process.env.TZ = TIME_ZONE;

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/global-setup.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: '75%',
  retries: 0,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: SERVER_URL,
    viewport: VIEWPORTS.phone,
    locale: 'en-GB',
    timezoneId: TIME_ZONE,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'bench', testMatch: 'bench/screens.ts' },
    { name: 'screenshots', testMatch: 'screenshots/capture.ts' },
  ],
  webServer: {
    command: 'npm run dev',
    url: `${SERVER_URL}/status`,
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  },
});
