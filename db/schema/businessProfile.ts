import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { PROFILE_ID } from '@/domain/businessProfile';

export const businessProfileTable = sqliteTable('business_profile', {
  id: text().$type<typeof PROFILE_ID>().primaryKey(),
  name: text().notNull(),
  email: text().notNull(),
  phone: text().notNull(),
  address: text().notNull(),
  taxId: text().notNull(),
  paymentInstructions: text().notNull(),
  currency: text().notNull(),
  defaultTaxRate: real().notNull(),
  defaultTerms: text().notNull(),
  defaultDueDays: integer().notNull(),
  invoicePrefix: text().notNull(),
  estimatePrefix: text().notNull(),
  nextInvoiceSeq: integer().notNull(),
  nextEstimateSeq: integer().notNull(),
  logoUri: text(),
  logoRemoteKey: text(),
  accentColor: text().notNull(),
  updatedAt: text().notNull(),
  rev: integer().notNull(),
});
