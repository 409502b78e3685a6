import { eq } from 'drizzle-orm';

import { createBusinessSnapshot } from '@/domain/businessProfile';

import { updateProfile } from '../businessProfile';
import { enqueueMutations } from '../outbox/enqueueMutations';
import { documentTable } from '../schema/documents';
import type { Session } from '../session';

/** Sets the profile's name and puts it on one document, even if that is already past draft. */
export async function addBusinessName(
  session: Session,
  { documentId, name }: { documentId: string; name: string },
  now: Date,
): Promise<void> {
  const profile = await updateProfile(session, { name }, now);
  await session
    .update(documentTable)
    .set({ businessSnapshot: createBusinessSnapshot(profile), updatedAt: now.toISOString() })
    .where(eq(documentTable.id, documentId));
  await enqueueMutations(session, 'document', [documentId]);
}
