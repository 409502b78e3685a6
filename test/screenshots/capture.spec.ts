import type { Page } from '@playwright/test';

import { CLIENTS, DOCUMENTS, TYPICAL_DATA } from '@/dev/sampleData/typicalData';
import type { AppDriver } from '@/test/e2e/support/AppDriver';

import { captureStates, SMALL_PHONE_WITH_LONG_DATA } from './captureStates';

const TYPING = { route: '/capture', data: TYPICAL_DATA };
const LISTENING = { route: '/capture?listen=1', data: TYPICAL_DATA };
const SPOKEN_JOB =
  'Invoice Maple Street Cafe fix kitchen faucet 2 hours at $85 an hour parts $45 haul away old tub';
const LONG_JOB =
  'Invoice for Ana Ruiz, 3 outlets at $40 each, trip charge $65, 2 hours at $85, parts $45, permit fee $120, 10 percent off, she already paid $100';

async function emitSpeech(page: Page, app: AppDriver, committedText: string, interimText = '') {
  await page.getByRole('button', { name: 'Stop listening' }).waitFor();
  await app.evaluate(
    ({ speech }, transcript) => {
      speech.emitTranscript(transcript.committedText, transcript.interimText);
      speech.emitLevel(0.9);
    },
    { committedText, interimText },
  );
  await page.getByText(/with tax$/).waitFor();
}

async function fillJobText(page: Page, text: string) {
  await page.getByLabel('Job description').fill(text);
  await page.getByText(/with tax$|holds up to/).waitFor();
}

captureStates('capture', [
  {
    name: 'listening',
    ...LISTENING,
    async steps(page, app) {
      await emitSpeech(page, app, SPOKEN_JOB, 'due in two weeks');
      await page.getByText(CLIENTS.cafe.name, { exact: true }).filter({ visible: true }).waitFor();
    },
  },
  { name: 'idle', ...TYPING },
  {
    name: 'listening to a long job',
    ...LISTENING,
    steps: (page, app) => emitSpeech(page, app, LONG_JOB),
  },
  {
    name: 'typed',
    ...TYPING,
    steps: (page) =>
      fillJobText(page, 'Quote 320 sq ft of tile at $9, 10% off. Note: tile is included'),
  },
  {
    name: 'denied',
    ...LISTENING,
    configure: ({ speech }) => (speech.isPermissionGranted = false),
  },
  {
    name: 'no recognizer',
    ...LISTENING,
    configure: ({ speech }) => (speech.capability = { mode: null, canDownloadLanguage: false }),
  },
  {
    name: 'online consent',
    ...LISTENING,
    configure: ({ speech }) => (speech.capability = { mode: 'online', canDownloadLanguage: true }),
  },
  {
    name: 'consent declined',
    ...LISTENING,
    configure: ({ speech }) => (speech.capability = { mode: 'online', canDownloadLanguage: false }),
    steps: (page) => page.getByRole('button', { name: 'No, I’ll type' }).click(),
  },
  {
    name: 'nothing heard',
    ...LISTENING,
    steps: (page) => page.getByRole('button', { name: 'Stop listening' }).click(),
  },
  {
    name: 'interrupted',
    ...LISTENING,
    async steps(page, app) {
      await emitSpeech(page, app, 'Fix kitchen faucet 2 hours at $85');
      await app.evaluate(({ speech }) => speech.endSession('interrupted'));
    },
  },
  { name: 'too long', ...TYPING, steps: (page) => fillJobText(page, 'Parts $45, '.repeat(1_830)) },
  { name: 'no invoices left', ...TYPING, data: { ...TYPICAL_DATA, quota: { used: 3, bonus: 0 } } },
  { name: 'for a client', ...TYPING, route: `/capture?clientId=${CLIENTS.cafe.id}` },
  {
    name: 'leaving',
    data: TYPICAL_DATA,
    async steps(page, app) {
      await page.getByRole('button', { name: 'Say a job' }).click();
      await emitSpeech(page, app, SPOKEN_JOB);
      await page.getByRole('button', { name: 'Close' }).click();
    },
  },
  {
    name: 'dictate sheet',
    route: `/documents/${DOCUMENTS.draftInvoice.id}`,
    data: TYPICAL_DATA,
    async steps(page, app) {
      await page.getByRole('button', { name: 'Dictate' }).click();
      await emitSpeech(page, app, 'Trip charge $65 and 2 drain covers', 'at $12 each');
    },
  },
  {
    name: 'small phone',
    ...LISTENING,
    ...SMALL_PHONE_WITH_LONG_DATA,
    steps: (page, app) => emitSpeech(page, app, LONG_JOB),
  },
]);
