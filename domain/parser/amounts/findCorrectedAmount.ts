import { type AmountToken, isAmount, type Token, type Tokens } from '@/domain/parser/token';
import { getNounPhrase, getSingular, isPlural } from '@/domain/parser/wordClass';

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

function getRatio(left: AmountToken, right: AmountToken): number {
  return Math.max(left.value / right.value, right.value / left.value);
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

/** A bare number corrects the quantity or the price, whichever it is closer to. */
function selectClosest(
  candidates: AmountToken[],
  replacement: AmountToken,
): CorrectedAmount | undefined {
  if (replacement.type !== 'number')
    return candidates[0] && { target: candidates[0], isCertain: true };
  const plausible = candidates.filter(
    (candidate) => getRatio(candidate, replacement) <= MAX_PLAUSIBLE_RATIO,
  );
  const [target = candidates[0], rival] = plausible;
  const isCertain = plausible.length === 1 || rival?.type === target?.type;
  return target && { target, isCertain };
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

/** Finds the amount in `earlier` that a correction replaces. */
export function findCorrectedAmount(
  earlier: Tokens,
  correction: Correction,
): CorrectedAmount | undefined {
  const { replacement, subject, following } = correction;
  if (subject.length > 0) {
    return selectClosest(findAfterMention(earlier, correction).slice(0, 2), replacement);
  }

  const nouns = replacement.type === 'number' ? getNounPhrase(following, 0) : [];
  const sameNounCount = earlier.findLast(
    (token, index): token is AmountToken =>
      token.type === 'number' &&
      getNounPhrase(earlier, index + 1).some((word) =>
        nouns.some((noun) => isSameWord(word, noun)),
      ),
  );
  if (sameNounCount) return { target: sameNounCount, isCertain: true };

  const candidates = earlier.filter((token) => canReplace(replacement, token));
  const last = earlier.at(-1);
  const isCount = replacement.type === 'quantity' || nouns.some(({ key }) => isPlural(key));
  // "Two, sorry, three hours" and "in 30 days, no, two weeks" correct the token before the cue.
  const isFalseStart =
    isCount &&
    (last?.type === 'quantity' ||
      (last?.type === 'number' && getRatio(last, replacement) <= MAX_PLAUSIBLE_RATIO));
  if (isFalseStart) return { target: last, isCertain: true };
  return selectClosest(candidates.slice(-2).reverse(), replacement);
}
