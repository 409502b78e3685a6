import { matchPhrase, type PhraseMatch } from '@/domain/parser/phrase';
import {
  canBePrice,
  getKey,
  isBoundary,
  mergeSpans,
  type PriceTerms,
  skipWhile,
  type Span,
  type Token,
  type Tokens,
} from '@/domain/parser/token';
import { ARTICLES } from '@/domain/parser/vocabulary/grammar';
import {
  CREW_BASES,
  FREE_WORDS,
  PER_WORDS,
  PRICE_SUBSTITUTES,
  PRICE_SUFFIXES,
  RATE_SIGNS,
} from '@/domain/parser/vocabulary/prices';
import { BILLING_NOUNS, CONTAINERS, COUNT_PREFIXES, UNITS } from '@/domain/parser/vocabulary/units';
import { getNounClass, getSingular, isContent, isLinkingWord } from '@/domain/parser/wordClass';

type Suffix = PhraseMatch<PriceTerms>;

/** How far before a price its item can be named. */
const MAX_ITEM_DISTANCE = 10;

/** True if the noun in "$20 a window" is what the price is per, and does not start the next item. */
function isBillingNoun(tokens: Tokens, priceIndex: number): boolean {
  const noun = getKey(tokens, priceIndex + 2);
  const item = tokens.slice(Math.max(0, priceIndex - MAX_ITEM_DISTANCE), priceIndex);
  if (item.some(({ key }) => key !== noun && getSingular(key) === noun)) return true;
  const next = tokens[priceIndex + 3];
  const startsItem = next?.type === 'price' || getNounClass(next?.key ?? '') === 'fee';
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
  if (unit && unit.value !== 'minute') return { value: { basis: 'rate', unit: unit.value }, end };

  const isPerNoun =
    linkKey === 'per' ||
    (linkKey === '/' && !tokens[nounIndex]?.hasSpaceBefore) ||
    isBillingNoun(tokens, priceIndex);
  if (!isPerNoun) return undefined;
  const hasNoun = tokens[nounIndex]?.type === 'word';
  return { value: { basis: 'rate', unit: 'ea' }, end: hasNoun ? end : nounIndex };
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
    readBasisWord(tokens, index) ?? readPerUnit(tokens, index) ?? readBareUnit(tokens, index);
  if (!suffix) return undefined;
  const isTimeRate = suffix.value.unit === 'hr' || suffix.value.unit === 'day';
  const crew = isTimeRate ? matchPhrase(CREW_BASES, tokens, suffix.end) : undefined;
  return {
    end: crew?.end ?? suffix.end,
    meaning: { ...token, type: 'price', crewBasis: crew?.value, ...suffix.value },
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
