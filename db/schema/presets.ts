import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { LineContent } from '@/domain/lineItem';

import { recordColumns } from '../recordColumns';

export const presetTable = sqliteTable('presets', {
  ...recordColumns,
  name: text().notNull(),
  currency: text().notNull(),
  lines: text({ mode: 'json' }).$type<LineContent[]>().notNull(),
  terms: text().notNull(),
  notes: text().notNull(),
});
