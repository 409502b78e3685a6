import currencyTable from './currencies.json';

export interface Currency {
  code: string;
  name: string;
  decimals: number;
}

/** ISO 4217 codes and minor units, with English names from Unicode CLDR. Hermes has no such list. */
export const CURRENCIES: readonly Currency[] = currencyTable;

const CURRENCY_BY_CODE = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

export function isCurrencyCode(code: string): boolean {
  return CURRENCY_BY_CODE.has(code);
}

export function getCurrency(code: string): Currency {
  const currency = CURRENCY_BY_CODE.get(code);
  if (!currency) throw new RangeError(`code must be an ISO 4217 currency, received "${code}"`);
  return currency;
}

export function getCurrencyDecimals(code: string): number {
  return getCurrency(code).decimals;
}
