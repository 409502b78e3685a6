// Runs the production logo picker on real image files, with the browser's codecs.
import { expect, type Page } from '@playwright/test';

import { MAX_LOGO_BYTES } from '@/domain/limits';

import type { AppDriver } from './support/AppDriver';
import { test } from './support/fixtures';

/** Random color and opacity in every pixel, which is the worst case for compression. */
async function createNoiseImage(page: Page, mimeType: string): Promise<Buffer> {
  const dataUri = await page.evaluate((mimeType) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 800, height: 800 });
    const image = new ImageData(canvas.width, canvas.height);
    image.data.set(image.data.map(() => Math.random() * 255));
    canvas.getContext('2d').putImageData(image, 0, 0);
    return canvas.toDataURL(mimeType);
  }, mimeType);
  return Buffer.from(dataUri.split(',')[1], 'base64');
}

/** Inserts an APP1 segment, where a camera stores its location, after the 2-byte JPEG signature. */
function addExifSegment(jpeg: Buffer, text: string): Buffer {
  const payload = Buffer.from(`Exif\0\0${text}`);
  const header = Buffer.from([0xff, 0xe1, 0, payload.length + 2]);
  return Buffer.concat([jpeg.subarray(0, 2), header, payload, jpeg.subarray(2)]);
}

async function pickLogo(page: Page, app: AppDriver, mimeType: string, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  const logoBase64 = app.evaluate(({ services }) => services.logoPicker.pickLogo());
  await (await fileChooser).setFiles({ name: 'logo', mimeType, buffer });
  return Buffer.from(await logoBase64, 'base64');
}

test.beforeEach(({ app }) => app.launch());

test('an incompressible PNG is reduced to MAX_LOGO_BYTES', async ({ page, app }) => {
  const picture = await createNoiseImage(page, 'image/png');

  const logo = await pickLogo(page, app, 'image/png', picture);

  expect(picture.length).toBeGreaterThan(MAX_LOGO_BYTES);
  expect(logo.length).toBeLessThan(MAX_LOGO_BYTES);
});

test('a photo loses its Exif data', async ({ page, app }) => {
  const photo = addExifSegment(await createNoiseImage(page, 'image/jpeg'), 'GPS 45.52N 122.68W');

  const logo = await pickLogo(page, app, 'image/jpeg', photo);

  expect(logo.includes('JFIF')).toBe(true);
  expect(logo.includes('GPS 45.52N')).toBe(false);
});
