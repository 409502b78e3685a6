import { createDefaultProfile } from '@/domain/businessProfile';
import {
  createDefaultsFormSchema,
  type DefaultsFormValues,
  formatDefaultsFormValues,
  pickChangedFields,
} from '@/domain/profileForms';
import { NOW } from '@/test/support/builders';

const PROFILE = {
  ...createDefaultProfile('USD', NOW),
  defaultTaxRate: 8.875,
  nextInvoiceSeq: 1_042,
};

function parseForm(values: Partial<DefaultsFormValues>, locale = 'en-US') {
  return createDefaultsFormSchema(locale).safeParse({
    ...formatDefaultsFormValues(PROFILE, locale),
    ...values,
  });
}

describe('defaults form', () => {
  test.each([
    ['defaultTaxRate', ' 8.25 % ', 8.25],
    ['defaultTaxRate', '7,5', 7.5],
    ['defaultTaxRate', '', 0],
    ['nextInvoiceSeq', '0042', 42],
    ['nextEstimateSeq', '1,200', 1_200],
    ['invoicePrefix', ' 2027/ ', '2027/'],
    ['invoicePrefix', '', ''],
    ['defaultTerms', 'Parts are covered for 90 days', 'Parts are covered for 90 days'],
  ])('reads %s "%s" as %p', (name, text, expectedValue) => {
    expect(parseForm({ [name]: text }).data).toMatchObject({ [name]: expectedValue });
  });

  test.each([
    ['defaultTaxRate', '101', 'Enter a percentage from 0 to 100'],
    ['defaultDueDays', ' ', 'Enter the days to pay, or 0 for due on receipt'],
    ['defaultDueDays', '1.5', 'Enter a whole number of days from 0 to 3650'],
    ['defaultDueDays', '9999', 'Enter a whole number of days from 0 to 3650'],
    ['defaultDueDays', 'soon', 'Enter a whole number of days from 0 to 3650'],
    ['defaultTerms', 'Net 30', 'Make these terms match the days to pay'],
    ['nextInvoiceSeq', '', 'Enter a whole number from 1, up to 12 digits'],
    ['nextInvoiceSeq', 'INV-7', 'Enter a whole number from 1, up to 12 digits'],
    ['nextEstimateSeq', '1234567890123', 'Enter a whole number from 1, up to 12 digits'],
  ])('rejects %s "%s"', (name, text, expectedMessage) => {
    expect(parseForm({ [name]: text }).error?.issues).toMatchObject([
      { path: [name], message: expectedMessage },
    ]);
  });
});

describe('pickChangedFields', () => {
  test.each(['en-US', 'de-DE'])('finds no change in an unedited form in %s', (locale) => {
    const values = createDefaultsFormSchema(locale).parse(
      formatDefaultsFormValues(PROFILE, locale),
    );

    expect(pickChangedFields(values, PROFILE)).toEqual({});
  });

  test('keeps a field that was cleared', () => {
    const values = { defaultTaxRate: 0, invoicePrefix: '', currency: 'USD' };

    expect(pickChangedFields(values, PROFILE)).toEqual({ defaultTaxRate: 0, invoicePrefix: '' });
  });
});
