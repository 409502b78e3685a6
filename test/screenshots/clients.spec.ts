import type { Page } from '@playwright/test';

import { LONG_CLIENTS } from '@/dev/sampleData/longData';
import { CLIENTS, DOCUMENTS, TYPICAL_DATA } from '@/dev/sampleData/typicalData';
import { clickButtons } from '@/test/e2e/support/interactions';

import { captureStates, SMALL_PHONE_WITH_LONG_DATA } from './captureStates';

const data = TYPICAL_DATA;
const CAFE_ROUTE = `/clients/${CLIENTS.cafe.id}`;
const EDITOR_ROUTE = `/documents/${DOCUMENTS.draftInvoice.id}`;

async function startAddingClient(page: Page, name: string) {
  await clickButtons(page, /^Client: /);
  await page.getByRole('searchbox', { name: 'Search or add a client' }).fill(name);
  await clickButtons(page, `Add “${name}”`);
}

captureStates('clients', [
  { name: 'filled', route: '/clients', data },
  { name: 'client page', route: CAFE_ROUTE, data },
  { name: 'empty', route: '/clients' },
  {
    name: 'no match',
    route: '/clients',
    data,
    steps: (page) => page.getByRole('searchbox', { name: 'Search clients' }).fill('harbor'),
  },
  { name: 'form', route: `${CAFE_ROUTE}/edit`, data },
  {
    name: 'invalid fields',
    route: '/clients/new',
    async steps(page) {
      await page.getByLabel('Email').fill('rosa@maplestreet');
      await clickButtons(page, 'Save client');
    },
  },
  { name: 'no documents', route: `/clients/${CLIENTS.gym.id}`, data: { ...data, documents: [] } },
  { name: 'archived list', route: '/clients/archived', data },
  { name: 'archived client', route: `/clients/${CLIENTS.archived.id}`, data },
  {
    name: 'delete blocked',
    route: CAFE_ROUTE,
    data,
    steps: (page) => clickButtons(page, 'More', 'Delete'),
  },
  { name: 'picker', route: EDITOR_ROUTE, data, steps: (page) => clickButtons(page, /^Client: /) },
  {
    name: 'picker form',
    route: EDITOR_ROUTE,
    data,
    steps: (page) => startAddingClient(page, 'Ana Ruiz'),
  },
  {
    name: 'duplicate name',
    route: EDITOR_ROUTE,
    data,
    async steps(page) {
      await startAddingClient(page, 'maple street cafe');
      await clickButtons(page, 'Add client');
    },
  },
  { name: 'small phone list', route: '/clients', ...SMALL_PHONE_WITH_LONG_DATA },
  {
    name: 'small phone page',
    route: `/clients/${LONG_CLIENTS.association.id}`,
    ...SMALL_PHONE_WITH_LONG_DATA,
  },
]);
