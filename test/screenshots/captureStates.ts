import { join, resolve } from 'node:path';

import type { Page } from '@playwright/test';
import kebabCase from 'lodash/kebabCase';

import { LONG_DATA } from '@/dev/sampleData/longData';
import type { AppDriver, LaunchOptions } from '@/test/e2e/support/AppDriver';
import { test } from '@/test/e2e/support/fixtures';

const OUTPUT_DIRECTORY = resolve(__dirname, '../../screenshots');
const IDLE_TIMING = { idleMs: 400, timeoutMs: 3_000 };
/** A phone shows neither Metro's error overlay nor the browser's focus ring. */
const SCREENSHOT_CSS =
  '#error-overlay, #error-toast { display: none } * { outline: none !important }';

export const SMALL_PHONE_WITH_LONG_DATA = {
  phone: 'small',
  data: LONG_DATA,
} satisfies LaunchOptions;

export interface ScreenState extends LaunchOptions {
  name: string;
  /** Leads from `route` to the state. */
  steps?: (page: Page, app: AppDriver) => Promise<unknown>;
  /** The state shows the splash screen or a spinner, so the capture does not wait for it to end. */
  isLoading?: boolean;
  allowedConsoleErrors?: RegExp[];
}

/** Resolves when the DOM has not changed for `idleMs`, or after `timeoutMs` if it keeps changing. */
function waitForIdleDom(page: Page): Promise<void> {
  return page.evaluate(
    ({ idleMs, timeoutMs }) =>
      new Promise<void>((resolve) => {
        let idleTimer = setTimeout(resolve, idleMs);
        new MutationObserver(() => {
          clearTimeout(idleTimer);
          idleTimer = setTimeout(resolve, idleMs);
        }).observe(document.body, { subtree: true, childList: true, attributes: true });
        setTimeout(resolve, timeoutMs);
      }),
    IDLE_TIMING,
  );
}

async function waitUntilLoaded(page: Page): Promise<void> {
  await page.waitForFunction(
    () => document.body.innerText.trim() !== '' && !document.querySelector('[role=progressbar]'),
  );
}

/** Declares one test for each state, which writes screenshots/<feature>/<name>-{light,dark}.png. */
export function captureStates(feature: string, states: ScreenState[]): void {
  for (const state of states) {
    test(`${feature}: ${state.name}`, async ({ page, app, allowedConsoleErrors }) => {
      allowedConsoleErrors.push(...(state.allowedConsoleErrors ?? []));
      await app.launch(state);
      await state.steps?.(page, app);
      if (!state.isLoading) await waitUntilLoaded(page);

      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        // The page receives the media change event with its next frame.
        await page.evaluate(() => new Promise(requestAnimationFrame));
        await waitForIdleDom(page);
        const path = join(OUTPUT_DIRECTORY, feature, `${kebabCase(state.name)}-${colorScheme}.png`);
        await page.screenshot({ path, style: SCREENSHOT_CSS });
      }
    });
  }
}
