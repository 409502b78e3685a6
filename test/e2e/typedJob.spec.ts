import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { typeJob } from './support/interactions';
import { printPdf } from './support/printPdf';

test('typed text becomes a PDF whose totals match the editor', async ({ page, app, browser }) => {
  await app.launch();
  await typeJob(
    page,
    'Invoice Maple Street Cafe. Fix kitchen faucet, 2 hours at $85/hr, parts $45, 8% tax',
  );
  await expect(page.getByLabel('Subtotal: $215.00')).toBeVisible();
  await expect(page.getByLabel('Total: $232.20')).toBeVisible();

  await page.getByRole('button', { name: 'Preview PDF' }).click();
  await page.getByLabel('Business name').fill('Harbor Plumbing');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Share / Export' }).click();

  const { html } = await app.readPrintJob();
  const { text } = await printPdf(browser, html);
  expect(text).toContain('Subtotal $215.00\nTax (8%) $17.20\nTotal $232.20');
});

test('a saved invoice is on Home after a restart', async ({ page, app }) => {
  await app.launch();
  await typeJob(page, 'Fix kitchen faucet, 2 hours at $85/hr, parts $45');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByText('INV-0001 saved').waitFor();

  await app.launch();

  await expect(page.getByRole('button', { name: /INV-0001.*\$215\.00/ })).toBeVisible();
});
