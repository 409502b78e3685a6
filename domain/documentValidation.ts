// The document rules that span several fields.
import type { z } from 'zod';

import type { CalendarDate } from './calendarDate';
import {
  type DocumentStatus,
  type DocumentType,
  isReadOnly,
  SELECTABLE_STATUSES,
} from './documentStatus';
import { AMOUNT_TOO_LARGE_MESSAGE, amountMinorSchema, percentSchema } from './fieldSchemas';
import { MAX_AMOUNT_MINOR } from './limits';
import type { LineContent } from './lineItem';
import {
  computeDocumentTotals,
  computeLineAmount,
  type DocumentTotals,
  type TotalsInput,
} from './totals';

interface DocumentContent extends TotalsInput {
  issueDate: CalendarDate;
  dueDate: CalendarDate | null;
  amountPaidMinor: number;
}

interface StoredDocument extends DocumentContent, DocumentTotals {
  type: DocumentType;
  status: DocumentStatus;
  lines: readonly (LineContent & { amountMinor: number })[];
}

export const OVERPAID_MESSAGE = 'Enter an amount no higher than the total';

const TOTAL_FIELDS = ['subtotal', 'discountTotal', 'taxTotal', 'total'] as const;

function addIssue(context: z.RefinementCtx, field: string, message: string): void {
  context.addIssue({ code: 'custom', path: [field], message });
}

export function checkDocumentContent(document: DocumentContent, context: z.RefinementCtx): void {
  const discountSchema = document.discountType === 'percent' ? percentSchema : amountMinorSchema;
  const discountIssue = discountSchema.safeParse(document.discountValue).error?.issues[0];
  if (discountIssue) addIssue(context, 'discountValue', discountIssue.message);
  if (document.dueDate !== null && document.dueDate < document.issueDate) {
    addIssue(context, 'dueDate', 'Pick a date on or after the issue date');
  }
  // Totals are defined only for valid fields.
  if (context.issues.length > 0) return;

  const { subtotal, total } = computeDocumentTotals(document);
  if (Math.max(subtotal, total) > MAX_AMOUNT_MINOR) {
    addIssue(context, 'lines', AMOUNT_TOO_LARGE_MESSAGE);
  }
  if (document.amountPaidMinor > total) {
    addIssue(context, 'amountPaidMinor', OVERPAID_MESSAGE);
  }
}

/** Also checks the derived fields, for a document that comes from an export file or from sync. */
export function checkStoredDocument(document: StoredDocument, context: z.RefinementCtx): void {
  checkDocumentContent(document, context);
  if (context.issues.length > 0) return;

  if (!SELECTABLE_STATUSES[document.type].includes(document.status) && !isReadOnly(document)) {
    addIssue(context, 'status', `An ${document.type} can’t be ${document.status}`);
  }
  if (document.lines.some((line) => line.amountMinor !== computeLineAmount(line))) {
    addIssue(context, 'lines', 'A line’s amount doesn’t match its quantity and rate');
  }
  const expectedTotals = computeDocumentTotals(document);
  const incorrectField = TOTAL_FIELDS.find((field) => document[field] !== expectedTotals[field]);
  if (incorrectField) addIssue(context, incorrectField, 'The totals don’t match the lines');
}
