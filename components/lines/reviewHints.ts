import type { LineInput } from '@/domain/lineItem';
import type { ReviewReason } from '@/domain/reviewReason';

const DOCUMENT_FIELD_HINTS: Partial<Record<ReviewReason, string>> = {
  unclearDiscount: 'Delete this line and set it under Discount.',
  unclearTax: 'Delete this line and set it under Tax.',
  unclearPayment: 'If it’s been paid, delete this line and enter it under Already paid.',
  unclearDueDate: 'Delete this line and pick the date above the lines.',
};

/** Returns instructions if the source text of `line` describes a document field, not a charge. */
export function getDocumentFieldHint({ reviewReason }: LineInput): string | undefined {
  return reviewReason ? DOCUMENT_FIELD_HINTS[reviewReason] : undefined;
}
