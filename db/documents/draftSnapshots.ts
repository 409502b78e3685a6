// A draft's snapshots follow edits to its client and to the profile. Other statuses freeze them.
import { and, eq, ne } from 'drizzle-orm';

import type { BusinessSnapshot } from '@/domain/businessProfile';
import { type Client, createClientSnapshot } from '@/domain/client';

import { enqueueMutations } from '../outbox/enqueueMutations';
import { documentTable } from '../schema/documents';
import type { Session } from '../session';
import { isLiveDocument, putDocuments, selectDocuments } from './documentRows';

const isLiveDraft = and(isLiveDocument, eq(documentTable.status, 'draft'));

export async function updateDraftBusinessSnapshots(
  session: Session,
  businessSnapshot: BusinessSnapshot,
  now: Date,
): Promise<void> {
  const drafts = await session
    .update(documentTable)
    .set({ businessSnapshot, updatedAt: now.toISOString() })
    .where(isLiveDraft)
    .returning({ id: documentTable.id });
  const draftIds = drafts.map(({ id }) => id);
  await enqueueMutations(session, 'document', draftIds);
}

export async function updateDraftClientSnapshots(
  session: Session,
  client: Client,
  now: Date,
): Promise<void> {
  const changes = { clientSnapshot: createClientSnapshot(client), updatedAt: now.toISOString() };
  const staleDrafts = await selectDocuments(
    session,
    and(
      eq(documentTable.clientId, client.id),
      isLiveDraft,
      ne(documentTable.clientSnapshot, changes.clientSnapshot),
    ),
  );
  const updatedDrafts = staleDrafts.map((draft) => ({ ...draft, ...changes }));
  const draftIds = staleDrafts.map(({ id }) => id);
  await putDocuments(session, updatedDrafts);
  await enqueueMutations(session, 'document', draftIds);
}
