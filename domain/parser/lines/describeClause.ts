import upperFirst from 'lodash/upperFirst';

import { isBoundary, joinTokens, type Token, type Tokens } from '@/domain/parser/token';
import { CONNECTIVES } from '@/domain/parser/vocabulary/grammar';
import { CONTAINERS } from '@/domain/parser/vocabulary/units';
import { getSingular, isContent, isFiller } from '@/domain/parser/wordClass';

import { type Clause, isDuration, type Quantity } from './clause';

function trimTokens(tokens: Tokens, isTrimmed: (token: Token) => boolean): Token[] {
  const isKept = (token: Token): boolean => !isBoundary(token) && !isTrimmed(token);
  return tokens.slice(tokens.findIndex(isKept), tokens.findLastIndex(isKept) + 1);
}

/** Returns the words of `clause` as they were said, without its separator. */
export function getSourceTokens(clause: Clause): Token[] {
  return trimTokens(clause.tokens, ({ key }) => CONNECTIVES.has(key));
}

/** Splits `tokens` where a price, a duration or a sentence break interrupts the description. */
function splitPhrases(tokens: Tokens, billed: Quantity | undefined): Token[][] {
  const phrases: Token[][] = [[]];
  tokens.forEach((token, index) => {
    // A count is cut out of its phrase ("paint 3 doors"), unless it follows the item it counts.
    const isAfterItem =
      token === billed &&
      CONTAINERS.has(getSingular(tokens[index + 1]?.key ?? '')) &&
      tokens[index + 2]?.type !== 'word';
    const isInterruption =
      token.type === 'price' ||
      token.type === 'statement' ||
      token.key === '.' ||
      isAfterItem ||
      (token.type === 'quantity' &&
        isDuration(billed) &&
        (token === billed || token.role === 'crew'));
    const isBilledCount =
      billed?.role !== 'crew' &&
      (token === billed ||
        (token.key === 'of' && billed !== undefined && tokens[index - 1] === billed));
    if (isInterruption) phrases.push([]);
    else if (!isBilledCount) phrases.at(-1)?.push(token);
  });
  return phrases;
}

/** Capitalizes `text`, and lowers it first if it was typed in capitals. Models keep their case. */
export function formatSentence(text: string): string {
  const isUpperCase = text === text.toUpperCase() && /[A-Z]{5}|[A-Z] [A-Z]/.test(text);
  return upperFirst(
    isUpperCase ? text.replace(/\b[A-Z']{2,}\b/g, (word) => word.toLowerCase()) : text,
  );
}

/** Returns the description for the client to read, or '' if `clause` has none. */
export function describeClause(clause: Clause, billed: Quantity | undefined): string {
  const phrases = splitPhrases(clause.tokens, billed)
    .filter((phrase) => phrase.some((token) => isContent(token) || token.type === 'quantity'))
    .map((phrase) => trimTokens(phrase, isFiller));
  const isLaborWord = (phrase: Tokens): boolean =>
    phrase.length === 1 && ['labor', 'labour', 'time'].includes(phrase[0]?.key ?? '');
  const specific = phrases.filter((phrase) => !isLaborWord(phrase));
  return formatSentence((specific.length > 0 ? specific : phrases).map(joinTokens).join(', '));
}
