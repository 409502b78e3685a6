import type { LineUnit } from '@/domain/lineItem';
import { getKey } from '@/domain/parser/token';
import { DETERMINERS } from '@/domain/parser/vocabulary/grammar';
import { SHORT_UNITS } from '@/domain/parser/vocabulary/units';
import { isContent, isDuration, isPlural } from '@/domain/parser/wordClass';
import type { ReviewReason } from '@/domain/reviewReason';

import type { Clause, Quantity } from './clause';

export interface BilledQuantity {
  value: number;
  unit: LineUnit;
  /** The token that states the quantity. The description leaves it out. */
  token?: Quantity;
  reviewReason?: ReviewReason;
}

/** From this price up, "40 gal Rheem @ 900" is one item of that size and not 40 gallons. */
const MIN_SIZED_ITEM_PRICE = 150;
/** From this hourly rate up, a crew's rate more likely covers all of its members. */
const MIN_HOURLY_CREW_RATE = 100;

function findBilledToken({ tokens, quantities, price }: Clause): Quantity | undefined {
  const candidates = quantities.filter(({ role }) => role !== 'crew');
  const definite = candidates.filter(({ role }) => role !== 'size' && role !== 'possibleSize');
  const hasPriceUnit = ({ unit }: Quantity): boolean =>
    price?.unit !== undefined && (unit === price.unit || SHORT_UNITS[unit] === price.unit);
  const evident =
    definite.findLast(hasPriceUnit) ??
    candidates.findLast(hasPriceUnit) ??
    (price?.basis === 'rate'
      ? definite.findLast(({ offset }) => offset < price.offset)
      : undefined) ??
    definite.findLast(isDuration);
  if (evident) return evident;
  if (price?.basis === 'rate')
    return definite.at(-1) ?? quantities.findLast(({ role }) => role !== 'size');
  // One price for a list is for no single count: "2 bedrooms and the hallway $900".
  const isList = tokens.some(
    ({ key }, index) => index > 1 && key === 'and' && DETERMINERS.has(getKey(tokens, index + 1)),
  );
  return definite.length === 1 && !isList ? definite[0] : undefined;
}

/** "$85 an hour" and "elbows at $2.40" need a quantity. "$40 a month" is for one month. */
function needsQuantity({ price, content }: Clause): boolean {
  if (price?.unit) return price.unit !== 'month' && price.unit !== 'week';
  return price?.basis === 'rate' && isPlural(content.at(-1)?.key ?? '');
}

function findDoubt(token: Quantity, { quantities, price }: Clause): ReviewReason | undefined {
  const priceUnit = price?.unit ?? 'ea';
  if (![token.unit, SHORT_UNITS[token.unit], 'ea'].includes(priceUnit)) return 'unitMismatch';
  const hasRival = quantities.some(
    (other) => other.unit === token.unit && !other.role && other.value !== token.value,
  );
  return token.ambiguity || (hasRival && price?.basis === 'rate') ? 'ambiguousNumber' : undefined;
}

function multiplyByCrew(
  time: BilledQuantity,
  crew: Quantity,
  { price, tokens }: Clause,
): BilledQuantity {
  const crewTime = { ...time, value: time.value * crew.value };
  if (price?.crewBasis === 'crew' || (price && price.basis !== 'rate')) return time;
  const isPerPerson =
    price?.crewBasis === 'person' ||
    price?.unit === 'ea' ||
    time.token?.role === 'perItem' ||
    getKey(tokens, tokens.indexOf(crew) + 1) === 'x';
  if (isPerPerson) return crewTime;
  const isCrewRate = time.unit === 'hr' && (price?.value ?? 0) >= MIN_HOURLY_CREW_RATE;
  return { ...(isCrewRate ? time : crewTime), reviewReason: 'crewRate' };
}

/** Chooses what the price of `clause` is for. Its other quantities belong to the description. */
export function selectQuantity(clause: Clause): BilledQuantity {
  const { tokens, quantities, price } = clause;
  const token = findBilledToken(clause);
  if (!token) {
    const reviewReason = needsQuantity(clause) ? 'missingQuantity' : undefined;
    return { value: 1, unit: price?.unit ?? 'ea', reviewReason };
  }
  if (
    token.role === 'possibleSize' &&
    !price?.unit &&
    (price?.value ?? 0) >= MIN_SIZED_ITEM_PRICE
  ) {
    return { value: 1, unit: 'ea', reviewReason: 'ambiguousNumber' };
  }

  // A count of no noun is in the rate's unit: "3 @ $85/hr".
  const isBareCount =
    token.unit === 'ea' && !isContent(tokens[tokens.indexOf(token) + 1]) && token.role !== 'crew';
  const { value } = token;
  const unit = isBareCount ? (price?.unit ?? 'ea') : token.unit;
  const billed = { value, unit, token, reviewReason: findDoubt({ ...token, unit }, clause) };
  const crew = quantities.find(({ role }) => role === 'crew');
  // "4 visits, 2 hours each" and "3 rooms x 2 hours" state a product.
  const isFactor = token.role === 'perItem' || getKey(tokens, tokens.indexOf(token) - 1) === 'x';
  const repeatCount = isFactor
    ? quantities.find((other) => other !== token && !other.role)
    : undefined;
  const repeated = { ...billed, value: value * (repeatCount?.value ?? 1) };
  return crew && isDuration(token) ? multiplyByCrew(repeated, crew, clause) : repeated;
}
