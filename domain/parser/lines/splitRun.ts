// Finds where items end in text without punctuation. In the examples, "|" marks the cut.
import { matchPhrase } from '@/domain/parser/phrase';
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
  getVerb,
  isContent,
  isDuration,
  isEmptyWord,
  isWorkVerb,
} from '@/domain/parser/wordClass';

import { classifyDescription } from './classifyDescription';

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
  const index = skipWhile(run, start, (_, candidate) => !startsItem(run, candidate), end - start);
  return index < end ? index : undefined;
}

function isMeasure(token: Token): boolean {
  return token.type === 'quantity' && token.unit !== 'ea' && token.role !== 'size';
}

function findPrice(run: Tokens, start: number): number {
  return skipWhile(run, start, (token) => token.type !== 'price');
}

/** Ends the quantity of the previous item's rate: "we put in 14 | labor was $700". */
function findLateQuantityEnd(run: Tokens, start: number, priceIndex: number): number | undefined {
  const end = skipWhile(run, start, (token) => token.type !== 'quantity', priceIndex - start) + 1;
  const quantity = run[end - 1];
  if (quantity?.type !== 'quantity' || quantity.role !== 'afterRate') return undefined;
  // "11 hours on the sunroom | paint was $126" goes on to describe the work.
  const nextKey = getKey(run, end);
  const isDescribed =
    getVerb(nextKey)?.form === 'gerund' || (PREPOSITIONS.has(nextKey) && nextKey !== 'of');
  return isDescribed ? (findItemStart(run, end, priceIndex) ?? priceIndex - 1) : end;
}

/** Ends a note before the next item: "customer supplied the faucet | installed it for $120". */
function findNoteEnd(run: Tokens, start: number, priceIndex: number): number | undefined {
  const isBeforeCue = (_: Token, index: number): boolean => !matchPhrase(NOTE_CUES, run, index);
  const cue = matchPhrase(NOTE_CUES, run, skipWhile(run, start, isBeforeCue, priceIndex - start));
  return cue && findItemStart(run, cue.end, priceIndex);
}

/** Ends a measure that the next price is not for: "3 hours | the ladder was $229". */
function findUnpricedMeasureEnd(
  run: Tokens,
  start: number,
  priceIndex: number,
): number | undefined {
  const measureIndex = skipWhile(run, start, (token) => !isMeasure(token), priceIndex - start);
  const [measure, next, price] = [run[measureIndex], run[measureIndex + 1], run[priceIndex]];
  if (measure?.type !== 'quantity' || price?.type !== 'price' || price.unit === measure.unit) {
    return undefined;
  }
  if (next?.type === 'quantity' && next.unit === 'ea' && !next.role) return measureIndex + 1;
  if (!isDuration(measure) || TIME_UNITS.has(price.unit ?? '')) return undefined;

  const rest = run.slice(measureIndex + 1, priceIndex);
  const isOtherItemNext =
    isContent(next) &&
    price.basis !== 'rate' &&
    run.slice(start, measureIndex).some(isContent) &&
    classifyDescription(rest) !== 'work' &&
    getNounClass(getKey(run, priceIndex - 1)) !== 'rental';
  return isOtherItemNext ? measureIndex + 1 : findItemStart(run, measureIndex + 1, priceIndex);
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
        : (findLateQuantityEnd(run, start, priceIndex) ??
          findNoteEnd(run, start, priceIndex) ??
          findUnpricedMeasureEnd(run, start, priceIndex) ??
          findPricedItemEnd(run, start, priceIndex));
    items.push(run.slice(start, end));
    start = end;
  }
  return items;
}
