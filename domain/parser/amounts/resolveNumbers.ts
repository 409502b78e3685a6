import { matchPhrase } from '@/domain/parser/phrase';
import {
  canBePrice,
  getKey,
  isAmount,
  isBoundary,
  type Meaning,
  mergeSpans,
  type QuantityTerms,
  skipWhile,
  type Span,
  type Token,
  type TokenOf,
  type Tokens,
} from '@/domain/parser/token';
import { MONTHS } from '@/domain/parser/vocabulary/dates';
import { DETERMINERS, NUMBER_HOMOPHONES } from '@/domain/parser/vocabulary/grammar';
import { PRICE_PREFIXES, RATE_SIGNS } from '@/domain/parser/vocabulary/prices';
import { CONTAINERS, COUNT_PREFIXES } from '@/domain/parser/vocabulary/units';
import { getNounPhrase, getSingular, isWorkVerb } from '@/domain/parser/wordClass';

import {
  findUncountedRate,
  getNumberContext,
  isLikelyCount,
  MAX_ITEM_LENGTH,
  type NumberContext,
} from './numberContext';

type NumberToken = TokenOf<'number'>;

/** True if a number before a noun counts or sizes that noun, and does not price the words before. */
function belongsToNoun(number: NumberToken, { before, after, nextAmount }: NumberContext): boolean {
  if (before === 'opening' || number.value === 1) return true;
  if (nextAmount === 'rate') return after === 'plural' || isLikelyCount(number);
  const isObject = before === 'verb' && after === 'plural';
  // No price has a currency: "axle nut 9 mobile fee 40", but "paint 2 doors 150".
  if (nextAmount === 'number') return isObject && isLikelyCount(number);
  return isObject || isLikelyCount(number);
}

/** "Outlets, 6, $25 each" and "3 for $10" have the count directly before the price. */
function precedesPrice(tokens: Tokens, index: number): boolean {
  const nextIndex = skipWhile(tokens, index + 1, ({ key }) => key === ',' || key === 'for', 2);
  return tokens[nextIndex]?.type === 'price';
}

/** "A 3 bedroom house" and "set of 4 tires" are one item each. "2 GFCI" may be two. */
function getCountRole(tokens: Tokens, index: number, isPluralNext: boolean): QuantityTerms['role'] {
  const previousKey = getKey(tokens, index - 1);
  if (previousKey === 'of' && CONTAINERS.has(getSingular(getKey(tokens, index - 2)))) return 'size';
  if (isPluralNext) return undefined;
  return DETERMINERS.has(previousKey) ? 'size' : 'possibleSize';
}

/** Digits before a price with a currency may be a room or a model: "cabin 204 fix rod $35". */
function canBeLabel(tokens: Tokens, index: number): boolean {
  const end = skipWhile(tokens, index, ({ key }) => key !== '.', MAX_ITEM_LENGTH);
  const hasCurrency = (token: Token): boolean =>
    token.type === 'price' && token.currency !== undefined;
  return /^\d+$/.test(tokens[index]?.text ?? '') && tokens.slice(index, end).some(hasCurrency);
}

function classifyNumber(
  number: NumberToken,
  tokens: Tokens,
  index: number,
  output: Tokens,
): Meaning {
  const context = getNumberContext(tokens, index, output);
  const { before, after, nextAmount } = context;
  const count = { ...number, type: 'quantity', unit: 'ea' } as const;

  if (before === 'uncountedRate' && (nextAmount !== 'rate' || after === 'closing')) {
    return { ...count, role: 'afterRate' };
  }
  if (after === 'link') return count;
  if (after === 'closing') {
    const canBeCount = isLikelyCount(number) || nextAmount === 'rate';
    if (canBeCount && precedesPrice(tokens, index)) return count;
  } else if (belongsToNoun(number, context)) {
    return number.value === 1
      ? count
      : { ...count, role: getCountRole(tokens, index, after === 'plural') };
  }
  const ambiguity = number.ambiguity ?? (canBeLabel(tokens, index) ? 'value' : undefined);
  return { ...number, type: 'price', ambiguity };
}

