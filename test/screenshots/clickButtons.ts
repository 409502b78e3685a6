import type { Page } from '@playwright/test';

/** Clicks each button in turn. The last match wins, because an open sheet is last in the page. */
export async function clickButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await page.getByRole('button', { name, exact: true }).last().click();
}
