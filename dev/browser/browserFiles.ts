import { getDocumentAsync } from 'expo-document-picker';
import sumBy from 'lodash/sumBy';

import type { FileService } from '@/services/files/FileService';

const LOGO_STORE_NAME = 'logos';

/** Keyed by object URL. The app clears its cache at each launch, so memory is sufficient. */
const cacheFiles = new Map<string, File>();

export function getCacheFile(uri: string): File {
  const file = cacheFiles.get(uri);
  if (!file) throw new RangeError(`uri must identify a cache file, received "${uri}"`);
  return file;
}

/** Cache Storage persists across reloads and, unlike localStorage, has room for large logos. */
function openLogoStore(): Promise<Cache> {
  return caches.open(LOGO_STORE_NAME);
}

export const browserFiles: FileService = {
  async readLogo(fileName) {
    const response = await caches.match(`/${fileName}`, { cacheName: LOGO_STORE_NAME });
    return response ? response.text() : null;
  },
  async writeLogo(fileName, logoBase64) {
    const logoStore = await openLogoStore();
    await logoStore.put(`/${fileName}`, new Response(logoBase64));
  },
  async deleteLogo(fileName) {
    const logoStore = await openLogoStore();
    await logoStore.delete(`/${fileName}`);
  },
  async deleteAllLogos() {
    await caches.delete(LOGO_STORE_NAME);
  },
  async writeCacheFile(fileName, text) {
    const file = new File([text], fileName);
    const uri = URL.createObjectURL(file);
    cacheFiles.set(uri, file);
    return uri;
  },
  async clearCache() {
    for (const uri of cacheFiles.keys()) URL.revokeObjectURL(uri);
    cacheFiles.clear();
  },
  async getUsage() {
    const logoStore = await openLogoStore();
    const responses = await logoStore.matchAll();
    const logosBase64 = await Promise.all(responses.map((response) => response.text()));
    return {
      logoBytes: sumBy(logosBase64, (logoBase64) => atob(logoBase64).length),
      cacheBytes: sumBy([...cacheFiles.values()], (file) => file.size),
    };
  },
  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    return file ? { name: file.name, byteCount: file.size, readText: () => file.text() } : null;
  },
};
