import type { Page } from '@playwright/test';

/** Clicks each button in turn. The last match wins, because an open sheet is last in the page. */
export async function clickButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await page.getByRole('button', { name, exact: true }).last().click();
}

/** Goes from the empty Home screen to the editor of a new document. */
export async function typeJob(page: Page, jobText: string, buttonName = 'New Invoice') {
  await clickButtons(page, buttonName);
  await page.getByLabel('Job description').fill(jobText);
  await clickButtons(page, 'Make draft');
}
