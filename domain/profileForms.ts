// The settings forms that edit the business profile.
import pickBy from 'lodash/pickBy';
import { z } from 'zod';

import {
  type BusinessProfile,
  businessProfileSchema,
  type ProfileChanges,
} from './businessProfile';
import {
  createNumberInputSchema,
  createPercentInputSchema,
  formatNumberInput,
} from './numberInput';
import { parseTermsDueDays } from './paymentTerms';

const { shape } = businessProfileSchema;

export type DocumentDefaults = Pick<
  BusinessProfile,
  | 'currency'
  | 'defaultTaxRate'
  | 'defaultDueDays'
  | 'defaultTerms'
  | 'invoicePrefix'
  | 'nextInvoiceSeq'
  | 'estimatePrefix'
  | 'nextEstimateSeq'
>;
export type DefaultsFormValues = Record<keyof DocumentDefaults, string>;

type DefaultsFieldSchemas = {
  [Name in keyof DocumentDefaults]: z.ZodType<DocumentDefaults[Name], string>;
};

export function createDefaultsFieldSchemas(locale: string): DefaultsFieldSchemas {
  // NaN fails the integer schemas, whose messages ask for a whole number.
  const numberSchema = createNumberInputSchema(locale).catch(NaN);
  return {
    currency: shape.currency,
    defaultTaxRate: createPercentInputSchema(locale),
    defaultDueDays: z
      .string()
      .trim()
      .min(1, 'Enter the days to pay, or 0 for due on receipt')
      .pipe(numberSchema)
      .pipe(shape.defaultDueDays),
    defaultTerms: shape.defaultTerms,
    invoicePrefix: shape.invoicePrefix,
    nextInvoiceSeq: numberSchema.pipe(shape.nextInvoiceSeq),
    estimatePrefix: shape.estimatePrefix,
    nextEstimateSeq: numberSchema.pipe(shape.nextEstimateSeq),
  };
}

export function createDefaultsFormSchema(
  locale: string,
): z.ZodType<DocumentDefaults, DefaultsFormValues> {
  return z.object(createDefaultsFieldSchemas(locale)).refine(
    ({ defaultTerms, defaultDueDays }) => {
      const statedDueDays = parseTermsDueDays(defaultTerms);
      return statedDueDays === null || statedDueDays === defaultDueDays;
    },
    {
      path: ['defaultTerms'],
      error: 'Make these terms match the days to pay',
      when: ({ issues }) => issues.length === 0,
    },
  );
}

export function formatDefaultsFormValues(
  profile: BusinessProfile,
  locale: string,
): DefaultsFormValues {
  return {
    currency: profile.currency,
    defaultTaxRate: formatNumberInput(profile.defaultTaxRate, locale),
    defaultDueDays: String(profile.defaultDueDays),
    defaultTerms: profile.defaultTerms,
    invoicePrefix: profile.invoicePrefix,
    nextInvoiceSeq: String(profile.nextInvoiceSeq),
    estimatePrefix: profile.estimatePrefix,
    nextEstimateSeq: String(profile.nextEstimateSeq),
  };
}

/**
 * Returns the `values` that differ from the profile with which the form opened. Writing the others
 * would undo whatever changed them in the meantime, such as a save that advanced a sequence.
 */
export function pickChangedFields(
  values: ProfileChanges,
  initialProfile: BusinessProfile,
): ProfileChanges {
  return pickBy(values, (value, name) => value !== initialProfile[name as keyof ProfileChanges]);
}
