import { expect, type Page } from '@playwright/test';

import { test } from './support/fixtures';

function selectMenuItem(page: Page, label: string) {
  return page.getByLabel('Dev menu').getByRole('button', { name: label }).click();
}

test.beforeEach(async ({ page, app }) => {
  await app.launch();
  await page.getByText('No documents yet').waitFor();
  await page.setViewportSize({ width: 1_280, height: 844 });
});

test('sample data replaces the records of a running app', async ({ page }) => {
  await selectMenuItem(page, 'Long names, large totals');
  await page.getByText('Willamette Riverfront').first().waitFor();

  await selectMenuItem(page, 'Harbor Plumbing');

  await expect(page.getByText('Maple Street Cafe')).toBeVisible();
  await expect(page.getByText('Willamette Riverfront')).toHaveCount(0);
});

test('the scripted dictation reaches Capture', async ({ page }) => {
  await page.getByRole('button', { name: 'Say a job' }).click();
  await page.waitForFunction(() => globalThis.devEnvironment.speech.isListening);

  await selectMenuItem(page, 'Play dictation');

  await expect(page.getByText('$215.00')).toBeVisible();
});
