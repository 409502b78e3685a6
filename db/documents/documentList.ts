import { and, desc, eq, lt, type SQL, sql } from 'drizzle-orm';

import type { CalendarDate } from '@/domain/calendarDate';
import type { CurrencyBalance, DocumentFilter, DocumentSummary } from '@/domain/documentList';

import { documentTable } from '../schema/documents';
import { createSearchCondition } from '../searchCondition';
import type { PageRange, Session } from '../session';
import { isLiveDocument } from './documentRows';

const isUnpaid = and(eq(documentTable.type, 'invoice'), eq(documentTable.status, 'sent'));

function createOverdueCondition(today: CalendarDate): SQL | undefined {
  return and(isUnpaid, lt(documentTable.dueDate, today));
}

function createFilterCondition(filter: DocumentFilter): SQL | undefined {
  return and(
    isLiveDocument,
    filter.type ? eq(documentTable.type, filter.type) : undefined,
    filter.clientId ? eq(documentTable.clientId, filter.clientId) : undefined,
    filter.currency ? eq(documentTable.currency, filter.currency) : undefined,
    filter.balance === 'unpaid' ? isUnpaid : undefined,
    filter.balance === 'overdue' ? createOverdueCondition(filter.today) : undefined,
    createSearchCondition(documentTable.searchText, filter.searchQuery),
  );
}

/** Newest issue date first. */
export function listDocuments(
  session: Session,
  filter: DocumentFilter,
  { offset, limit }: PageRange,
): Promise<DocumentSummary[]> {
  const { id, type, number, status, issueDate, dueDate, currency, total } = documentTable;
  const clientName = sql<string | null>`${documentTable.clientSnapshot} ->> 'name'`;
  return session
    .select({ id, type, number, status, issueDate, dueDate, currency, total, clientName })
    .from(documentTable)
    .where(createFilterCondition(filter))
    .orderBy(desc(issueDate), desc(documentTable.createdAt), desc(id))
    .limit(limit)
    .offset(offset);
}

/** Whether any live document exists, or any for `clientId`. */
export async function hasDocuments(session: Session, clientId?: string): Promise<boolean> {
  const rows = await session
    .select({ id: documentTable.id })
    .from(documentTable)
    .where(and(isLiveDocument, clientId ? eq(documentTable.clientId, clientId) : undefined))
    .limit(1);
  return rows.length > 0;
}

function sumBalanceDue(condition: SQL | undefined): SQL<number> {
  const { total, amountPaidMinor } = documentTable;
  return sql`coalesce(sum(${total} - ${amountPaidMinor}) filter (where ${condition}), 0)`;
}

/** The aggregate columns of a `CurrencyBalance`, for a query that groups by currency. */
export function createBalanceColumns(
  today: CalendarDate,
): Record<'unpaidMinor' | 'overdueMinor', SQL<number>> {
  return {
    unpaidMinor: sumBalanceDue(isUnpaid),
    overdueMinor: sumBalanceDue(createOverdueCondition(today)),
  };
}

/** Returns one entry for each currency that has a sent invoice. */
export function listBalances(session: Session, today: CalendarDate): Promise<CurrencyBalance[]> {
  return session
    .select({ currency: documentTable.currency, ...createBalanceColumns(today) })
    .from(documentTable)
    .where(and(isLiveDocument, isUnpaid))
    .groupBy(documentTable.currency);
}
