import type { Client, ClientInput } from '@/domain/client';

import { findClientsByName, saveClient } from './clients';
import type { Session } from './session';

interface SaveClientResult {
  outcome: 'saved' | 'duplicateName';
  /** The saved client, or the one that already has the name. */
  client: Client;
}

/** Writes nothing if `input` takes another client's name. A client can keep a name that it shares. */
export async function saveUniqueClient(
  session: Session,
  input: ClientInput,
  now: Date,
): Promise<SaveClientResult> {
  const matches = await findClientsByName(session, input.name);
  const isNameUnchanged = matches.some(({ id }) => id === input.id);
  const existingClient = matches.find(({ archived }) => !archived) ?? matches[0];
  if (existingClient && !isNameUnchanged) {
    return { outcome: 'duplicateName', client: existingClient };
  }
  return { outcome: 'saved', client: await saveClient(session, input, now) };
}
