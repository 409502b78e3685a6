import { containsPhrase, matchPhrase, skipPhrase } from '@/domain/parser/phrase';
import {
  getKey,
  isBoundary,
  joinTokens,
  skipWhile,
  type Span,
  type Tokens,
} from '@/domain/parser/token';
import { NOTE_CUES, NOTE_OPENERS, NOTE_PREFIXES } from '@/domain/parser/vocabulary/notes';
import { PAYMENT_TERMS } from '@/domain/parser/vocabulary/statements';

import { createStatementSpan, matchStatement } from './statementSpan';

export function hasNoteCue(tokens: Tokens): boolean {
  return containsPhrase(NOTE_CUES, tokens);
}

/** Hides the amount or date of a condition ("$500 deposit to start") from the other readers. */
export function readPaymentTerms(tokens: Tokens, index: number, output: Tokens): Span | undefined {
  const match = matchStatement(PAYMENT_TERMS, tokens, index, output);
  return match && { end: match.end, meaning: { type: 'terms' } };
}

/** Reads "note that" and the rest of its sentence. */
export function readNote(tokens: Tokens, index: number): Span | undefined {
  const start = skipPhrase(NOTE_PREFIXES, tokens, index);
  const isOpener = getKey(tokens, index - 1) === '.' && matchPhrase(NOTE_OPENERS, tokens, index);
  if (start === index && !isOpener) return undefined;
  const end = skipWhile(tokens, start, ({ type, key }) => key !== '.' && type !== 'statement');
  const note = tokens.slice(start, end);
  // Without punctuation, the note may have run on into an item.
  const hasPrice = note.some((token) => token.type === 'price' && token.value > 0);
  const endsWithNumber =
    note.at(-1)?.type === 'number' && !tokens.slice(index, end).some(isBoundary);
  const isPunctuated = tokens[end]?.key === '.';
  return createStatementSpan(end, {
    note: joinTokens(note),
    reviewReason: (hasPrice || endsWithNumber) && !isPunctuated ? 'priceInNote' : undefined,
  });
}
