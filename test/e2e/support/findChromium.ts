import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** The headless shell comes first, because it needs less CPU time for each page. */
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  const directories = process.env.PATH?.split(delimiter) ?? [];
  const candidatePaths = configuredPath
    ? [configuredPath]
    : EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => join(directory, name)));
  const executablePath = candidatePaths.find((path) => existsSync(path));
  if (!executablePath) {
    const searchLocation = configuredPath ? `at "${configuredPath}"` : 'on PATH';
    throw new Error(
      `Chromium was not found ${searchLocation}; install it, or set CHROMIUM_PATH to its executable`,
    );
  }
  return executablePath;
}
