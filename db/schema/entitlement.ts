import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Holds at most one row. */
export const entitlementTable = sqliteTable('entitlement', {
  isPro: integer({ mode: 'boolean' }).notNull(),
  productId: text(),
  expiresAt: text(),
  lastCheckedAt: text().notNull(),
});
