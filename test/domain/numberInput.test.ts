import fc from 'fast-check';

import { MAX_AMOUNT_MINOR } from '@/domain/limits';
import { formatMoney } from '@/domain/money';
import {
  createMoneyInputSchema,
  createPercentInputSchema,
  createQuantityInputSchema,
  formatMoneyInput,
} from '@/domain/numberInput';

function getErrorMessage(schema, text) {
  return schema.safeParse(text).error?.issues[0].message;
}

test.each([
  ['1,250.50', 'USD', 'en-US', 125050],
  ['1.250,50', 'USD', 'en-US', 125050],
  ['$85', 'USD', 'en-US', 8500],
  ['85 USD', 'USD', 'en-US', 8500],
  ['.5', 'USD', 'en-US', 50],
  ['85.', 'USD', 'en-US', 8500],
  ['  85  ', 'USD', 'en-US', 8500],
  ['123,00', 'USD', 'en-US', 12300],
  ['', 'USD', 'en-US', 0],
  ['1,250', 'USD', 'en-US', 125000],
  ['1,250', 'EUR', 'de-DE', 125],
  ['1.250', 'EUR', 'de-DE', 125000],
  ['1\u202f250,50 €', 'EUR', 'fr-FR', 125050],
  ['1’250.50', 'CHF', 'de-CH', 125050],
  ['12,34,567', 'INR', 'en-IN', 123456700],
  ['８５', 'JPY', 'ja-JP', 85],
  ['٨٥٫٥', 'AED', 'ar-AE', 8550],
  ['8', 'JPY', 'en-US', 8],
  ['12.435', 'BHD', 'en-US', 12435],
])('reads the amount "%s" in %s (%s) as %i minor units', (text, currency, locale, expected) => {
  expect(createMoneyInputSchema(currency, locale).parse(text)).toBe(expected);
});

test.each([
  ['abc', 'Enter a number, like 12 or 12.5'],
  ['12abc', 'Enter a number, like 12 or 12.5'],
  ['1.2.3', 'Enter a number, like 12 or 12.5'],
  ['1e3', 'Enter a number, like 12 or 12.5'],
  ['12 5', 'Enter a number, like 12 or 12.5'],
  ['.', 'Enter a number, like 12 or 12.5'],
  ['-5', 'Enter a number without a minus sign'],
  ['12.435', 'Use 2 decimals or fewer'],
  ['10000000000.01', 'This amount is too large. Use 12 digits or fewer'],
])('rejects the USD amount "%s" with "%s"', (text, expectedMessage) => {
  expect(getErrorMessage(createMoneyInputSchema('USD', 'en-US'), text)).toBe(expectedMessage);
});

test.each([
  ['0', 'Enter a quantity above 0'],
  ['100000', 'Enter a quantity up to 99,999'],
  ['1.0005', 'Use 3 decimals or fewer'],
])('rejects the quantity "%s" with "%s"', (text, expectedMessage) => {
  expect(getErrorMessage(createQuantityInputSchema('en-US'), text)).toBe(expectedMessage);
});

test('reads a percentage with its sign', () => {
  expect(createPercentInputSchema('en-US').parse('8.875 %')).toBe(8.875);
});

test('rejects a percentage above 100', () => {
  expect(getErrorMessage(createPercentInputSchema('en-US'), '101')).toBe(
    'Enter a percentage from 0 to 100',
  );
});

test.each([
  ['a field', formatMoneyInput],
  ['display', formatMoney],
])('reads back any amount formatted for %s', (_purpose, formatAmount) => {
  const property = fc.property(
    fc.integer({ min: 0, max: MAX_AMOUNT_MINOR }),
    fc.constantFrom('USD', 'JPY', 'BHD', 'EUR'),
    fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'en-IN'),
    (amountMinor, currency, locale) => {
      const text = formatAmount(amountMinor, currency, locale);
      expect(createMoneyInputSchema(currency, locale).parse(text)).toBe(amountMinor);
    },
  );
  fc.assert(property, { seed: 20270310, numRuns: 500 });
});
