import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import sumBy from 'lodash/sumBy';

import { createDirectoryWithoutBackup, deleteIfExists, resolveFile } from './fileEntries';
import type { FileService } from './FileService';

/**
 * Cache entries that hold no user data and must stay: the fonts that expo-asset loads from there
 * while the app starts, and the directories that iOS manages.
 */
const SYSTEM_CACHE_ENTRY_PATTERN = /^(ExponentAsset-|com\.apple\.|Snapshots$)/;

function listCacheEntries(): (File | Directory)[] {
  return Paths.cache.list().filter(({ name }) => !SYSTEM_CACHE_ENTRY_PATTERN.test(name));
}

function getByteCount(entry: File | Directory): number {
  return entry.exists ? (entry.size ?? 0) : 0;
}

export function createFileService(): FileService {
  const logoDirectory = new Directory(Paths.document, 'logos');

  return {
    async readLogo(fileName) {
      const file = resolveFile(logoDirectory, fileName);
      return file.exists ? file.base64() : null;
    },
    async writeLogo(fileName, logoBase64) {
      createDirectoryWithoutBackup(logoDirectory);
      resolveFile(logoDirectory, fileName).write(logoBase64, { encoding: 'base64' });
    },
    deleteLogo: async (fileName) => deleteIfExists(resolveFile(logoDirectory, fileName)),
    deleteAllLogos: async () => deleteIfExists(logoDirectory),
    async writeCacheFile(fileName, text) {
      const file = resolveFile(Paths.cache, fileName);
      file.write(text);
      return file.uri;
    },
    clearCache: async () => listCacheEntries().forEach(deleteIfExists),
    getUsage: async () => ({
      logoBytes: getByteCount(logoDirectory),
      cacheBytes: sumBy(listCacheEntries(), getByteCount),
    }),
    async pickFile() {
      // Any type is allowed, because mail and storage apps often lose a JSON file's MIME type.
      const { assets } = await getDocumentAsync();
      const asset = assets?.[0];
      if (!asset) return null;
      const file = new File(asset.uri);
      return { name: asset.name, byteCount: getByteCount(file), readText: () => file.text() };
    },
  };
}
