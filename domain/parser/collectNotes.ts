import type { Clause } from './lines/clause';
import { formatSentence, getSourceTokens } from './lines/describeClause';
import { joinTokens, type TokenOf } from './token';

/** Returns the announced notes and the note clauses in spoken order, one sentence a line. */
export function collectNotes(
  statements: readonly TokenOf<'statement'>[],
  noteClauses: readonly Clause[],
): string {
  const announced = statements.map(({ note = '', offset }) => ({ text: note, offset }));
  const implied = noteClauses
    .map(getSourceTokens)
    .map((tokens) => ({ text: joinTokens(tokens), offset: tokens[0]?.offset ?? 0 }));
  return [...announced, ...implied]
    .filter(({ text }) => text !== '')
    .sort((left, right) => left.offset - right.offset)
    .map(({ text }) => formatSentence(text).replace(/[,.]?$/, '.'))
    .join('\n');
}
