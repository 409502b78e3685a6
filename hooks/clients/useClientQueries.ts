import type { UseQueryResult } from '@tanstack/react-query';

import { countClients, getClientSummary, listClients, searchClients } from '@/db/clientList';
import { listDocuments } from '@/db/documents/documentList';
import type { Client } from '@/domain/client';
import type { ClientSummary } from '@/domain/clientList';
import type { DocumentSummary } from '@/domain/documentList';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { type PagedList, usePagedQuery } from '@/hooks/usePagedQuery';

export function useClientList(searchQuery: string, archived: boolean): PagedList<ClientSummary> {
  const filter = { searchQuery, archived, today: useToday() };
  return usePagedQuery(['clientList', filter], (session, range) =>
    listClients(session, filter, range),
  );
}

export function useSelectableClients(searchQuery: string): PagedList<Client> {
  return usePagedQuery(['selectableClients', searchQuery], (session, range) =>
    searchClients(session, { searchQuery, archived: false }, range),
  );
}

/** Undefined until it has loaded. */
export function useClientCount(archived: boolean): number | undefined {
  return useDatabaseQuery(['clientCount', archived], (session) => countClients(session, archived))
    .data;
}

export function useClientSummary(id: string): UseQueryResult<ClientSummary | null> {
  const today = useToday();
  return useDatabaseQuery(['clientSummary', id, today], (session) =>
    getClientSummary(session, id, today),
  );
}

export function useClientDocuments(clientId: string): PagedList<DocumentSummary> {
  const filter = { clientId, today: useToday() };
  return usePagedQuery(['clientDocuments', filter], (session, range) =>
    listDocuments(session, filter, range),
  );
}
