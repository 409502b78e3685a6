import { matchPhrase, type PhraseMatch } from '@/domain/parser/phrase';
import {
  getKey,
  mergeSpans,
  skipKey,
  type Span,
  type Token,
  type Tokens,
} from '@/domain/parser/token';
import { PREPOSITIONS } from '@/domain/parser/vocabulary/grammar';
import {
  CENT_NAMES,
  CURRENCY_NAMES,
  CURRENCY_SYMBOLS,
  PERCENT_SIGNS,
} from '@/domain/parser/vocabulary/numbers';
import { RATE_SIGNS } from '@/domain/parser/vocabulary/prices';
import { UNITS } from '@/domain/parser/vocabulary/units';
import { isContent } from '@/domain/parser/wordClass';

function isSymbolBeforeNumber(tokens: Tokens, index: number): boolean {
  return CURRENCY_SYMBOLS.has(getKey(tokens, index)) && tokens[index + 1]?.type === 'number';
}

/** Tells "2 pounds of freon", "2 pounds at $78" and "50 pound bag" from "40 pounds an hour". */
function isWeight(tokens: Tokens, nameIndex: number): boolean {
  if (!matchPhrase(UNITS, tokens, nameIndex)) return false;
  const nextKey = getKey(tokens, nameIndex + 1);
  return (
    nextKey === 'of' ||
    RATE_SIGNS.has(nextKey) ||
    isSymbolBeforeNumber(tokens, nameIndex + 1) ||
    (getKey(tokens, nameIndex) === 'pound' && isContent(tokens[nameIndex + 1]))
  );
}

/** Reads the currency after a number. The "$" of "2 $19" belongs to the next number. */
function readCurrencySuffix(tokens: Tokens, index: number): PhraseMatch<string> | undefined {
  const startsNextPrice = isSymbolBeforeNumber(tokens, index) && !tokens[index + 1]?.hasSpaceBefore;
  if (startsNextPrice || isWeight(tokens, index)) return undefined;
  return matchPhrase(CURRENCY_NAMES, tokens, index);
}

/** Reads "and fifty cents", or the "fifty" of "a buck fifty" if it counts nothing. */
function readCents(tokens: Tokens, index: number): PhraseMatch<number> | undefined {
  const centsIndex = skipKey(tokens, index, 'and');
  const cents = tokens[centsIndex];
  if (cents?.type !== 'number' || cents.value >= 100) return undefined;
  const value = cents.value / 100;
  const next = tokens[centsIndex + 1];
  if (CENT_NAMES.has(next?.key ?? '')) return { value, end: centsIndex + 2 };
  const nextKey = next?.key ?? '';
  const startsItem =
    isContent(next) || next?.type === 'number' || (PREPOSITIONS.has(nextKey) && nextKey !== 'per');
  return centsIndex === index && cents.value >= 10 && !startsItem
    ? { value, end: index + 1 }
    : undefined;
}

function readSymbolAndNumber(tokens: Tokens, index: number): Span | undefined {
  const number = tokens[index + 1];
  if (number?.type !== 'number' || !isSymbolBeforeNumber(tokens, index)) return undefined;
  const currency = matchPhrase(CURRENCY_NAMES, tokens, index)?.value;
  // Recognizers write "$85 dollars".
  const isNameRepeated =
    !CURRENCY_SYMBOLS.has(getKey(tokens, index + 2)) && readCurrencySuffix(tokens, index + 2);
  return { end: index + (isNameRepeated ? 3 : 2), meaning: { ...number, type: 'price', currency } };
}

function readNumberAndName(tokens: Tokens, index: number): Span | undefined {
  const token = tokens[index];
  // "A pound" is far more often the unit of a rate than a price.
  const isOne = token?.key === 'a' && ['dollar', 'buck'].includes(getKey(tokens, index + 1));
  const amount = token?.type === 'number' ? token : isOne && { value: 1 };
  const name = amount && readCurrencySuffix(tokens, index + 1);
  if (!amount || !name) return undefined;
  const cents = readCents(tokens, name.end);
  const value = amount.value + (cents?.value ?? 0);
  return {
    end: cents?.end ?? name.end,
    meaning: { ...amount, type: 'price', value, currency: name.value },
  };
}

function readHundredths(tokens: Tokens, index: number): Span | undefined {
  const number = tokens[index];
  if (number?.type !== 'number') return undefined;
  if (CENT_NAMES.has(getKey(tokens, index + 1))) {
    return { end: index + 2, meaning: { type: 'price', value: number.value / 100 } };
  }
  const sign = matchPhrase(PERCENT_SIGNS, tokens, index + 1);
  return sign && { end: sign.end, meaning: { ...number, type: 'percent' } };
}

/** Merges a number with its currency into a `price`, and with a percent sign into a `percent`. */
export function parseMoney(numbers: Tokens): Token[] {
  return mergeSpans(
    numbers,
    (tokens, index) =>
      readSymbolAndNumber(tokens, index) ??
      readNumberAndName(tokens, index) ??
      readHundredths(tokens, index),
  );
}
