import { matchPhrase, skipPhrase } from '@/domain/parser/phrase';
import { getKey, mergeSpans, skipWhile, type Token, type Tokens } from '@/domain/parser/token';
import { CURRENCY_NAMES, FRACTION_SUFFIXES, SCALES } from '@/domain/parser/vocabulary/numbers';
import { isContent } from '@/domain/parser/wordClass';

import { MAX_ITEM_LENGTH } from './numberContext';
import { readFraction } from './readFraction';
import { isMeasureWord, readBelowHundred, type Reading, readNumber } from './readNumber';

/** A fraction alone is a number in "half an hour" and "half a dozen", but not in "half bath". */
function readMeasuredFraction(tokens: Tokens, index: number): Reading | undefined {
  const fraction = readFraction(tokens, index);
  if (!fraction) return undefined;
  const end = skipPhrase(FRACTION_SUFFIXES, tokens, fraction.end);
  const scale = SCALES.get(getKey(tokens, end));
  if (scale) return { value: fraction.value * scale, end: end + 1 };
  return isMeasureWord(tokens, end) ? { value: fraction.value, end } : undefined;
}

/** In "at fifty two gallons of paint at forty", the number's last word counts the next item. */
function runsIntoCount(tokens: Tokens, index: number, { end, ambiguity }: Reading): boolean {
  const isPrice = getKey(tokens, index - 1) === 'at' || ambiguity === 'scale';
  if (!isPrice || end === index + 1 || !readBelowHundred(tokens, end - 1)) return false;
  const isItemWord = (token: Token, wordIndex: number): boolean =>
    (isContent(token) || token.key === 'of') &&
    !readBelowHundred(tokens, wordIndex) &&
    !/\d/.test(token.key) &&
    !matchPhrase(CURRENCY_NAMES, tokens, wordIndex);
  const wordsEnd = skipWhile(tokens, end, isItemWord, MAX_ITEM_LENGTH);
  return wordsEnd > end && getKey(tokens, wordsEnd) === 'at';
}

/** Like `readNumber`, but stops before the count of the next item. */
function readSeparateNumber(tokens: Tokens, index: number, locale: string): Reading | undefined {
  const reading = readNumber(tokens, index, locale);
  if (!reading || !runsIntoCount(tokens, index, reading)) return reading;
  const price = readNumber(tokens.slice(index, reading.end - 1), 0, locale);
  return price && { value: price.value, ambiguity: 'value', end: index + price.end };
}

/** Merges each written or spoken number into one `number` token. */
export function parseNumbers(words: Tokens, locale: string): Token[] {
  return mergeSpans(words, (tokens, index) => {
    const reading =
      readMeasuredFraction(tokens, index) ?? readSeparateNumber(tokens, index, locale);
    if (!reading) return undefined;
    const { end, value, ambiguity } = reading;
    return { end, meaning: { type: 'number', value, ambiguity } };
  });
}
