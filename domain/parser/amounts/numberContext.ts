import { matchPhrase } from '@/domain/parser/phrase';
import {
  type Amount,
  canBePrice,
  getKey,
  isAmount,
  isBoundary,
  skipKey,
  skipWhile,
  type Token,
  type TokenOf,
  type Tokens,
} from '@/domain/parser/token';
import { CONNECTIVES } from '@/domain/parser/vocabulary/grammar';
import { NOTE_CUES } from '@/domain/parser/vocabulary/notes';
import { RATE_SIGNS } from '@/domain/parser/vocabulary/prices';
import {
  endsWithVerb,
  getNounClass,
  getNounPhrase,
  getVerb,
  isContent,
  isEmptyWord,
  isFiller,
  isPlural,
  isWorkVerb,
} from '@/domain/parser/wordClass';

/** What surrounds a number that has no unit or currency. */
export interface NumberContext {
  /** `uncountedRate` is "$45 each, and there are". `opening` is a break, a price or a filler. */
  before: 'opening' | 'verb' | 'noun' | 'uncountedRate';
  /** `link` is "at", "x" or "of". `closing` is anything else that is not a noun. */
  after: 'closing' | 'link' | 'singular' | 'plural';
  /** The next amount in the sentence. `number` is another one without a unit or currency. */
  nextAmount?: 'rate' | 'price' | 'number';
}

/** How far apart a count and its price can be, in tokens. */
export const MAX_ITEM_LENGTH = 12;

/** Where the grammar allows both, a larger number is more often a price than a count. */
const MAX_LIKELY_COUNT = 20;

export function isLikelyCount({ value }: Amount): boolean {
  return Number.isInteger(value) && value <= MAX_LIKELY_COUNT;
}

export function isYear(token: Token | undefined): boolean {
  return token?.type === 'number' && /^(19[5-9]|20[0-4])\d$/.test(token.text);
}

/** A round number such as 2000 is more likely a price. */
export function isLikelyYear(token: Token | undefined): boolean {
  return isYear(token) && !/[05]0$/.test(token?.text ?? '');
}

/** True for a noun that names an item by itself: "parts", "labor", "permit". */
export function isItemNoun(key: string): boolean {
  const nounClass = getNounClass(key);
  return nounClass === 'generic' || nounClass === 'labor' || nounClass === 'fee';
}

/** True if `total` is `count` times `rate`, to the nearest whole amount. */
export function isProduct(total: Amount, count: Amount, rate: Amount): boolean {
  return Math.abs(total.value - count.value * rate.value) < 1;
}

/** Returns the price at `index` or after a comma there, unless it is a total or has its own item. */
export function findAdjacentPrice(
  tokens: Tokens,
  index: number,
): TokenOf<'number' | 'price'> | undefined {
  const priceIndex = skipKey(tokens, index, ',');
  const [price, next] = [tokens[priceIndex], tokens[priceIndex + 1]];
  if (!canBePrice(price) || (price.type === 'price' && price.basis === 'total')) return undefined;
  const endsItem = isBoundary(next) || CONNECTIVES.has(next?.key ?? '');
  return endsItem ? price : undefined;
}

/** Returns the last amount of `output` if it is a rate that has no quantity before it. */
export function findUncountedRate(output: Tokens): TokenOf<'price'> | undefined {
  const [rate, previous] = output
    .slice(-2 * MAX_ITEM_LENGTH)
    .filter(isAmount)
    .reverse();
  const isCounted = previous?.type === 'quantity' && previous.role !== 'afterRate';
  return rate?.type === 'price' && rate.unit && !isCounted ? rate : undefined;
}

function followsUncountedRate(output: Tokens): boolean {
  const rate = findUncountedRate(output);
  const isLink = (token: Token): boolean =>
    token.type === 'break' || isEmptyWord(token) || getVerb(token.key)?.form === 'past';
  return rate?.unit === 'ea' && output.slice(output.lastIndexOf(rate) + 1).every(isLink);
}

function describeBefore(output: Tokens): NumberContext['before'] {
  if (followsUncountedRate(output)) return 'uncountedRate';
  const previous = output.at(-1);
  if (previous?.type === 'quantity' || previous?.type === 'descriptor') return 'noun';
  if (previous?.key === '-' && isContent(output.at(-2))) return 'noun';
  if (previous?.type !== 'word' || isFiller(previous)) return 'opening';
  return endsWithVerb(output) ? 'verb' : 'noun';
}

function isCountable({ type, key, text }: Token): boolean {
  if (type === 'descriptor') return /by \S+s$/i.test(text);
  return isPlural(key) && getNounClass(key) !== 'generic';
}

function describeAfter(tokens: Tokens, index: number): NumberContext['after'] {
  // A count can be in parentheses: "(2) filters".
  const isParenthesized = tokens[index - 2]?.text === '(' && tokens[index]?.text === ')';
  const start = isParenthesized ? index + 1 : index;
  const key = getKey(tokens, start);
  if (RATE_SIGNS.has(key) || key === 'of') return 'link';
  const nouns = getNounPhrase(tokens, start);
  const isVerb = getVerb(key)?.form === 'base' && isWorkVerb(key);
  if (nouns.length === 0 || isVerb || matchPhrase(NOTE_CUES, tokens, start)) return 'closing';
  return nouns.some(isCountable) ? 'plural' : 'singular';
}

function describeNextAmount(tokens: Tokens, start: number): NumberContext['nextAmount'] {
  const isSkipped = (token: Token): boolean =>
    token.type === 'quantity' ? token.role === 'size' : !isAmount(token) && token.key !== '.';
  const index = skipWhile(tokens, start, isSkipped, MAX_ITEM_LENGTH);
  const token = tokens[index];
  if (!canBePrice(token)) return undefined;
  const isRate =
    (token.type === 'price' && token.basis === 'rate') || RATE_SIGNS.has(getKey(tokens, index - 1));
  return isRate ? 'rate' : token.type;
}

export function getNumberContext(tokens: Tokens, index: number, output: Tokens): NumberContext {
  return {
    before: describeBefore(output),
    after: describeAfter(tokens, index + 1),
    nextAmount: describeNextAmount(tokens, index + 1),
  };
}
