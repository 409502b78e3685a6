import { isAmount, joinTokens } from '@/domain/parser/token';
import { DISTANCE_UNITS, TIME_UNITS } from '@/domain/parser/vocabulary/units';
import type { ReviewReason } from '@/domain/reviewReason';

import { classifyKind, isSurfaceTreatment } from './classifyKind';
import type { Clause } from './clause';
import { describeClause, getSourceTokens } from './describeClause';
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

function findOmission({ price, tokens }: Clause, description: string): ReviewReason | undefined {
  if (!price || price.basis === 'pending' || price.basis === 'repeated') return 'missingPrice';
  if (!description) return 'missingDescription';
  return tokens.some(({ type }) => type === 'percent' || type === 'terms')
    ? 'ambiguousNumber'
    : undefined;
}

function buildLine(clause: Clause, currency: string, followsTreatment: boolean): DraftLine {
  const sourceTokens = getSourceTokens(clause);
  const source = { text: joinTokens(sourceTokens), offset: sourceTokens[0]?.offset ?? 0 };
  const pricing = priceClause(clause, currency);
  if (!pricing) return createReviewLine(source, 'overLimit');

  const { quantity, rateMinor, reviewReason } = pricing;
  const description = getDescription(clause, quantity);
  return {
    kind: classifyKind(clause.tokens, quantity.unit, followsTreatment),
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

/** Builds one line from each clause that has a description, a quantity or a price. */
export function buildLines(clauses: readonly Clause[], currency: string): DraftLine[] {
  let followsTreatment = false;
  return clauses
    .filter(({ tokens, content }) => content.length > 0 || tokens.some(isAmount))
    .map((clause) => {
      const line = buildLine(clause, currency, followsTreatment);
      followsTreatment =
        line.kind !== 'material' && (followsTreatment || isSurfaceTreatment(clause.content));
      return line;
    });
}
