// Field rules that the forms, the import and the server share. Their messages appear under fields.
import { z } from 'zod';

import { removeConflictSuffix } from './conflictCopy';
import { isCurrencyCode } from './currency';
import { formatDecimal, hasAtMostDecimals } from './decimal';
import {
  MAX_ADDRESS_LENGTH,
  MAX_AMOUNT_MINOR,
  MAX_JOB_TEXT_LENGTH,
  MAX_LONG_TEXT_LENGTH,
  MAX_QUANTITY,
  MAX_SHORT_TEXT_LENGTH,
  PERCENT_DECIMALS,
  QUANTITY_DECIMALS,
} from './limits';

function formatLengthMessage(maxLength: number): string {
  return `Keep this to ${formatDecimal(maxLength, 'en-US')} characters or fewer`;
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, formatLengthMessage(maxLength));
}

/** A required name or number. Its limit excludes the suffix that sync adds to a conflict copy. */
export function createLabelSchema(requiredMessage: string): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, requiredMessage)
    .refine(
      (label) => removeConflictSuffix(label).length <= MAX_SHORT_TEXT_LENGTH,
      formatLengthMessage(MAX_SHORT_TEXT_LENGTH),
    );
}

// Optional text is the empty string when absent.
export const shortTextSchema = createTextSchema(MAX_SHORT_TEXT_LENGTH);
export const longTextSchema = createTextSchema(MAX_LONG_TEXT_LENGTH);
export const addressSchema = createTextSchema(MAX_ADDRESS_LENGTH);
export const jobTextSchema = createTextSchema(MAX_JOB_TEXT_LENGTH);
export const emailSchema = shortTextSchema.regex(
  /^$|^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/,
  'Enter an email like name@example.com',
);

export const idSchema = z.uuid();
export const calendarDateSchema = z.iso.date();
/** Always UTC with milliseconds, so timestamps compare correctly as strings. */
export const timestampSchema = z.iso.datetime({ precision: 3 });
export const currencySchema = z.string().refine(isCurrencyCode, 'Choose a currency from the list');

export const AMOUNT_TOO_LARGE_MESSAGE = 'This amount is too large. Use 12 digits or fewer';

export const amountMinorSchema = z
  .number()
  .min(0, 'Enter an amount of 0 or more')
  .max(MAX_AMOUNT_MINOR, AMOUNT_TOO_LARGE_MESSAGE)
  .int();

export const quantitySchema = z
  .number()
  .positive('Enter a quantity above 0')
  .max(MAX_QUANTITY, `Enter a quantity up to ${formatDecimal(MAX_QUANTITY, 'en-US')}`)
  .refine(
    (quantity) => hasAtMostDecimals(quantity, QUANTITY_DECIMALS),
    `Use ${QUANTITY_DECIMALS} decimals or fewer`,
  );

const PERCENT_RANGE_MESSAGE = 'Enter a percentage from 0 to 100';

export const percentSchema = z
  .number()
  .min(0, PERCENT_RANGE_MESSAGE)
  .max(100, PERCENT_RANGE_MESSAGE)
  .refine(
    (percent) => hasAtMostDecimals(percent, PERCENT_DECIMALS),
    `Use ${PERCENT_DECIMALS} decimals or fewer`,
  );

/** The last revision that the server acknowledged; 0 for a record that never reached it. */
export const revSchema = z.int().min(0);

export const recordMetadataShape = {
  id: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deleted: z.boolean(),
  rev: revSchema,
};
