import { and, count, eq, inArray } from 'drizzle-orm';
import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';

import type { CalendarDate } from '@/domain/calendarDate';
import type { Client } from '@/domain/client';
import type { ClientFilter, ClientSummary } from '@/domain/clientList';

import { convertRowToClient, getClient, isLiveClient } from './clients';
import { createBalanceColumns } from './documents/documentList';
import { isLiveDocument } from './documents/documentRows';
import { clientTable } from './schema/clients';
import { documentTable } from './schema/documents';
import { createSearchCondition } from './searchCondition';
import type { PageRange, Session } from './session';

/** Sorted by name, ignoring case and accents. */
export async function searchClients(
  session: Session,
  { searchQuery, archived }: Omit<ClientFilter, 'today'>,
  { offset, limit }: PageRange,
): Promise<Client[]> {
  const rows = await session
    .select()
    .from(clientTable)
    .where(
      and(
        isLiveClient,
        eq(clientTable.archived, archived),
        createSearchCondition(clientTable.searchText, searchQuery),
      ),
    )
    .orderBy(clientTable.searchText, clientTable.id)
    .limit(limit)
    .offset(offset);
  return rows.map(convertRowToClient);
}

/** Adds the document counts and balances of all `clients` with one query. */
async function summarizeClients(
  session: Session,
  clients: Client[],
  today: CalendarDate,
): Promise<ClientSummary[]> {
  const { clientId, currency } = documentTable;
  const clientIds = clients.map(({ id }) => id);
  const rows = await session
    .select({
      clientId,
      documentCount: count(),
      balance: { currency, ...createBalanceColumns(today) },
    })
    .from(documentTable)
    .where(and(inArray(clientId, clientIds), isLiveDocument))
    .groupBy(clientId, currency);
  const rowsByClientId = groupBy(rows, (row) => row.clientId);

  return clients.map((client) => {
    const clientRows = rowsByClientId[client.id] ?? [];
    return {
      ...client,
      documentCount: sumBy(clientRows, (row) => row.documentCount),
      balances: clientRows.map((row) => row.balance).filter(({ unpaidMinor }) => unpaidMinor > 0),
    };
  });
}

export async function listClients(
  session: Session,
  filter: ClientFilter,
  range: PageRange,
): Promise<ClientSummary[]> {
  return summarizeClients(session, await searchClients(session, filter, range), filter.today);
}

/** Returns null for an unknown or deleted client. */
export async function getClientSummary(
  session: Session,
  id: string,
  today: CalendarDate,
): Promise<ClientSummary | null> {
  const client = await getClient(session, id);
  if (!client) return null;
  const [summary = null] = await summarizeClients(session, [client], today);
  return summary;
}

export function countClients(session: Session, archived: boolean): Promise<number> {
  return session.$count(clientTable, and(isLiveClient, eq(clientTable.archived, archived)));
}
