// Converts between a document's discount and the fields of the discount sheet.
import { z } from 'zod';

import {
  createMoneyInputSchema,
  createPercentInputSchema,
  formatMoneyInput,
  formatNumberInput,
} from './numberInput';
import type { TotalsInput } from './totals';

export type Discount = Pick<TotalsInput, 'discountType' | 'discountValue'>;

export interface DiscountFormValues {
  discountType: 'percent' | 'amount';
  discountValue: string;
}

export const NO_DISCOUNT: Discount = { discountType: 'none', discountValue: 0 };

export function createDiscountFormSchema(
  currency: string,
  locale: string,
): z.ZodType<Discount, DiscountFormValues> {
  return z
    .discriminatedUnion('discountType', [
      z.object({
        discountType: z.literal('percent'),
        discountValue: createPercentInputSchema(locale),
      }),
      z.object({
        discountType: z.literal('amount'),
        discountValue: createMoneyInputSchema(currency, locale),
      }),
    ])
    .transform((discount) => (discount.discountValue === 0 ? NO_DISCOUNT : discount));
}

export function createDiscountFormValues(
  { discountType, discountValue }: Discount,
  currency: string,
  locale: string,
): DiscountFormValues {
  switch (discountType) {
    case 'none':
      return { discountType: 'percent', discountValue: '' };
    case 'percent':
      return { discountType, discountValue: formatNumberInput(discountValue, locale) };
    case 'amount':
      return { discountType, discountValue: formatMoneyInput(discountValue, currency, locale) };
  }
}
