import { getOutboxKeys } from '@/db/outbox/outboxRows';
import { readSyncRecords } from '@/db/outbox/readSyncRecords';
import { writeSyncRecords } from '@/db/outbox/writeSyncRecords';
import type { Session } from '@/db/session';
import { getSyncState } from '@/db/syncState';
import type { PullResponse } from '@/domain/sync/messages';
import { getRecordKey, type SyncRecord } from '@/domain/sync/syncRecord';

import type { AccountApi } from './api';
import { commitResponse } from './commitResponse';
import type { SyncContext } from './SyncContext';

/** Skips a record with pending changes: its push is stale, and returns the server copy. */
async function applyRecords(session: Session, records: SyncRecord[], now: Date): Promise<void> {
  const outboxKeys = await getOutboxKeys(session, records);
  const localRecords = await readSyncRecords(session, records);
  const newerRecords = records.filter((record) => {
    const recordKey = getRecordKey(record);
    return !outboxKeys.has(recordKey) && record.rev > (localRecords.get(recordKey)?.rev ?? 0);
  });
  await writeSyncRecords(session, newerRecords, now);
}

/** Commits each page with its cursor, and returns the last page. */
export async function pullChanges(context: SyncContext, api: AccountApi): Promise<PullResponse> {
  for (;;) {
    const { pullCursor } = await context.database.read(getSyncState);
    const page = await api.pullRecords(pullCursor);
    if (page.cursor !== pullCursor) {
      await commitResponse(context, page.cursor, (session, now) =>
        applyRecords(session, page.records, now),
      );
    }
    if (!page.hasMore) return page;
  }
}
