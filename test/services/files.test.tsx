import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { createFileService } from '@/services/files/createFileService';

import { getDocumentDirectoryUri, listNames, mockExcludeFromBackup } from './nativeFileSystem';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const LOGO_BASE64 = Buffer.from('12 logo byte').toString('base64');

const files = createFileService();

function createCacheFile(path: string, text = 'text') {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true });
  file.write(text);
  return file;
}

describe('logos', () => {
  it('reads back a written logo', async () => {
    await files.writeLogo('logo-1', LOGO_BASE64);
    expect(await files.readLogo('logo-1')).toBe(LOGO_BASE64);
  });

  it('reads a missing logo as null', async () => {
    expect(await files.readLogo('logo-1')).toBeNull();
  });

  it('excludes the logo directory from backups where the manifest does not', async () => {
    await files.writeLogo('logo-1', LOGO_BASE64);
    expect(mockExcludeFromBackup.mock.calls).toEqual(
      Platform.select({ ios: [[getDocumentDirectoryUri('logos')]], android: [] }),
    );
  });

  it('deletes only the named logo', async () => {
    await files.writeLogo('logo-1', LOGO_BASE64);
    await files.writeLogo('logo-2', LOGO_BASE64);
    await files.deleteLogo('logo-1');
    expect([await files.readLogo('logo-1'), await files.readLogo('logo-2')]).toEqual([
      null,
      LOGO_BASE64,
    ]);
  });

  it('deletes all logos with their directory', async () => {
    await files.writeLogo('logo-1', LOGO_BASE64);
    await files.deleteAllLogos();
    expect(listNames(Paths.document)).toEqual([]);
  });

  it('succeeds in deleting logos that do not exist', async () => {
    await expect(files.deleteLogo('logo-1')).resolves.toBeUndefined();
    await expect(files.deleteAllLogos()).resolves.toBeUndefined();
  });

  it.each(['../SQLite/saybill.db', '..', ''])('rejects the file name %j', async (fileName) => {
    await expect(files.deleteLogo(fileName)).rejects.toThrow('must be a single path segment');
  });
});

describe('cache', () => {
  it('returns the URI of the written text', async () => {
    const uri = await files.writeCacheFile('Saybill export.csv', 'Café,€5');
    expect(await new File(uri).text()).toBe('Café,€5');
  });

  it('escapes the characters that java.net.URI rejects', async () => {
    const uri = await files.writeCacheFile('Unit [4] ^ 50% #2.pdf', '');
    expect(uri).toMatch(/\/cache\/Unit%20%5B4%5D%20%5E%2050%25%20%232\.pdf$/);
  });

  it('clears files and directories', async () => {
    ['Invoice.pdf', 'Print/1.pdf', 'ImagePicker/1.heic'].forEach((path) => createCacheFile(path));
    await files.clearCache();
    expect(listNames(Paths.cache)).toEqual([]);
  });

  it('keeps the fonts that expo-asset has copied there', async () => {
    createCacheFile('ExponentAsset-1a2b.ttf');
    await files.clearCache();
    expect(listNames(Paths.cache)).toEqual(['ExponentAsset-1a2b.ttf']);
  });
});

describe('usage', () => {
  it('is zero on a first launch', async () => {
    createCacheFile('ExponentAsset-1a2b.ttf');
    expect(await files.getUsage()).toEqual({ logoBytes: 0, cacheBytes: 0 });
  });

  it('counts the bytes of logos and of nested cache files', async () => {
    await files.writeLogo('logo-1', LOGO_BASE64);
    createCacheFile('Invoice.pdf', '123');
    createCacheFile('Print/1.pdf', '1234');
    expect(await files.getUsage()).toEqual({ logoBytes: 12, cacheBytes: 7 });
  });
});

describe('pickFile', () => {
  it('returns null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await files.pickFile()).toBeNull();
  });

  it('describes and reads a file whose provider reports no size', async () => {
    const { uri } = createCacheFile('DocumentPicker/1.json', '{"a":1}');
    const asset = { uri, name: 'Export.json', lastModified: 0 };
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
    const pickedFile = await files.pickFile();
    expect(pickedFile).toMatchObject({ name: 'Export.json', byteCount: 7 });
    expect(await pickedFile?.readText()).toBe('{"a":1}');
  });
});
