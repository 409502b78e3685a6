import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { MAX_LOGO_BYTES } from '@/domain/limits';

interface ImageSize {
  width: number;
  height: number;
}

/** Four inches at 300 dpi. */
const MAX_EDGE_PX = 1_200;
/** An incompressible PNG takes 4 bytes a pixel, or 8 at 16 bits a channel; 9 covers its framing. */
const MAX_PIXEL_COUNT = MAX_LOGO_BYTES / 9;
const JPEG_QUALITY = 0.9;

/** Limiting the area, not only the longer edge, leaves a wide or tall logo enough detail to print. */
function computeLogoSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(
    1,
    MAX_EDGE_PX / Math.max(width, height),
    Math.sqrt(MAX_PIXEL_COUNT / (width * height)),
  );
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Returns Base64 that is encoded from the decoded pixels alone, and so holds no metadata. */
export async function encodeLogo(source: { uri: string; mimeType?: string }): Promise<string> {
  const context = ImageManipulator.manipulate(source.uri);
  // The picker can report a size of 0, so the size comes from the decoded image.
  const original = await context.renderAsync();
  const logo = await context.resize(computeLogoSize(original)).renderAsync();
  // Any format other than JPEG can have transparency, which JPEG would fill with black.
  const format = source.mimeType === 'image/jpeg' ? SaveFormat.JPEG : SaveFormat.PNG;
  const { base64 } = await logo.saveAsync({ format, compress: JPEG_QUALITY, base64: true });
  if (!base64) throw new Error(`saveAsync returned no base64 for format "${format}"`);
  return base64;
}
