import { expect, type Page } from '@playwright/test';

import { TYPICAL_DATA } from '@/dev/sampleData/typicalData';

import { test } from './support/fixtures';

async function dragSheetDown(page: Page, title: string, distance: number) {
  const heading = page.getByRole('heading', { name: title });
  await heading.hover();
  const { x, y, width } = (await heading.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + distance, { steps: 8 });
  await page.mouse.up();
}

test('dragging a sheet down closes it', async ({ page, app }) => {
  await app.launch({ data: TYPICAL_DATA });
  await page.getByRole('button', { name: 'Create' }).click();
  await expect(page.getByRole('button', { name: 'New client' })).toBeInViewport({ ratio: 1 });

  await dragSheetDown(page, 'Create', 200);

  await expect(page.getByRole('dialog')).toBeHidden();
});
