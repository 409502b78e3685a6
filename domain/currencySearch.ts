import sortBy from 'lodash/sortBy';

import { CURRENCIES, type Currency } from './currency';
import { matchesSearchQuery } from './searchText';

/** The currencies that most users bill in, with the other words and symbols that find them. */
const COMMON_CURRENCY_ALIASES: Record<string, string> = {
  AUD: '$',
  CAD: '$ Canada',
  EUR: '€',
  GBP: '£ UK sterling',
  NZD: '$',
  USD: '$ USA American United States',
};

/** Matches on code and name, singular or plural. `selectedCode` comes first, then common currencies. */
export function searchCurrencies(query: string, selectedCode: string): Currency[] {
  const matches = CURRENCIES.filter(({ code, name }) =>
    matchesSearchQuery(`${code} ${name}s ${COMMON_CURRENCY_ALIASES[code] ?? ''}`, query),
  );
  return sortBy(
    matches,
    ({ code }) => code !== selectedCode,
    ({ code }) => !(code in COMMON_CURRENCY_ALIASES),
  );
}
