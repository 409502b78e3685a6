import type { Page, Route } from '@playwright/test';

import { CLIENTS, DOCUMENTS, TYPICAL_DATA } from '@/dev/sampleData/typicalData';
import { formatConflictLabel } from '@/domain/conflictCopy';
import { createRecordId } from '@/domain/record';
import { clickButtons } from '@/test/e2e/support/interactions';

import { captureStates, type ScreenState } from './captureStates';

const PRO = { data: TYPICAL_DATA, plan: 'pro', route: '/sync' } as const;
const FIRST_SYNC_TIMEOUT_MS = 60_000;
const API_ROUTES = /\/(auth|sync)\/(device|push|pull)/;
const FAILED_REQUEST = /Failed to load resource/;

const INVOICE_COPY = {
  ...DOCUMENTS.draftInvoice,
  id: createRecordId(),
  number: formatConflictLabel('INV-0042', 1),
};
const CLIENT_COPY = {
  ...CLIENTS.cafe,
  id: createRecordId(),
  name: formatConflictLabel(CLIENTS.cafe.name, 1),
};
const DATA_WITH_COPIES = {
  ...TYPICAL_DATA,
  documents: [...TYPICAL_DATA.documents, INVOICE_COPY],
  clients: [...TYPICAL_DATA.clients, CLIENT_COPY],
};

function waitForStatus(page: Page, name: string | RegExp) {
  return page.getByRole('heading', { name }).waitFor({ timeout: FIRST_SYNC_TIMEOUT_MS });
}

async function turnSyncOff(page: Page) {
  await waitForStatus(page, 'Everything is synced');
  await clickButtons(page, /What stays private/, /Delete my synced copy/, 'Delete synced copy');
  await page.getByRole('button', { name: /Turn sync back on/ }).waitFor();
  await clickButtons(page, 'Back');
  await page
    .getByRole('heading', { name: 'Sync is off' })
    .evaluate((heading) => heading.scrollIntoView({ block: 'end' }));
}

function invalidateClientEmail(route: Route) {
  const postData = route.request().postDataJSON();
  const client = postData.items.find(({ id }) => id === CLIENTS.dental.id);
  if (client) client.payload.email = 'front desk';
  return route.continue({ postData });
}

/** Starts a new installation, so that every record is waiting when `handleRoute` takes the push. */
function interceptFirstPush(
  handleRoute: Parameters<Page['route']>[1],
  expectedStatus: RegExp,
): ScreenState['steps'] {
  return async (page, app) => {
    await page.route('**/sync/push', handleRoute);
    await app.launch(PRO);
    await waitForStatus(page, expectedStatus);
  };
}

captureStates('sync', [
  { name: 'synced', ...PRO, steps: (page) => waitForStatus(page, 'Everything is synced') },
  { name: 'syncing', isLoading: true, steps: interceptFirstPush(() => {}, /Syncing \d+/) },
  {
    name: 'waiting offline',
    allowedConsoleErrors: [FAILED_REQUEST],
    steps: interceptFirstPush((route) => route.abort(), /changes waiting to sync/),
  },
  {
    name: 'retrying',
    allowedConsoleErrors: [FAILED_REQUEST],
    steps: interceptFirstPush((route) => route.fulfill({ status: 503, json: {} }), /right now/),
  },
  {
    name: 're-checking',
    ...PRO,
    allowedConsoleErrors: [FAILED_REQUEST],
    steps: async (page) => {
      await waitForStatus(page, 'Everything is synced');
      await page.route(API_ROUTES, (route) => route.fulfill({ status: 401, json: {} }));
      await clickButtons(page, 'Sync now');
      await waitForStatus(page, 'Checking your Pro plan');
    },
  },
  {
    name: 'lapsed',
    ...PRO,
    steps: async (page, app) => {
      await waitForStatus(page, 'Everything is synced');
      await app.launch({ plan: 'lapsed', route: '/sync' });
      await waitForStatus(page, 'Paused because Pro ended');
    },
  },
  { name: 'off', ...PRO, steps: turnSyncOff },
  {
    name: 'item rejected',
    allowedConsoleErrors: [FAILED_REQUEST],
    steps: interceptFirstPush(invalidateClientEmail, /1 item couldn’t sync/),
  },
  {
    name: 'conflict copies',
    ...PRO,
    data: DATA_WITH_COPIES,
    steps: (page) => waitForStatus(page, 'Everything is synced'),
  },
  {
    name: 'conflict copy in the editor',
    ...PRO,
    data: DATA_WITH_COPIES,
    route: `/documents/${INVOICE_COPY.id}`,
  },
  { name: 'free', ...PRO, plan: 'free' },
  {
    name: 'no server',
    ...PRO,
    configure: ({ services }) => {
      services.apiBaseUrl = null;
    },
  },
  {
    name: 'small phone',
    ...PRO,
    phone: 'small',
    steps: async (page) => {
      await waitForStatus(page, 'Everything is synced');
      await page.getByText('What stays private').scrollIntoViewIfNeeded();
    },
  },
]);
