// What the Cloud sync screen lists below the status.
import type { SyncEntity } from '@/domain/syncEntity';

import type { CollectionEntity } from './syncRecord';

/** The rejection of an item that exceeds a size limit. Any other rejection is a field name. */
export const SIZE_REJECTION = 'size';

export interface ConflictCopy {
  entity: CollectionEntity;
  id: string;
  /** A document's number, or a client's or preset's name. */
  label: string;
}

export interface RejectedItem {
  entity: SyncEntity | 'logo';
  id: string;
  /** Null for the profile and the logo. */
  label: string | null;
  rejection: string;
}

export interface SyncDetails {
  recordCounts: Record<CollectionEntity, number>;
  /** An unsent logo counts as a change to the profile. */
  pendingCounts: Record<SyncEntity, number>;
  rejectedItems: RejectedItem[];
  conflictCopies: ConflictCopy[];
}
