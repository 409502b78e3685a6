// Finds where items end in text without punctuation. In the examples, "|" marks the cut.
import { skipPhrase } from '@/domain/parser/phrase';
import { hasNoteCue } from '@/domain/parser/statements/readNote';
import { getKey, skipWhile, type Token, type Tokens } from '@/domain/parser/token';
import {
  ARTICLES,
  DETERMINERS,
  PARTICLES,
  PREPOSITIONS,
  SUBJECTS,
} from '@/domain/parser/vocabulary/grammar';
import { NOTE_CUES } from '@/domain/parser/vocabulary/notes';
import { TIME_UNITS } from '@/domain/parser/vocabulary/units';
import {
  getNounClass,
  getNounPhrase,
  getVerb,
  isContent,
  isDuration,
  isEmptyWord,
  isWorkVerb,
} from '@/domain/parser/wordClass';

import { classifyDescription } from './classifyDescription';

/** A bound on each search ahead keeps the stage linear. */
const MAX_SEARCH_LENGTH = 24;

/** Returns the first index from `start` to before `end` at which `isMatch` holds. */
function findAhead(
  start: number,
  end: number,
  isMatch: (index: number) => boolean,
): number | undefined {
  for (let index = start; index < Math.min(end, start + MAX_SEARCH_LENGTH); index += 1) {
    if (isMatch(index)) return index;
  }
  return undefined;
}

/** True if the token at `index` cannot continue the phrase before it. */
function startsItem(run: Tokens, index: number): boolean {
  const [previous, token] = [run[index - 1], run[index]];
  if (!previous || !token) return false;
  if (SUBJECTS.has(token.key)) return true;
  const followsNoun = isDuration(previous) || (isContent(previous) && !getVerb(previous.key));
  const isOpener =
    token.type === 'quantity' ||
    DETERMINERS.has(token.key) ||
    (isWorkVerb(token.key) && run[index + 1]?.type !== 'price') ||
    getNounClass(token.key) === 'generic';
  return followsNoun && isOpener;
}

function findItemStart(run: Tokens, start: number, end: number): number | undefined {
  return findAhead(start, end, (index) => startsItem(run, index));
}

function findPrice(run: Tokens, start: number): number {
  return skipWhile(run, start, (token) => token.type !== 'price');
}

/** Ends the quantity of the previous item's rate: "we put in 14 | labor was $700". */
function findLateQuantityEnd(run: Tokens, quantityEnd: number, priceIndex: number): number {
  // "11 hours on the sunroom | paint was $126" goes on to describe the work.
  const nextKey = getKey(run, quantityEnd);
  const isDescribed =
    getVerb(nextKey)?.form === 'gerund' || (PREPOSITIONS.has(nextKey) && nextKey !== 'of');
  return isDescribed
    ? (findItemStart(run, quantityEnd, priceIndex) ?? priceIndex - 1)
    : quantityEnd;
}

/** Ends a note before the next item: "customer supplied the faucet | installed it for $120". */
function findNoteEnd(run: Tokens, start: number, priceIndex: number): number | undefined {
  const cueIndex = findAhead(
    start,
    priceIndex,
    (index) => skipPhrase(NOTE_CUES, run, index) > index,
  );
  if (cueIndex === undefined) return undefined;
  return findItemStart(run, skipPhrase(NOTE_CUES, run, cueIndex), priceIndex);
}

/** A count or a size is followed by its noun, so neither is the last part of an item. */
function canEndItem(token: Token | undefined): boolean {
  if (token?.type !== 'quantity') return false;
  return token.role === 'afterRate' || (token.unit !== 'ea' && token.role !== 'size');
}

/** True for "fix faucet 2 hours | valve $45", but not for "excavator 2 days rental $600". */
function namesOtherItem(words: Tokens): boolean {
  const isRental = getNounClass(words.at(-1)?.key ?? '') === 'rental';
  return words.length > 0 && !isRental && classifyDescription(words) !== 'work';
}

/** Ends a quantity that the next price is not for: "3 hours | the ladder was $229". */
function findQuantityEnd(run: Tokens, start: number, priceIndex: number): number | undefined {
  const index = findAhead(start, priceIndex, (candidate) => canEndItem(run[candidate]));
  if (index === undefined) return undefined;
  const [quantity, next, price] = [run[index], run[index + 1], run[priceIndex]];
  if (quantity?.type !== 'quantity' || price?.type !== 'price') return undefined;

  const end = index + 1;
  if (quantity.role === 'afterRate') return findLateQuantityEnd(run, end, priceIndex);
  if (price.unit === quantity.unit || TIME_UNITS.has(price.unit ?? '')) return undefined;
  if (next?.type === 'quantity' && next.unit === 'ea' && !next.role) return end;
  if (!isDuration(quantity)) return undefined;
  const isDescribed = run.slice(start, index).some(isContent);
  const isItemNext =
    isDescribed && price.basis !== 'rate' && namesOtherItem(getNounPhrase(run, end));
  return isItemNext ? end : findItemStart(run, end, priceIndex);
}

/** An item usually ends at its price, unless its description follows: "$75 for the post". */
function findPricedItemEnd(run: Tokens, start: number, priceIndex: number): number {
  const priceEnd = priceIndex + 1;
  const nextPriceIndex = findPrice(run, priceEnd);
  const opensWithPrice = run
    .slice(start, priceIndex)
    .every((token) => isEmptyWord(token) && !PARTICLES.has(token.key));
  const hasPreposition = PREPOSITIONS.has(getKey(run, priceEnd));
  if (nextPriceIndex === run.length) {
    const isDescriptionNext =
      hasPreposition || (opensWithPrice && !hasNoteCue(run.slice(priceEnd)));
    return isDescriptionNext ? run.length : priceEnd;
  }

  // "$65 trip charge $45 parts" ends with a word, unlike "$150 parts $20".
  const isPriceFirstList = opensWithPrice && run.at(-1)?.type !== 'price';
  const hasArticle = ARTICLES.has(getKey(run, priceIndex - 1));
  if (!hasPreposition && !hasArticle && !isPriceFirstList) return priceEnd;

  const firstWordEnd = Math.min(skipWhile(run, priceEnd, isEmptyWord) + 1, nextPriceIndex);
  const itemStart = findItemStart(run, firstWordEnd, nextPriceIndex);
  if (itemStart) return itemStart;
  if (isPriceFirstList || PREPOSITIONS.has(getKey(run, nextPriceIndex + 1))) return nextPriceIndex;
  return run.slice(start, priceIndex).some(isContent) ? priceEnd : firstWordEnd;
}

/** Splits tokens that have no separator between them into items. */
export function splitRun(run: Tokens): Token[][] {
  const items: Token[][] = [];
  let priceIndex = -1;
  for (let start = 0; start < run.length;) {
    if (priceIndex < start) priceIndex = findPrice(run, start);
    const end =
      priceIndex === run.length
        ? run.length
        : (findNoteEnd(run, start, priceIndex) ??
          findQuantityEnd(run, start, priceIndex) ??
          findPricedItemEnd(run, start, priceIndex));
    items.push(run.slice(start, end));
    start = end;
  }
  return items;
}
