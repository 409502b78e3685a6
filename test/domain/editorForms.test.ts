import {
  createDiscountFormSchema,
  createDiscountFormValues,
  NO_DISCOUNT,
} from '@/domain/discountForm';
import { createLineFormSchema, createLineFormValues } from '@/domain/lineForm';
import { lineContentSchema } from '@/domain/lineItem';
import { buildLine } from '@/test/support/builders';

describe('line form', () => {
  test.each([
    ['USD', 'en-US'],
    ['EUR', 'de-DE'],
    ['JPY', 'ja-JP'],
    ['BHD', 'en-BH'],
    ['BHD', 'de-DE'],
  ])('an unedited %s line is unchanged in %s', (currency, locale) => {
    const line = lineContentSchema.parse(buildLine({ quantity: 1.125, rateMinor: 12_435 }));
    const values = createLineFormValues(line, currency, locale);

    expect(createLineFormSchema(currency, locale).parse(values)).toEqual(line);
  });

  test('an amount above the limit is an error on the rate', () => {
    const values = {
      ...createLineFormValues(buildLine(), 'USD', 'en-US'),
      quantity: '99999',
      rate: '9999999',
    };

    const { error } = createLineFormSchema('USD', 'en-US').safeParse(values);

    expect(error?.issues).toMatchObject([
      { path: ['rate'], message: expect.stringMatching(/too large/) },
    ]);
  });
});

describe('discount form', () => {
  const schema = createDiscountFormSchema('USD', 'en-US');

  test.each([
    NO_DISCOUNT,
    { discountType: 'percent', discountValue: 12.5 } as const,
    { discountType: 'amount', discountValue: 6_050 } as const,
  ])('an unedited discount of type $discountType is unchanged', (discount) => {
    expect(schema.parse(createDiscountFormValues(discount, 'USD', 'en-US'))).toEqual(discount);
  });

  test('a percentage above 100 is an error on the value', () => {
    const { error } = schema.safeParse({ discountType: 'percent', discountValue: '150' });

    expect(error?.issues).toMatchObject([{ path: ['discountValue'] }]);
  });
});
