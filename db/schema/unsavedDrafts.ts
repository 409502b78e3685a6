import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { DraftContent } from '@/domain/unsavedDraft';

export const unsavedDraftTable = sqliteTable('unsaved_drafts', {
  documentId: text().primaryKey(),
  content: text({ mode: 'json' }).$type<DraftContent>().notNull(),
  updatedAt: text().notNull(),
});
