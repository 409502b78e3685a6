import { MAX_AMOUNT_MINOR, MAX_DESCRIPTION_LENGTH, MAX_LINE_COUNT } from '@/domain/limits';
import type { ParsedLine } from '@/domain/parser/types';

import { createReviewLine, type DraftLine } from './draftLine';

/** Replaces the lines that do not fit in a document with one line that keeps their text. */
function limitLineCount(lines: DraftLine[]): DraftLine[] {
  if (lines.length <= MAX_LINE_COUNT) return lines;
  const text = lines
    .slice(MAX_LINE_COUNT - 1)
    .map(({ sourceText }) => sourceText)
    .join(' ');
  return [
    ...lines.slice(0, MAX_LINE_COUNT - 1),
    createReviewLine({ text, offset: 0 }, 'overLimit'),
  ];
}

function finishLine(line: DraftLine): ParsedLine {
  const { kind, description, quantity, unit, rateMinor, taxable, sourceText } = line;
  const isTooLong = description.length > MAX_DESCRIPTION_LENGTH;
  const isTooLarge = quantity * rateMinor > MAX_AMOUNT_MINOR;
  const reviewReason = isTooLong || isTooLarge ? 'overLimit' : line.reviewReason;
  return {
    kind,
    description: description.slice(0, MAX_DESCRIPTION_LENGTH),
    quantity,
    unit,
    rateMinor: isTooLarge ? 0 : rateMinor,
    taxable,
    needsReview: reviewReason !== undefined,
    ...(reviewReason && { reviewReason }),
    sourceText,
  };
}

/** Puts the lines in spoken order and within the domain's limits. */
export function finishLines(lines: readonly DraftLine[]): ParsedLine[] {
  return limitLineCount([...lines].sort((left, right) => left.offset - right.offset)).map(
    finishLine,
  );
}
