import type { Token } from '@/domain/parser/token';
import { ADJUSTMENT_WORDS, CONDITION_WORDS } from '@/domain/parser/vocabulary/statements';
import { DISTANCE_UNITS, TIME_UNITS } from '@/domain/parser/vocabulary/units';
import { isDuration } from '@/domain/parser/wordClass';
import type { ReviewReason } from '@/domain/reviewReason';

import {
  classifyDescription,
  classifyKind,
  type DescriptionClass,
  getContinuedClass,
} from './classifyKind';
import type { Clause } from './clause';
import { describeClause, getSource } from './describeClause';
import { createReviewLine, type DraftLine } from './draftLine';
import { priceClause } from './priceClause';
import type { BilledQuantity } from './selectQuantity';

function getDescription(clause: Clause, { token, unit }: BilledQuantity): string {
  const description = describeClause(clause, token);
  if (DISTANCE_UNITS.has(unit)) return description || 'Mileage';
  if (!TIME_UNITS.has(unit)) return description;
  const crew = clause.quantities.find(({ role }) => role === 'crew');
  return (description || 'Labor') + (crew ? ` (crew of ${crew.value})` : '');
}

function findOmission(
  { price, tokens, content }: Clause,
  description: string,
): ReviewReason | undefined {
  if (!price && content[0]?.key === 'free') return undefined;
  if (!price || price.basis === 'pending' || price.basis === 'repeated') return 'missingPrice';
  if (!description) return 'missingDescription';
  if (tokens.some(({ key }) => CONDITION_WORDS.has(key))) return 'priceInNote';
  // A percentage before goods describes them: "96% furnace".
  const isAdjustment = ({ type, key }: Token, index: number): boolean =>
    type === 'percent'
      ? classifyDescription(tokens.slice(index + 1, index + 4)) !== 'goods'
      : ADJUSTMENT_WORDS.has(key);
  return tokens.some(isAdjustment) ? 'chargeOrCredit' : undefined;
}

function buildLine(clause: Clause, currency: string, continuedClass?: DescriptionClass): DraftLine {
  const source = getSource(clause);
  const pricing = priceClause(clause, currency);
  if (!pricing) return createReviewLine(source, 'overLimit');

  const { quantity, rateMinor, reviewReason } = pricing;
  const description = getDescription(clause, quantity);
  return {
    kind: classifyKind(clause.tokens, quantity.unit, continuedClass),
    description: description || 'Item',
    quantity: quantity.value,
    unit: quantity.unit,
    rateMinor,
    taxable: true,
    reviewReason: findOmission(clause, description) ?? reviewReason,
    sourceText: source.text,
    offset: source.offset,
    clause,
  };
}

/** Nearly every job has work in it. If no clause names any, the first unlisted noun does. */
function getOpeningClass(clauses: readonly Clause[]): DescriptionClass | undefined {
  const isWork = ({ tokens, quantities }: Clause): boolean =>
    quantities.some(isDuration) || classifyDescription(tokens) === 'work';
  return clauses[0]?.quantities.length || clauses.some(isWork) ? undefined : 'unlisted';
}

/** Builds one line from each clause. */
export function buildLines(clauses: readonly Clause[], currency: string): DraftLine[] {
  let continuedClass: DescriptionClass | undefined;
  return clauses.map((clause, index) => {
    const line = buildLine(
      clause,
      currency,
      index === 0 ? getOpeningClass(clauses) : continuedClass,
    );
    continuedClass =
      line.kind === 'material' ? undefined : (continuedClass ?? getContinuedClass(clause.content));
    return line;
  });
}
