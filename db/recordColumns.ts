import { integer, text } from 'drizzle-orm/sqlite-core';

import { computePurgeTimestamp } from '@/domain/retention';

/** The columns that clients, presets and documents share. */
export const recordColumns = {
  id: text().primaryKey(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
  deleted: integer({ mode: 'boolean' }).notNull(),
  rev: integer().notNull(),
  /** The earliest time at which a soft-deleted row may be removed. */
  purgeAt: text(),
};

interface SoftDeletion {
  deleted: true;
  updatedAt: string;
  purgeAt: string;
}

export function createSoftDeletion(now: Date): SoftDeletion {
  return { deleted: true, updatedAt: now.toISOString(), purgeAt: computePurgeTimestamp(now) };
}
