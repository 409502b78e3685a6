// Edits that change more than one field. An invoice's terms never contradict its due date. An
// estimate's `dueDate` is the end of its validity, which its payment terms do not describe.
import { addCalendarDays, type CalendarDate, countDaysBetween } from './calendarDate';
import type { DocumentInput } from './document';
import type { DocumentType } from './documentStatus';
import { MAX_DUE_DAYS } from './limits';
import { createLineInput } from './lineItem';
import { alignTermsWithDueDays, isNetTermsOnly, parseTermsDueDays } from './paymentTerms';
import { createRecordId } from './record';

export function getDueDays({ issueDate, dueDate }: DocumentInput): number | null {
  return dueDate === null ? null : countDaysBetween(issueDate, dueDate);
}

/** The due date moves by as many days as the issue date. */
export function changeIssueDate(input: DocumentInput, issueDate: CalendarDate): DocumentInput {
  const dueDays = getDueDays(input);
  const dueDate = dueDays === null ? null : addCalendarDays(issueDate, dueDays);
  return { ...input, issueDate, dueDate };
}

/** Removing the due date also clears terms that state nothing but a payment period. */
export function changeDueDate(input: DocumentInput, dueDate: CalendarDate | null): DocumentInput {
  const { type, issueDate, terms } = input;
  if (type === 'estimate') return { ...input, dueDate };
  if (dueDate === null) return { ...input, dueDate, terms: isNetTermsOnly(terms) ? '' : terms };
  const dueDays = countDaysBetween(issueDate, dueDate);
  return { ...input, dueDate, terms: alignTermsWithDueDays(terms, dueDays) };
}

/** Moves an invoice's due date to the end of the payment period that its terms state, if any. */
export function alignDueDateWithTerms(input: DocumentInput): DocumentInput {
  const dueDays = parseTermsDueDays(input.terms);
  if (input.type === 'estimate' || dueDays === null || dueDays > MAX_DUE_DAYS) return input;
  return { ...input, dueDate: addCalendarDays(input.issueDate, dueDays) };
}

export function changeType(input: DocumentInput, type: DocumentType): DocumentInput {
  return alignDueDateWithTerms({ ...input, type });
}

/** Returns the same content as a new document, with the next number and no conversion link. */
export function createSeparateInput(input: DocumentInput): DocumentInput {
  return {
    ...input,
    id: createRecordId(),
    number: null,
    convertedFromId: null,
    lines: input.lines.map((line) => createLineInput(line)),
  };
}
