import upperFirst from 'lodash/upperFirst';

import {
  getKey,
  isAmount,
  isBoundary,
  joinTokens,
  type Token,
  type Tokens,
} from '@/domain/parser/token';
import {
  CONNECTIVES,
  INTRODUCTORY_WORDS,
  PARTICLES,
  PREPOSITIONS,
} from '@/domain/parser/vocabulary/grammar';
import { CONTAINERS } from '@/domain/parser/vocabulary/units';
import { PLAIN_LABOR_NOUNS } from '@/domain/parser/vocabulary/work';
import {
  endsWithVerb,
  getNounClass,
  getSingular,
  getVerb,
  isContent,
  isDuration,
  isFiller,
  isPlural,
} from '@/domain/parser/wordClass';

import type { Clause, Quantity } from './clause';

function trimTokens(tokens: Tokens, isTrimmed: (token: Token) => boolean): Token[] {
  // A verb keeps its particle: "took down".
  const isKept = (token: Token, index: number): boolean =>
    (!isBoundary(token) && !isTrimmed(token)) ||
    (INTRODUCTORY_WORDS.has(token.key) && PARTICLES.has(getKey(tokens, index + 1)));
  const end = tokens.findLastIndex(isKept) + 1;
  const kept = tokens.slice(tokens.findIndex(isKept), end);
  const isInsideParentheses = kept.findLast(({ text }) => '()'.includes(text))?.text === '(';
  return isInsideParentheses
    ? [...kept, ...tokens.slice(end).filter(({ text }) => text === ')')]
    : kept;
}

/** Returns the words of `clause` as they were said, without its separator. */
export function getSource(clause: Clause): Pick<Token, 'text' | 'offset'> {
  const tokens = trimTokens(clause.tokens, ({ key }) => CONNECTIVES.has(key));
  return { text: joinTokens(tokens), offset: tokens[0]?.offset ?? 0 };
}

/** Returns the noun that a count has in place of a unit: "shingles 66 bundles", "mowing, 4 visits". */
function findUnitNoun({ tokens, content }: Clause, count: Quantity | undefined): Token | undefined {
  if (count?.unit !== 'ea' || content.length < 2) return undefined;
  const countIndex = tokens.indexOf(count);
  const [previous, noun] = [tokens[countIndex - 1], tokens[countIndex + 1]];
  if (!previous || !noun || noun !== content.at(-1)) return undefined;
  if (previous.type !== 'word') return noun;
  // The object of a verb stays in its place: "moved 40 boxes", "paint 3 doors".
  if (getVerb(previous.key)?.form === 'past' || PARTICLES.has(previous.key)) return undefined;
  if (CONTAINERS.has(getSingular(noun.key))) return noun;
  if (!isPlural(noun.key) || endsWithVerb(tokens.slice(0, countIndex))) return undefined;
  // One unlisted word may be a verb too: "reweave 6 chairs".
  const followsNoun = isContent(previous) && (content.length > 2 || getNounClass(previous.key));
  return followsNoun || PREPOSITIONS.has(previous.key) ? noun : undefined;
}

/** Splits `tokens` where a price, a duration or a sentence break interrupts the description. */
function splitPhrases(tokens: Tokens, billed: Quantity | undefined): Token[][] {
  const isBilledTime = (token: Token): boolean =>
    isDuration(billed) && token.type === 'quantity' && (token === billed || token.role === 'crew');
  // Any other quantity is cut out of its phrase: "paint 200 feet of fence".
  const isBilledCount = (token: Token | undefined): boolean =>
    billed !== undefined && billed.role !== 'crew' && token === billed;

  const phrases: Token[][] = [[]];
  tokens.forEach((token, index) => {
    if (
      token.type === 'price' ||
      token.type === 'statement' ||
      token.key === '.' ||
      isBilledTime(token)
    ) {
      phrases.push([]);
    } else if (!isBilledCount(token.key === 'of' ? tokens[index - 1] : token)) {
      phrases.at(-1)?.push(token);
    }
  });
  return phrases;
}

/** Returns the description for the client to read, or '' if `clause` has none. */
export function describeClause(clause: Clause, billed: Quantity | undefined): string {
  const unitNoun = findUnitNoun(clause, billed);
  const phrases = splitPhrases(
    clause.tokens.filter((token) => token !== unitNoun),
    billed,
  )
    .filter((phrase) => phrase.some((token) => isContent(token) || isAmount(token)))
    .map((phrase) => joinTokens(trimTokens(phrase, isFiller)));
  const specific = phrases.filter((phrase) => !PLAIN_LABOR_NOUNS.has(phrase.toLowerCase()));
  const description = upperFirst((specific.length > 0 ? specific : phrases).join(', '));
  const isRepeated = clause.content.some((word) => word !== unitNoun && word.key === unitNoun?.key);
  return unitNoun && !isRepeated
    ? `${description} (per ${getSingular(unitNoun.key)})`
    : description;
}
