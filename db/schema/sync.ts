import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Mutation } from '@/domain/sync/syncRecord';
import type { SyncErrorCode } from '@/domain/sync/syncStatus';
import type { SyncEntity } from '@/domain/syncEntity';

/** Holds exactly one row. */
export const syncStateTable = sqliteTable('sync_state', {
  installId: text().primaryKey(),
  userUid: text(),
  syncEnabled: integer({ mode: 'boolean' }).notNull().default(true),
  /** The entitlement's `expiresAt` at the last authentication. A different value is a renewal. */
  proExpiresAt: text(),
  pullCursor: text(),
  /** When the last complete run ended. */
  lastPulledAt: text(),
  /** When the server last responded, with any status. */
  lastContactAt: text(),
  lastError: text().$type<SyncErrorCode>(),
  /** Consecutive failed runs. */
  failureCount: integer().notNull().default(0),
  nextRetryAt: text(),
  /** The `logoUri` of a file that the server refused. */
  rejectedLogoUri: text(),
});

/** One row for each record with changes that the server has not acknowledged. */
export const outboxTable = sqliteTable(
  'outbox',
  {
    entity: text().$type<SyncEntity>().notNull(),
    recordId: text().notNull(),
    /** Whether the record has changes that `mutation` does not hold. */
    isDirty: integer({ mode: 'boolean' }).notNull(),
    /** Why the server refused the record. A row that has one is not sent. */
    rejection: text(),
    /** Stored before the first send. Every retry sends it unchanged. */
    mutation: text({ mode: 'json' }).$type<Mutation>(),
  },
  (table) => [
    primaryKey({ columns: [table.entity, table.recordId] }),
    index('outbox_by_rejection').on(table.rejection),
  ],
);
