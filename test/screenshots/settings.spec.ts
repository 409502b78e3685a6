import type { Page } from '@playwright/test';

import { TYPICAL_DATA } from '@/dev/sampleData/typicalData';

import { captureStates, SMALL_PHONE_WITH_LONG_DATA } from './captureStates';

const SETTINGS = { data: TYPICAL_DATA, route: '/settings' };
const DEFAULTS = { data: TYPICAL_DATA, route: '/defaults' };

async function restorePurchase(page: Page, expectedResult: string) {
  await page.getByRole('button', { name: 'Restore purchase' }).click();
  await page.getByText(expectedResult).waitFor();
}

async function submitInvalidForm(page: Page) {
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('alert').first().waitFor();
}

captureStates('settings', [
  { name: 'free', ...SETTINGS, steps: (page) => page.getByText('Sharing is off').waitFor() },
  {
    name: 'pro',
    ...SETTINGS,
    plan: 'pro',
    steps: (page) => page.getByText('Everything is synced').waitFor(),
  },
  {
    name: 'lapsed',
    ...SETTINGS,
    plan: 'lapsed',
    steps: (page) => page.getByText('Paused because Pro ended').waitFor(),
  },
  {
    name: 'restore found',
    route: '/settings',
    steps: async (page, app) => {
      await app.evaluate(({ billing }) => billing.activateSubscription());
      await restorePurchase(page, 'Pro is restored');
    },
  },
  {
    name: 'restore none',
    ...SETTINGS,
    steps: (page) => restorePurchase(page, 'No active purchase found'),
  },
  {
    name: 'restore failed',
    ...SETTINGS,
    configure: ({ billing }) => {
      billing.outcome = 'failed';
    },
    steps: (page) => restorePurchase(page, 'Could not restore your purchase'),
  },
  { name: 'profile', data: TYPICAL_DATA, route: '/profile' },
  {
    name: 'profile invalid',
    route: '/profile',
    steps: async (page) => {
      await page.getByLabel('Email').fill('office@harbor');
      await submitInvalidForm(page);
    },
  },
  { name: 'defaults', ...DEFAULTS },
  {
    name: 'defaults invalid',
    ...DEFAULTS,
    steps: async (page) => {
      await page.getByLabel('Next invoice number').fill('40');
      await page.getByLabel('Next estimate number').fill('0');
      await submitInvalidForm(page);
      await page.getByRole('alert').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'currency list',
    ...DEFAULTS,
    steps: async (page) => {
      await page.getByRole('button', { name: 'Currency' }).click();
      await page.getByText('Canadian Dollar').waitFor();
    },
  },
  {
    name: 'currency no match',
    ...DEFAULTS,
    steps: async (page) => {
      await page.getByRole('button', { name: 'Currency' }).click();
      await page.getByLabel('Search by name or code').fill('doubloon');
      await page.getByText('No currency found').waitFor();
    },
  },
  { name: 'small phone', ...SMALL_PHONE_WITH_LONG_DATA, route: '/settings' },
  { name: 'small phone defaults', ...SMALL_PHONE_WITH_LONG_DATA, route: '/defaults' },
]);
