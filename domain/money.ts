import memoize from 'lodash/memoize';

import { getCurrencyDecimals } from './currency';

const getMoneyFormatter = memoize(
  (currency: string, locale: string): Intl.NumberFormat => {
    const decimals = getCurrencyDecimals(currency);
    return new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
  },
  (currency, locale) => `${currency} ${locale}`,
);

/** For display only: arithmetic stays in integer minor units. */
function convertToMajorUnits(amountMinor: number, currency: string): number {
  return amountMinor / 10 ** getCurrencyDecimals(currency);
}

export function formatMoney(amountMinor: number, currency: string, locale: string): string {
  return getMoneyFormatter(currency, locale).format(convertToMajorUnits(amountMinor, currency));
}

/** Formats with a decimal point and no symbol or grouping, such as `1250.50`. */
export function formatPlainAmount(amountMinor: number, currency: string): string {
  return convertToMajorUnits(amountMinor, currency).toFixed(getCurrencyDecimals(currency));
}

export function getCurrencySymbol(currency: string, locale: string): string {
  return formatMoney(0, currency, locale)
    .replace(/0([.,]0+)?/, '')
    .trim();
}
