import { and, eq, inArray, type SQL } from 'drizzle-orm';

import { type Client, type ClientInput, clientInputSchema } from '@/domain/client';
import { createRecordMetadata } from '@/domain/record';
import { normalizeSearchText } from '@/domain/searchText';

import { hasDocuments } from './documents/documentList';
import { updateDraftClientSnapshots } from './documents/draftSnapshots';
import { enqueueMutations } from './outbox/enqueueMutations';
import { createSoftDeletion } from './recordColumns';
import { clientTable } from './schema/clients';
import type { Session } from './session';
import { upsertRows } from './upsertRows';

export const isLiveClient = eq(clientTable.deleted, false);

export function convertRowToClient(row: typeof clientTable.$inferSelect): Client {
  const { searchText, purgeAt, ...client } = row;
  return client;
}

export async function selectClients(session: Session, condition?: SQL): Promise<Client[]> {
  const rows = await session.select().from(clientTable).where(condition);
  return rows.map(convertRowToClient);
}

/** Stores `clients` as they are, without validation or outbox rows. */
export async function putClients(session: Session, clients: readonly Client[]): Promise<void> {
  const rows = clients.map((client) => ({
    ...client,
    searchText: normalizeSearchText(client.name),
  }));
  await upsertRows(session, clientTable, rows);
}

/** Returns null for an unknown or deleted client. */
export async function getClient(session: Session, id: string): Promise<Client | null> {
  const [client] = await selectClients(session, and(eq(clientTable.id, id), isLiveClient));
  return client ?? null;
}

/** Ignores case and accents, and includes archived clients. */
export function findClientsByName(session: Session, name: string): Promise<Client[]> {
  return selectClients(
    session,
    and(
      isLiveClient,
      // Listing both values lets SQLite seek the name in `clients_by_name`.
      inArray(clientTable.archived, [false, true]),
      eq(clientTable.searchText, normalizeSearchText(name)),
    ),
  );
}

export async function saveClient(session: Session, input: ClientInput, now: Date): Promise<Client> {
  const [previousClient = null] = await selectClients(session, eq(clientTable.id, input.id));
  const client: Client = {
    ...clientInputSchema.parse(input),
    ...createRecordMetadata(input.id, previousClient, now),
    archived: previousClient?.archived ?? false,
  };
  await putClients(session, [client]);
  await enqueueMutations(session, 'client', [client.id]);
  await updateDraftClientSnapshots(session, client, now);
  return client;
}

export async function setClientArchived(
  session: Session,
  { id, archived }: Pick<Client, 'id' | 'archived'>,
  now: Date,
): Promise<void> {
  await session
    .update(clientTable)
    .set({ archived, updatedAt: now.toISOString() })
    .where(eq(clientTable.id, id));
  await enqueueMutations(session, 'client', [id]);
}

export async function deleteClient(
  session: Session,
  id: string,
  now: Date,
): Promise<'deleted' | 'hasDocuments'> {
  if (await hasDocuments(session, id)) return 'hasDocuments';
  await session.update(clientTable).set(createSoftDeletion(now)).where(eq(clientTable.id, id));
  await enqueueMutations(session, 'client', [id]);
  return 'deleted';
}
