import memoize from 'lodash/memoize';

import { PERCENT_DECIMALS } from './limits';

const getDecimalFormatter = memoize(
  (locale: string): Intl.NumberFormat =>
    new Intl.NumberFormat(locale, { maximumFractionDigits: PERCENT_DECIMALS }),
);

/** Formats a quantity, a percentage or a count for display. */
export function formatDecimal(value: number, locale: string): string {
  return getDecimalFormatter(locale).format(value);
}

export function formatPercent(percent: number, locale: string): string {
  return `${formatDecimal(percent, locale)}%`;
}

export function getDecimalSeparator(locale: string): '.' | ',' {
  return formatDecimal(0.5, locale).includes(',') ? ',' : '.';
}

/** Groups of three, or the Indian 12,34,567, with one separator throughout. */
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([., '’])(?:\d{2,3}\1)*\d{3}$/;
const DECIMAL_PATTERN = /^(.*)([.,])(\d*)$/;

function parseInteger(text: string): number | null {
  const isInteger = /^\d+$/.test(text) || GROUPED_INTEGER_PATTERN.test(text);
  return isInteger ? Number(text.replace(/\D/g, '')) : null;
}

function parseFractional(text: string): number | null {
  const [, integerText = '', separator, fractionText = ''] = DECIMAL_PATTERN.exec(text) ?? [];
  if (!separator || text === separator || integerText.includes(separator)) return null;
  const integer = parseInteger(integerText || '0');
  return integer === null ? null : Number(`${integerText.replace(/\D/g, '')}.${fractionText}`);
}

/**
 * Parses an unsigned number written with either decimal separator, or returns null. `locale`
 * decides only when the text has two readings, as `1,250` does.
 */
export function parseDecimal(text: string, locale: string): number | null {
  const integer = parseInteger(text);
  const fractional = parseFractional(text);
  return text.includes(getDecimalSeparator(locale))
    ? (fractional ?? integer)
    : (integer ?? fractional);
}

export function hasAtMostDecimals(value: number, decimals: number): boolean {
  return Number(value.toFixed(decimals)) === value;
}

/** Returns `value` × 10^`decimals`, exact when `value` has at most that many decimals. */
export function scaleToInteger(value: number, decimals: number): number {
  return Math.round(value * 10 ** decimals);
}
