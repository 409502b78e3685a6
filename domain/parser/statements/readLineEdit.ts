import { matchPhrase, type PhraseMatch } from '@/domain/parser/phrase';
import {
  canBePrice,
  getKey,
  isAmount,
  skipKey,
  skipWhile,
  type Span,
  type Token,
  type Tokens,
} from '@/domain/parser/token';
import { NET_TERMS } from '@/domain/parser/vocabulary/dates';
import { NEGATIONS } from '@/domain/parser/vocabulary/grammar';
import {
  LINE_EDITS,
  NAMED_REMOVALS,
  SCOPE_JOINERS,
  SCOPE_PREFIXES,
  TAX_RATES,
} from '@/domain/parser/vocabulary/statements';
import { getNounPhrase, isContent } from '@/domain/parser/wordClass';

import { createStatementSpan, isAtItemStart, skipRemark } from './statementSpan';

const MAX_NAME_LENGTH = 6;

/** Reads the words that name lines. Before a price, all but the first describe the next item. */
function readLineNames(tokens: Tokens, start: number): PhraseMatch<string[]> | undefined {
  if (!isContent(tokens[start])) return undefined;
  const isNamePart = (token: Token, index: number): boolean =>
    (isContent(token) || SCOPE_JOINERS.has(token.key)) &&
    ![LINE_EDITS, TAX_RATES, NET_TERMS].some((table) => matchPhrase<unknown>(table, tokens, index));
  const wordsEnd = skipWhile(tokens, start + 1, isNamePart, MAX_NAME_LENGTH);
  const end = canBePrice(tokens[wordsEnd]) ? start + 1 : wordsEnd;
  const names = tokens.slice(start, end).filter(isContent);
  return { value: names.map(({ key }) => key), end };
}

/** Reads "on the parts only" after a tax phrase. */
export function readScope(tokens: Tokens, index: number): PhraseMatch<string[]> | undefined {
  const prefix = matchPhrase(SCOPE_PREFIXES, tokens, index);
  return prefix && readLineNames(tokens, prefix.end);
}

/** Reads "forget the permit", but not "don't forget the permit, $50". */
function readNamedRemoval(tokens: Tokens, index: number): Span | undefined {
  const prefix = matchPhrase(NAMED_REMOVALS, tokens, index);
  if (!prefix || NEGATIONS.has(getKey(tokens, index - 1))) return undefined;
  const names = readLineNames(tokens, prefix.end);
  if (!names || isAmount(tokens[names.end])) return undefined;
  return createStatementSpan(names.end, { lineEdit: { action: 'remove', keys: names.value } });
}

/** Reads "labor is not taxable". */
function readExemptSubject(tokens: Tokens, index: number, output: Tokens): Span | undefined {
  if (!isContent(tokens[index]) || isContent(output.at(-1))) return undefined;
  const verbIndex = index + getNounPhrase(tokens, index).length;
  const match = matchPhrase(LINE_EDITS, tokens, verbIndex);
  if (match?.value !== 'exemptFromTax' || !isAtItemStart(output)) return undefined;
  // In "permit no tax $85", the subject is the description of a new item.
  if (tokens[match.end]?.type === 'price') return undefined;
  const keys = tokens.slice(index, verbIndex).map(({ key }) => key);
  return createStatementSpan(match.end, { lineEdit: { action: 'exemptFromTax', keys } });
}

/** Reads "scratch that", "no tax on the permit" or "don't tax the labor". */
function readEditPhrase(tokens: Tokens, index: number): Span | undefined {
  const match = matchPhrase(LINE_EDITS, tokens, index);
  if (!match) return undefined;
  const { value: action, end } = match;
  if (action === 'remove') {
    return createStatementSpan(skipRemark(tokens, skipKey(tokens, end, ',')), {
      lineEdit: { action, keys: [] },
    });
  }
  const takesObject = action === 'limitTaxTo' || getKey(tokens, index) === 'dont';
  const object = takesObject ? readLineNames(tokens, skipKey(tokens, end, 'the')) : undefined;
  const scope = readScope(tokens, end) ?? object ?? { value: [], end };
  return createStatementSpan(scope.end, { lineEdit: { action, keys: scope.value } });
}

/** Reads an instruction that removes lines or says which of them are taxed. */
export function readLineEdit(tokens: Tokens, index: number, output: Tokens): Span | undefined {
  return (
    readNamedRemoval(tokens, index) ??
    readEditPhrase(tokens, index) ??
    readExemptSubject(tokens, index, output)
  );
}
