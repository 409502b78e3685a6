import type { Page } from '@playwright/test';

import { LONG_DOCUMENTS } from '@/dev/sampleData/longData';
import { createSampleLine, type SampleData } from '@/dev/sampleData/SampleData';
import { CLIENTS, DOCUMENTS, TYPICAL_DATA } from '@/dev/sampleData/typicalData';
import { addCalendarDays, getCalendarDate } from '@/domain/calendarDate';
import type { DocumentInput } from '@/domain/document';
import { clickButtons } from '@/test/e2e/support/interactions';
import { buildDocumentInput } from '@/test/support/builders';

import { captureStates, type ScreenState, SMALL_PHONE_WITH_LONG_DATA } from './captureStates';

const TODAY = getCalendarDate(new Date());
const LINES = [
  createSampleLine('labor', 'Fix kitchen faucet', 8_500, { quantity: 2 }),
  createSampleLine('material', 'Parts', 4_500),
  createSampleLine('service', 'Haul away old sink', 0, {
    needsReview: true,
    reviewReason: 'missingPrice',
    sourceText: 'haul away old sink',
  }),
];

function openDraft(
  overrides: Partial<DocumentInput> = {},
  dataOverrides: Partial<SampleData> = {},
) {
  const input = buildDocumentInput({
    clientId: CLIENTS.cafe.id,
    issueDate: TODAY,
    dueDate: addCalendarDays(TODAY, 14),
    taxRate: 8,
    lines: LINES,
    ...overrides,
  });
  const drafts = [{ documentId: input.id, content: { stage: 'editor', input } } as const];
  return { route: `/documents/${input.id}`, data: { ...TYPICAL_DATA, drafts, ...dataOverrides } };
}

function openSaved({ id }: { id: string }) {
  return { route: `/documents/${id}`, data: TYPICAL_DATA };
}

function openOnSmallPhone({ id }: { id: string }) {
  return { route: `/documents/${id}`, ...SMALL_PHONE_WITH_LONG_DATA };
}

function createDraftState(name: string, ...buttonNames: (string | RegExp)[]): ScreenState {
  return { name, ...openDraft(), steps: (page) => clickButtons(page, ...buttonNames) };
}

function scrollToEnd(page: Page) {
  return page.getByLabel(/^Notes: /).scrollIntoViewIfNeeded();
}

captureStates('editor', [
  createDraftState('lines to check'),
  createDraftState('check line', /^Haul away/),
  { name: 'no lines', ...openDraft({ clientId: null, lines: [] }) },
  {
    name: 'new client at the quota',
    ...openDraft(
      { clientId: null, newClientName: 'Dana Ruiz', lines: LINES.slice(0, 2) },
      { quota: { used: 3, bonus: 0 } },
    ),
  },
  {
    name: 'totals and notes',
    ...openDraft({
      discountType: 'percent',
      discountValue: 10,
      amountPaidMinor: 5_000,
      notes: 'Parts and labor are covered for one year.',
    }),
    steps: scrollToEnd,
  },
  {
    name: 'invalid line',
    ...openDraft(),
    steps: async (page) => {
      await clickButtons(page, 'Add line');
      await page.getByLabel('Qty').fill('0');
      await page.getByLabel('Rate').fill('8o');
      await clickButtons(page, 'Done');
    },
  },
  {
    name: 'invalid save',
    ...openDraft({ amountPaidMinor: 50_000 }),
    steps: (page) => clickButtons(page, 'Save'),
  },
  {
    name: 'number in use',
    ...openDraft({ number: 'INV-0040' }),
    steps: (page) => clickButtons(page, 'Save'),
  },
  createDraftState('reordering', 'Reorder'),
  createDraftState('line deleted', /^Parts/, 'Delete line'),
  {
    name: 'unsaved changes',
    ...openDraft(),
    steps: async (page) => {
      await page.getByLabel(/^Client: /).waitFor();
      await clickButtons(page, 'Back');
      await page.getByText('Save this invoice?').waitFor();
    },
  },
  createDraftState('due date', /^Due: /),
  createDraftState('terms', /^Terms: /),
  createDraftState('discount', /^Discount/),
  createDraftState('status choices', /^Status: /),
  createDraftState('apply preset', 'Preset'),
  createDraftState('save as preset', 'More', 'Save as preset'),
  {
    name: 'menu',
    ...openSaved(DOCUMENTS.estimateToCheck),
    steps: (page) => clickButtons(page, 'More'),
  },
  { name: 'saved draft', ...openSaved(DOCUMENTS.estimateToCheck) },
  { name: 'sent invoice', ...openSaved(DOCUMENTS.sentInvoice) },
  { name: 'overdue', ...openSaved(DOCUMENTS.overdueInvoice) },
  { name: 'paid', ...openSaved(DOCUMENTS.paidInvoice) },
  { name: 'void', ...openSaved(DOCUMENTS.voidInvoice) },
  { name: 'sent estimate', ...openSaved(DOCUMENTS.sentEstimate) },
  { name: 'accepted', ...openSaved(DOCUMENTS.acceptedEstimate) },
  { name: 'declined', ...openSaved(DOCUMENTS.declinedEstimate) },
  { name: 'converted', ...openSaved(DOCUMENTS.convertedEstimate) },
  { name: 'from estimate', ...openSaved(DOCUMENTS.invoiceFromEstimate) },
  {
    name: 'not convertible',
    ...openDraft({ convertedFromId: DOCUMENTS.convertedEstimate.id }),
    steps: (page) => clickButtons(page, 'Save'),
  },
  { name: 'small phone', ...openOnSmallPhone(LONG_DOCUMENTS.overdueInvoice) },
  {
    name: 'small phone totals',
    ...openOnSmallPhone(LONG_DOCUMENTS.draftInvoice),
    steps: scrollToEnd,
  },
  {
    name: 'small phone lines',
    ...openOnSmallPhone(LONG_DOCUMENTS.draftInvoice),
    steps: (page) => page.getByText('Reorder').evaluate((element) => element.scrollIntoView()),
  },
  {
    name: 'small phone line sheet',
    ...openOnSmallPhone(LONG_DOCUMENTS.draftInvoice),
    steps: (page) => page.getByRole('button', { name: / × / }).first().click(),
  },
]);
