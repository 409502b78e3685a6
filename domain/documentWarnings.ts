import type { Document } from './document';
import { formatCount } from './formatCount';

export interface DocumentWarning {
  message: string;
  /** The part of the editor that resolves it. */
  field: 'lines' | 'client';
  actionLabel: string;
}

/** Lists what the user would want to fix before sending, most important first. None blocks export. */
export function listDocumentWarnings({
  lines,
  clientSnapshot,
  total,
}: Document): DocumentWarning[] {
  const warnings: DocumentWarning[] = [];
  const flaggedCount = lines.filter((line) => line.needsReview).length;
  if (flaggedCount > 0) {
    const message = `${formatCount(flaggedCount, 'line')} still to check`;
    warnings.push({ message, field: 'lines', actionLabel: 'Check now' });
  }
  if (!clientSnapshot) {
    warnings.push({ message: 'No client yet', field: 'client', actionLabel: 'Add a client' });
  }
  if (total === 0) {
    warnings.push({ message: 'The total is zero', field: 'lines', actionLabel: 'Add a price' });
  }
  return warnings;
}
