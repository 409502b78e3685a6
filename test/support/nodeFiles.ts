import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

import type { FileService } from '@/services/files/FileService';

function writeFile(directory: string, fileName: string, content: string | Buffer): string {
  mkdirSync(directory, { recursive: true });
  writeFileSync(join(directory, fileName), content);
  return join(directory, fileName);
}

function getDirectoryBytes(directory: string): number {
  if (!existsSync(directory)) return 0;
  return readdirSync(directory).reduce(
    (sum, name) => sum + statSync(join(directory, name)).size,
    0,
  );
}

/** Stores real files under `deviceDirectory`. Its URIs are plain paths. */
export function createNodeFileService(deviceDirectory: string) {
  const logoDirectory = join(deviceDirectory, 'logos');
  const cacheDirectory = join(deviceDirectory, 'cache');
  return {
    async readLogo(fileName) {
      const filePath = join(logoDirectory, fileName);
      return existsSync(filePath) ? readFileSync(filePath, 'base64') : null;
    },
    async writeLogo(fileName, logoBase64) {
      writeFile(logoDirectory, fileName, Buffer.from(logoBase64, 'base64'));
    },
    deleteLogo: async (fileName) => rmSync(join(logoDirectory, fileName), { force: true }),
    deleteAllLogos: async () => rmSync(logoDirectory, { recursive: true, force: true }),
    writeCacheFile: async (fileName, text) => writeFile(cacheDirectory, fileName, text),
    clearCache: async () => rmSync(cacheDirectory, { recursive: true, force: true }),
    getUsage: async () => ({
      logoBytes: getDirectoryBytes(logoDirectory),
      cacheBytes: getDirectoryBytes(cacheDirectory),
    }),
    pickFile: jest.fn<ReturnType<FileService['pickFile']>, []>(async () => null),
  } satisfies FileService;
}
