import { isLikelyCount } from '@/domain/parser/amounts/numberContext';
import { skipPhrase } from '@/domain/parser/phrase';
import {
  getKey,
  isAmount,
  joinTokens,
  skipKey,
  skipWhile,
  type Token,
  type Tokens,
} from '@/domain/parser/token';
import {
  BRANDS,
  BUSINESS_SUFFIXES,
  NAME_ENDINGS,
  NAME_JOINERS,
  TITLES,
} from '@/domain/parser/vocabulary/clients';
import { MONTHS, WEEKDAYS } from '@/domain/parser/vocabulary/dates';
import { SUBJECTS } from '@/domain/parser/vocabulary/grammar';
import {
  getNounPhrase,
  getVerb,
  isContent,
  isDuration,
  isPlural,
  isTradeWord,
  isWorkVerb,
} from '@/domain/parser/wordClass';

import { canStartSavedName, type Clients, isSavedClientName } from './savedClients';

const MAX_NAME_LENGTH = 8;
const PERSONAL_NAME_LENGTH = 2;

function isCapitalized(token: Token | undefined): boolean {
  const initial = token?.text.charAt(0) ?? '';
  return token?.type === 'word' && initial !== initial.toLowerCase() && !SUBJECTS.has(token.key);
}

/** Returns the words from `start` that satisfy `isNameWord`, with the joiners between them. */
function takeNameWords(
  tokens: Tokens,
  start: number,
  isNameWord: (token: Token) => boolean,
): Token[] {
  const isPart = (token: Token, index: number): boolean =>
    isNameWord(token) || (index > start && NAME_JOINERS.has(token.key));
  const words = tokens.slice(start, skipWhile(tokens, start, isPart, MAX_NAME_LENGTH));
  return words.slice(0, words.findLastIndex(isNameWord) + 1);
}

function countSavedNameWords(tokens: Tokens, start: number, clients: Clients): number {
  if (!canStartSavedName(tokens[start]?.text ?? '', clients)) return 0;
  const isPart = ({ type, key }: Token): boolean => type !== 'price' && key !== '.';
  const words = tokens.slice(start, skipWhile(tokens, start, isPart, MAX_NAME_LENGTH));
  const lastIndex = words.findLastIndex(
    (word, index) =>
      word.type !== 'break' &&
      word.key !== 'the' &&
      isSavedClientName(joinTokens(words.slice(0, index + 1)), clients),
  );
  return lastIndex + 1;
}

function countCapitalizedWords(tokens: Tokens, start: number): number {
  const words = takeNameWords(tokens, start, isCapitalized);
  // A description can start with a capital too: "Dana Reyes AC repair", "Acme March retainer".
  const descriptionIndex = words.findIndex(
    ({ key, text }, index) =>
      index >= PERSONAL_NAME_LENGTH &&
      !BUSINESS_SUFFIXES.has(key) &&
      (MONTHS.has(key) ||
        WEEKDAYS.has(key) ||
        BRANDS.has(key) ||
        getVerb(key)?.form === 'past' ||
        /^[A-Z\d-]{2,}$/.test(text)),
  );
  const name = descriptionIndex < 0 ? words : words.slice(0, descriptionIndex);
  const isCommonWord = ({ key }: Token): boolean =>
    isTradeWord(key) || MONTHS.has(key) || WEEKDAYS.has(key) || TITLES.has(key);
  return name.filter(isContent).every(isCommonWord) ? 0 : name.length;
}

/** True if the amount at `index`, or after a comma there, has no description after it. */
function needsDescription(tokens: Tokens, index: number): boolean {
  const amountIndex = skipKey(tokens, index, ',');
  const [amount, next] = [tokens[amountIndex], tokens[amountIndex + 1]];
  const isDescribedNext = next?.key === 'for' || next?.key === 'of';
  if (!isAmount(amount) || isDuration(amount) || isDescribedNext) return false;
  if (amount.type === 'price' || !isContent(next)) return true;
  // In "fire pit 1,250 seating wall", the number counts nothing, so it is a price.
  const isCount =
    isLikelyCount(amount) ||
    getNounPhrase(tokens, amountIndex + 1).some(({ key }) => isPlural(key));
  return amount.type === 'number' && !isCount;
}

/** Without capitals, a name is what precedes the first word of the trade. */
function countUncasedWords(tokens: Tokens, start: number): number {
  const words = takeNameWords(
    tokens,
    start,
    (token) => token.type === 'word' && isContent(token) && !isWorkVerb(token.key),
  );
  const suffixIndex = words.findLastIndex(({ key }) => BUSINESS_SUFFIXES.has(key));
  if (suffixIndex > 0) return suffixIndex + 1;

  const tradeIndex = words.findIndex(({ key }) => isTradeWord(key));
  const end = start + words.length;
  if (tradeIndex < 0 && !needsDescription(tokens, end)) return words.length;
  // A surname can be a word of the trade: "bill dana stone for".
  if (tradeIndex === 1 && words.length === 2 && !isAmount(tokens[end])) return 2;
  const nameLength = words[1]?.key === 'and' ? 2 + PERSONAL_NAME_LENGTH : PERSONAL_NAME_LENGTH;
  return Math.min(nameLength, tradeIndex < 0 ? Math.max(0, words.length - 1) : tradeIndex);
}

/** Returns the end of the name after a cue such as "invoice", or `start` if there is none. */
export function findLikelyNameEnd(tokens: Tokens, start: number, clients: Clients): number {
  const savedCount = countSavedNameWords(tokens, start, clients);
  if (isCapitalized(tokens[start])) {
    const count = Math.max(savedCount, countCapitalizedWords(tokens, start));
    return count > 0 ? skipPhrase(NAME_ENDINGS, tokens, start + count) : start;
  }
  if (savedCount > 0) return start + savedCount;
  const end = start + countUncasedWords(tokens, start);
  // After "the", only a family or a business is a client: "the hendersons", not "the gazebo".
  const lastKey = getKey(tokens, end - 1);
  const isGroup = isPlural(lastKey) || BUSINESS_SUFFIXES.has(lastKey);
  return getKey(tokens, start - 1) === 'the' && !isGroup ? start : end;
}

/** One capitalized word is a client in "for Dana" and "the Lees", but not in "$8 for Teflon". */
function canBeOneWordName(tokens: Tokens, index: number): boolean {
  const previousKey = getKey(tokens, index - 1);
  if (previousKey === 'the') return isPlural(getKey(tokens, index));
  const isAcronym = !/[a-z]/.test(tokens[index]?.text ?? '');
  return previousKey === 'for' && !isAmount(tokens[index - 2]) && !isAcronym;
}

/** Like `findLikelyNameEnd`, for a position where only a title, capitals or a saved name count. */
export function findPossibleNameEnd(tokens: Tokens, start: number, clients: Clients): number {
  const key = getKey(tokens, start);
  const capitalizedCount = BRANDS.has(key) ? 0 : countCapitalizedWords(tokens, start);
  const isName =
    TITLES.has(key) ||
    capitalizedCount >= (canBeOneWordName(tokens, start) ? 1 : PERSONAL_NAME_LENGTH) ||
    countSavedNameWords(tokens, start, clients) > 0;
  return isName ? findLikelyNameEnd(tokens, start, clients) : start;
}
