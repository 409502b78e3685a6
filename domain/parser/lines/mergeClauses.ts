import type { SavedLineItem } from '@/domain/lineItem';
import { DETERMINERS, QUALIFIERS, SUBJECTS } from '@/domain/parser/vocabulary/grammar';
import { TIME_UNITS } from '@/domain/parser/vocabulary/units';
import { getNounClass, isContent, isWorkVerb } from '@/domain/parser/wordClass';

import { classifyDescription } from './classifyKind';
import { appendClause, type Clause, isDuration, isGeneralRate, isNote, SEPARATORS } from './clause';
import { describeClause } from './describeClause';
import { isSavedDescription } from './savedPrices';

/** Decides whether `next` continues `clause`, or returns undefined to leave it to a later rule. */
type MergeRule = (clause: Clause, next: Clause) => boolean | undefined;

/** The start of a description is enough to tell work from goods. */
const MAX_CLASSIFIED_LENGTH = 16;

function isWork(clause: Clause): boolean {
  return classifyDescription(clause.tokens.slice(0, MAX_CLASSIFIED_LENGTH)) === 'work';
}

function hasDuration(clause: Clause): boolean {
  return isDuration(clause.quantities.at(-1));
}

function isDescribed({ content: [firstWord] }: Clause): boolean {
  return firstWord !== undefined && !QUALIFIERS.has(firstWord.key);
}

function hasCount({ quantities }: Clause): boolean {
  const role = quantities.at(-1)?.role;
  return quantities.length > 0 && role !== 'size' && role !== 'possibleSize' && role !== 'crew';
}

/** True if `clause` opens like a new item: "and a wax ring", "and I fixed", "and 2 valves". */
function opensItem({ tokens }: Clause): boolean {
  return tokens
    .slice(0, tokens.findIndex(isContent) + 1)
    .some(
      ({ type, key }) =>
        type === 'quantity' || DETERMINERS.has(key) || SUBJECTS.has(key) || isWorkVerb(key),
    );
}

/** "Extended warranty, $99" is an item. Otherwise a note takes only the rest of its sentence. */
const mergeNote: MergeRule = (clause, next) => {
  if (isNote(clause)) {
    if (next.price)
      return !isDescribed(next) && (next.separator !== 'sentence' || !hasCount(next))
        ? undefined
        : false;
    return next.separator !== 'sentence';
  }
  if (!isNote(next)) return undefined;
  return next.separator !== 'sentence' && !clause.price && !hasDuration(clause) && !isWork(clause);
};

/** "$60 an hour, and it was 3 hours", "$60 for stakes and ties", "2 hours at $85, fixed the sink". */
const mergeAfterPrice: MergeRule = (clause, next) => {
  const { price } = clause;
  if (!price) return undefined;
  // "$89, waived" replaces the price.
  if (next.price) return next.price.value === 0 && !isDescribed(next) && !hasCount(next);
  const quantity = next.quantities.at(-1);
  if (quantity?.role === 'afterRate' || (quantity?.role === 'crew' && !isDescribed(next)))
    return true;
  if (hasCount(next) && !hasCount(clause)) {
    if (isGeneralRate(clause) && isDescribed(next)) return false;
    if (price.unit) return TIME_UNITS.has(price.unit) === hasDuration(next);
    if (!isDescribed(next)) return !hasDuration(next) || isWork(clause);
  }
  if (hasDuration(next)) return false;
  if (!isDescribed(next)) return !hasCount(next);
  if (!isDescribed(clause)) return true;
  return next.separator === 'connective' && isContent(clause.tokens.at(-1)) && !opensItem(next);
};

/** "3 hours, $85 an hour", "2 hours patching and painting at $50". */
const mergeAfterDuration: MergeRule = (clause, next) => {
  if (!hasDuration(clause)) return undefined;
  if (hasCount(next)) return next.quantities[0]?.role === 'perItem';
  if (!isDescribed(next) || TIME_UNITS.has(next.price?.unit ?? '')) return true;
  if (next.price) return next.price.basis === 'rate' && isWork(next);
  if (!isDescribed(clause)) return isWork(next);
  return next.separator === 'connective' && isContent(clause.tokens.at(-1)) && !opensItem(next);
};

/** "Supplies, $55", "Fix faucet, 2 hours at $85", "patch and sand nail holes $60". */
const mergeAfterDescription: MergeRule = (clause, next) => {
  if (clause.quantities.at(-1)?.role === 'afterRate') return false;
  if (!isDescribed(next)) return true;
  if (!isDescribed(clause)) return clause.quantities.length > 0;
  const isLabor = hasDuration(next) || getNounClass(next.content[0]?.key ?? '') === 'labor';
  if (isLabor && isWork(clause) && next.content.length === 1) return true;
  if (next.separator === 'sentence') return !next.price && !hasCount(next) && !isWork(next);
  if (hasCount(clause) && hasCount(next) && !hasDuration(next))
    return next.price !== undefined && next.price.basis !== 'rate';

  const nextClass = classifyDescription(next.tokens.slice(0, MAX_CLASSIFIED_LENGTH));
  if (!isWork(clause) || nextClass === 'work') return true;
  if (next.separator === 'comma') return !next.price;
  return nextClass !== 'fee' && getNounClass(next.content[0]?.key ?? '') !== 'generic';
};

const MERGE_RULES = [mergeNote, mergeAfterPrice, mergeAfterDuration, mergeAfterDescription];

function shouldMerge(clause: Clause, next: Clause): boolean {
  for (const rule of MERGE_RULES) {
    const decision = rule(clause, next);
    if (decision !== undefined) return decision;
  }
  return false;
}

/** A clause that names a saved item is complete without a price: "a wax ring and a supply line". */
function areSavedItems(clause: Clause, next: Clause, items: readonly SavedLineItem[]): boolean {
  if (items.length === 0 || !isDescribed(clause) || !isDescribed(next)) return false;
  const isSaved = (candidate: Clause): boolean =>
    !candidate.price &&
    candidate.tokens.length <= MAX_CLASSIFIED_LENGTH &&
    isSavedDescription(describeClause(candidate, candidate.quantities[0]), items);
  const sharesPrice = next.price && next.separator === 'connective' && !opensItem(next);
  return isSaved(next) || (isSaved(clause) && !sharesPrice);
}

/** Joins the clauses that make one item or one note, across the tightest separators first. */
export function mergeClauses(
  clauses: Clause[],
  savedLineItems: readonly SavedLineItem[],
): Clause[] {
  return SEPARATORS.reduce((unmerged, separator) => {
    const merged: Clause[] = [];
    for (const next of unmerged) {
      const clause = merged.at(-1);
      const isContinuation =
        clause &&
        next.separator === separator &&
        shouldMerge(clause, next) &&
        !areSavedItems(clause, next, savedLineItems);
      if (isContinuation) appendClause(clause, next);
      else merged.push(next);
    }
    return merged;
  }, clauses);
}
