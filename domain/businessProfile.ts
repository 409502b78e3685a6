import { z } from 'zod';

import {
  addressSchema,
  createTextSchema,
  currencySchema,
  emailSchema,
  longTextSchema,
  percentSchema,
  revSchema,
  shortTextSchema,
  timestampSchema,
} from './fieldSchemas';
import { MAX_DUE_DAYS, MAX_SEQUENCE, MAX_SHORT_TEXT_LENGTH } from './limits';
import { formatNetTerms } from './paymentTerms';

/** There is one profile; this is its record id in the database and in sync. */
export const PROFILE_ID = 'profile';
export const DEFAULT_ACCENT_COLOR = '#0D3B66';

const DEFAULT_DUE_DAYS = 14;
const MAX_SEQUENCE_DIGITS = String(MAX_SEQUENCE).length;
const DUE_DAYS_MESSAGE = `Enter a whole number of days from 0 to ${MAX_DUE_DAYS}`;
const SEQUENCE_MESSAGE = `Enter a whole number from 1, up to ${MAX_SEQUENCE_DIGITS} digits`;

const sequenceSchema = z
  .int(SEQUENCE_MESSAGE)
  .min(1, SEQUENCE_MESSAGE)
  .max(MAX_SEQUENCE, SEQUENCE_MESSAGE);
/** Leaves room for the sequence, so that every allocated number is within its own limit. */
const prefixSchema = createTextSchema(MAX_SHORT_TEXT_LENGTH - MAX_SEQUENCE_DIGITS);

/** The business details that a document prints. */
export const businessSnapshotSchema = z.object({
  name: shortTextSchema,
  email: emailSchema,
  phone: shortTextSchema,
  address: addressSchema,
  taxId: shortTextSchema,
  paymentInstructions: longTextSchema,
});
export type BusinessSnapshot = z.infer<typeof businessSnapshotSchema>;

export const businessProfileSchema = businessSnapshotSchema.extend({
  id: z.literal(PROFILE_ID),
  currency: currencySchema,
  defaultTaxRate: percentSchema,
  defaultTerms: longTextSchema,
  defaultDueDays: z
    .int(DUE_DAYS_MESSAGE)
    .min(0, DUE_DAYS_MESSAGE)
    .max(MAX_DUE_DAYS, DUE_DAYS_MESSAGE),
  invoicePrefix: prefixSchema,
  estimatePrefix: prefixSchema,
  nextInvoiceSeq: sequenceSchema,
  nextEstimateSeq: sequenceSchema,
  /** A file name, never a path: the iOS container path changes when the app is updated. */
  logoUri: shortTextSchema.nullable(),
  logoRemoteKey: shortTextSchema.nullable(),
  accentColor: z.string().regex(/^#[0-9a-f]{6}$/i, `Enter a color like ${DEFAULT_ACCENT_COLOR}`),
  updatedAt: timestampSchema,
  rev: revSchema,
});
export type BusinessProfile = z.infer<typeof businessProfileSchema>;
export type ProfileChanges = Partial<Omit<BusinessProfile, 'id' | 'updatedAt' | 'rev'>>;

export function createDefaultProfile(currency: string, now: Date): BusinessProfile {
  return {
    id: PROFILE_ID,
    name: '',
    email: '',
    phone: '',
    address: '',
    taxId: '',
    paymentInstructions: '',
    currency,
    defaultTaxRate: 0,
    defaultTerms: formatNetTerms(DEFAULT_DUE_DAYS),
    defaultDueDays: DEFAULT_DUE_DAYS,
    invoicePrefix: 'INV-',
    estimatePrefix: 'EST-',
    nextInvoiceSeq: 1,
    nextEstimateSeq: 1,
    logoUri: null,
    logoRemoteKey: null,
    accentColor: DEFAULT_ACCENT_COLOR,
    updatedAt: now.toISOString(),
    rev: 0,
  };
}

export function createBusinessSnapshot(profile: BusinessProfile): BusinessSnapshot {
  return businessSnapshotSchema.parse(profile);
}
