import type { StoreApi } from 'zustand/vanilla';

export type SyncedCopyDeletion = 'deleted' | 'offline' | 'failed';

export interface SyncEngine {
  activity: StoreApi<{ isRunning: boolean }>;
  /** Syncs now, and from then on after each commit, reconnection and retry delay. */
  start(): void;
  /** Aborts requests. Once it resolves, no run writes to the database, the token or the logo. */
  stop(): Promise<void>;
  /** Syncs without waiting for the retry delay. It never rejects; the status shows a failure. */
  flush(): Promise<void>;
  /** Like `flush`, and also retries what the server refused. */
  syncNow(): Promise<void>;
  /** Deletes the account and turns sync off. It also works after `stop` and after Pro has lapsed. */
  deleteSyncedCopy(): Promise<SyncedCopyDeletion>;
  /** Resolves once the setting is saved. The upload continues in the background. */
  enableSync(): Promise<void>;
}
