import { expect } from '@playwright/test';

import { TYPICAL_DATA } from '@/dev/sampleData/typicalData';

import { test } from './support/fixtures';
import { clickButtons, typeJob } from './support/interactions';

test('an accepted estimate becomes a paid invoice', async ({ page, app }) => {
  await app.launch();
  await typeJob(
    page,
    'Quote for Tom Becker. Paint hallway, 200 square feet at $2.75',
    'New Estimate',
  );
  await clickButtons(page, 'Status: Draft', /^Accepted/);

  await clickButtons(page, 'Convert to invoice');
  await page.getByText('INV-0001 saved').waitFor();
  await clickButtons(page, 'Preview PDF', 'Not now', 'Mark sent', 'Done');
  await clickButtons(page, 'Actions for INV-0001', 'Mark paid');

  await expect(
    page.getByRole('button', { name: /^Tom Becker, INV-0001.*\$550\.00, Paid/ }),
  ).toBeVisible();
});

test('an export restores the documents after all data is deleted', async ({ page, app }) => {
  const firstRow = page.getByRole('button', { name: /, INV-\d+/ }).first();
  await app.launch({ data: TYPICAL_DATA });
  await firstRow.waitFor();
  const expectedRowText = await firstRow.innerText();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await clickButtons(page, /^Privacy/, 'Delete all local data', 'Export my data first');
  const download = page.waitForEvent('download');
  await clickButtons(page, 'Export everything');
  const exportPath = await (await download).path();
  await clickButtons(page, 'Back', 'Delete everything');
  await page.getByText('No documents yet').waitFor();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await clickButtons(page, /^Privacy/, /^Export or import/);
  const fileChooser = page.waitForEvent('filechooser');
  await clickButtons(page, 'Choose a file');
  await (await fileChooser).setFiles(exportPath);
  await clickButtons(page, 'See my documents');

  await expect(firstRow).toHaveText(expectedRowText, { useInnerText: true });
});
