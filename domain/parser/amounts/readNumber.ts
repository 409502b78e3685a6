import { getDecimalSeparator, parseDecimal } from '@/domain/decimal';
import { matchPhrase, skipPhrase } from '@/domain/parser/phrase';
import { type Amount, getKey, skipKey, type Tokens } from '@/domain/parser/token';
import {
  CURRENCY_NAMES,
  FRACTION_JOINERS,
  IMPLIED_NUMBERS,
  SCALES,
  SMALL_NUMBERS,
  TENS,
  ZERO_WORDS,
} from '@/domain/parser/vocabulary/numbers';
import { SIZE_WORDS, UNITS } from '@/domain/parser/vocabulary/units';
import { isPlural } from '@/domain/parser/wordClass';

import { readFraction } from './readFraction';

/** A number, and the index after its last token. */
export interface Reading extends Amount {
  end: number;
}

export function isMeasureWord(tokens: Tokens, index: number): boolean {
  const start = skipKey(tokens, index, '-');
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

export function readBelowHundred(tokens: Tokens, index: number): Reading | undefined {
  const key = getKey(tokens, index);
  const value = SMALL_NUMBERS.get(key) ?? TENS.get(key);
  if (value === undefined) return undefined;
  const onesIndex = skipKey(tokens, index + 1, '-');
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
  if (!pair) return undefined;
  return (hasZero ? pair.value < 10 : pair.value >= 10) ? pair : undefined;
}

/** Reads "eleven fifty" as 1150, but not "two twenty amp breakers". */
function appendDigitPair(tokens: Tokens, head: Reading): Reading | undefined {
  const pair = readDigitPair(tokens, skipKey(tokens, head.end, '-'));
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
  const hasConjunction = tokens.slice(head.end, joinerEnd).some(({ key }) => key !== '-');
  const isSpoken = /^[a-z]/.test(getKey(tokens, joinerEnd));
  const isCountedSize =
    joinerEnd === head.end && head.value > 1 && SIZE_WORDS.has(getKey(tokens, fraction.end));
  if ((isSpoken && !hasConjunction) || isCountedSize) return undefined;
  return { value: head.value + fraction.value, end: fraction.end };
}

/** Reads "hundred and five" or "thousand two hundred", using only scales below `maxScale`. */
function appendScales(tokens: Tokens, head: Reading, maxScale = Infinity): Reading {
  const scale = SCALES.get(getKey(tokens, head.end));
  if (!scale || scale >= maxScale || head.value >= scale || head.value === 0) return head;
  const scaled = { value: head.value * scale, end: head.end + 1 };
  const restIndex = skipKey(tokens, scaled.end, 'and');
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

/** Reads the longest number in digits or words that starts at `index`. */
export function readNumber(tokens: Tokens, index: number, locale: string): Reading | undefined {
  const spoken = readBelowHundred(tokens, index);
  const head = spoken ?? readNumeral(tokens, index, locale);
  if (!head) return readImpliedNumber(tokens, index);
  const mixed = appendDecimals(tokens, head) ?? appendFraction(tokens, head) ?? head;
  return (spoken && appendDigitPair(tokens, spoken)) ?? appendScales(tokens, mixed);
}
