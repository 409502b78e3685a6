import { sql } from 'drizzle-orm';

import type { CalendarDate } from '@/domain/calendarDate';
import type { HomeOverview } from '@/domain/homeOverview';

import { hasDocuments, listBalances, listDocuments } from './documents/documentList';
import { documentTable } from './schema/documents';
import type { Session } from './session';
import { listUnsavedDrafts } from './unsavedDrafts';

export async function getHomeOverview(
  session: Session,
  today: CalendarDate,
): Promise<HomeOverview> {
  const invoices = await listDocuments(
    session,
    { today, type: 'invoice' },
    { offset: 0, limit: 1 },
  );
  const [lastInsertedDocument = null] = await session
    .select({ id: documentTable.id, type: documentTable.type })
    .from(documentTable)
    .orderBy(sql`rowid desc`)
    .limit(1);

  return {
    hasDocuments: await hasDocuments(session),
    hasInvoices: invoices.length > 0,
    lastInsertedDocument,
    balances: await listBalances(session, today),
    drafts: await listUnsavedDrafts(session),
  };
}
