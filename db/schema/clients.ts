import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { recordColumns } from '../recordColumns';

export const clientTable = sqliteTable(
  'clients',
  {
    ...recordColumns,
    name: text().notNull(),
    email: text().notNull(),
    phone: text().notNull(),
    address: text().notNull(),
    notes: text().notNull(),
    archived: integer({ mode: 'boolean' }).notNull(),
    /** The normalized name, for sorting and search. */
    searchText: text().notNull(),
  },
  (table) => [
    index('clients_by_name').on(table.deleted, table.archived, table.searchText, table.id),
  ],
);
