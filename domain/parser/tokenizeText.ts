import { matchPhrase, skipPhrase } from './phrase';
import {
  createWordKey,
  getKey,
  mergeSpans,
  skipWhile,
  type Span,
  type Token,
  type Tokens,
} from './token';
import { TITLES } from './vocabulary/clients';
import { ABBREVIATIONS, ACRONYMS, FIXED_TERMS, HESITATIONS } from './vocabulary/grammar';
import {
  CURRENCY_NAMES,
  DENOMINATORS,
  NUMBER_AFFIXES,
  ORDINALS,
  SCALES,
  SMALL_NUMBERS,
  TENS,
} from './vocabulary/numbers';
import { QUALIFIER_PHRASES } from './vocabulary/prices';
import { UNITS } from './vocabulary/units';

const LIST_MARKER = /^[ \t]*(?:\d{1,3}[.)](?= )|[-*•–·>])/gm;
const INLINE_LIST_MARKER = / \d\d?\)(?= )/g;
const NUMERAL = /(?:\B\.)?\d+(?:[.,:/]\d+)*/;
const LETTERS = /[\p{L}\p{M}]+(?:['’]\p{L}+)*/u;
const LEXEME = new RegExp(`${NUMERAL.source}|${LETTERS.source}|\\.+|\\n|\\S`, 'gu');
const ALPHANUMERIC = /[\p{L}\d]/u;

const SENTENCE_BREAKS = new Set('.!?;\n…|');
const CLAUSE_BREAKS = new Set(',:()[]–—•');
const MULTIPLICATION_SIGNS = new Set('×*');
const MAX_COMPOUND_LENGTH = 16;

function classifyLexeme(text: string, isSpaced: boolean): { type: 'word' | 'break'; key: string } {
  if (SENTENCE_BREAKS.has(text.charAt(0))) return { type: 'break', key: '.' };
  if (CLAUSE_BREAKS.has(text) || (text === '-' && isSpaced)) return { type: 'break', key: ',' };
  return { type: 'word', key: MULTIPLICATION_SIGNS.has(text) ? 'x' : createWordKey(text) };
}

function splitLexemes(text: string): Token[] {
  const isSpaceAt = (offset: number): boolean => text.charAt(offset).trim() === '';
  return Array.from(text.matchAll(LEXEME), ({ 0: lexeme, index: offset }) => {
    const { type, key } = classifyLexeme(lexeme, isSpaceAt(offset + 1));
    return { key, text: lexeme, offset, hasSpaceBefore: isSpaceAt(offset - 1), type };
  });
}

/** Reads a title, an initial or an abbreviation with its period, which then ends no sentence. */
function readAbbreviation(tokens: Tokens, index: number): Span | undefined {
  if (tokens[index + 1]?.text !== '.') return undefined;
  const key = getKey(tokens, index);
  const isInitial = tokens[index]?.hasSpaceBefore && /^[A-Z]$/.test(tokens[index].text);
  const isMidSentence = ABBREVIATIONS.has(key) && /^[a-z@$,]/.test(tokens[index + 2]?.text ?? '');
  if (!TITLES.has(key) && !isInitial && !isMidSentence) return undefined;
  return { end: index + 2, meaning: { type: 'word' } };
}

function isNumeral(token: Token | undefined): boolean {
  return /\d/.test(token?.text ?? '');
}

/** False for the "h" of "2h30m", which belongs to the number before it. */
function startsCompound(tokens: Tokens, index: number): boolean {
  const followsNumeral = !tokens[index]?.hasSpaceBefore && isNumeral(tokens[index - 1]);
  return !followsNumeral && ALPHANUMERIC.test(getKey(tokens, index));
}

function continuesCompound(tokens: Tokens, index: number): boolean {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (!previous || !token || token.hasSpaceBefore) return false;
  if (ALPHANUMERIC.test(token.text)) return true;
  if (!next || next.hasSpaceBefore || !ALPHANUMERIC.test(next.text)) return false;
  // "F-150" is a model, but "labor-150" is an item and its price.
  if (token.text === '-') return !isNumeral(next) || isNumeral(previous) || previous.key.length < 3;
  return (token.text === '.' && /^[a-z]/.test(next.text)) || token.text === '&';
}

function isAmountPart(token: Token, index: number, parts: Tokens): boolean {
  const isJoinedArticle = token.key === 'a' && getKey(parts, index + 1) === '-';
  return (
    isNumeral(token) ||
    isJoinedArticle ||
    [NUMBER_AFFIXES, SMALL_NUMBERS, TENS, ORDINALS, SCALES].some((words) => words.has(token.key)) ||
    [UNITS, CURRENCY_NAMES, DENOMINATORS].some((table) => skipPhrase(table, parts, index) > index)
  );
}

/** True for "2.5hrs", "forty-five" and "x5", but not for "2x4", "H11" and "10-10-10". */
function isAmountExpression(parts: Tokens): boolean {
  const shape = parts.map((part) => (isNumeral(part) ? '0' : part.key)).join('');
  const isModel = /^([^0x]|ft)-?0/.test(shape);
  return parts.every(isAmountPart) && !isModel && !/0x0|0-0-0/.test(shape);
}

/** Reads "tune-up", "5W-30" or "2x4s" as one word, so that its digits are never an amount. */
function readCompound(tokens: Tokens, index: number): Span | undefined {
  if (!continuesCompound(tokens, index + 1) || !startsCompound(tokens, index)) return undefined;
  const isPart = (_: Token, partIndex: number): boolean => continuesCompound(tokens, partIndex);
  const end = skipWhile(tokens, index + 1, isPart, MAX_COMPOUND_LENGTH);
  if (isAmountExpression(tokens.slice(index, end))) return undefined;
  return { end, meaning: { type: 'word' } };
}

function readTerm(tokens: Tokens, index: number): Span | undefined {
  const qualifier = matchPhrase(QUALIFIER_PHRASES, tokens, index);
  if (qualifier) return { end: qualifier.end, meaning: { type: 'qualifier' } };
  const term = matchPhrase(FIXED_TERMS, tokens, index);
  return term && { end: term.end, meaning: { type: 'word' } };
}

/** Restores acronyms and models such as "5W-30" after text in capitals was lowered. */
function restoreCapitals(token: Token): Token {
  const isCode = ACRONYMS.has(token.key) || isNumeral(token);
  return isCode ? { ...token, text: token.text.toUpperCase() } : token;
}

function removeHesitations(tokens: Tokens): Token[] {
  let hesitationEnd = 0;
  return tokens.filter((_, index) => {
    hesitationEnd = Math.max(hesitationEnd, skipPhrase(HESITATIONS, tokens, index));
    return index >= hesitationEnd;
  });
}

function removeListMarkers(text: string): string {
  // After an opening parenthesis, "2)" may be the end of "(qty 2)".
  const lines = text.includes('(') ? text : text.replace(INLINE_LIST_MARKER, '\n');
  return lines.replace(LIST_MARKER, '');
}

/** Splits `text` into words and breaks. Numerals and symbols are words at this stage. */
export function tokenizeText(text: string): Token[] {
  const isUpperCase = text === text.toUpperCase();
  const lexemes = splitLexemes(removeListMarkers(isUpperCase ? text.toLowerCase() : text));
  const words = mergeSpans(
    lexemes,
    (tokens, index) =>
      readCompound(tokens, index) ?? readAbbreviation(tokens, index) ?? readTerm(tokens, index),
  );
  return removeHesitations(isUpperCase ? words.map(restoreCapitals) : words);
}
