import type { LineUnit } from '@/domain/lineItem';
import { getKey } from '@/domain/parser/token';
import { DETERMINERS } from '@/domain/parser/vocabulary/grammar';
import { SHORT_UNITS } from '@/domain/parser/vocabulary/units';
import { isContent, isDuration, isPlural } from '@/domain/parser/wordClass';
import type { ReviewReason } from '@/domain/reviewReason';

import { type Clause, isDefinite, type Price, type Quantity } from './clause';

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

function hasUnit(quantity: Quantity, unit: LineUnit): boolean {
  return quantity.unit === unit || SHORT_UNITS[quantity.unit] === unit;
}

/** A rate is for the quantity in its unit, else for the nearest one that can be billed. */
function findRatedToken({ quantities }: Clause, price: Price): Quantity | undefined {
  const definite = quantities.filter(isDefinite);
  const hasPriceUnit = (quantity: Quantity): boolean =>
    quantity.role !== 'crew' && price.unit !== undefined && hasUnit(quantity, price.unit);
  return (
    definite.findLast(hasPriceUnit) ??
    quantities.findLast(hasPriceUnit) ??
    definite.findLast(({ offset }) => offset < price.offset) ??
    quantities.findLast(({ role }) => role !== 'size')
  );
}

/** A total for a list is for none of its counts: "2 bedrooms and the hallway $900". */
function findTotaledToken({ tokens, quantities }: Clause): Quantity | undefined {
  const definite = quantities.filter(isDefinite);
  const isList = tokens.some(
    ({ key }, index) =>
      key === 'and' && isContent(tokens[index - 1]) && DETERMINERS.has(getKey(tokens, index + 1)),
  );
  return (
    definite.findLast(isDuration) ?? (definite.length === 1 && !isList ? definite[0] : undefined)
  );
}

/** "$85 an hour" and "elbows at $2.40" need a quantity. "$40 a month" is for one month. */
function needsQuantity({ price, content }: Clause): boolean {
  if (price?.unit) return price.unit !== 'month' && price.unit !== 'week';
  return price?.basis === 'rate' && isPlural(content.at(-1)?.text.toLowerCase() ?? '');
}

function readQuantity(token: Quantity, { tokens, quantities, price }: Clause): BilledQuantity {
  const { value, unit } = token;
  const priceUnit = price?.unit ?? 'ea';
  if (priceUnit !== 'ea' && !hasUnit(token, priceUnit)) {
    // A count of no noun is in the unit of its rate: "3 @ $85/hr".
    const isBareCount =
      unit === 'ea' && token.role !== 'crew' && !isContent(tokens[tokens.indexOf(token) + 1]);
    return isBareCount
      ? { value, unit: priceUnit, token }
      : { value, unit, token, reviewReason: 'unitMismatch' };
  }
  const hasRival = quantities.some(
    (other) => !other.role && other.unit === unit && other.value !== value,
  );
  const isAmbiguous = token.ambiguity || (hasRival && price?.basis === 'rate');
  return { value, unit, token, reviewReason: isAmbiguous ? 'ambiguousNumber' : undefined };
}

/** Returns the 4 of "4 visits, 2 hours each" or "4 rooms x 2 hours", else 1. */
function getRepeatCount(token: Quantity, { tokens, quantities }: Clause): number {
  const isFactor = token.role === 'perItem' || getKey(tokens, tokens.indexOf(token) - 1) === 'x';
  const count = quantities.find((other) => other !== token && !other.role);
  return isFactor && count ? count.value : 1;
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
  const { quantities, price } = clause;
  const token = price?.basis === 'rate' ? findRatedToken(clause, price) : findTotaledToken(clause);
  if (!token) {
    const reviewReason = needsQuantity(clause) ? 'missingQuantity' : undefined;
    return { value: 1, unit: price?.unit ?? 'ea', reviewReason };
  }
  if (
    token.role === 'possibleSize' &&
    price &&
    !price.unit &&
    price.value >= MIN_SIZED_ITEM_PRICE
  ) {
    return { value: 1, unit: 'ea', reviewReason: 'ambiguousNumber' };
  }

  const billed = {
    ...readQuantity(token, clause),
    value: token.value * getRepeatCount(token, clause),
  };
  const crew = quantities.find(({ role }) => role === 'crew');
  return crew && isDuration(token) ? multiplyByCrew(billed, crew, clause) : billed;
}
