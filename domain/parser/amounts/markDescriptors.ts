import { matchPhrase, skipPhrase } from '@/domain/parser/phrase';
import {
  getKey,
  isAmount,
  isBoundary,
  mergeSpans,
  type Span,
  type Token,
  type Tokens,
} from '@/domain/parser/token';
import { BRANDS } from '@/domain/parser/vocabulary/clients';
import { DETERMINERS, PREPOSITIONS, RANGE_WORDS } from '@/domain/parser/vocabulary/grammar';
import {
  DIMENSIONS,
  NUMBER_LABELS,
  PLACE_LABELS,
  SEQUENCE_LABELS,
  SIZE_WORDS,
  STREET_SUFFIXES,
} from '@/domain/parser/vocabulary/units';
import { getNounPhrase, isContent } from '@/domain/parser/wordClass';

const YEAR = /^(19[5-9]|20[0-4])\d$/;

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
  if (!YEAR.test(tokens[index]?.text ?? '') || !next || !isContent(next)) return false;
  return (
    BRANDS.has(next.key) ||
    /^[A-Z]/.test(next.text) ||
    isBoundary(previous) ||
    DETERMINERS.has(previous?.key ?? '')
  );
}

/** "2 x 4 studs" has a dimension, but "2 x 19" and "2x 20 amp breakers" have a count. */
function findDimensionEnd(tokens: Tokens, index: number): number | undefined {
  const end = matchPhrase(DIMENSIONS, tokens, index)?.end;
  const [sign, second] = [tokens[index + 1], tokens[index + 2]];
  if (!end || sign?.key !== 'x') return end;
  const nextKey = getKey(tokens, end);
  const isCount =
    sign.hasSpaceBefore !== second?.hasSpaceBefore ||
    (SIZE_WORDS.has(nextKey) && nextKey !== 'inch');
  return isContent(tokens[end]) && !isCount ? end : undefined;
}

/** Returns the end of a size, address or year that starts with the number at `index`. */
function findNumberFirstEnd(tokens: Tokens, index: number): number | undefined {
  if (tokens[index]?.type !== 'number') return undefined;
  const nextKey = getKey(tokens, index + 1);
  const isInches = nextKey === 'in' && DETERMINERS.has(getKey(tokens, index - 1));
  if (SIZE_WORDS.has(nextKey) || isInches) return index + 2;
  if (isHouseNumber(tokens, index) || isModelYear(tokens, index)) return index + 1;
  return findDimensionEnd(tokens, index);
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

/** Returns the end of a label and its number: "Cat 6", "Ram 1500", "in unit 12". */
function findLabelFirstEnd(tokens: Tokens, index: number): number | undefined {
  const numberIndex =
    isPlaceLabel(tokens, index) || BRANDS.has(getKey(tokens, index))
      ? index + 1
      : skipPhrase(NUMBER_LABELS, tokens, index);
  return numberIndex > index && tokens[numberIndex]?.type === 'number'
    ? numberIndex + 1
    : undefined;
}

/** Reads "2 or 3 hours" and "$200 to $300" as the upper value, and "12-2" as a size. */
function readRange(tokens: Tokens, index: number): Span | undefined {
  const [low, high] = [tokens[index], tokens[index + 2]];
  if (!isAmount(low) || !isAmount(high) || !RANGE_WORDS.has(getKey(tokens, index + 1))) {
    return undefined;
  }
  if (low.type !== 'number' && low.type !== high.type) return undefined;
  const end = index + 3;
  const isSize = high.type === 'number' && (low.value >= high.value || high.value > 2 * low.value);
  if (isSize) return { end, meaning: { type: 'descriptor' } };
  return low.value < high.value ? { end, meaning: { ...high, ambiguity: 'value' } } : undefined;
}

/** Marks the numbers that belong to a description, so that no later stage bills them. */
export function markDescriptors(amounts: Tokens): Token[] {
  return mergeSpans(amounts, (tokens, index) => {
    const end = findNumberFirstEnd(tokens, index) ?? findLabelFirstEnd(tokens, index);
    return end ? { end, meaning: { type: 'descriptor' } } : readRange(tokens, index);
  });
}
