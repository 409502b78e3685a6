import type { SavedLineItem } from '@/domain/lineItem';
import { isProduct } from '@/domain/parser/amounts/numberContext';
import { isAmount } from '@/domain/parser/token';
import { DETERMINERS, QUALIFIERS, SUBJECTS } from '@/domain/parser/vocabulary/grammar';
import { TIME_UNITS } from '@/domain/parser/vocabulary/units';
import { getNounClass, isContent, isDuration, isWorkVerb } from '@/domain/parser/wordClass';

import { classifyDescription, type DescriptionClass } from './classifyDescription';
import {
  appendClause,
  type Clause,
  isDefinite,
  isEmpty,
  isGeneralRate,
  isNote,
  SEPARATORS,
} from './clause';
import { describeClause } from './describeClause';
import { isSavedDescription } from './savedPrices';

type MergePredicate = (clause: Clause, next: Clause) => boolean;

/** Only the start of a clause is examined, so that a growing clause costs no more to test. */
const MAX_EXAMINED_LENGTH = 16;

function classifyClause(clause: Clause): DescriptionClass {
  return classifyDescription(clause.tokens.slice(0, MAX_EXAMINED_LENGTH));
}

function isWork(clause: Clause): boolean {
  return classifyClause(clause) === 'work';
}

function isDescribed({ content: [firstWord] }: Clause): boolean {
  return firstWord !== undefined && !QUALIFIERS.has(firstWord.key);
}

function hasDuration(clause: Clause): boolean {
  return isDuration(clause.quantities.at(-1));
}

function hasQuantity({ quantities }: Clause): boolean {
  return quantities.slice(-2).some(isDefinite);
}

/** True if `clause` opens like a new item: "and a wax ring", "and I fixed", "and 2 valves". */
function opensItem({ tokens }: Clause): boolean {
  const opening = tokens.slice(0, tokens.findIndex(isContent) + 1);
  return opening.some(
    (token) =>
      isAmount(token) ||
      DETERMINERS.has(token.key) ||
      SUBJECTS.has(token.key) ||
      isWorkVerb(token.key),
  );
}

/** A note takes the rest of its sentence, but "extended warranty, $99" is an item. */
function continuesNote(clause: Clause, next: Clause): boolean {
  if (next.price)
    return !isDescribed(next) && (next.separator !== 'sentence' || !hasQuantity(next));
  if (next.separator === 'sentence') return false;
  return isNote(clause) || !(clause.price || hasDuration(clause) || isWork(clause));
}

/** "Labor $240, 3 hours at $80" states one amount twice. */
function restatesPrice(
  { price: total }: Clause,
  { price: rate, quantities: [count] }: Clause,
): boolean {
  if (!total || !count || count.value === 1 || total.basis === 'rate' || rate?.basis !== 'rate')
    return false;
  return isProduct(total, count, rate);
}

/** "$60 an hour, and it was 3 hours", "$45 each, and there are 12", "$89, waived". */
function completesPrice(clause: Clause, next: Clause): boolean {
  if (next.price) {
    if (isDescribed(next)) return false;
    return hasQuantity(next) ? restatesPrice(clause, next) : next.price.basis === 'free';
  }
  if (isGeneralRate(clause) && isDescribed(next)) return false;
  if (next.quantities[0]?.role === 'afterRate') return true;
  if (hasQuantity(clause)) return next.quantities[0]?.role === 'perItem' && !isDescribed(next);
  if (!hasQuantity(next)) return false;
  const unit = clause.price?.unit;
  if (!unit) return !isDescribed(next) && (!hasDuration(next) || isWork(clause));
  return TIME_UNITS.has(unit) === hasDuration(next);
}

/** "3 hours, $85 an hour", "2 hours patching and painting at $50". */
function completesDuration(clause: Clause, next: Clause): boolean {
  if (hasQuantity(next)) return next.quantities[0]?.role === 'perItem';
  if (!isDescribed(next) || TIME_UNITS.has(next.price?.unit ?? '')) return true;
  if (next.price) return next.price.basis === 'rate' && isWork(next);
  return isDescribed(clause) ? extendsDescription(clause, next) : isWork(next);
}

