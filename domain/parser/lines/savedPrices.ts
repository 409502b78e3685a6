import type { SavedLineItem } from '@/domain/lineItem';
import { appendToGroup, cacheByIdentity } from '@/domain/parser/contextIndex';
import { FUNCTION_WORDS } from '@/domain/parser/vocabulary/grammar';
import { getSingular, getVerb } from '@/domain/parser/wordClass';
import { normalizeSearchText } from '@/domain/searchText';

interface SavedEntry {
  item: SavedLineItem;
  terms: ReadonlySet<string>;
}

function getStem(word: string): string {
  const verb = getVerb(word);
  return verb?.form === 'past' ? verb.base : getSingular(word);
}

/** Gives "Replaced the wax rings" and "Replace wax ring" the same terms. */
function getTerms(description: string): Set<string> {
  const words = normalizeSearchText(description).split(/[ ,.()-]+/);
  return new Set(words.filter((word) => word !== '' && !FUNCTION_WORDS.has(word)).map(getStem));
}

/** Each list keeps the order of `items`, which is newest first. */
const getEntriesByTerm = cacheByIdentity((items: readonly SavedLineItem[]) => {
  const entriesByTerm = new Map<string, SavedEntry[]>();
  for (const item of items.filter(({ rateMinor }) => rateMinor > 0)) {
    const entry = { item, terms: getTerms(item.description) };
    for (const term of entry.terms) appendToGroup(entriesByTerm, term, entry);
  }
  return entriesByTerm;
});

/** Returns the saved items whose descriptions have all of `terms`. */
function findEntries(terms: ReadonlySet<string>, items: readonly SavedLineItem[]): SavedEntry[] {
  const [firstTerm = '', ...otherTerms] = terms;
  const entries = getEntriesByTerm(items).get(firstTerm) ?? [];
  return entries.filter((entry) => otherTerms.every((term) => entry.terms.has(term)));
}

export function isSavedDescription(description: string, items: readonly SavedLineItem[]): boolean {
  const terms = getTerms(description);
  return findEntries(terms, items).some((entry) => entry.terms.size === terms.size);
}

/**
 * Returns the newest saved item with the description of `line`, else one of its kind with a longer
 * description, else for time the newest labor rate. A spoken unit must match.
 */
export function findSavedItem(
  line: SavedLineItem,
  items: readonly SavedLineItem[],
): SavedLineItem | undefined {
  const terms = getTerms(line.description);
  const entries = findEntries(terms, items).filter(
    ({ item }) => line.unit === 'ea' || item.unit === line.unit,
  );
  const entry =
    entries.find((candidate) => candidate.terms.size === terms.size) ??
    entries.find(({ item }) => item.kind === line.kind);
  if (entry || line.kind !== 'labor' || line.unit === 'ea') return entry?.item;
  return items.find(
    (item) => item.kind === 'labor' && item.unit === line.unit && item.rateMinor > 0,
  );
}
