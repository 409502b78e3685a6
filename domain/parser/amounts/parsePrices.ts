import type { LineUnit } from '@/domain/lineItem';
import { matchPhrase, type PhraseMatch } from '@/domain/parser/phrase';
import {
  canBePrice,
  getKey,
  isBoundary,
  mergeSpans,
  type PriceTerms,
  skipKey,
  skipWhile,
  type Span,
  type Token,
  type Tokens,
} from '@/domain/parser/token';
import { ARTICLES } from '@/domain/parser/vocabulary/grammar';
import { SCALES } from '@/domain/parser/vocabulary/numbers';
import {
  CREW_BASES,
  FREE_WORDS,
  PER_WORDS,
  PRICE_SUBSTITUTES,
  PRICE_SUFFIXES,
  RATE_SIGNS,
} from '@/domain/parser/vocabulary/prices';
import {
  BILLING_NOUNS,
  CONTAINER_SUFFIXES,
  CONTAINERS,
  COUNT_PREFIXES,
  MINUTES_PER_HOUR,
  UNITS,
} from '@/domain/parser/vocabulary/units';
import { getNounClass, getSingular, isContent, isLinkingWord } from '@/domain/parser/wordClass';

interface Suffix extends PhraseMatch<PriceTerms> {
  /** How many billed units the price is for: 12 for "a dozen", 1/60 for "a minute". Defaults to 1. */
  unitCount?: number;
}

/** How far before a price its item can be named. */
const MAX_ITEM_DISTANCE = 10;

function createRateSuffix(
  { value: unit, end }: PhraseMatch<LineUnit | 'minute'>,
  unitCount: number,
): Suffix {
  return unit === 'minute'
    ? { value: { basis: 'rate', unit: 'hr' }, end, unitCount: unitCount / MINUTES_PER_HOUR }
    : { value: { basis: 'rate', unit }, end, unitCount };
}

/** True if the noun in "$20 a window" is what the price is per, and does not start the next item. */
function isBillingNoun(tokens: Tokens, priceIndex: number): boolean {
  const noun = getKey(tokens, priceIndex + 2);
  const item = tokens.slice(Math.max(0, priceIndex - MAX_ITEM_DISTANCE), priceIndex);
  if (item.some(({ key }) => key !== noun && getSingular(key) === noun)) return true;
  const next = tokens[priceIndex + 3];
  const isPriceNext =
    getKey(tokens, priceIndex + 1) === '/' ? canBePrice(next) : next?.type === 'price';
  const startsItem = isPriceNext || getNounClass(next?.key ?? '') === 'fee';
  const isRate = RATE_SIGNS.has(getKey(tokens, priceIndex - 1));
  return (CONTAINERS.has(noun) || BILLING_NOUNS.has(noun)) && (isRate || !startsItem);
}

/** Reads "an hour", "/ft" or "per room" after the price at `priceIndex`. */
function readPerUnit(tokens: Tokens, priceIndex: number): Suffix | undefined {
  const linkKey = getKey(tokens, priceIndex + 1);
  const isArticle = ARTICLES.has(linkKey);
  if (!isArticle && !PER_WORDS.has(linkKey)) return undefined;

  const nounIndex = priceIndex + 2;
  const unit = matchPhrase(UNITS, tokens, nounIndex);
  const end = unit?.end ?? nounIndex + 1;
  // In "$8 a box of screws $5", the article starts the next item.
  if (isArticle && getKey(tokens, end) === 'of') return undefined;
  if (unit) return createRateSuffix(unit, 1);

  const isPerNoun =
    linkKey === 'per' ||
    (linkKey === '/' && !tokens[nounIndex]?.hasSpaceBefore) ||
    isBillingNoun(tokens, priceIndex);
  if (!isPerNoun) return undefined;
  const hasNoun = tokens[nounIndex]?.type === 'word';
  return { value: { basis: 'rate', unit: 'ea' }, end: hasNoun ? end : nounIndex };
}

/** Reads "per thousand", "per 30 minutes" or the end of "at $18 a dozen". */
function readPerBatch(tokens: Tokens, priceIndex: number): Suffix | undefined {
  const index = skipKey(tokens, priceIndex + 1, 'per');
  const batch = tokens[index];
  const isPer =
    index > priceIndex + 1 ||
    (/^a (dozen|half)$/i.test(batch?.text ?? '') && RATE_SIGNS.has(getKey(tokens, priceIndex - 1)));
  const unitCount = batch?.type === 'number' ? batch.value : SCALES.get(getKey(tokens, index));
  if (!isPer || !unitCount) return undefined;
  const unit = matchPhrase(UNITS, tokens, index + 1);
  const hasNoun = BILLING_NOUNS.has(getSingular(getKey(tokens, index + 1)));
  return createRateSuffix(unit ?? { value: 'ea', end: index + (hasNoun ? 2 : 1) }, unitCount);
}

