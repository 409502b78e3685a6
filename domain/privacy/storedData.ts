import { formatCount } from '../formatCount';

export interface RecordCounts {
  documentCount: number;
  clientCount: number;
  presetCount: number;
}

export interface DatabaseUsage extends RecordCounts {
  unsavedDraftCount: number;
  /** Soft-deleted records that have not been purged yet. */
  deletedRecordCount: number;
  databaseBytes: number;
}

export interface StoredData extends DatabaseUsage {
  logoBytes: number;
  cacheBytes: number;
}

export function hasRecords({ documentCount, clientCount, presetCount }: RecordCounts): boolean {
  return documentCount + clientCount + presetCount > 0;
}

export function computeTotalBytes({ databaseBytes, logoBytes, cacheBytes }: StoredData): number {
  return databaseBytes + logoBytes + cacheBytes;
}

/** Returns `42 documents, 11 clients, 3 presets`. */
export function formatRecordCounts(counts: RecordCounts): string {
  return [
    formatCount(counts.documentCount, 'document'),
    formatCount(counts.clientCount, 'client'),
    formatCount(counts.presetCount, 'preset'),
  ].join(', ');
}
