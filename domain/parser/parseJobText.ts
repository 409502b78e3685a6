import { MAX_LONG_TEXT_LENGTH } from '@/domain/limits';

import { applyCorrections } from './amounts/applyCorrections';
import { markDescriptors } from './amounts/markDescriptors';
import { parseMeasures } from './amounts/parseMeasures';
import { parseMoney } from './amounts/parseMoney';
import { parseNumbers } from './amounts/parseNumbers';
import { parsePrices } from './amounts/parsePrices';
import { resolveNumbers } from './amounts/resolveNumbers';
import { collectNotes } from './collectNotes';
import { applyLineEdits } from './lines/applyLineEdits';
import { buildLines } from './lines/buildLines';
import { partitionClauses } from './lines/clause';
import { createReviewLine } from './lines/draftLine';
import { fillMissingRates } from './lines/fillMissingRates';
import { finishLines } from './lines/finishLines';
import { mergeClauses } from './lines/mergeClauses';
import { removeStatedTotals } from './lines/removeStatedTotals';
import { splitClauses } from './lines/splitClauses';
import { extractStatements } from './statements/extractStatements';
import { resolveStatements } from './statements/resolveStatements';
import type { Tokens } from './token';
import { tokenizeText } from './tokenizeText';
import type { ParsedJob, ParserContext } from './types';

/** Each stage merges tokens into fewer and more meaningful ones. */
function readTokens(text: string, context: ParserContext): Tokens {
  let tokens = tokenizeText(text);
  tokens = parseNumbers(tokens, context.locale);
  tokens = parseMoney(tokens);
  tokens = parsePrices(tokens);
  tokens = parseMeasures(tokens);
  tokens = markDescriptors(tokens);
  tokens = applyCorrections(tokens);
  tokens = extractStatements(tokens, context);
  return resolveNumbers(tokens);
}

/**
 * Turns a spoken or typed job into a draft, in time linear in the length of `text`. It never
 * throws on any text: what it cannot read with confidence becomes a line with `needsReview`.
 */
export function parseJobText(text: string, context: ParserContext): ParsedJob {
  const tokens = readTokens(text, context);
  const { fields, statements } = resolveStatements(tokens);
  const clauses = partitionClauses(mergeClauses(splitClauses(tokens), context.savedLineItems));

  let lines = buildLines(clauses.items, context.currency);
  lines = fillMissingRates(lines, context.savedLineItems);
  lines = applyLineEdits(lines, statements);
  lines = removeStatedTotals(lines, fields);
  for (const statement of statements) {
    if (statement.reviewReason) lines.push(createReviewLine(statement, statement.reviewReason));
  }

  const notes = collectNotes(statements, clauses.notes);
  if (notes.length > MAX_LONG_TEXT_LENGTH) {
    const excess = { text: notes.slice(MAX_LONG_TEXT_LENGTH), offset: text.length };
    lines.push(createReviewLine(excess, 'overLimit'));
  }
  return {
    lines: finishLines(lines),
    ...fields,
    ...(notes && { notes: notes.slice(0, MAX_LONG_TEXT_LENGTH) }),
  };
}
