import { expect, test as baseTest } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { APP_URL } from './servers';

const COLD_BUNDLE_TIMEOUT_MS = 600_000;

interface TestFixtures {
  app: AppDriver;
  /** Any console error, warning or uncaught exception that matches none of these fails the test. */
  allowedConsoleErrors: RegExp[];
}

export const test = baseTest.extend<TestFixtures, { compiledBundle: void }>({
  // Metro compiles on the first request, which must not count against a test's timeout.
  compiledBundle: [
    async ({ playwright }, provideFixture) => {
      const client = await playwright.request.newContext({ baseURL: APP_URL, timeout: 0 });
      const indexHtml = await (await client.get('/')).text();
      const response = await client.get(/<script src="([^"]+)"/.exec(indexHtml)?.[1] ?? '');
      if (!response.ok()) throw new Error(`Metro failed to bundle: ${await response.text()}`);
      await client.dispose();
      await provideFixture();
    },
    { scope: 'worker', auto: true, timeout: COLD_BUNDLE_TIMEOUT_MS },
  ],

  allowedConsoleErrors: [
    async ({ page }, provideFixture) => {
      const allowedPatterns: RegExp[] = [];
      const messages: string[] = [];
      page.on('pageerror', (error) => messages.push(String(error)));
      page.on('console', (message) => {
        if (['error', 'warning'].includes(message.type())) messages.push(message.text());
      });
      await provideFixture(allowedPatterns);
      const unexpectedMessages = messages.filter(
        (message) => !allowedPatterns.some((pattern) => pattern.test(message)),
      );
      expect(unexpectedMessages, 'console errors and warnings').toEqual([]);
    },
    { auto: true },
  ],

  app: async ({ page }, provideFixture) => {
    // Without Metro's sockets, saving a source file cannot reload the page during a test.
    await page.routeWebSocket(/\/(hot|message)\b/, () => {});
    await page.addInitScript(() => {
      globalThis.isAppStartDeferred = true;
    });
    await provideFixture(new AppDriver(page));
  },
});
