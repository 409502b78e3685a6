import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { TYPICAL_DATA } from '@/dev/sampleData/typicalData';

import { captureStates, SMALL_PHONE_WITH_LONG_DATA } from './captureStates';

const FREE = { data: TYPICAL_DATA, route: '/privacy' };
const PRO = { ...FREE, plan: 'pro' } as const;
const EXPORT_FILE = readFileSync(join(__dirname, '../privacy/fixtures/export-v1.json'));

async function pressButtons(page: Page, ...names: string[]) {
  for (const name of names) await page.getByRole('button', { name }).click();
}

async function importFile(page: Page, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButtons(page, 'Choose a file');
  await (await fileChooser).setFiles({ name: 'export.json', mimeType: 'application/json', buffer });
}

function waitForFirstSync(page: Page) {
  return page.getByText('Cloud sync', { exact: true }).waitFor();
}

captureStates('privacy', [
  { name: 'free', ...FREE },
  { name: 'pro', ...PRO, steps: waitForFirstSync },
  {
    name: 'no vendors',
    ...FREE,
    configure: ({ ads, crashReporter }) => {
      Object.assign(ads, { hasVendor: false });
      Object.assign(crashReporter, { hasVendor: false });
    },
  },
  { name: 'voice on device', ...FREE, route: '/privacy/voice' },
  {
    name: 'voice online',
    route: '/privacy/voice',
    configure: ({ speech }) => {
      speech.capability = { mode: 'online', canDownloadLanguage: true };
    },
  },
  {
    name: 'voice erase',
    ...FREE,
    route: '/privacy/voice',
    steps: (page) => pressButtons(page, 'Erase saved transcripts'),
  },
  { name: 'stored', ...PRO, route: '/privacy/stored' },
  { name: 'sent free', ...FREE, route: '/privacy/sent' },
  {
    name: 'sent pro',
    ...PRO,
    route: '/privacy/sent',
    steps: (page) => page.getByText('Last used').waitFor(),
  },
  { name: 'report', route: '/privacy/report' },
  { name: 'notice', route: '/privacy/notice' },
  { name: 'export', ...FREE, route: '/privacy/export' },
  {
    name: 'import done',
    route: '/privacy/export',
    steps: async (page) => {
      await importFile(page, EXPORT_FILE);
      await page.getByText('Your work is on this phone').waitFor();
    },
  },
  {
    name: 'import rejected',
    route: '/privacy/export',
    steps: async (page) => {
      await importFile(page, EXPORT_FILE.subarray(0, 900));
      await page.getByText('Nothing was imported').waitFor();
    },
  },
  {
    name: 'deletion confirm',
    ...FREE,
    steps: (page) => pressButtons(page, 'Delete all local data'),
  },
  {
    name: 'deletion confirm pro',
    ...PRO,
    steps: (page) => pressButtons(page, 'Delete all local data'),
  },
  {
    name: 'deletion offline',
    ...PRO,
    allowedConsoleErrors: [/ERR_INTERNET_DISCONNECTED/],
    steps: async (page) => {
      await waitForFirstSync(page);
      await page.context().setOffline(true);
      await pressButtons(page, 'Delete all local data', 'Delete everything');
      await page.getByText('Can’t reach our server').waitFor();
    },
  },
  {
    name: 'deletion not started',
    ...FREE,
    configure: ({ services }) => {
      services.preferences.setItem = () => Promise.reject(new Error('ENOSPC'));
    },
    steps: async (page) => {
      await pressButtons(page, 'Delete all local data', 'Delete everything');
      await page.getByText('Could not start deleting').waitFor();
    },
  },
  {
    name: 'deletion failed',
    ...FREE,
    configure: ({ services }) => {
      services.sqlite.deleteDatabase = () => Promise.reject(new Error('EBUSY'));
    },
    steps: async (page) => {
      await pressButtons(page, 'Delete all local data', 'Delete everything');
      await page.getByText('Could not finish deleting').waitFor();
    },
  },
  {
    name: 'deletion done',
    ...FREE,
    steps: async (page) => {
      await pressButtons(page, 'Delete all local data', 'Delete everything');
      await page.getByText('No documents yet').waitFor();
    },
  },
  {
    name: 'synced copy confirm',
    ...PRO,
    steps: (page) => pressButtons(page, 'Delete my synced copy'),
  },
  {
    name: 'synced copy deleted',
    ...PRO,
    steps: async (page) => {
      await waitForFirstSync(page);
      await pressButtons(page, 'Delete my synced copy', 'Delete synced copy');
      await page.getByText('Turn sync back on').waitFor();
    },
  },
  { name: 'small phone', ...SMALL_PHONE_WITH_LONG_DATA, route: '/privacy' },
  { name: 'small phone export', ...SMALL_PHONE_WITH_LONG_DATA, route: '/privacy/export' },
  {
    name: 'small phone deletion',
    ...PRO,
    ...SMALL_PHONE_WITH_LONG_DATA,
    steps: (page) => pressButtons(page, 'Delete all local data'),
  },
]);
