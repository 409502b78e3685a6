import { getCurrencySymbol } from './money';

export function createJobExamples(currency: string, locale: string): string[] {
  const currencySymbol = getCurrencySymbol(currency, locale);
  // People say other currencies' prices as plain numbers.
  const symbol = /^[$£€]$/.test(currencySymbol) ? currencySymbol : '';
  return [
    `Replaced 3 outlets at ${symbol}40 each, trip charge ${symbol}65, due in 14 days`,
    `Quote 320 square feet of tile at ${symbol}9, 10 percent off`,
  ];
}
