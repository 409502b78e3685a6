import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const directories: string[] = [];

afterAll(() => {
  directories.forEach((directory) => rmSync(directory, { recursive: true, force: true }));
});

/** The directory is deleted after the last test of the file. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'saybill-test-'));
  directories.push(directory);
  return directory;
}