function readBareNumber(tokens: Tokens, index: number, output: Tokens): Span | undefined {
  const [number, next] = [tokens[index], tokens[index + 1]];
  if (number?.type !== 'number') return undefined;
  const end = index + 1;
  if (next?.key === 'x' && !canBePrice(tokens[index + 2])) {
    return { end: end + 1, meaning: { ...number, type: 'quantity', unit: 'ea' } };
  }
  if (MONTHS.has(getKey(tokens, index - 1)) && number.value <= 31) {
    return { end, meaning: { type: 'descriptor' } };
  }
  const isPronoun = number.text.toLowerCase() === 'one' && getNounPhrase(tokens, end).length === 0;
  return {
    end,
    meaning: isPronoun ? { type: 'word' } : classifyNumber(number, tokens, index, output),
  };
}

function hasQuantity(output: Tokens): boolean {
  const previous = output
    .slice(-MAX_ITEM_LENGTH)
    .findLast((token) => isAmount(token) || isBoundary(token));
  return previous?.type === 'quantity' && previous.role !== 'size';
}

/** Reads "x5" or "qty 5". After a quantity, "x" introduces the rate instead. */
function readPrefixedCount(tokens: Tokens, index: number, output: Tokens): Span | undefined {
  const prefix = matchPhrase(COUNT_PREFIXES, tokens, index);
  const number = prefix && tokens[prefix.end];
  if (!prefix || number?.type !== 'number') return undefined;
  if (RATE_SIGNS.has(getKey(tokens, index)) && hasQuantity(output)) return undefined;
  const role = output.at(-1)?.type === 'price' ? 'afterRate' : undefined;
  return { end: prefix.end + 1, meaning: { ...number, type: 'quantity', unit: 'ea', role } };
}

/** Reads "at 85" or "for $60", but not "for 3 outlets". */
function readPrefixedPrice(tokens: Tokens, index: number, output: Tokens): Span | undefined {
  const prefix = matchPhrase(PRICE_PREFIXES, tokens, index);
  const amount = prefix && tokens[prefix.end];
  if (!prefix || !canBePrice(amount)) return undefined;
  if (amount.type === 'number' && prefix.value.basis !== 'rate') {
    const { before, after, nextAmount } = getNumberContext(tokens, prefix.end, output);
    const isCount =
      before === 'uncountedRate' ||
      after === 'link' ||
      (after === 'singular' && amount.value === 1) ||
      (after === 'plural' && (isLikelyCount(amount) || nextAmount !== 'number'));
    if (isCount) return undefined;
  }
  return { end: prefix.end + 1, meaning: { ...prefix.value, ...amount, type: 'price' } };
}

/** Reads the "too" of "and too dish packs at $15 each", where the rate has no other count. */
function readMisheardCount(tokens: Tokens, index: number, output: Tokens): Span | undefined {
  const value = NUMBER_HOMOPHONES.get(getKey(tokens, index));
  if (!value || hasQuantity(output) || isWorkVerb(getKey(tokens, index + 1))) return undefined;
  const { before, after, nextAmount } = getNumberContext(tokens, index, output);
  if (after !== 'plural' || nextAmount !== 'rate') return undefined;
  const ambiguity = before === 'noun' ? 'value' : undefined;
  return { end: index + 1, meaning: { type: 'quantity', value, unit: 'ea', ambiguity } };
}

/** Ties the measure of "60 cents a square foot and we laid 900 square feet" to its rate. */
function readMeasureAfterRate(tokens: Tokens, index: number, output: Tokens): Span | undefined {
  const measure = tokens[index];
  if (measure?.type !== 'quantity' || measure.role) return undefined;
  if (findUncountedRate(output)?.unit !== measure.unit) return undefined;
  const hasOwnRate = getNumberContext(tokens, index, output).nextAmount === 'rate';
  return hasOwnRate ? undefined : { end: index + 1, meaning: { ...measure, role: 'afterRate' } };
}

/** Decides from its neighbors whether each remaining number is a count or a price. */
export function resolveNumbers(amounts: Tokens): Token[] {
  return mergeSpans(
    amounts,
    (tokens, index, output) =>
      readBareNumber(tokens, index, output) ??
      readPrefixedCount(tokens, index, output) ??
      readPrefixedPrice(tokens, index, output) ??
      readMeasureAfterRate(tokens, index, output) ??
      readMisheardCount(tokens, index, output),
  );
}
