import type { SyncRecord } from '@/domain/sync/syncRecord';

import type { AccountTransaction, RecordHeader } from './SyncStore';

export async function readRecords(
  account: AccountTransaction,
  headers: readonly RecordHeader[],
): Promise<SyncRecord[]> {
  if (headers.length === 0) return [];
  const contents = await account.getContents(headers.map((header) => header.recordKey));
  return contents.map((content) => JSON.parse(content));
}
