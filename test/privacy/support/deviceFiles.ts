import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import type { PickedFile } from '@/services/files/FileService';

/** Searches every byte of every file, ignoring case because search columns are lowercase. */
export function findFilesContaining(
  { deviceDirectory }: { deviceDirectory: string },
  text: string,
) {
  return readdirSync(deviceDirectory, { recursive: true, encoding: 'utf8' }).filter((name) => {
    const filePath = join(deviceDirectory, name);
    return (
      statSync(filePath).isFile() &&
      readFileSync(filePath, 'latin1').toLowerCase().includes(text.toLowerCase())
    );
  });
}

/** Decodes `content` as UTF-8, as the file adapter does. */
export function createPickedFile(content: string | Buffer): PickedFile {
  const bytes = Buffer.from(content);
  return { name: 'export.json', byteCount: bytes.length, readText: async () => bytes.toString() };
}