/** Reads the end of "12 tubes, $96 for the box". Without a count, the box is the item. */
function readContainerTotal(tokens: Tokens, priceIndex: number): Suffix | undefined {
  const match = matchPhrase(CONTAINER_SUFFIXES, tokens, priceIndex + 1);
  if (!match) return undefined;
  const item = tokens.slice(Math.max(0, priceIndex - MAX_ITEM_DISTANCE), priceIndex);
  const countIndex = item.findLastIndex(canBePrice);
  const isCounted = item[countIndex]?.type === 'number' && isContent(item[countIndex + 1]);
  return isCounted ? { value: { basis: 'total' }, end: match.end } : undefined;
}

/** Reads the unit in "@ $85 hr" or "$3 sq ft,", but not in "$50 yard cleanup". */
function readBareUnit(tokens: Tokens, priceIndex: number): Suffix | undefined {
  const unit = matchPhrase(UNITS, tokens, priceIndex + 1);
  if (!unit || unit.value === 'minute' || tokens[priceIndex]?.type !== 'price') return undefined;
  const isRate = RATE_SIGNS.has(getKey(tokens, priceIndex - 1)) || isBoundary(tokens[unit.end]);
  return isRate ? { value: { basis: 'rate', unit: unit.value }, end: unit.end } : undefined;
}

/** Reads "each" or "total", unless it introduces the next price: "2 ea @ $19", "total $215". */
function readBasisWord(tokens: Tokens, priceIndex: number): Suffix | undefined {
  const suffix = matchPhrase(PRICE_SUFFIXES, tokens, priceIndex + 1);
  if (!suffix || (suffix.value.basis === 'rate' && tokens[priceIndex]?.type === 'price')) {
    return suffix;
  }

  const nextIndex = skipWhile(tokens, suffix.end, isLinkingWord, 2);
  const next = tokens[nextIndex];
  const isPriceNext =
    next?.type === 'price' || (next?.type === 'number' && isBoundary(tokens[nextIndex + 1]));
  return isPriceNext ? undefined : suffix;
}

function readPriceWithSuffix(tokens: Tokens, index: number): Span | undefined {
  const token = tokens[index];
  if (!canBePrice(token)) return undefined;
  // The count in "$19 x 2" is a token of its own.
  if (token.type === 'price' && matchPhrase(COUNT_PREFIXES, tokens, index + 1)) {
    return { end: index + 1, meaning: { ...token, basis: 'rate' } };
  }
  const suffix =
    readBasisWord(tokens, index) ??
    readContainerTotal(tokens, index) ??
    readPerBatch(tokens, index) ??
    readPerUnit(tokens, index) ??
    readBareUnit(tokens, index);
  if (!suffix) return undefined;
  const isTimeRate = suffix.value.unit === 'hr' || suffix.value.unit === 'day';
  const crew = isTimeRate ? matchPhrase(CREW_BASES, tokens, suffix.end) : undefined;
  return {
    end: crew?.end ?? suffix.end,
    meaning: {
      ...token,
      type: 'price',
      value: token.value / (suffix.unitCount ?? 1),
      crewBasis: crew?.value,
      ...suffix.value,
    },
  };
}

function readPriceSubstitute(tokens: Tokens, index: number): Span | undefined {
  const match = matchPhrase(PRICE_SUBSTITUTES, tokens, index);
  if (match) return { end: match.end, meaning: { type: 'price', value: 0, basis: match.value } };
  const next = tokens[index + 1];
  if (!FREE_WORDS.has(getKey(tokens, index)) || isContent(next) || next?.type === 'price') {
    return undefined;
  }
  return { end: index + 1, meaning: { type: 'price', value: 0, basis: 'free' } };
}

/** Merges a price with the words after it that say what it covers: "each", "an hour", "total". */
export function parsePrices(amounts: Tokens): Token[] {
  return mergeSpans(
    amounts,
    (tokens, index) => readPriceWithSuffix(tokens, index) ?? readPriceSubstitute(tokens, index),
  );
}
