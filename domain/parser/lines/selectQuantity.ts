import type { LineUnit } from '@/domain/lineItem';
import { containsPhrase } from '@/domain/parser/phrase';
import { getKey } from '@/domain/parser/token';
import { DETERMINERS } from '@/domain/parser/vocabulary/grammar';
import { COMPANION_CUES, SHORT_UNITS } from '@/domain/parser/vocabulary/units';
import { isContent, isDuration, isPlural } from '@/domain/parser/wordClass';
import type { ReviewReason } from '@/domain/reviewReason';

import { classifyDescription } from './classifyDescription';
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
  const lastWord = content.at(-1)?.text.toLowerCase() ?? '';
  return price?.basis === 'rate' && (isPlural(lastWord) || lastWord === 'twice');
}

function readQuantity(token: Quantity, { tokens, quantities, price }: Clause): BilledQuantity {
  const { value, unit } = token;
  const priceUnit = price?.unit ?? 'ea';
  if (priceUnit !== 'ea' && !hasUnit(token, priceUnit)) {
    // A count of no noun is in the unit of its rate: "3 @ $85/hr".
    const isBareCount =
      unit === 'ea' && token.role !== 'crew' && !isContent(tokens[tokens.indexOf(token) + 1]);
    if (!isBareCount) return { value, unit, token, reviewReason: 'unitMismatch' };
    return { value, unit: priceUnit, token, reviewReason: token.ambiguity && 'ambiguousNumber' };
  }
  const hasRival = quantities.some(
    (other) => !other.role && other.unit === unit && other.value !== value,
  );
  const isAmbiguous = token.ambiguity || (hasRival && price?.basis === 'rate');
  return { value, unit, token, reviewReason: isAmbiguous ? 'ambiguousNumber' : undefined };
}

/** True for the 4 of "4 visits, 2 hours each", "4 visits of 2 hours" or "4 two hour visits". */
function isFactor(count: Quantity, measure: Quantity, { tokens, price }: Clause): boolean {
  const measureIndex = tokens.indexOf(measure);
  const previousKey = getKey(tokens, measureIndex - 1);
  if (measure.role === 'perItem' || previousKey === 'x') return true;
  const countIndex = measureIndex - (previousKey === 'of' ? 3 : 1);
  return tokens[countIndex] === count && measure.unit !== 'ea' && price?.unit === measure.unit;
}

/** Applies the other count of `clause`, if it has one, to `token`. */
function multiplyByCount(token: Quantity, clause: Clause): BilledQuantity {
  const { tokens, quantities, price } = clause;
  const billed = readQuantity(token, clause);
  const count = quantities.find((other) => other !== token && !other.role && other.value !== 1);
  if (!count) return billed;

  const isRate = price?.basis === 'rate';
  const hasFactor = isFactor(count, token, clause);
  // "4 lessons, 30 minutes each, at $35" may be per lesson, and "2 fans, 3 days at $30" per fan.
  const isAmbiguous = hasFactor
    ? token.value < 1 && !price?.unit
    : token.unit !== 'ea' && classifyDescription(tokens) !== 'work';
  return {
    ...billed,
    value: hasFactor ? token.value * count.value : token.value,
    reviewReason: isRate && isAmbiguous ? 'ambiguousNumber' : billed.reviewReason,
  };
}

function isRatePerPerson(price: Price | undefined): boolean {
  return price?.crewBasis === 'person' || price?.unit === 'ea';
}

function multiplyByCrew(
  time: BilledQuantity,
  crew: Quantity,
  { price, tokens }: Clause,
): BilledQuantity {
  const crewTime = { ...time, value: time.value * crew.value };
  if (price?.crewBasis === 'crew' || (price && price.basis !== 'rate')) return time;
  const isPerPerson =
    isRatePerPerson(price) ||
    time.token?.role === 'perItem' ||
    getKey(tokens, tokens.indexOf(crew) + 1) === 'x';
  if (isPerPerson) return crewTime;
  const isCrewRate = time.unit === 'hr' && (price?.value ?? 0) >= MIN_HOURLY_CREW_RATE;
  return { ...(isCrewRate ? time : crewTime), reviewReason: 'crewRate' };
}

/** Chooses what the price of `clause` is for. Its other quantities belong to the description. */
export function selectQuantity(clause: Clause): BilledQuantity {
  const { quantities, price } = clause;
  if (price?.basis === 'flat') return { value: 1, unit: 'ea' };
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

  const billed = multiplyByCount(token, clause);
  if (!isDuration(token)) return billed;
  const crew = quantities.find(({ role }) => role === 'crew');
  if (crew) return multiplyByCrew(billed, crew, clause);
  const hasUncountedCrew = isRatePerPerson(price) && containsPhrase(COMPANION_CUES, clause.tokens);
  return hasUncountedCrew ? { ...billed, reviewReason: 'crewRate' } : billed;
}
