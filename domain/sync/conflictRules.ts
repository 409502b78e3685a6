import isEqual from 'lodash/isEqual';

import type { BusinessProfile } from '@/domain/businessProfile';

import { decodeProfile } from './recordConversion';
import type { SyncRecord, Upsert } from './syncRecord';

export function hasSameContent(left: SyncRecord, right: SyncRecord): boolean {
  return isEqual({ ...left.payload, updatedAt: null }, { ...right.payload, updatedAt: null });
}

/** The newer version wins, and a tie goes to the server. */
export function isLocalWinner(local: SyncRecord, server: SyncRecord): boolean {
  // Only an import creates a record whose id the server has already seen deleted. That is a restore.
  const isRestored = local.rev === 0 && server.op === 'delete';
  return isRestored || local.payload.updatedAt > server.payload.updatedAt;
}

/** Takes the newer profile with the higher of each sequence, so that no number is issued twice. */
export function mergeProfiles(local: BusinessProfile, server: Upsert<'profile'>): BusinessProfile {
  const isLocalNewer = local.updatedAt > server.payload.updatedAt;
  return {
    ...(isLocalNewer ? local : decodeProfile(server, local)),
    rev: server.rev,
    nextInvoiceSeq: Math.max(local.nextInvoiceSeq, server.payload.nextInvoiceSeq),
    nextEstimateSeq: Math.max(local.nextEstimateSeq, server.payload.nextEstimateSeq),
  };
}
