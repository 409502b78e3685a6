import {
  getKey,
  type Meaning,
  type QuantityTerms,
  skipWhile,
  type Token,
  type TokenOf,
  type Tokens,
} from '@/domain/parser/token';
import { DETERMINERS } from '@/domain/parser/vocabulary/grammar';
import { BILLING_NOUNS, CONTAINERS } from '@/domain/parser/vocabulary/units';
import {
  getSingular,
  isContent,
  isPlural,
  isTradeWord,
  isWorkVerb,
} from '@/domain/parser/wordClass';

import {
  findAdjacentPrice,
  getNumberContext,
  isItemNoun,
  isLikelyCount,
  isLikelyYear,
  MAX_ITEM_LENGTH,
  type NumberContext,
} from './numberContext';

/** A number that has no unit or currency, at `index` of `tokens`. */
interface BareNumber extends NumberContext {
  number: TokenOf<'number'>;
  tokens: Tokens;
  index: number;
}

const MIN_MODEL_NUMBER = 100;
const MIN_LIKELY_PRICE = 5;

const DESCRIPTOR: Meaning = { type: 'descriptor' };
const AMBIGUOUS_DESCRIPTOR: Meaning = { type: 'descriptor', ambiguity: 'value' };

/** Digits before a price with a currency may be a room or a model: "cabin 204 fix rod $35". */
function canBeLabel({ number, tokens, index }: BareNumber): boolean {
  const end = skipWhile(tokens, index, ({ key }) => key !== '.', MAX_ITEM_LENGTH);
  const hasCurrency = (token: Token): boolean =>
    token.type === 'price' && token.currency !== undefined;
  return /^\d+$/.test(number.text) && tokens.slice(index, end).some(hasCurrency);
}

/** An item has one price, so the first number of "tax prep 2026, $350" describes it. */
function readNumberBeforePrice({ number, tokens, index }: BareNumber): Meaning | undefined {
  if (!findAdjacentPrice(tokens, index + 1)) return undefined;
  return isLikelyYear(number) ? DESCRIPTOR : AMBIGUOUS_DESCRIPTOR;
}

/** Reads a model or a year inside a description: "Fluidmaster 400 valve $14", "wax 2015 camry 65". */
function readModelNumber(bare: BareNumber): Meaning | undefined {
  const { number, tokens, index, before, after, nextAmount } = bare;
  if (after !== 'singular' || !nextAmount || isItemNoun(getKey(tokens, index + 1)))
    return undefined;
  const lacksNoun =
    before === 'verb' ? isWorkVerb(getKey(tokens, index - 1)) : isUnlistedWord(tokens[index - 1]);
  const isModel =
    lacksNoun && number.value >= MIN_MODEL_NUMBER && nextAmount === 'price' && canBeLabel(bare);
  return isModel || isLikelyYear(number) ? AMBIGUOUS_DESCRIPTOR : undefined;
}

function isUnlistedWord(token: Token | undefined): boolean {
  return token?.type === 'word' && !isTradeWord(token.key) && !isPlural(token.key);
}

/** "Outlets, 6, $25 each" and "3 for $10" have the count directly before the price. */
function isCountBeforePrice({ number, tokens, index, nextAmount }: BareNumber): boolean {
  const nextIndex = skipWhile(tokens, index + 1, ({ key }) => key === ',' || key === 'for', 2);
  return tokens[nextIndex]?.type === 'price' && (isLikelyCount(number) || nextAmount === 'rate');
}

/** True if a number before a noun counts or sizes that noun, and does not price the words before. */
function belongsToNoun(bare: BareNumber): boolean {
  const { number, tokens, index, before, after, nextAmount } = bare;
  if (before === 'opening' || number.value === 1) return true;
  if (nextAmount === 'rate') return after === 'plural' || isLikelyCount(number);
  const isObject = before === 'verb' && after === 'plural';
  // No price has a currency: "axle nut 9 mobile fee 40", but "paint 2 doors 150".
  if (nextAmount === 'number') return isObject && isLikelyCount(number);
  // "Tubing 8 labor 2 hours at 90" has a price, and "Algebra 2 tutoring" a name.
  const endsItem =
    before === 'noun' &&
    after === 'singular' &&
    number.value >= MIN_LIKELY_PRICE &&
    !isUnlistedWord(tokens[index - 1]);
  return isObject || (isLikelyCount(number) && (!endsItem || canBeLabel(bare)));
}

/** "A 3 bedroom house", "500 word article" and "set of 4 tires" are one item. "2 GFCI" may be two. */
function getCountRole({ number, tokens, index, after }: BareNumber): QuantityTerms['role'] {
  if (number.value === 1) return undefined;
  const previousKey = getKey(tokens, index - 1);
  if (previousKey === 'of' && CONTAINERS.has(getSingular(getKey(tokens, index - 2)))) return 'size';
  if (after === 'plural') return previousKey === 'with' ? 'possibleSize' : undefined;
  const isModifier = BILLING_NOUNS.has(getKey(tokens, index + 1)) && isContent(tokens[index + 2]);
  return DETERMINERS.has(previousKey) || (isModifier && !isLikelyCount(number))
    ? 'size'
    : 'possibleSize';
}

function readCount(bare: BareNumber): Meaning | undefined {
  const { number, before, after, nextAmount } = bare;
  const count = { ...number, type: 'quantity', unit: 'ea' } as const;
  if (before === 'uncountedRate' && (nextAmount !== 'rate' || after === 'closing')) {
    return { ...count, role: 'afterRate' };
  }
  if (after === 'link') return count;
  if (after !== 'closing')
    return belongsToNoun(bare) ? { ...count, role: getCountRole(bare) } : undefined;
  if (!isCountBeforePrice(bare)) return undefined;
  // "Edging 15, $60 total" may instead be a price and the sum of the job.
  return before !== 'opening' && nextAmount === 'price' ? { ...count, ambiguity: 'value' } : count;
}

function createPrice(bare: BareNumber): Meaning {
  const ambiguity = bare.number.ambiguity ?? (canBeLabel(bare) ? 'value' : undefined);
  return { ...bare.number, type: 'price', ambiguity };
}

/** Decides whether `number`, at `index` of `tokens`, is a count, a descriptor or a price. */
export function classifyNumber(
  number: TokenOf<'number'>,
  tokens: Tokens,
  index: number,
  output: Tokens,
): Meaning {
  const bare = { number, tokens, index, ...getNumberContext(tokens, index, output) };
  return (
    readCount(bare) ?? readNumberBeforePrice(bare) ?? readModelNumber(bare) ?? createPrice(bare)
  );
}
