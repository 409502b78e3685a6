// Converts between the text of a number field and its value.
import { z } from 'zod';

import { getCurrencyDecimals } from './currency';
import { getDecimalSeparator, hasAtMostDecimals, parseDecimal, scaleToInteger } from './decimal';
import { amountMinorSchema, percentSchema, quantitySchema } from './fieldSchemas';
import { formatPlainAmount, getCurrencySymbol } from './money';

export type NumberInputSchema = z.ZodType<number, string>;

const COMMON_CURRENCY_SYMBOLS = ['$', '£', '€', '¥'];

/** Maps full-width and Arabic-Indic keypad characters to ASCII. */
function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace('٫', '.');
}

function removeSymbol(text: string, symbols: readonly string[]): string {
  const prefix = symbols.find((symbol) => text.startsWith(symbol));
  if (prefix) return text.slice(prefix.length);
  const suffix = symbols.find((symbol) => text.endsWith(symbol));
  return suffix ? text.slice(0, -suffix.length) : text;
}

/** Reads an empty field as 0. One of `symbols` may precede or follow the number. */
export function createNumberInputSchema(
  locale: string,
  symbols: readonly string[] = [],
): NumberInputSchema {
  return z.string().transform((text, context) => {
    const numberText = normalizeDigits(removeSymbol(text.trim(), symbols)).trim();
    const value = parseDecimal(numberText || '0', locale);
    if (value !== null && Number.isFinite(value)) return value;
    context.addIssue(
      numberText.startsWith('-')
        ? 'Enter a number without a minus sign'
        : `Enter a number, like 12 or ${formatNumberInput(12.5, locale)}`,
    );
    return z.NEVER;
  });
}

export function createQuantityInputSchema(locale: string): NumberInputSchema {
  return createNumberInputSchema(locale).pipe(quantitySchema);
}

export function createPercentInputSchema(locale: string): NumberInputSchema {
  return createNumberInputSchema(locale, ['%']).pipe(percentSchema);
}

/** The schema's output is in minor units of `currency`. */
export function createMoneyInputSchema(currency: string, locale: string): NumberInputSchema {
  const decimals = getCurrencyDecimals(currency);
  const symbols = [currency, getCurrencySymbol(currency, locale), ...COMMON_CURRENCY_SYMBOLS];
  return createNumberInputSchema(locale, symbols)
    .refine(
      (amount) => hasAtMostDecimals(amount, decimals),
      decimals === 0 ? `Enter a whole amount in ${currency}` : `Use ${decimals} decimals or fewer`,
    )
    .transform((amount) => scaleToInteger(amount, decimals))
    .pipe(amountMinorSchema);
}

export function formatNumberInput(value: number, locale: string): string {
  return String(value).replace('.', getDecimalSeparator(locale));
}

export function formatMoneyInput(amountMinor: number, currency: string, locale: string): string {
  return formatPlainAmount(amountMinor, currency).replace('.', getDecimalSeparator(locale));
}
