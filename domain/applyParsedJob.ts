import { appendText } from './appendText';
import type { DocumentInput } from './document';
import { changeDueDate } from './documentEdits';
import { MAX_JOB_TEXT_LENGTH } from './limits';
import { createLineInput } from './lineItem';
import type { ParsedJob } from './parser/types';

function getClientChanges({ clientId, clientName }: ParsedJob): Partial<DocumentInput> {
  if (clientId) return { clientId, newClientName: null };
  return clientName ? { clientId: null, newClientName: clientName } : {};
}

/**
 * Appends the lines and notes of `job` to `input`, and replaces the other fields that it states.
 * `job.type` is not applied, because the type of a saved document is locked.
 */
export function applyParsedJob(
  input: DocumentInput,
  job: ParsedJob,
  jobText: string,
): DocumentInput {
  const sourceText = appendText(input.sourceText ?? '', jobText);
  return {
    ...(job.dueDate ? changeDueDate(input, job.dueDate) : input),
    ...getClientChanges(job),
    lines: [...input.lines, ...job.lines.map((line) => createLineInput(line))],
    notes: appendText(input.notes, job.notes ?? ''),
    discountType: job.discount?.type ?? input.discountType,
    discountValue: job.discount?.value ?? input.discountValue,
    taxRate: job.taxRate ?? input.taxRate,
    amountPaidMinor: job.amountPaidMinor ?? input.amountPaidMinor,
    // The user cannot shorten the stored transcript, so its oldest part is dropped at the limit.
    sourceText: sourceText.slice(-MAX_JOB_TEXT_LENGTH) || null,
  };
}
