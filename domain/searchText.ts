import deburr from 'lodash/deburr';

/** Folds case, accents, apostrophes and spacing. SQLite's own `lower()` folds only ASCII. */
export function normalizeSearchText(text: string): string {
  return deburr(text.normalize('NFKD'))
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** A record matches a query when its normalized text contains every term, in any order. */
export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(' ').filter(Boolean);
}

export function matchesSearchQuery(text: string, query: string): boolean {
  const searchText = normalizeSearchText(text);
  return splitSearchTerms(query).every((term) => searchText.includes(term));
}
