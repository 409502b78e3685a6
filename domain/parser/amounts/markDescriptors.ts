import { matchPhrase, skipPhrase } from '@/domain/parser/phrase';
import {
  getKey,
  isAmount,
  isBoundary,
  mergeSpans,
  skipKey,
  type Span,
  type Token,
  type Tokens,
} from '@/domain/parser/token';
import { BRANDS } from '@/domain/parser/vocabulary/clients';
import { MONTHS } from '@/domain/parser/vocabulary/dates';
import { DETERMINERS, PREPOSITIONS, RANGE_WORDS } from '@/domain/parser/vocabulary/grammar';
import {
  DIMENSIONS,
  NUMBER_IDIOMS,
  NUMBER_LABELS,
  PLACE_LABELS,
  PROPERTY_SIZES,
  SEQUENCE_LABELS,
  SIZE_WORDS,
  STREET_SUFFIXES,
} from '@/domain/parser/vocabulary/units';
import { getNounPhrase, isContent, isPlural } from '@/domain/parser/wordClass';

import {
  findAdjacentPrice,
  getNumberContext,
  isItemNoun,
  isLikelyCount,
  isLikelyYear,
  isProduct,
  isYear,
} from './numberContext';

/** A letter that is not also a word, a sign or a unit: "F 150", "R 38". */
const MODEL_LETTER = /^[b-hj-vyz]$/;
const MAX_ROOM_COUNT = 9;
/** Above this, the second number of "mowing 4 x 48" is as likely a rate as a side. */
const MAX_LIKELY_SIDE = 24;

function createDescriptorSpan(end: number, isAmbiguous = false): Span {
  return { end, meaning: { type: 'descriptor', ambiguity: isAmbiguous ? 'value' : undefined } };
}

/** After a quantity, "at 85" is a rate whatever follows it. */
function isHouseNumber(tokens: Tokens, index: number): boolean {
  if (tokens[index - 2]?.type === 'quantity') return false;
  const words = getNounPhrase(tokens, index + 1).slice(0, 4);
  const isCapitalizedPlace =
    getKey(tokens, index - 1) === 'at' && /^[A-Z][a-z]/.test(words[0]?.text ?? '');
  return isCapitalizedPlace || words.slice(1).some(({ key }) => STREET_SUFFIXES.has(key));
}

function isModelYear(tokens: Tokens, index: number): boolean {
  const [previous, next] = [tokens[index - 1], tokens[index + 1]];
  if (!isYear(tokens[index]) || !next || !isContent(next)) return false;
  return (
    BRANDS.has(next.key) ||
    /^[A-Z]/.test(next.text) ||
    (isBoundary(previous) && !isPlural(next.key)) ||
    DETERMINERS.has(previous?.key ?? '')
  );
}

/** "2 x 4 studs" and "shed 10 x 12, $900" have a size. "2 x 19" and "2x 20 amp fuses" have a count. */
function readDimension(tokens: Tokens, index: number): Span | undefined {
  const end = matchPhrase(DIMENSIONS, tokens, index)?.end;
  if (!end) return undefined;
  const [first, sign, second] = tokens.slice(index, end);
  if (sign?.key !== 'x' || !isAmount(first) || !isAmount(second)) {
    return createDescriptorSpan(end);
  }

  const nextKey = getKey(tokens, end);
  const price = findAdjacentPrice(tokens, end);
  const isCount =
    sign.hasSpaceBefore !== second.hasSpaceBefore ||
    (SIZE_WORDS.has(nextKey) && nextKey !== 'inch') ||
    (price ? isProduct(price, first, second) : !isContent(tokens[end]));
  if (isCount) return undefined;
  const canBeRate = price
    ? price.type === 'number'
    : isContent(tokens[index - 1]) && second.value > MAX_LIKELY_SIDE;
  return createDescriptorSpan(end, canBeRate);
}

function findPropertySizeEnd(tokens: Tokens, index: number): number | undefined {
  const end = matchPhrase(PROPERTY_SIZES, tokens, index)?.end;
  const isSmall = (token: Token): boolean => !isAmount(token) || token.value <= MAX_ROOM_COUNT;
  return end && tokens.slice(index, end).every(isSmall) ? end : undefined;
}

