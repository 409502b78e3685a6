import type { DocumentFields } from '@/domain/parser/token';
import { tokenizeText } from '@/domain/parser/tokenizeText';
import { TOTAL_WORDS } from '@/domain/parser/vocabulary/prices';
import { computeDocumentTotals, computeLineAmount } from '@/domain/totals';

import { createReviewLine, type DraftLine } from './draftLine';

function isBarePrice({ reviewReason, clause }: DraftLine): boolean {
  return reviewReason === 'missingDescription' && clause?.quantities.length === 0;
}

function hasTotalWord({ sourceText }: DraftLine): boolean {
  return tokenizeText(sourceText).some(({ key }) => TOTAL_WORDS.has(key));
}

/** Returns each figure that a speaker could call the total. */
function computeTotals(lines: DraftLine[], fields: DocumentFields): number[] {
  const { subtotal, discountTotal, total } = computeDocumentTotals({
    lines,
    discountType: fields.discount?.type ?? 'none',
    discountValue: fields.discount?.value ?? 0,
    taxRate: fields.taxRate ?? 0,
  });
  return [subtotal, subtotal - discountTotal, total, total - (fields.amountPaidMinor ?? 0)];
}

/** Drops each bare price that repeats a sum, and flags a stated total that matches none. */
export function removeStatedTotals(lines: DraftLine[], fields: DocumentFields): DraftLine[] {
  const items = lines.filter((line) => !isBarePrice(line));
  if (items.length === lines.length || items.every(({ rateMinor }) => rateMinor === 0))
    return lines;

  const totals = computeTotals(items, fields);
  let lastAmount = 0;
  let runningTotal = 0;
  return lines.flatMap((line) => {
    if (!isBarePrice(line)) {
      lastAmount = computeLineAmount(line);
      runningTotal += lastAmount;
      return line;
    }
    if ([0, lastAmount, runningTotal, ...totals].includes(line.rateMinor)) return [];
    const source = { text: line.sourceText, offset: line.offset };
    return hasTotalWord(line) ? createReviewLine(source, 'totalMismatch') : line;
  });
}
