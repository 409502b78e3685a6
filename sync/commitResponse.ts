import { getProfile } from '@/db/businessProfile';
import type { Session } from '@/db/session';
import { updateSyncState } from '@/db/syncState';

import type { SyncContext } from './SyncContext';

/** Applies a response and its cursor in one transaction, then deletes a logo file that it replaced. */
export async function commitResponse(
  { database, files, getNow, lastContactAt }: SyncContext,
  pullCursor: string,
  applyResponse: (session: Session, now: Date) => Promise<void>,
): Promise<void> {
  const replacedLogoUri = await database.write(async (session) => {
    const { logoUri } = await getProfile(session);
    await applyResponse(session, getNow());
    await updateSyncState(session, { pullCursor, lastContactAt });
    const isReplaced = logoUri !== null && logoUri !== (await getProfile(session)).logoUri;
    return isReplaced ? logoUri : null;
  });
  if (replacedLogoUri !== null) await files.deleteLogo(replacedLogoUri);
}
