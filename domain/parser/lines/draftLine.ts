import upperFirst from 'lodash/upperFirst';

import type { Token } from '@/domain/parser/token';
import type { ParsedLine } from '@/domain/parser/types';
import type { ReviewReason } from '@/domain/reviewReason';

import type { Clause } from './clause';

/** A line while later stages can still price, edit or remove it. */
export interface DraftLine extends Omit<ParsedLine, 'needsReview'> {
  /** Where the line starts in the job text. */
  offset: number;
  /** Undefined for a line that only reports text. */
  clause?: Clause;
}

/** Returns a line that bills nothing and shows the user text that needs a decision. */
export function createReviewLine(
  { text, offset }: Pick<Token, 'text' | 'offset'>,
  reviewReason: ReviewReason,
): DraftLine {
  return {
    kind: 'other',
    description: upperFirst(text),
    quantity: 1,
    unit: 'ea',
    rateMinor: 0,
    taxable: true,
    reviewReason,
    sourceText: text,
    offset,
  };
}
