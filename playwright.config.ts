import { defineConfig } from '@playwright/test';

import { findChromium } from './test/e2e/support/findChromium';
import { APP_URL, WEB_SERVERS } from './test/e2e/support/servers';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  webServer: WEB_SERVERS,
  use: {
    baseURL: APP_URL,
    actionTimeout: 15_000,
    locale: 'en-US',
    launchOptions: {
      executablePath: findChromium(),
      // Hinting widens text, which would then wrap differently than on a phone.
      args: ['--font-render-hinting=none'],
    },
    screenshot: 'only-on-failure',
  },
});
