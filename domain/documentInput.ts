// The ways in which the editor's input starts: blank, from a saved document, or as a copy of one.
import type { BusinessProfile } from './businessProfile';
import { addCalendarDays, type CalendarDate, countDaysBetween } from './calendarDate';
import { type Document, type DocumentInput, documentInputSchema } from './document';
import type { DocumentType } from './documentStatus';
import { createLineInput } from './lineItem';
import { createRecordId } from './record';

export function createBlankInput(
  type: DocumentType,
  profile: BusinessProfile,
  today: CalendarDate,
): DocumentInput {
  return {
    id: createRecordId(),
    type,
    number: null,
    clientId: null,
    newClientName: null,
    isClientReselected: false,
    currency: profile.currency,
    issueDate: today,
    dueDate: addCalendarDays(today, profile.defaultDueDays),
    terms: profile.defaultTerms,
    notes: '',
    lines: [],
    discountType: 'none',
    discountValue: 0,
    taxRate: profile.defaultTaxRate,
    amountPaidMinor: 0,
    sourceText: null,
    convertedFromId: null,
  };
}

export function createEditInput(document: Document): DocumentInput {
  return documentInputSchema.parse({ ...document, newClientName: null, isClientReselected: false });
}

/** The copy is issued `today` and allows as many days to pay as `source` did. */
export function createDuplicateInput(source: Document, today: CalendarDate): DocumentInput {
  const { issueDate, dueDate } = source;
  return {
    ...createEditInput(source),
    id: createRecordId(),
    number: null,
    issueDate: today,
    dueDate: dueDate === null ? null : addCalendarDays(today, countDaysBetween(issueDate, dueDate)),
    lines: source.lines.map((line) => createLineInput({ ...line, sourceText: null })),
    amountPaidMinor: 0,
    sourceText: null,
    convertedFromId: null,
  };
}

export function createConversionInput(estimate: Document, today: CalendarDate): DocumentInput {
  return {
    ...createDuplicateInput(estimate, today),
    type: 'invoice',
    amountPaidMinor: estimate.amountPaidMinor,
    convertedFromId: estimate.id,
  };
}
