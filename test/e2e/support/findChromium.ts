import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** The headless shell comes first, because it needs about half the CPU time for each page. */
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidatePaths = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : PATH.split(delimiter).flatMap((directory) =>
        EXECUTABLE_NAMES.map((name) => join(directory, name)),
      );
  const executablePath = candidatePaths.find((path) => existsSync(path));
  if (!executablePath) {
    const searchLocation = CHROMIUM_PATH ? `at "${CHROMIUM_PATH}"` : 'on PATH';
    throw new Error(
      `Chromium was not found ${searchLocation}; install it, or set CHROMIUM_PATH to its executable`,
    );
  }
  return executablePath;
}
