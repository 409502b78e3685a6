export const SYNC_ENTITIES = ['profile', 'client', 'preset', 'document'] as const;
export type SyncEntity = (typeof SYNC_ENTITIES)[number];
