// Where a statement starts and ends in text that may have no punctuation.
import { getNumberContext, isLikelyCount } from '@/domain/parser/amounts/numberContext';
import { matchPhrase, type PhraseMatch, type PhraseTable } from '@/domain/parser/phrase';
import {
  type AmountToken,
  canBePrice,
  getKey,
  isAmount,
  isBoundary,
  skipWhile,
  type Span,
  type Statement,
  type Token,
  type Tokens,
} from '@/domain/parser/token';
import { PREPOSITIONS, SUBJECTS } from '@/domain/parser/vocabulary/grammar';
import { RATE_SIGNS } from '@/domain/parser/vocabulary/prices';
import { isClauseWord, isEmptyWord } from '@/domain/parser/wordClass';

const MAX_REMARK_LENGTH = 12;

export function createStatementSpan(end: number, statement: Statement): Span {
  return { end, meaning: { type: 'statement', ...statement } };
}

/** True if no description at the end of `output` is waiting for a price. */
export function isAtItemStart(output: Tokens): boolean {
  const recent = output.slice(-MAX_REMARK_LENGTH);
  const start = recent.findLastIndex((token) => isBoundary(token) || canBePrice(token)) + 1;
  // The words of "$60 for stakes" have their price already.
  const linkKey = getKey(recent, start);
  const isPriced =
    canBePrice(recent[start - 1]) && PREPOSITIONS.has(linkKey) && !RATE_SIGNS.has(linkKey);
  return isPriced || recent.slice(start).every(isEmptyWord);
}

/**
 * Matches a phrase and finds its amount. There is no match if that amount is an item's own price
 * ("parts $45 discount $20") or count ("took off 2 doors").
 */
export function matchStatement<Value>(
  table: PhraseTable<Value>,
  tokens: Tokens,
  index: number,
  output: Tokens,
): (PhraseMatch<Value> & { amount?: AmountToken }) | undefined {
  const match = matchPhrase(table, tokens, index);
  if (!match) return undefined;
  const isItemPrice =
    canBePrice(tokens[index]) && getKey(tokens, index + 1) !== 'off' && !isAtItemStart(output);
  const last = tokens[match.end - 1];
  const isItemCount =
    last?.type === 'number' &&
    isLikelyCount(last) &&
    getNumberContext(tokens, match.end - 1, output).after === 'plural';
  return isItemPrice || isItemCount
    ? undefined
    : { ...match, amount: tokens.slice(index, match.end).find(isAmount) };
}

/**
 * Skips the remark that ends a statement: "for being a repeat customer". If an amount follows the
 * words, most of them describe the next item, so only the `remarkWords` among them are skipped.
 */
export function skipRemark(
  tokens: Tokens,
  start: number,
  remarkWords: ReadonlySet<string> = new Set(),
): number {
  const firstKey = getKey(tokens, start);
  const end = skipWhile(tokens, start, isClauseWord, MAX_REMARK_LENGTH);
  if ((PREPOSITIONS.has(firstKey) || SUBJECTS.has(firstKey)) && !isAmount(tokens[end])) return end;

  const isKnown = (token: Token): boolean => remarkWords.has(token.key) || isEmptyWord(token);
  const known = tokens.slice(start, skipWhile(tokens, start, isKnown, end - start));
  return start + known.findLastIndex(({ key }) => remarkWords.has(key)) + 1;
}
