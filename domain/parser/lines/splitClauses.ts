import { isBoundary, skipWhile, type Token, type Tokens } from '@/domain/parser/token';
import { CONNECTIVES } from '@/domain/parser/vocabulary/grammar';

import { type Clause, createClause, type Separator } from './clause';
import { splitRun } from './splitRun';

function isSeparator(token: Token): boolean {
  return isBoundary(token) || CONNECTIVES.has(token.key);
}

function classifySeparator(tokens: Tokens): Separator {
  if (tokens.some(({ type, key }) => key === '.' || type === 'statement')) return 'sentence';
  return tokens.some(({ key }) => key === ',') ? 'comma' : 'connective';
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
