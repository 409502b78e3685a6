// Where a statement starts and ends in text that may have no punctuation.
import {
  isAmount,
  isBoundary,
  skipWhile,
  type Span,
  type Statement,
  type Token,
  type Tokens,
} from '@/domain/parser/token';
import { CONNECTIVES, PREPOSITIONS, SUBJECTS } from '@/domain/parser/vocabulary/grammar';
import { isEmptyWord } from '@/domain/parser/wordClass';

const MAX_REMARK_LENGTH = 12;

export function createStatementSpan(end: number, statement: Statement): Span {
  return { end, meaning: { type: 'statement', ...statement } };
}

/** True if no description at the end of `output` is waiting for a price. */
export function isAtItemStart(output: Tokens): boolean {
  const previous = output.slice(-MAX_REMARK_LENGTH).findLast((token) => !isEmptyWord(token));
  return isBoundary(previous) || previous?.type === 'price' || previous?.type === 'number';
}

export function isClauseWord({ type, key }: Token): boolean {
  return type === 'word' && !CONNECTIVES.has(key);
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
  const firstKey = tokens[start]?.key ?? '';
  const end = skipWhile(tokens, start, isClauseWord, MAX_REMARK_LENGTH);
  if ((PREPOSITIONS.has(firstKey) || SUBJECTS.has(firstKey)) && !isAmount(tokens[end])) return end;

  const isKnown = (token: Token): boolean => remarkWords.has(token.key) || isEmptyWord(token);
  const known = tokens.slice(start, skipWhile(tokens, start, isKnown, end - start));
  return start + known.findLastIndex(({ key }) => remarkWords.has(key)) + 1;
}
