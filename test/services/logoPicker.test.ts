import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { MAX_LOGO_BYTES } from '@/domain/limits';
import { createLogoPicker } from '@/services/logoPicker/createLogoPicker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

/** Its "Base64" is the JSON of the size and format that it was asked to save. */
function createManipulatorContext(size: { width: number; height: number }) {
  return {
    resize: createManipulatorContext,
    renderAsync: async () => ({
      ...size,
      saveAsync: async ({ format }) => ({ base64: JSON.stringify({ ...size, format }) }),
    }),
  };
}

async function pickImage({ width = 800, height = 600, mimeType = 'image/png' }) {
  const asset = { uri: 'file:///cache/ImagePicker/1', mimeType, width: 0, height: 0 };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue(createManipulatorContext({ width, height }));
  return JSON.parse(await createLogoPicker().pickLogo());
}

it('returns null when the user cancels', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await createLogoPicker().pickLogo()).toBeNull();
});

it.each([
  ['a photo', { width: 4_032, height: 3_024 }, { width: 557, height: 418 }],
  ['a wide logo', { width: 6_000, height: 600 }, { width: 1_200, height: 120 }],
  ['a tall logo', { width: 1_000, height: 4_000 }, { width: 241, height: 965 }],
  ['a one-pixel line', { width: 9_000, height: 1 }, { width: 1_200, height: 1 }],
])('keeps the aspect ratio of %s', async (_description, size, expectedSize) => {
  expect(await pickImage(size)).toMatchObject(expectedSize);
});

it('re-encodes a small image without enlarging it', async () => {
  expect(await pickImage({ width: 120, height: 80 })).toMatchObject({ width: 120, height: 80 });
});

it('fits MAX_LOGO_BYTES even uncompressed at 16 bits a channel', async () => {
  const { width, height } = await pickImage({ width: 8_000, height: 8_000 });
  expect(width * height * 8).toBeLessThan(MAX_LOGO_BYTES);
});

it.each([
  ['image/jpeg', 'jpeg'],
  ['image/png', 'png'],
  ['image/webp', 'png'],
  ['image/heic', 'png'],
])('saves %s as %s, so that transparency is kept', async (mimeType, expectedFormat) => {
  expect(await pickImage({ mimeType })).toMatchObject({ format: expectedFormat });
});
