import { getCurrencyDecimals } from '@/domain/currency';
import { scaleToInteger } from '@/domain/decimal';
import { MAX_AMOUNT_MINOR } from '@/domain/limits';

/** Rounds `amount` to the minor unit of `currency`. Returns undefined above the domain's limit. */
export function convertToMinorUnits(amount: number, currency: string): number | undefined {
  const amountMinor = scaleToInteger(amount, getCurrencyDecimals(currency));
  return amountMinor <= MAX_AMOUNT_MINOR ? amountMinor : undefined;
}
