import maxBy from 'lodash/maxBy';

import { type DocumentInput, documentInputSchema } from '@/domain/document';
import type { LineInput } from '@/domain/lineItem';
import { computeLineAmount } from '@/domain/totals';

import type { EditorSheetName } from './editorStore';

const SHEET_BY_FIELD: Partial<Record<keyof DocumentInput, EditorSheetName>> = {
  newClientName: 'client',
  number: 'number',
  issueDate: 'issueDate',
  dueDate: 'dueDate',
  terms: 'terms',
  discountValue: 'discount',
  taxRate: 'tax',
  amountPaidMinor: 'amountPaid',
  notes: 'notes',
};

/** A reason that `input` cannot be saved, with the sheet or the line in which to fix it. */
export interface InputError {
  message: string;
  sheetName?: EditorSheetName;
  line?: LineInput;
}

export function findInputError(input: DocumentInput): InputError | null {
  const issue = documentInputSchema.safeParse(input).error?.issues[0];
  if (!issue) return null;

  const { message, code } = issue;
  const [field, lineIndex] = issue.path as [keyof DocumentInput, number?];
  if (field !== 'lines') return { message, sheetName: SHEET_BY_FIELD[field] };
  if (lineIndex !== undefined) return { message, line: input.lines[lineIndex] };
  // The list as a whole has too many lines, or too large a total.
  const line = code === 'too_big' ? input.lines.at(-1) : maxBy(input.lines, computeLineAmount);
  return { message, line };
}
