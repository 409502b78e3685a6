import upperFirst from 'lodash/upperFirst';

import type { Clause } from './lines/clause';
import { getSource } from './lines/describeClause';
import type { TokenOf } from './token';

/** Returns the announced notes and the note clauses in spoken order, one sentence a line. */
export function collectNotes(
  statements: readonly TokenOf<'statement'>[],
  noteClauses: readonly Clause[],
): string {
  const announced = statements.map(({ note = '', offset }) => ({ text: note, offset }));

  return [...announced, ...noteClauses.map(getSource)]
    .filter(({ text }) => text !== '')
    .sort((left, right) => left.offset - right.offset)
    .map(({ text }) => upperFirst(text).replace(/[,.]?$/, '.'))
    .join('\n');
}
