import { getDecimalSeparator, parseDecimal } from '@/domain/decimal';
import { matchPhrase, skipPhrase } from '@/domain/parser/phrase';
import {
  type Amount,
  getKey,
  mergeSpans,
  skipWhile,
  type Token,
  type Tokens,
} from '@/domain/parser/token';
import {
  CURRENCY_NAMES,
  FRACTION_JOINERS,
  FRACTION_SUFFIXES,
  IMPLIED_NUMBERS,
  SCALES,
  SMALL_NUMBERS,
  TENS,
  ZERO_WORDS,
} from '@/domain/parser/vocabulary/numbers';
import { SIZE_WORDS, UNITS } from '@/domain/parser/vocabulary/units';
import { isContent, isPlural } from '@/domain/parser/wordClass';

import { MAX_ITEM_LENGTH } from './numberContext';
import { readFraction } from './readFraction';

interface Reading extends Amount {
  end: number;
}

function isMeasureWord(tokens: Tokens, index: number): boolean {
  const start = getKey(tokens, index) === '-' ? index + 1 : index;
  return SIZE_WORDS.has(getKey(tokens, start)) || skipPhrase(UNITS, tokens, start) > start;
}

function readNumeral(tokens: Tokens, index: number, locale: string): Reading | undefined {
  const text = tokens[index]?.text ?? '';
  if (!/^\.?\d/.test(text)) return undefined;
  const end = index + 1;
  // Recognizers write "one thirty" as a time of day.
  if (/^\d\d?:\d\d$/.test(text)) {
    return { value: Number(text.replace(':', '')), ambiguity: 'scale', end };
  }
  const value = /^\d+$/.test(text) ? Number(text) : parseDecimal(text, locale);
  if (value === null) return undefined;
  // Where the comma is not the decimal separator, "45,2" can be two numbers without a space.
  const isAmbiguous = /,\d\d?$/.test(text) && getDecimalSeparator(locale) === '.';
  return { value, ambiguity: isAmbiguous ? 'value' : undefined, end };
}

function readBelowHundred(tokens: Tokens, index: number): Reading | undefined {
  const key = getKey(tokens, index);
  const value = SMALL_NUMBERS.get(key) ?? TENS.get(key);
  if (value === undefined) return undefined;
  const onesIndex = getKey(tokens, index + 1) === '-' ? index + 2 : index + 1;
  const ones = SMALL_NUMBERS.get(getKey(tokens, onesIndex)) ?? 0;
  // In "twenty two by fours", the "two" starts a dimension.
  const isDimension =
    getKey(tokens, onesIndex + 1) === 'by' && isPlural(getKey(tokens, onesIndex + 2));
  return TENS.has(key) && ones > 0 && ones < 10 && !isDimension
    ? { value: value + ones, end: onesIndex + 1 }
    : { value, end: index + 1 };
}

/** Reads two digits said as a group: "fifty", "oh five". */
function readDigitPair(tokens: Tokens, index: number): Reading | undefined {
  const hasZero = ZERO_WORDS.has(getKey(tokens, index));
  const pair = readBelowHundred(tokens, hasZero ? index + 1 : index);
  return pair && pair.value < 10 === hasZero ? pair : undefined;
}

/** Reads "eleven fifty" as 1150, but not "two twenty amp breakers". */
function appendDigitPair(tokens: Tokens, head: Reading): Reading | undefined {
  const pair = readDigitPair(tokens, getKey(tokens, head.end) === '-' ? head.end + 1 : head.end);
  if (!pair || SCALES.has(getKey(tokens, pair.end))) return undefined;
  const nextKey = getKey(tokens, pair.end);
  const isSeparate = isMeasureWord(tokens, pair.end) || ['dollar', 'percent'].includes(nextKey);
  if (isSeparate && nextKey !== 'pounds') return undefined;
  return { value: head.value * 100 + pair.value, ambiguity: 'scale', end: pair.end };
}

