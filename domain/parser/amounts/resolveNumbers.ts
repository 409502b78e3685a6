import { matchPhrase } from '@/domain/parser/phrase';
import {
  getKey,
  isAmount,
  isBoundary,
  type Meaning,
  mergeSpans,
  skipWhile,
  type Span,
  type Token,
  type TokenOf,
  type Tokens,
} from '@/domain/parser/token';
import { MONTHS } from '@/domain/parser/vocabulary/dates';
import { DETERMINERS, NUMBER_HOMOPHONES } from '@/domain/parser/vocabulary/grammar';
import { PRICE_PREFIXES, RATE_SIGNS } from '@/domain/parser/vocabulary/prices';
import { COUNT_PREFIXES } from '@/domain/parser/vocabulary/units';
import {
  getNounClass,
  getNounPhrase,
  getVerb,
  isContent,
  isEmptyWord,
  isPlural,
  isWorkVerb,
} from '@/domain/parser/wordClass';

/** How far apart a count and its price can be, in tokens. */
const MAX_ITEM_LENGTH = 12;
/** Between two nouns, a larger number is more often a price than a count. */
const MAX_LIKELY_COUNT = 20;

/** Describes the first amount from `start`, ignoring sizes. */
function getNextAmountRole(tokens: Tokens, start: number): 'rate' | Token['type'] | undefined {
  const isSkipped = (token: Token): boolean =>
    token.type === 'quantity' ? token.role === 'size' : !isAmount(token) && token.key !== '.';
  const index = skipWhile(tokens, start, isSkipped, MAX_ITEM_LENGTH);
  const token = tokens[index];
  if (token?.type !== 'price' && token?.type !== 'number') return token?.type;
  const isRate =
    (token.type === 'price' && token.basis === 'rate') || RATE_SIGNS.has(getKey(tokens, index - 1));
  return isRate ? 'rate' : token.type;
}

/** True if the words from `start` name things that can be counted. */
function isCountable(tokens: Tokens, start: number): boolean {
  const nouns = getNounPhrase(tokens, start);
  return nouns.some(({ type, key, text }) =>
    type === 'descriptor'
      ? /by \S+s$/i.test(text)
      : isPlural(key) && getNounClass(key) !== 'generic',
  );
}

/** True after "$45 each, and there are", where the rate still lacks its count. */
function followsUncountedRate(output: Tokens): boolean {
  const recent = output.slice(-MAX_ITEM_LENGTH);
  const rateIndex = recent.findLastIndex((token) => token.type !== 'break' && !isEmptyWord(token));
  const rate = recent[rateIndex];
  if (rate?.type !== 'price' || rate.unit !== 'ea') return false;
  return recent.slice(0, rateIndex).findLast(isAmount)?.type !== 'quantity';
}

/** True if the last word of `output` is a noun, which a price could follow. */
function followsNoun(output: Tokens): boolean {
  const previous = output.at(-1);
  if (!previous || !isContent(previous))
    return (
      previous?.type === 'quantity' ||
      (isContent(output.at(-2)) &&
        previous?.type === 'word' &&
        ['call', 'charge', 'run', 'job'].includes(previous.key))
    );
  const verb = getVerb(previous.key);
  return !verb || (verb.form !== 'past' && isContent(output.at(-2)));
}

function classifyNumber(
  number: TokenOf<'number'>,
  tokens: Tokens,
  index: number,
  output: Tokens,
): Meaning {
  const price = { ...number, type: 'price' } as const;
  const count = { ...number, type: 'quantity', unit: 'ea' } as const;
  const next = tokens[index + 1];
  const nextKey = getKey(tokens, index + 1);
  const nextRole = getNextAmountRole(tokens, index + 1);
  const isSmall = Number.isInteger(number.value) && number.value <= MAX_LIKELY_COUNT;
  const hasNoun = getNounPhrase(tokens, index + 1).length > 0;
  const isPluralNext = isCountable(tokens, index + 1);

  if (RATE_SIGNS.has(nextKey) || nextKey === 'of') return count;
  if (followsUncountedRate(output) && !(isPluralNext && nextRole === 'rate')) {
    return { ...count, role: 'afterRate' };
  }
  if (!hasNoun) {
    if (/^one$/i.test(number.text)) return { type: 'word' };
    const isPriceNext =
      tokens[nextKey === ',' || nextKey === 'for' ? index + 2 : index + 1]?.type === 'price';
    return isPriceNext && (isSmall || nextRole === 'rate') ? count : price;
  }
  if (isPluralNext && nextRole === 'rate') return count;

  const hasArticle = DETERMINERS.has(getKey(tokens, index - 1));
  const countOrSize: Meaning =
    isPluralNext || number.value === 1
      ? count
      : { ...count, role: hasArticle ? 'size' : 'possibleSize' };
  if (!followsNoun(output)) {
    const isPriceOfVerb =
      isContent(output.at(-1)) && !isSmall && nextRole !== 'price' && nextRole !== 'rate';
    return isPriceOfVerb ? price : countOrSize;
  }
  // Between two nouns: "axle nut 9 mobile fee 40", but "dryer repair 2 drum rollers $38".
  if (isWorkVerb(next?.key ?? '') || nextRole === 'number') return price;
  if (isSmall) return countOrSize;
  return nextRole === 'price' ? { ...price, ambiguity: 'value' } : price;
}

