import type { Page } from '@playwright/test';

import {
  createSampleDocument,
  createSampleLine,
  EMPTY_DATA,
  type SampleData,
  type SampleDocument,
} from '@/dev/sampleData/SampleData';
import { CLIENTS, DOCUMENTS, TYPICAL_DATA } from '@/dev/sampleData/typicalData';
import { createRecordId } from '@/domain/record';
import { buildDocumentInput } from '@/test/support/builders';

import { captureStates, type ScreenState, SMALL_PHONE_WITH_LONG_DATA } from './captureStates';

const EDITOR_INPUT = buildDocumentInput();
const DRAFTS: SampleData['drafts'] = [
  { documentId: EDITOR_INPUT.id, content: { stage: 'editor', input: EDITOR_INPUT } },
  {
    documentId: createRecordId(),
    content: {
      stage: 'capture',
      type: 'estimate',
      clientId: null,
      text: 'Paint the back fence, 6 hours at $55, two gallons of stain at $42 each',
    },
  },
];

function addInvoice(fields: Partial<SampleDocument>): SampleData {
  const lines = [createSampleLine('service', 'Boiler service', 48_000)];
  const invoice = createSampleDocument({ clientId: CLIENTS.bakery.id, lines, ...fields });
  return { ...TYPICAL_DATA, documents: [...TYPICAL_DATA.documents, invoice] };
}

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).first().click();
}

/** A state with documents, after the one-time backup notice. */
function createListState({ steps, ...state }: ScreenState): ScreenState {
  return {
    data: TYPICAL_DATA,
    ...state,
    steps: async (page, app) => {
      await clickButton(page, 'Dismiss');
      await steps?.(page, app);
    },
  };
}

const LIST_STATES: ScreenState[] = [
  { name: 'filled' },
  { name: 'estimates', steps: (page) => page.getByRole('radio', { name: 'Estimates' }).click() },
  {
    name: 'empty segment',
    data: { ...TYPICAL_DATA, documents: [DOCUMENTS.sentInvoice] },
    steps: (page) => page.getByRole('radio', { name: 'Estimates' }).click(),
  },
  {
    name: 'no search match',
    steps: (page) => page.getByRole('searchbox').pressSequentially('Zimmer'),
  },
  { name: 'overdue filter', steps: (page) => clickButton(page, /^Overdue/) },
  { name: 'unsaved drafts', data: { ...TYPICAL_DATA, drafts: DRAFTS } },
  { name: 'quota used up', data: { ...TYPICAL_DATA, quota: { used: 3, bonus: 0 } } },
  { name: 'pro', plan: 'pro' },
  { name: 'conflict copy', plan: 'pro', data: addInvoice({ number: 'INV-0040 (conflict)' }) },
  { name: 'several currencies', data: addInvoice({ currency: 'EUR', status: 'sent' }) },
  { name: 'create menu', steps: (page) => clickButton(page, 'Create') },
  { name: 'row menu', steps: (page) => clickButton(page, /^Actions for/) },
  {
    name: 'delete confirmation',
    steps: async (page) => {
      await clickButton(page, /^Actions for/);
      await clickButton(page, 'Delete');
    },
  },
  {
    name: 'marked paid',
    steps: async (page) => {
      await clickButton(page, /^Actions for/);
      await clickButton(page, 'Mark paid');
      await page.getByText('marked paid').waitFor();
    },
  },
  { name: 'small phone', ...SMALL_PHONE_WITH_LONG_DATA },
  {
    name: 'small phone rows',
    ...SMALL_PHONE_WITH_LONG_DATA,
    steps: (page) => page.getByRole('searchbox').fill('0'),
  },
];

captureStates('home', [
  { name: 'empty' },
  { name: 'empty small phone', phone: 'small' },
  { name: 'empty with drafts', data: { ...EMPTY_DATA, drafts: DRAFTS } },
  {
    name: 'discard draft',
    data: { ...EMPTY_DATA, drafts: DRAFTS },
    steps: (page) => clickButton(page, /^Discard:/),
  },
  { name: 'backup notice', data: { ...TYPICAL_DATA, documents: [DOCUMENTS.draftInvoice] } },
  ...LIST_STATES.map(createListState),
]);
