import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { BusinessSnapshot } from '@/domain/businessProfile';
import type { ClientSnapshot } from '@/domain/client';
import type { DocumentStatus, DocumentType } from '@/domain/documentStatus';
import type { LineKind } from '@/domain/lineItem';
import type { ReviewReason } from '@/domain/reviewReason';
import type { DiscountType } from '@/domain/totals';

import { recordColumns } from '../recordColumns';

export const documentTable = sqliteTable(
  'documents',
  {
    ...recordColumns,
    type: text().$type<DocumentType>().notNull(),
    status: text().$type<DocumentStatus>().notNull(),
    number: text().notNull(),
    numberKey: text().notNull(),
    /** The normalized number and client name. */
    searchText: text().notNull(),
    // No foreign key: sync can deliver a document before its client.
    clientId: text(),
    currency: text().notNull(),
    issueDate: text().notNull(),
    dueDate: text(),
    discountType: text().$type<DiscountType>().notNull(),
    discountValue: real().notNull(),
    taxRate: real().notNull(),
    subtotal: integer().notNull(),
    discountTotal: integer().notNull(),
    taxTotal: integer().notNull(),
    total: integer().notNull(),
    amountPaidMinor: integer().notNull(),
    convertedFromId: text(),
    convertedToId: text(),
    countedAgainstQuota: integer({ mode: 'boolean' }).notNull(),
    clientSnapshot: text({ mode: 'json' }).$type<ClientSnapshot>(),
    businessSnapshot: text({ mode: 'json' }).$type<BusinessSnapshot>().notNull(),
    terms: text().notNull(),
    notes: text().notNull(),
    sourceText: text(),
  },
  // The trailing columns make search and the balance sums index-only scans.
  (table) => [
    index('documents_by_issue_date').on(
      table.deleted,
      table.type,
      table.issueDate,
      table.createdAt,
      table.id,
      table.searchText,
    ),
    index('documents_by_status').on(
      table.deleted,
      table.type,
      table.status,
      table.currency,
      table.issueDate,
      table.createdAt,
      table.id,
      table.dueDate,
      table.total,
      table.amountPaidMinor,
    ),
    index('documents_by_client').on(
      table.clientId,
      table.deleted,
      table.currency,
      table.type,
      table.status,
      table.dueDate,
      table.total,
      table.amountPaidMinor,
    ),
    index('documents_by_number').on(table.numberKey, table.type, table.deleted),
    index('documents_by_creation').on(table.deleted, table.currency, table.createdAt),
  ],
);

export const lineItemTable = sqliteTable(
  'line_items',
  {
    documentId: text()
      .notNull()
      .references(() => documentTable.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    id: text().notNull(),
    kind: text().$type<LineKind>().notNull(),
    description: text().notNull(),
    quantity: real().notNull(),
    unit: text().notNull(),
    rateMinor: integer().notNull(),
    amountMinor: integer().notNull(),
    taxable: integer({ mode: 'boolean' }).notNull(),
    needsReview: integer({ mode: 'boolean' }).notNull(),
    reviewReason: text().$type<ReviewReason>(),
    sourceText: text(),
  },
  (table) => [primaryKey({ columns: [table.documentId, table.position] })],
);