function readBareNumber(tokens: Tokens, index: number, output: Tokens): Span | undefined {
  const token = tokens[index];
  if (token?.type !== 'number') return undefined;
  if (MONTHS.has(getKey(tokens, index - 1)) && token.value <= 31)
    return { end: index + 1, meaning: { type: 'descriptor' } };
  const isMultiplier = getKey(tokens, index + 1) === 'x' && !isAmount(tokens[index + 2]);
  return {
    end: index + (isMultiplier ? 2 : 1),
    meaning: classifyNumber(token, tokens, index, output),
  };
}

/** Reads "x5" or "qty 5". After a quantity, "x" introduces the rate instead. */
function readPrefixedCount(tokens: Tokens, index: number, output: Tokens): Span | undefined {
  const prefix = matchPhrase(COUNT_PREFIXES, tokens, index);
  const number = prefix && tokens[prefix.end];
  if (!prefix || number?.type !== 'number') return undefined;
  const previous = output
    .slice(-MAX_ITEM_LENGTH)
    .findLast((token) => isAmount(token) || isBoundary(token));
  if (previous?.type === 'quantity' && previous.role !== 'size') return undefined;
  const role = output.at(-1)?.type === 'price' ? 'afterRate' : undefined;
  return { end: prefix.end + 1, meaning: { ...number, type: 'quantity', unit: 'ea', role } };
}

/** Reads "at 85" or "for $60", but not "for 3 outlets". */
function readPrefixedPrice(tokens: Tokens, index: number, output: Tokens): Span | undefined {
  const prefix = matchPhrase(PRICE_PREFIXES, tokens, index);
  const amount = prefix && tokens[prefix.end];
  if (!prefix || (amount?.type !== 'price' && amount?.type !== 'number')) return undefined;
  const end = prefix.end + 1;
  if (amount.type === 'number' && prefix.value.basis !== 'rate') {
    const isCount =
      followsUncountedRate(output) ||
      getKey(tokens, end) === 'of' ||
      RATE_SIGNS.has(getKey(tokens, end)) ||
      (isContent(tokens[end]) && amount.value === 1) ||
      (isCountable(tokens, end) &&
        (amount.value <= MAX_LIKELY_COUNT || getNextAmountRole(tokens, end) !== 'number'));
    if (isCount) return undefined;
  }
  return { end, meaning: { ...prefix.value, ...amount, type: 'price' } };
}

/** Reads the "too" of "and too dish packs at $15 each", where only a count makes sense. */
function readMisheardCount(tokens: Tokens, index: number, output: Tokens): Span | undefined {
  const value = NUMBER_HOMOPHONES.get(getKey(tokens, index));
  if (
    !value ||
    !isCountable(tokens, index + 1) ||
    getVerb(getKey(tokens, index + 1))?.form === 'gerund'
  )
    return undefined;
  if (isWorkVerb(getKey(tokens, index + 1)) || getNextAmountRole(tokens, index + 1) !== 'rate')
    return undefined;
  if (output.slice(-MAX_ITEM_LENGTH).findLast(isAmount)?.type === 'quantity') return undefined;
  const ambiguity = followsNoun(output) ? 'value' : undefined;
  return { end: index + 1, meaning: { type: 'quantity', value, unit: 'ea', ambiguity } };
}

/** Decides from its neighbors whether each remaining number is a count or a price. */
export function resolveNumbers(amounts: Tokens): Token[] {
  return mergeSpans(
    amounts,
    (tokens, index, output) =>
      readBareNumber(tokens, index, output) ??
      readPrefixedCount(tokens, index, output) ??
      readPrefixedPrice(tokens, index, output) ??
      readMisheardCount(tokens, index, output),
  );
}
