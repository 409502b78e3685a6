import type { DocumentType } from './documentStatus';
import { MAX_SEQUENCE } from './limits';

const MIN_SEQUENCE_DIGITS = 4;

/** The business profile fields that number each type of document. */
export const NUMBERING_FIELDS = {
  invoice: { prefix: 'invoicePrefix', sequence: 'nextInvoiceSeq' },
  estimate: { prefix: 'estimatePrefix', sequence: 'nextEstimateSeq' },
} as const satisfies Record<DocumentType, unknown>;

export function formatDocumentNumber(prefix: string, sequence: number): string {
  return prefix + String(sequence).padStart(MIN_SEQUENCE_DIGITS, '0');
}

/** Two numbers are the same when their keys are equal. */
export function getNumberKey(number: string): string {
  return number.normalize().trim().toLowerCase();
}

/** Returns null unless `number` is `prefix` followed by a sequence that has a successor. */
export function parseSequence(number: string, prefix: string): number | null {
  const numberKey = getNumberKey(number);
  const prefixKey = getNumberKey(prefix);
  const digits = numberKey.slice(prefixKey.length);
  if (!numberKey.startsWith(prefixKey) || !/^\d+$/.test(digits)) return null;
  return Number(digits) < MAX_SEQUENCE ? Number(digits) : null;
}