/** Reads "point two five" and "point twenty five". */
function appendDecimals(tokens: Tokens, head: Reading): Reading | undefined {
  if (getKey(tokens, head.end) !== 'point') return undefined;
  const first = readDigitPair(tokens, head.end + 1);
  if (first) return { value: head.value + first.value / 100, end: first.end };
  let digits = '';
  let end = head.end + 1;
  for (; (SMALL_NUMBERS.get(getKey(tokens, end)) ?? 10) < 10; end += 1) {
    digits += SMALL_NUMBERS.get(getKey(tokens, end));
  }
  return digits ? { value: Number(`${head.value}.${digits}`), end } : undefined;
}

/** Reads "and a half" and "1/2", but not the size in "two 3/4 inch valves". */
function appendFraction(tokens: Tokens, head: Reading): Reading | undefined {
  const joinerEnd = skipPhrase(FRACTION_JOINERS, tokens, head.end);
  const fraction = readFraction(tokens, joinerEnd);
  if (!fraction || !Number.isInteger(head.value)) return undefined;
  const isSize = SIZE_WORDS.has(getKey(tokens, fraction.end));
  const isSpoken = /^[a-z]/.test(getKey(tokens, joinerEnd));
  if (joinerEnd === head.end && (isSpoken || (isSize && head.value > 1))) return undefined;
  return { value: head.value + fraction.value, end: fraction.end };
}

/** Reads "hundred and five" or "thousand two hundred", using only scales below `maxScale`. */
function appendScales(tokens: Tokens, head: Reading, maxScale = Infinity): Reading {
  const scale = SCALES.get(getKey(tokens, head.end));
  if (!scale || scale >= maxScale || head.value >= scale || head.value === 0) return head;
  const scaled = { value: head.value * scale, end: head.end + 1 };
  const restIndex = getKey(tokens, scaled.end) === 'and' ? scaled.end + 1 : scaled.end;
  const restHead = scale >= 100 ? readBelowHundred(tokens, restIndex) : undefined;
  if (!restHead) return appendScales(tokens, scaled, maxScale);

  const rest = appendScales(tokens, restHead, scale);
  // In "five hundred and two valves", the last word counts the next item. Before a unit, it may.
  const isCount =
    rest.value < 10 &&
    isPlural(getKey(tokens, rest.end)) &&
    !matchPhrase(CURRENCY_NAMES, tokens, rest.end);
  if (isCount && !isMeasureWord(tokens, rest.end)) return { ...scaled, ambiguity: 'value' };
  const sum = { value: scaled.value + rest.value, end: rest.end };
  return appendScales(tokens, isCount ? { ...sum, ambiguity: 'value' } : sum, maxScale);
}

/** Reads a number that starts with no digit or number word: "a grand", "point five". */
function readImpliedNumber(tokens: Tokens, index: number): Reading | undefined {
  const implied = matchPhrase(IMPLIED_NUMBERS, tokens, index);
  if (implied && SCALES.has(getKey(tokens, implied.end))) {
    return appendScales(tokens, implied);
  }
  if (implied && implied.value > 1) return implied;
  if (getKey(tokens, index) === 'hundred') return appendScales(tokens, { value: 1, end: index });
  return appendDecimals(tokens, { value: 0, end: index });
}

/** A fraction alone is a number only before a unit: "half an hour", but not "half bath". */
function readMeasuredFraction(tokens: Tokens, index: number): Reading | undefined {
  const fraction = readFraction(tokens, index);
  if (!fraction) return undefined;
  const end = skipPhrase(FRACTION_SUFFIXES, tokens, fraction.end);
  return isMeasureWord(tokens, end) ? { value: fraction.value, end } : undefined;
}

function readNumber(tokens: Tokens, index: number, locale: string): Reading | undefined {
  const spoken = readBelowHundred(tokens, index);
  const head = spoken ?? readNumeral(tokens, index, locale);
  if (!head) return readImpliedNumber(tokens, index);
  const mixed = appendDecimals(tokens, head) ?? appendFraction(tokens, head) ?? head;
  return (spoken && appendDigitPair(tokens, spoken)) ?? appendScales(tokens, mixed);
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
