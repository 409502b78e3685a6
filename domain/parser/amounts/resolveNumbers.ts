import { matchPhrase } from '@/domain/parser/phrase';
import {
  canBePrice,
  getKey,
  isAmount,
  isBoundary,
  mergeSpans,
  type Span,
  type Token,
  type Tokens,
} from '@/domain/parser/token';
import { MONTHS } from '@/domain/parser/vocabulary/dates';
import { NUMBER_HOMOPHONES } from '@/domain/parser/vocabulary/grammar';
import { PRICE_PREFIXES, RATE_SIGNS } from '@/domain/parser/vocabulary/prices';
import { COUNT_PREFIXES } from '@/domain/parser/vocabulary/units';
import { getNounPhrase, isWorkVerb } from '@/domain/parser/wordClass';

import { classifyNumber } from './classifyNumber';
import {
  findAdjacentPrice,
  findUncountedRate,
  getNumberContext,
  isLikelyCount,
  MAX_ITEM_LENGTH,
} from './numberContext';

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

/** Reads "at 85" or "for $60", but not "for 3 outlets" or "dinner for 8, $640". */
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
    const isPriceNext =
      getKey(tokens, index) === 'for' && findAdjacentPrice(tokens, prefix.end + 1);
    if (isCount || isPriceNext) return undefined;
  }
  const price = { ...prefix.value, ...amount, type: 'price' } as const;
  // "3 visits at $50 flat" says both each and in all.
  const isContradictory = prefix.value.basis === 'rate' && price.basis === 'flat';
  return { end: prefix.end + 1, meaning: isContradictory ? { ...price, basis: undefined } : price };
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
