import { documentInputSchema, documentSchema } from '@/domain/document';
import { createConversionInput, createDuplicateInput } from '@/domain/documentInput';
import { getDisplayStatus } from '@/domain/documentStatus';
import { buildDocument, buildDocumentInput, buildLine, TODAY } from '@/test/support/builders';

function listIssues(schema, value) {
  return schema
    .safeParse(value)
    .error?.issues.map(({ path, message }) => [path.join('.'), message]);
}

describe('documentInputSchema', () => {
  test.each([
    ['notes', 'Keep this to 5,000 characters or fewer', { notes: 'x'.repeat(5_001) }],
    ['number', 'Enter a number', { number: '  ' }],
    ['dueDate', 'Pick a date on or after the issue date', { dueDate: '2027-03-09' }],
    ['amountPaidMinor', 'Enter an amount no higher than the total', { amountPaidMinor: 10_001 }],
    [
      'discountValue',
      'Enter a percentage from 0 to 100',
      { discountType: 'percent', discountValue: 101 },
    ],
    ['lines', 'Keep this to 500 lines or fewer', { lines: Array(501).fill(buildLine()) }],
    ['lines.0.quantity', 'Enter a quantity above 0', { lines: [buildLine({ quantity: 0 })] }],
    [
      'lines',
      'This amount is too large. Use 12 digits or fewer',
      { lines: [buildLine({ quantity: 2, rateMinor: 10 ** 12 })] },
    ],
  ])('rejects %s with "%s"', (expectedPath, expectedMessage, overrides) => {
    expect(listIssues(documentInputSchema, buildDocumentInput(overrides))).toEqual([
      [expectedPath, expectedMessage],
    ]);
  });

  test('reports a fractional rate instead of throwing', () => {
    const input = buildDocumentInput({ lines: [buildLine({ rateMinor: 1.5 })] });
    expect(listIssues(documentInputSchema, input)).toEqual([
      ['lines.0.rateMinor', expect.any(String)],
    ]);
  });
});

describe('documentSchema', () => {
  test.each([
    ['total', { total: 1 }],
    ['status', { status: 'accepted' }],
  ])('rejects a stored invoice with an inconsistent %s', (expectedPath, overrides) => {
    expect(listIssues(documentSchema, { ...buildDocument(), ...overrides })).toEqual([
      [expectedPath, expect.any(String)],
    ]);
  });
});

describe('getDisplayStatus', () => {
  test.each([
    ['invoice', 'sent', '2027-03-09', 'overdue'],
    ['invoice', 'sent', TODAY, 'sent'],
    ['invoice', 'sent', null, 'sent'],
    ['invoice', 'draft', '2027-03-09', 'draft'],
    ['estimate', 'sent', '2027-03-09', 'sent'],
  ])('an %s that is %s and due %s shows as %s', (type, status, dueDate, expected) => {
    expect(getDisplayStatus({ type, status, dueDate }, TODAY)).toBe(expected);
  });
});

describe('copies', () => {
  test('a 14-day invoice duplicated on March 1 is due on March 15', () => {
    const source = buildDocument({ issueDate: '2027-01-10', dueDate: '2027-01-24' });
    expect(createDuplicateInput(source, '2027-03-01')).toMatchObject({
      issueDate: '2027-03-01',
      dueDate: '2027-03-15',
    });
  });

  test('a duplicate keeps the currency, discount, tax rate, terms and notes', () => {
    const content = {
      currency: 'EUR',
      discountType: 'percent',
      discountValue: 10,
      taxRate: 21,
      terms: 'Net 30',
      notes: 'Side gate',
    };
    expect(createDuplicateInput(buildDocument(content), TODAY)).toMatchObject(content);
  });

  test('a duplicate clears the payment, the transcript and the conversion link', () => {
    const source = buildDocument({
      amountPaidMinor: 500,
      sourceText: 'parts $100',
      convertedFromId: buildDocument().id,
      lines: [buildLine({ sourceText: 'parts $100' })],
    });
    expect(createDuplicateInput(source, TODAY)).toMatchObject({
      amountPaidMinor: 0,
      sourceText: null,
      convertedFromId: null,
      lines: [{ sourceText: null }],
    });
  });

  test('a conversion keeps the deposit', () => {
    const estimate = buildDocument({ type: 'estimate', amountPaidMinor: 500 });
    expect(createConversionInput(estimate, TODAY).amountPaidMinor).toBe(500);
  });
});
