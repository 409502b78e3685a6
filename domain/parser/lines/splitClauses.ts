import { matchPhrase } from '@/domain/parser/phrase';
import { getKey, isBoundary, skipWhile, type Token, type Tokens } from '@/domain/parser/token';
import {
  ARTICLES,
  CONNECTIVES,
  DETERMINERS,
  PREPOSITIONS,
  SUBJECTS,
} from '@/domain/parser/vocabulary/grammar';
import { NOTE_CUES } from '@/domain/parser/vocabulary/statements';
import { TIME_UNITS } from '@/domain/parser/vocabulary/units';
import {
  getNounClass,
  getVerb,
  isContent,
  isDuration,
  isEmptyWord,
  isWorkVerb,
} from '@/domain/parser/wordClass';

import { type Clause, createClause, type Separator } from './clause';

function isSeparator(token: Token): boolean {
  return isBoundary(token) || CONNECTIVES.has(token.key);
}

function classifySeparator(tokens: Tokens): Separator {
  if (tokens.some(({ type, key }) => key === '.' || type === 'statement')) return 'sentence';
  return tokens.some(({ key }) => key === ',') ? 'comma' : 'connective';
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
    isWorkVerb(token.key) ||
    getNounClass(token.key) === 'generic';
  return followsNoun && isOpener;
}

function findItemStart(run: Tokens, start: number, end: number): number | undefined {
  const index = skipWhile(run, start, (_, candidate) => !startsItem(run, candidate), end - start);
  return index < end ? index : undefined;
}

function findPrice(run: Tokens, start: number): number {
  return skipWhile(run, start, (token) => token.type !== 'price');
}

/** Ends the count of the previous item: "$89 each and we put in 14 | labor was $700". */
function findTrailingCountEnd(run: Tokens, start: number): number | undefined {
  const index = skipWhile(run, start, isEmptyWord);
  const token = run[index];
  return token?.type === 'quantity' && token.role === 'afterRate' ? index + 1 : undefined;
}

/** Ends a note before the next item: "customer supplied the faucet | installed it for $120". */
function findNoteEnd(run: Tokens, start: number, priceIndex: number): number | undefined {
  const isBeforeCue = (_: Token, index: number): boolean => !matchPhrase(NOTE_CUES, run, index);
  const cue = matchPhrase(NOTE_CUES, run, skipWhile(run, start, isBeforeCue, priceIndex - start));
  return cue && findItemStart(run, cue.end, priceIndex);
}

/** Ends time that has no rate before the next item: "3 hours | the ladder was $229". */
function findUnpricedTimeEnd(run: Tokens, start: number, priceIndex: number): number | undefined {
  const price = run[priceIndex];
  if (price?.type !== 'price' || TIME_UNITS.has(price.unit ?? '')) return undefined;
  const timeEnd = skipWhile(run, start, (token) => !isDuration(token), priceIndex - start) + 1;
  if (timeEnd >= priceIndex) return undefined;
  const nounClass = getNounClass(getKey(run, priceIndex - 1));
  const isGoodsNext =
    !price.basis &&
    isContent(run[timeEnd]) &&
    !getVerb(getKey(run, timeEnd)) &&
    nounClass !== 'labor' &&
    nounClass !== 'rental';
  const isDescribed = run.slice(start, timeEnd).some(isContent);
  return (
    findItemStart(run, timeEnd, priceIndex) ?? (isGoodsNext && isDescribed ? timeEnd : undefined)
  );
}

/** An item usually ends at its price, unless its description follows: "$75 for the post". */
function findPricedItemEnd(run: Tokens, start: number, priceIndex: number): number {
  const priceEnd = priceIndex + 1;
  const nextPriceIndex = findPrice(run, priceEnd);
  const isDescribed = run.slice(start, priceIndex).some(isContent);
  const hasPreposition = PREPOSITIONS.has(getKey(run, priceEnd));
  if (nextPriceIndex === run.length) return hasPreposition ? run.length : priceEnd;

  const isPriceFirstRun = !isDescribed && run.at(-1)?.type !== 'price' && priceIndex === start;
  const hasArticle = ARTICLES.has(getKey(run, priceIndex - 1));
  if (!hasPreposition && !hasArticle && !isPriceFirstRun) return priceEnd;

  const firstWordEnd =
    skipWhile(run, priceEnd, (token) => token.type === 'word' && !isContent(token)) + 1;
  const itemStart = findItemStart(run, firstWordEnd, nextPriceIndex);
  if (itemStart) return itemStart;
  if (isPriceFirstRun || PREPOSITIONS.has(getKey(run, nextPriceIndex + 1))) return nextPriceIndex;
  return isDescribed ? priceEnd : Math.min(firstWordEnd, nextPriceIndex);
}

/** Splits tokens that have no separator between them into items. */
function splitRun(run: Tokens): Token[][] {
  const items: Token[][] = [];
  let priceIndex = -1;
  for (let start = 0; start < run.length;) {
    if (priceIndex < start) priceIndex = findPrice(run, start);
    const end =
      priceIndex === run.length
        ? run.length
        : (findTrailingCountEnd(run, start) ??
          findNoteEnd(run, start, priceIndex) ??
          findUnpricedTimeEnd(run, start, priceIndex) ??
          findPricedItemEnd(run, start, priceIndex));
    items.push(run.slice(start, end));
    start = end;
  }
  return items;
}

/** Cuts at every point where an item could end. `mergeClauses` undoes the needless cuts. */
export function splitClauses(tokens: Tokens): Clause[] {
  const clauses: Clause[] = [];
  for (let start = 0; start < tokens.length;) {
    const runStart = skipWhile(tokens, start, isSeparator);
    const runEnd = skipWhile(tokens, runStart, (token) => !isSeparator(token));
    const separators = tokens.slice(start, runStart);
    splitRun(tokens.slice(runStart, runEnd)).forEach((item, itemIndex) => {
      clauses.push(
        itemIndex === 0
          ? createClause([...separators, ...item], classifySeparator(separators))
          : createClause(item, 'none'),
      );
    });
    start = runEnd;
  }
  return clauses;
}
