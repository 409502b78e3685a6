import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const quotaTable = sqliteTable('quota_counters', {
  monthKey: text().primaryKey(),
  used: integer().notNull(),
  bonus: integer().notNull(),
});
