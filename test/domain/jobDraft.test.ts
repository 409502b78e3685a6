import times from 'lodash/times';

import type { DocumentInput } from '@/domain/document';
import { createJobDraft } from '@/domain/jobDraft';
import { buildDocumentInput, buildLine, TODAY } from '@/test/support/builders';

const CONTEXT = {
  referenceDate: TODAY,
  locale: 'en-US',
  currency: 'USD',
  clients: [],
  savedLineItems: [],
};

function createDraft(text: string, input: Partial<DocumentInput> = {}, canChangeType = false) {
  return createJobDraft(text, { baseInput: buildDocumentInput(input), canChangeType }, CONTEXT);
}

function getLimitMessage(text: string, input?: Partial<DocumentInput>) {
  return createDraft(text, input).limitMessage;
}

describe('createJobDraft', () => {
  it.each([
    [true, 'estimate'],
    [false, 'invoice'],
  ])('with canChangeType %s, a quote makes an invoice an %s', (canChangeType, expectedType) => {
    expect(createDraft('Quote parts $45', {}, canChangeType).input.type).toBe(expectedType);
  });

  it('names the line limit for a text of 501 lines', () => {
    expect(getLimitMessage('parts $45\n'.repeat(501), { lines: [] })).toMatch('up to 500 lines');
  });

  it('accepts the 500th line', () => {
    expect(getLimitMessage('parts $45', { lines: times(499, () => buildLine()) })).toBeNull();
  });

  it('counts the lines that the document already has toward the limit', () => {
    expect(getLimitMessage('parts $45', { lines: times(500, () => buildLine()) })).toBe(
      'An invoice holds up to 500 lines. Move some to a second one',
    );
  });

  it('names the job text limit', () => {
    expect(getLimitMessage('a'.repeat(20_012))).toBe(
      'A job holds up to 20,000 characters. Remove 12 characters',
    );
  });

  it('counts the notes that the document already has toward the limit', () => {
    expect(getLimitMessage('note: gate is locked', { notes: 'a'.repeat(5_000) })).toBe(
      'Notes hold up to 5,000 characters. Shorten the note',
    );
  });
});
