import type { LineKind } from '@/domain/lineItem';
import { isLikelyCount } from '@/domain/parser/amounts/numberContext';
import { containsPhrase } from '@/domain/parser/phrase';
import type { Token, Tokens } from '@/domain/parser/token';
import { CONDITION_WORDS } from '@/domain/parser/vocabulary/notes';
import { OVERLAP_CUES, PARTIAL_TIME_CUES } from '@/domain/parser/vocabulary/prices';
import { ADJUSTMENT_WORDS } from '@/domain/parser/vocabulary/statements';
import { DISTANCE_UNITS, TIME_UNITS } from '@/domain/parser/vocabulary/units';
import { getNounPhrase, isContent } from '@/domain/parser/wordClass';
import type { ReviewReason } from '@/domain/reviewReason';

import { classifyDescription } from './classifyDescription';
import { classifyKinds } from './classifyKinds';
import type { Clause } from './clause';
import { describeClause, getSource } from './describeClause';
import { createReviewLine, type DraftLine } from './draftLine';
import { priceClause } from './priceClause';
import type { BilledQuantity } from './selectQuantity';

function getDescription(clause: Clause, { token, unit }: BilledQuantity): string {
  const description = describeClause(clause, token);
  if (DISTANCE_UNITS.has(unit)) return description || 'Mileage';
  if (!TIME_UNITS.has(unit)) return description;
  // The client needs to see why 3 hours on site are billed as 6.
  const crew = clause.quantities.find(({ role }) => role === 'crew');
  if (crew) return `${description || 'Labor'} (crew of ${crew.value})`;
  if (clause.content.length > 0) return description;
  return description ? `Labor (${description})` : 'Labor';
}

function lacksPrice({ price, content }: Clause): boolean {
  if (!price) return content[0]?.key !== 'free';
  return price.basis === 'pending' || price.basis === 'repeated';
}

/** True at "-$50" and at a discount or payment that no reader understood, but not at "96% furnace". */
function isAdjustment({ type, key }: Token, index: number, tokens: Tokens): boolean {
  if (key === '-')
    return tokens[index]?.hasSpaceBefore === true && tokens[index + 1]?.type === 'price';
  if (type !== 'percent') return ADJUSTMENT_WORDS.has(key);
  return classifyDescription(getNounPhrase(tokens, index + 1)) !== 'goods';
}

/** True for a number left in the description that may be the price or count of another item. */
function isAmbiguousNumber(token: Token): boolean {
  if (token.type === 'descriptor') return token.ambiguity !== undefined;
  return (
    token.type === 'quantity' &&
    token.unit === 'ea' &&
    token.role === 'possibleSize' &&
    !isLikelyCount(token)
  );
}

/** True for "including $120 in parts", and for the start of a breakdown: "$150 (paint $100". */
function overlapsOtherPrice({ tokens }: Clause, previous: Clause | undefined): boolean {
  const startsBreakdown =
    previous?.price !== undefined &&
    ['(', ':'].includes(tokens[0]?.text ?? '') &&
    isContent(tokens[1]);
  return startsBreakdown || containsPhrase(OVERLAP_CUES, tokens);
}

/** True for "first hour free", which may or may not be among the hours that another line bills. */
function isWaivedTime({ price, tokens }: Clause): boolean {
  return price?.basis === 'free' && containsPhrase(PARTIAL_TIME_CUES, tokens);
}

function findClauseDoubt(
  clause: Clause,
  quantity: BilledQuantity,
  description: string,
): ReviewReason | undefined {
  if (lacksPrice(clause)) return 'missingPrice';
  if (!description) return 'missingDescription';
  if (clause.tokens.some(({ key }) => CONDITION_WORDS.has(key))) return 'priceInNote';
  if (clause.tokens.some(isAdjustment) || isWaivedTime(clause)) return 'chargeOrCredit';
  const isAmbiguous = clause.tokens.some(
    (token) => token !== quantity.token && isAmbiguousNumber(token),
  );
  return isAmbiguous ? 'ambiguousNumber' : undefined;
}

function buildLine(clause: Clause, kind: LineKind, currency: string): DraftLine {
  const source = getSource(clause);
  const pricing = priceClause(clause, currency);
  if (!pricing) return createReviewLine(source, 'overLimit');

  const { quantity, rateMinor, reviewReason } = pricing;
  const description = getDescription(clause, quantity);
  return {
    kind,
    description: description || 'Item',
    quantity: quantity.value,
    unit: quantity.unit,
    rateMinor,
    taxable: true,
    reviewReason: findClauseDoubt(clause, quantity, description) ?? reviewReason,
    sourceText: source.text,
    offset: source.offset,
    clause,
  };
}

/** Builds one line from each clause. */
export function buildLines(clauses: readonly Clause[], currency: string): DraftLine[] {
  const kinds = classifyKinds(clauses);
  return clauses.map((clause, index) => {
    const line = buildLine(clause, kinds[index] ?? 'other', currency);
    const isOverlapping = !line.reviewReason && overlapsOtherPrice(clause, clauses[index - 1]);
    return isOverlapping ? { ...line, reviewReason: 'overlappingPrice' } : line;
  });
}