/** Returns the end of a size, address or year that starts with the number at `index`. */
function findNumberFirstEnd(tokens: Tokens, index: number): number | undefined {
  if (tokens[index]?.type !== 'number') return undefined;
  const nextKey = getKey(tokens, index + 1);
  const isInches = nextKey === 'in' && DETERMINERS.has(getKey(tokens, index - 1));
  if (SIZE_WORDS.has(nextKey) || isInches) return index + 2;
  if (isHouseNumber(tokens, index) || isModelYear(tokens, index)) return index + 1;
  return findPropertySizeEnd(tokens, index);
}

/** Tells "unit 12" from "condenser unit 2800". */
function isPlaceLabel(tokens: Tokens, index: number): boolean {
  const key = getKey(tokens, index);
  const isOneDigit = tokens[index + 1]?.text.length === 1;
  if (!PLACE_LABELS.has(key) && !(SEQUENCE_LABELS.has(key) && isOneDigit)) return false;
  const endsSentence = ['', '.'].includes(getKey(tokens, index + 2));
  const opensItem = !isContent(tokens[index - 1]) && !endsSentence;
  const hasPrice = tokens.slice(index + 2, index + 4).some((token) => token.type === 'price');
  return isOneDigit || opensItem || hasPrice || PREPOSITIONS.has(getKey(tokens, index - 1));
}

/** Reads a label and its number: "Cat 6", "Ram 1500", "in unit 12", "March 2027". */
function readLabeledNumber(tokens: Tokens, index: number, output: Tokens): Span | undefined {
  const key = getKey(tokens, index);
  const isLabel =
    isPlaceLabel(tokens, index) ||
    BRANDS.has(key) ||
    (MODEL_LETTER.test(key) && tokens[index]?.hasSpaceBefore && !isContent(tokens[index - 1])) ||
    (MONTHS.has(key) && isLikelyYear(tokens[index + 1]));
  const numberIndex = isLabel ? index + 1 : skipPhrase(NUMBER_LABELS, tokens, index);
  const number = tokens[numberIndex];
  if (numberIndex === index || number?.type !== 'number') return undefined;

  // Where prices have no currency, the number may be one: "detailed the Honda 200 wax 40".
  const end = numberIndex + 1;
  const isBarePriceNext =
    getNumberContext(tokens, numberIndex, output).nextAmount === 'number' &&
    isContent(tokens[skipKey(tokens, end, ',')]);
  const isAmbiguous =
    !isLikelyCount(number) && (isBarePriceNext || isItemNoun(getKey(tokens, end)));
  return createDescriptorSpan(end, isAmbiguous);
}

/** Reads "2 or 3 hours" and "$200 to $300" as the upper value, and "12-2" as a size. */
function readRange(tokens: Tokens, index: number): Span | undefined {
  const [low, high] = [tokens[index], tokens[index + 2]];
  if (!isAmount(low) || !isAmount(high) || !RANGE_WORDS.has(getKey(tokens, index + 1))) {
    return undefined;
  }
  if (low.type !== 'number' && low.type !== high.type) return undefined;
  const end = index + 3;
  const isSize =
    high.type === 'number' &&
    (low.value >= high.value || high.value > 2 * low.value || SIZE_WORDS.has(getKey(tokens, end)));
  if (isSize) return createDescriptorSpan(end);
  return low.value < high.value ? { end, meaning: { ...high, ambiguity: 'value' } } : undefined;
}

/** Marks the numbers that belong to a description, so that no later stage bills them. */
export function markDescriptors(amounts: Tokens): Token[] {
  return mergeSpans(amounts, (tokens, index, output) => {
    const end = findNumberFirstEnd(tokens, index) ?? matchPhrase(NUMBER_IDIOMS, tokens, index)?.end;
    if (end) return createDescriptorSpan(end);
    return (
      readDimension(tokens, index) ??
      readLabeledNumber(tokens, index, output) ??
      readRange(tokens, index)
    );
  });
}
