import type { Page } from '@playwright/test';

import { EMPTY_DATA } from '@/dev/sampleData/SampleData';

import { captureStates } from './captureStates';

const route = '/upgrade';
const QUOTA_REACHED = {
  route: '/upgrade?reason=quota',
  data: { ...EMPTY_DATA, quota: { used: 3, bonus: 0 } },
  steps: (page: Page) => page.getByText('Watch ad for +1 invoice').waitFor(),
};

async function startPurchase(page: Page, expectedText: string) {
  await page.getByRole('button', { name: 'Get Pro for' }).click();
  await page.getByText(expectedText).waitFor();
}

captureStates('upgrade', [
  { name: 'quota reached with an ad loaded', ...QUOTA_REACHED },
  {
    name: 'ready',
    route,
    configure: ({ ads }) => {
      ads.outcome = 'loadFailed';
    },
  },
  {
    name: 'loading',
    route,
    isLoading: true,
    configure: ({ ads, billing }) => {
      ads.outcome = 'loadFailed';
      billing.getProducts = () => new Promise(() => {});
    },
    steps: (page) => page.getByText('Getting the price').waitFor(),
  },
  {
    name: 'purchasing',
    route,
    isLoading: true,
    configure: ({ billing }) => {
      billing.purchase = () => new Promise(() => {});
    },
    steps: (page) => startPurchase(page, 'Waiting for the store'),
  },
  {
    name: 'failed',
    route,
    configure: ({ ads, billing }) => {
      ads.loadDelayMs = 0;
      billing.purchase = () => Promise.reject(new Error('payment declined'));
    },
    steps: (page) => startPurchase(page, 'The purchase didn’t go through'),
  },
  {
    name: 'offline',
    route,
    configure: ({ ads, billing }) => {
      ads.outcome = 'loadFailed';
      billing.outcome = 'offline';
    },
  },
  {
    name: 'store unavailable',
    route,
    configure: ({ ads, billing }) => {
      ads.outcome = 'loadFailed';
      billing.outcome = 'unavailable';
    },
  },
  { name: 'already pro', route, plan: 'pro' },
  { name: 'lapsed', route, plan: 'lapsed' },
  { name: 'small phone', ...QUOTA_REACHED, phone: 'small' },
]);
