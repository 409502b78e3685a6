import { expect, test } from '@playwright/test';

import { CLIENTS, DOCUMENTS, TYPICAL_DATA } from '@/dev/sampleData/typicalData';
import { addPageRule } from '@/services/pdf/addPageRule';
import { renderDocumentHtml } from '@/templates/renderDocumentHtml';
import { buildDocument, buildLine } from '@/test/support/builders';

import { printPdf } from './support/printPdf';

const businessSnapshot = TYPICAL_DATA.profile;
const clientSnapshot = CLIENTS.cafe;

function printDocument(browser, overrides, { paperSize = 'letter', branding = null } = {}) {
  const document = buildDocument({ businessSnapshot, clientSnapshot, ...overrides });
  const html = renderDocumentHtml(document, { locale: 'en-US', paperSize, branding });
  return printPdf(browser, addPageRule({ html, paperSize }));
}

function listNumberedTexts(prefix, count) {
  return Array.from({ length: count }, (_, index) => `${prefix} ${index + 1}.`);
}

for (const [paperSize, expectedWidthPt] of [
  ['letter', 612],
  ['a4', 595],
]) {
  test(`a short branded invoice prints on one ${paperSize} page`, async ({ browser }) => {
    const branding = {
      accentColor: '#0D3B66',
      logoDataUri: `data:image/png;base64,${TYPICAL_DATA.logoBase64}`,
    };
    const pdf = await printDocument(
      browser,
      { ...DOCUMENTS.sentInvoice, taxRate: 8 },
      { paperSize, branding },
    );
    expect([pdf.pageTexts.length, pdf.pageWidthPt]).toEqual([1, expectedWidthPt]);
  });
}

test('markup in a client name and a note prints literally', async ({ browser }) => {
  const { text } = await printDocument(browser, {
    clientSnapshot: { ...clientSnapshot, name: '<b>A&B</b>' },
    notes: 'gap <5 mm',
  });
  expect(text).toMatch(/<b>A&B<\/b>.*gap <5 mm/s);
});

test('a two-line description keeps its line break', async ({ browser }) => {
  const description = 'Replace trap\nTest for leaks';
  const { text } = await printDocument(browser, { lines: [buildLine({ description })] });
  expect(text).toContain(description);
});

test('a description of 120 lines prints in full, starting on the first page', async ({
  browser,
}) => {
  const steps = listNumberedTexts('Step', 120);
  const pdf = await printDocument(browser, {
    lines: [buildLine({ description: steps.join('\n') })],
  });
  expect(pdf.text.match(/Step \d+\./g)).toEqual(steps);
  expect(pdf.pageTexts[0]).toContain('Step 1.');
});

test('with 40 lines the totals print once, after the last line', async ({ browser }) => {
  const descriptions = listNumberedTexts('Item', 40);
  const lines = descriptions.map((description) => buildLine({ description }));
  const { text } = await printDocument(browser, { lines });
  expect(text.match(/Item \d+\.|Subtotal|Total \S+/g)).toEqual([
    ...descriptions,
    'Subtotal',
    'Total $4,000.00',
  ]);
});

test('non-Latin text prints as text', async ({ browser }) => {
  const descriptions = ['Замена смесителя', '蛇口の交換', 'Επισκευή βρύσης'];
  const lines = descriptions.map((description) => buildLine({ description }));
  const { text } = await printDocument(browser, { lines });
  expect(text.normalize('NFKC')).toMatch(new RegExp(descriptions.join('.*'), 's'));
});

test('long words and large amounts are not clipped', async ({ browser }) => {
  const { text } = await printDocument(browser, {
    clientSnapshot: { ...clientSnapshot, name: 'Z'.repeat(200) },
    notes: 'Z'.repeat(1_000),
    lines: [
      buildLine({
        description: 'Z'.repeat(300),
        quantity: 99_999,
        unit: 'sq ft',
        rateMinor: 9_999_999,
      }),
    ],
  });
  expect(text.match(/Z/g)).toHaveLength(1_500);
  expect(text).toContain('Total $9,999,899,000.01');
});