/** "Supplies, $55", "Fix faucet, 2 hours at $85", "patch and sand nail holes $60". */
function completesDescription(clause: Clause, next: Clause): boolean {
  if (!isDescribed(next)) return true;
  if (!isDescribed(clause)) return clause.quantities.length > 0;

  const firstNounClass = getNounClass(next.content[0]?.key ?? '');
  if (firstNounClass === 'labor') return isWork(clause);
  if (next.separator === 'sentence') return !next.price && !hasQuantity(next) && !isWork(next);
  if (hasQuantity(clause) && hasQuantity(next) && !hasDuration(next)) {
    return next.price !== undefined && next.price.basis !== 'rate';
  }
  if (!isWork(clause)) return !(next.price && opensItem(next) && isContent(next.tokens.at(-1)));
  // After work, goods with a price are their own item: "fixed the sink, parts $45".
  const nextClass = classifyClause(next);
  if (nextClass === 'work' || hasDuration(next)) return true;
  if (next.separator === 'comma') return !next.price;
  return clause.content.length === 1 || (nextClass !== 'fee' && firstNounClass !== 'generic');
}

/** True if `next` supplies what `clause` still lacks. */
function completesClause(clause: Clause, next: Clause): boolean {
  if (isNote(clause) || isNote(next)) return continuesNote(clause, next);
  if (clause.price) return completesPrice(clause, next);
  if (clause.quantities[0]?.role === 'afterRate') return false;
  return hasDuration(clause) ? completesDuration(clause, next) : completesDescription(clause, next);
}

/** "For stakes" goes on with "and ties", but not with "and I fixed the gate". */
function extendsDescription(clause: Clause, next: Clause): boolean {
  return next.separator === 'connective' && isContent(clause.tokens.at(-1)) && !opensItem(next);
}

/** Words that no later price claimed: "$60 for stakes and ties", "2 hours at $85, fixed the sink". */
function describesPricedClause(clause: Clause, next: Clause): boolean {
  if (!clause.price || next.price || isEmpty(next) || isNote(next) || hasQuantity(next))
    return false;
  return !isDescribed(clause) || !isDescribed(next) || extendsDescription(clause, next);
}

/** A clause that names a saved item is complete without a price: "a wax ring and a supply line". */
function areSavedItems(clause: Clause, next: Clause, items: readonly SavedLineItem[]): boolean {
  if (items.length === 0 || !isDescribed(clause) || !isDescribed(next)) return false;
  const isSaved = (candidate: Clause): boolean =>
    !candidate.price &&
    candidate.tokens.length <= MAX_EXAMINED_LENGTH &&
    isSavedDescription(describeClause(candidate, candidate.quantities[0]), items);
  const sharesPrice = next.price && next.separator === 'connective' && !opensItem(next);
  return (
    (isSaved(next) && (opensItem(next) || !isWork(clause))) || (isSaved(clause) && !sharesPrice)
  );
}

function mergeAdjacent(clauses: Clause[], shouldMerge: MergePredicate): Clause[] {
  const merged: Clause[] = [];
  for (const next of clauses) {
    const clause = merged.at(-1);
    if (clause && shouldMerge(clause, next)) appendClause(clause, next);
    else merged.push(next);
  }
  return merged;
}

/** Joins the clauses that make one item or one note, across the tightest separators first. */
export function mergeClauses(
  clauses: Clause[],
  savedLineItems: readonly SavedLineItem[],
): Clause[] {
  let merged = clauses;
  for (const separator of SEPARATORS) {
    merged = mergeAdjacent(
      merged,
      (clause, next) =>
        next.separator === separator &&
        completesClause(clause, next) &&
        !areSavedItems(clause, next, savedLineItems),
    );
  }
  return mergeAdjacent(merged, describesPricedClause);
}
