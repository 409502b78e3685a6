import type { LineUnit } from '@/domain/lineItem';
import { SHORT_UNITS } from '@/domain/parser/vocabulary/units';
import type { ReviewReason } from '@/domain/reviewReason';

import { type Clause, isDuration, type Price, type Quantity } from './clause';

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

function findBilledToken({ quantities, price }: Clause): Quantity | undefined {
  const candidates = quantities.filter(({ role }) => role !== 'crew');
  const definite = candidates.filter(({ role }) => role !== 'size' && role !== 'possibleSize');
  const hasPriceUnit = ({ unit }: Quantity): boolean =>
    price?.unit !== undefined && (unit === price.unit || SHORT_UNITS[unit] === price.unit);
  const stated =
    definite.findLast(hasPriceUnit) ??
    candidates.findLast(hasPriceUnit) ??
    definite.findLast(isDuration) ??
    definite.at(-1);
  if (stated || price?.basis !== 'rate') return stated;
  return quantities.findLast(({ role }) => role !== 'size');
}

function findDoubt(token: Quantity, { quantities, price }: Clause): ReviewReason | undefined {
  const priceUnit = price?.unit ?? 'ea';
  if (![token.unit, SHORT_UNITS[token.unit], 'ea'].includes(priceUnit)) return 'unitMismatch';
  const hasRival = quantities.some(
    (other) => other.unit === token.unit && !other.role && other.value !== token.value,
  );
  return token.ambiguity || (hasRival && price?.basis === 'rate') ? 'ambiguousNumber' : undefined;
}

function multiplyByCrew(time: BilledQuantity, crew: Quantity, price?: Price): BilledQuantity {
  const crewTime = { ...time, value: time.value * crew.value };
  if (price?.crewBasis === 'crew' || (price && price.basis !== 'rate')) return time;
  if (price?.crewBasis === 'person' || price?.unit === 'ea' || time.token?.role === 'perItem') {
    return crewTime;
  }
  const isCrewRate = time.unit === 'hr' && (price?.value ?? 0) >= MIN_HOURLY_CREW_RATE;
  return { ...(isCrewRate ? time : crewTime), reviewReason: 'crewRate' };
}

/** Chooses what the price of `clause` is for. Its other quantities belong to the description. */
export function selectQuantity(clause: Clause): BilledQuantity {
  const { quantities, price } = clause;
  const token = findBilledToken(clause);
  if (!token) {
    const isOnePeriod = price?.unit === 'month' || price?.unit === 'week';
    const reviewReason = price?.unit && !isOnePeriod ? 'missingQuantity' : undefined;
    return { value: 1, unit: price?.unit ?? 'ea', reviewReason };
  }
  if (
    token.role === 'possibleSize' &&
    !price?.unit &&
    (price?.value ?? 0) >= MIN_SIZED_ITEM_PRICE
  ) {
    return { value: 1, unit: 'ea', reviewReason: 'ambiguousNumber' };
  }

  const { value, unit } = token;
  const billed = { value, unit, token, reviewReason: findDoubt(token, clause) };
  const crew = quantities.find(({ role }) => role === 'crew');
  const repeatCount = token.role === 'perItem' ? quantities.find(({ role }) => !role) : undefined;
  const repeated = { ...billed, value: value * (repeatCount?.value ?? 1) };
  return crew && isDuration(token) ? multiplyByCrew(repeated, crew, price) : repeated;
}
