import { createBusinessSnapshot } from '@/domain/businessProfile';
import { createClientInput, createClientSnapshot } from '@/domain/client';
import type { Document, DocumentInput } from '@/domain/document';
import { createRecordId } from '@/domain/record';

import { getProfile } from '../businessProfile';
import { findClientsByName, getClient, saveClient } from '../clients';
import type { Session } from '../session';

/** Who issues a document and who receives it. */
type DocumentParties = Pick<Document, 'clientId' | 'clientSnapshot' | 'businessSnapshot'>;

export async function getCurrentParties(
  session: Session,
  clientId: string | null,
): Promise<DocumentParties> {
  const client = clientId === null ? null : await getClient(session, clientId);
  return {
    clientId: client?.id ?? null,
    clientSnapshot: client && createClientSnapshot(client),
    businessSnapshot: createBusinessSnapshot(await getProfile(session)),
  };
}

/** Creates the client that `input.newClientName` names, unless that name identifies a saved one. */
async function resolveClientId(
  session: Session,
  input: DocumentInput,
  previous: Document | null,
  now: Date,
): Promise<string | null> {
  if (input.clientId !== null || input.newClientName === null) return input.clientId;

  const matches = await findClientsByName(session, input.newClientName);
  const match =
    matches.length === 1 ? matches[0] : matches.find(({ id }) => id === previous?.clientId);
  if (match) return match.id;
  const clientInput = createClientInput(createRecordId(), input.newClientName);
  return (await saveClient(session, clientInput, now)).id;
}

/** A document past draft keeps its snapshots until the user picks a client again. */
export async function resolveParties(
  session: Session,
  input: DocumentInput,
  previous: Document | null,
  now: Date,
): Promise<DocumentParties> {
  const clientId = await resolveClientId(session, input, previous, now);
  const isClientUnchanged = previous?.clientId === clientId && !input.isClientReselected;
  if (isClientUnchanged && previous.status !== 'draft') {
    const { clientSnapshot, businessSnapshot } = previous;
    return { clientId, clientSnapshot, businessSnapshot };
  }
  return getCurrentParties(session, clientId);
}
