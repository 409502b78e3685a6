import { resolve } from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

// These differ from the ports of `npm run dev`, so both can run at once.
const METRO_PORT = '8091';
const API_PORT = '8797';
const DEV_DIRECTORY = resolve(__dirname, '../../../dev');

export const APP_URL = process.env.E2E_APP_URL ?? `http://localhost:${METRO_PORT}`;
export const API_URL = process.env.E2E_API_URL ?? `http://localhost:${API_PORT}`;

const METRO_SERVER = {
  command: `npm run metro -- --port ${METRO_PORT}`,
  cwd: DEV_DIRECTORY,
  // With CI set, Metro does not watch files.
  env: { CI: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  url: APP_URL,
};

const API_SERVER = {
  command: 'npm run server',
  cwd: DEV_DIRECTORY,
  env: { PORT: API_PORT, LOG_LEVEL: 'warn' },
  url: `${API_URL}/health`,
};

/** The servers that Playwright starts: each one whose URL is not given in the environment. */
export const WEB_SERVERS: PlaywrightTestConfig['webServer'] = [
  ...(process.env.E2E_APP_URL ? [] : [METRO_SERVER]),
  ...(process.env.E2E_API_URL ? [] : [API_SERVER]),
];
