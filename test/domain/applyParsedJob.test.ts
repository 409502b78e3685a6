import { applyParsedJob } from '@/domain/applyParsedJob';
import { type DocumentInput, documentInputSchema } from '@/domain/document';
import { MAX_JOB_TEXT_LENGTH } from '@/domain/limits';
import type { ParsedJob, ParsedLine } from '@/domain/parser/types';
import { buildDocumentInput } from '@/test/support/builders';

const UNPRICED_LINE: ParsedLine = {
  kind: 'other',
  description: 'Haul away old sink',
  quantity: 1,
  unit: 'ea',
  rateMinor: 0,
  taxable: true,
  needsReview: true,
  reviewReason: 'missingPrice',
  sourceText: 'haul away old sink',
};

function applyJob(job: Partial<ParsedJob>, input: Partial<DocumentInput> = {}) {
  return applyParsedJob(buildDocumentInput(input), { lines: [], ...job }, 'new words');
}

describe('applyParsedJob', () => {
  it('changes nothing for an empty job', () => {
    const input = buildDocumentInput({ taxRate: 8, notes: 'Side door', newClientName: 'Ana' });

    expect(applyParsedJob(input, { lines: [] }, '')).toEqual(input);
  });

  it('appends lines with their review reason and source words', () => {
    expect(applyJob({ lines: [UNPRICED_LINE] }).lines).toMatchObject([
      { description: 'Fix kitchen faucet' },
      UNPRICED_LINE,
    ]);
  });

  it('never changes the type', () => {
    expect(applyJob({ type: 'invoice' }, { type: 'estimate' }).type).toBe('estimate');
  });

  it('selects a matched client in place of a new name', () => {
    const input = applyJob({ clientId: 'maple', clientName: 'Maple' }, { newClientName: 'Ana' });

    expect(input).toMatchObject({ clientId: 'maple', newClientName: null });
  });

  it('makes an unmatched name a new client', () => {
    const input = applyJob({ clientName: 'Ana Ruiz' }, { clientId: 'maple' });

    expect(input).toMatchObject({ clientId: null, newClientName: 'Ana Ruiz' });
  });

  it.each([
    ['Net 14', 'Net 30'],
    ['Due on receipt. No cash.', 'Net 30. No cash.'],
    ['Payment is due within 14 days.', 'Payment is due within 30 days.'],
    ['Net 14. Please pay within two weeks.', 'Net 30. Please pay within 30 days.'],
    ['14 days', '30 days'],
    ['Payment terms: 7 days from the invoice date', 'Payment terms: 30 days from the invoice date'],
    ['Payment due upon completion', 'Payment due within 30 days'],
    ['To be paid within 10 business days', 'To be paid within 30 days'],
    ['Parts are guaranteed for 90 days.', 'Parts are guaranteed for 90 days.'],
    ['90 days warranty on labor', '90 days warranty on labor'],
  ])('with a due date in 30 days, turns the terms "%s" into "%s"', (terms, expectedTerms) => {
    expect(applyJob({ dueDate: '2027-04-09' }, { terms })).toMatchObject({
      dueDate: '2027-04-09',
      terms: expectedTerms,
    });
  });

  it('replaces the stated discount, tax rate and amount paid, even with 0', () => {
    const input = applyJob(
      { discount: { type: 'amount', value: 500 }, taxRate: 0, amountPaidMinor: 2_000 },
      { discountType: 'percent', discountValue: 10, taxRate: 8 },
    );

    expect(input).toMatchObject({
      discountType: 'amount',
      discountValue: 500,
      taxRate: 0,
      amountPaidMinor: 2_000,
    });
  });

  it('appends a note to the notes that the user typed', () => {
    expect(applyJob({ notes: 'One year warranty' }, { notes: 'Side door' }).notes).toBe(
      'Side door\nOne year warranty',
    );
  });

  it('stays valid when the combined transcript exceeds its limit', () => {
    const input = applyJob({}, { sourceText: 'a'.repeat(MAX_JOB_TEXT_LENGTH) });

    expect(documentInputSchema.parse(input).sourceText).toMatch(/a\nnew words$/);
  });
});
