import Papa from 'papaparse';

import { createClientSnapshot } from '@/domain/client';
import type { Document } from '@/domain/document';
import { formatDocumentsCsv } from '@/domain/export/documentsCsv';
import { buildClient, buildDocument, buildLine } from '@/test/support/builders';

function parseRows(documents: Document[]) {
  const text = formatDocumentsCsv(documents, 'en-US');
  return Papa.parse<Record<string, string>>(text, { header: true }).data;
}

function parseRow(overrides: Parameters<typeof buildDocument>[0]) {
  return parseRows([buildDocument(overrides)])[0];
}

describe('formatDocumentsCsv', () => {
  it('writes the fields that a bookkeeper needs', () => {
    const row = parseRow({
      status: 'sent',
      clientSnapshot: createClientSnapshot(buildClient({ email: 'owner@cafe.example' })),
      lines: [buildLine({ rateMinor: 125_000 })],
      discountType: 'percent',
      discountValue: 10,
      taxRate: 8.25,
      amountPaidMinor: 5_000,
    });

    expect(row).toEqual({
      Type: 'Invoice',
      Number: 'INV-0042',
      Status: 'Sent',
      'Issue date': '2027-03-10',
      'Due date': '2027-03-24',
      Client: 'Maple Street Cafe',
      'Client email': 'owner@cafe.example',
      Currency: 'USD',
      Subtotal: '1250.00',
      Discount: '125.00',
      'Tax rate (%)': '8.25',
      Tax: '92.81',
      Total: '1217.81',
      'Already paid': '50.00',
      'Still owed': '1167.81',
      Notes: '',
    });
  });

  it.each([
    ['invoice', 'draft'],
    ['invoice', 'paid'],
    ['invoice', 'void'],
    ['estimate', 'sent'],
  ] as const)('shows nothing owed on an %s that is %s', (type, status) => {
    expect(parseRow({ type, status })).toMatchObject({ 'Still owed': '0.00' });
  });

  it.each([
    ['JPY', '10000'],
    ['BHD', '10.000'],
  ])('writes %s with its own number of decimals', (currency, expectedTotal) => {
    expect(parseRow({ currency })).toMatchObject({ Total: expectedTotal });
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '＝1+1', '=1\n+1'])(
    'keeps the formula %j as text in every column of user text',
    (text) => {
      const clientSnapshot = { name: text, email: text, phone: '', address: '' };
      const expectedCell = `'${text}`;

      expect(parseRow({ number: text, notes: text, clientSnapshot })).toMatchObject({
        Number: expectedCell,
        Client: expectedCell,
        'Client email': expectedCell,
        Notes: expectedCell,
      });
    },
  );

  it.each([
    ['0042', "'0042"],
    ['3-12', "'3-12"],
    ['1E5', "'1E5"],
    ['202703100042', "'202703100042"],
    ['1042', '1042'],
  ])('writes the number %s as %s, which a spreadsheet does not alter', (number, expectedCell) => {
    expect(parseRow({ number })).toMatchObject({ Number: expectedCell });
  });

  it('keeps quotes, separators and line breaks inside their cell', () => {
    const notes = '3/4" pipe, brass; new\n=second line';

    expect(parseRows([buildDocument({ notes })])).toMatchObject([{ Notes: notes }]);
  });

  it('orders the rows by issue date', () => {
    const documents = ['2027-03-02', '2027-01-15'].map((issueDate) => buildDocument({ issueDate }));

    expect(parseRows(documents).map((row) => row['Issue date'])).toEqual([
      '2027-01-15',
      '2027-03-02',
    ]);
  });

  it('starts with a byte order mark, so that Excel reads UTF-8', () => {
    expect(formatDocumentsCsv([], 'en-US')).toMatch(/^\uFEFF"Type","Number"/);
  });

  it('uses semicolons and decimal commas where the locale has a decimal comma', () => {
    const text = formatDocumentsCsv([buildDocument({ taxRate: 5.5 })], 'de-DE');

    expect(text).toContain('"100,00";"0,00";"5,5";"5,50";"105,50"');
  });
});
