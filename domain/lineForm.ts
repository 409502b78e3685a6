// Converts between a line and the text in the fields of the line sheet.
import { z } from 'zod';

import { AMOUNT_TOO_LARGE_MESSAGE } from './fieldSchemas';
import { MAX_AMOUNT_MINOR } from './limits';
import { type LineContent, lineContentSchema } from './lineItem';
import {
  createMoneyInputSchema,
  createQuantityInputSchema,
  formatMoneyInput,
  formatNumberInput,
} from './numberInput';
import { computeLineAmount } from './totals';

export type LineFormValues = Omit<LineContent, 'quantity' | 'rateMinor'> & {
  quantity: string;
  rate: string;
};

export function createLineFormSchema(
  currency: string,
  locale: string,
): z.ZodType<LineContent, LineFormValues> {
  return lineContentSchema
    .omit({ rateMinor: true })
    .extend({
      quantity: createQuantityInputSchema(locale),
      rate: createMoneyInputSchema(currency, locale),
    })
    .transform(({ rate, ...fields }, context) => {
      const content = { ...fields, rateMinor: rate };
      if (computeLineAmount(content) <= MAX_AMOUNT_MINOR) return content;
      context.addIssue({ code: 'custom', path: ['rate'], message: AMOUNT_TOO_LARGE_MESSAGE });
      return z.NEVER;
    });
}

/** A rate of 0 becomes an empty field, so a price can be typed without deleting anything. */
export function createLineFormValues(
  { kind, description, quantity, unit, rateMinor, taxable }: LineContent,
  currency: string,
  locale: string,
): LineFormValues {
  return {
    kind,
    description,
    quantity: formatNumberInput(quantity, locale),
    unit,
    rate: rateMinor === 0 ? '' : formatMoneyInput(rateMinor, currency, locale),
    taxable,
  };
}
