import {
  type AmountToken,
  getKey,
  isAmount,
  isBoundary,
  type Token,
  type Tokens,
} from '@/domain/parser/token';
import { PARTICLES, PREPOSITIONS } from '@/domain/parser/vocabulary/grammar';
import { ADJUSTMENT_WORDS } from '@/domain/parser/vocabulary/statements';
import { getNounPhrase, getSingular, isContent, isPlural } from '@/domain/parser/wordClass';

interface Correction {
  replacement: AmountToken;
  /** Content words between the cue and `replacement`. */
  subject: Tokens;
  /** The tokens after `replacement`. */
  following: Tokens;
}

interface CorrectedAmount {
  target: AmountToken;
  isCertain: boolean;
}

/** A corrected value is rarely more than this factor away from the mistaken one. */
const MAX_PLAUSIBLE_RATIO = 3;

function isSimilar(left: AmountToken, right: AmountToken): boolean {
  return Math.max(left.value / right.value, right.value / left.value) <= MAX_PLAUSIBLE_RATIO;
}

function isSameWord(left: Token, right: Token): boolean {
  return getSingular(left.key) === getSingular(right.key);
}

function canReplace(replacement: AmountToken, target: Token): target is AmountToken {
  if (replacement.type === 'quantity') {
    return target.type === 'quantity' && target.unit === replacement.unit;
  }
  if (replacement.type === 'number') return isAmount(target);
  return target.type === replacement.type || target.type === 'number';
}

/** A bare number corrects the quantity or the price, whichever is of a similar size. */
function selectCandidate(
  candidates: AmountToken[],
  replacement: AmountToken,
): CorrectedAmount | undefined {
  const [first] = candidates;
  if (!first) return undefined;
  if (replacement.type !== 'number') return { target: first, isCertain: true };
  const [target, rival] = candidates.filter((candidate) => isSimilar(candidate, replacement));
  if (!target) return { target: first, isCertain: false };
  return { target, isCertain: !rival || rival.type === target.type };
}

/** Returns the amounts that follow the last mention of `subject`. */
function findAfterMention(earlier: Tokens, { subject, replacement }: Correction): AmountToken[] {
  const mentionIndexes = subject.map((word) =>
    earlier.findLastIndex((token) => isSameWord(token, word)),
  );
  if (mentionIndexes.includes(-1)) return [];
  return earlier
    .slice(Math.min(...mentionIndexes))
    .filter((token) => canReplace(replacement, token));
}

/** Once a new item is named, earlier ones are out of reach: "$120, the valve was actually $30". */
function getCorrectableTokens(tokens: Tokens): Tokens {
  const rest = tokens.slice(tokens.findLastIndex(({ type }) => type === 'price') + 1);
  // "$60 for stakes" and "$20 off" are not followed by a new item.
  const describesPrice =
    [PREPOSITIONS, PARTICLES, ADJUSTMENT_WORDS].some((words) => words.has(getKey(rest, 0))) &&
    !rest.some(isBoundary);
  return rest.some(isContent) && !describesPrice ? rest : tokens;
}

function findCountOfNouns(earlier: Tokens, nouns: Tokens): AmountToken | undefined {
  const isNoun = (word: Token): boolean => nouns.some((noun) => isSameWord(word, noun));
  return earlier.findLast(
    (token, index): token is AmountToken =>
      token.type === 'number' && getNounPhrase(earlier, index + 1).some(isNoun),
  );
}

/** "Two, sorry, three hours" and "in 30 days, no, two weeks" correct the token before the cue. */
function findFalseStart(earlier: Tokens, replacement: AmountToken): AmountToken | undefined {
  const last = earlier.at(-1);
  if (last?.type === 'number') return isSimilar(last, replacement) ? last : undefined;
  return last?.type === 'quantity' ? last : undefined;
}

/** Finds the amount in `tokens` that a correction replaces. */
export function findCorrectedAmount(
  tokens: Tokens,
  correction: Correction,
): CorrectedAmount | undefined {
  const { replacement, subject, following } = correction;
  // An item has at most two amounts: its quantity and its price.
  if (subject.length > 0) {
    return selectCandidate(findAfterMention(tokens, correction).slice(0, 2), replacement);
  }

  const earlier = getCorrectableTokens(tokens);
  const nouns = replacement.type === 'number' ? getNounPhrase(following, 0) : [];
  const isQuantity = replacement.type === 'quantity' || nouns.some(({ key }) => isPlural(key));
  const target =
    findCountOfNouns(earlier, nouns) ??
    (isQuantity ? findFalseStart(earlier, replacement) : undefined);
  if (target) return { target, isCertain: true };

  const candidates = earlier.filter((token) => canReplace(replacement, token));
  return selectCandidate(candidates.slice(-2).reverse(), replacement);
}
