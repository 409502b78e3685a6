import type { Database } from '@/db/database';
import type { Services } from '@/services/Services';
import type { PrivacyStore } from '@/store/privacyStore';
import { createSyncEngine } from '@/sync/createSyncEngine';
import type { SyncEngine } from '@/sync/SyncEngine';

import { onForeground } from './appState';

export interface SyncLifecycle {
  syncEngine: SyncEngine;
  stopSync: () => Promise<void>;
}

export function startSync(
  database: Database,
  services: Services,
  privacyStore: PrivacyStore,
): SyncLifecycle {
  const syncEngine = createSyncEngine({
    ...services,
    database,
    getNow: () => new Date(),
    reportError: (error) => privacyStore.getState().reportError(error, []),
  });
  syncEngine.start();
  const unsubscribeFromForeground = onForeground(() => void syncEngine.flush());
  return {
    syncEngine,
    stopSync() {
      unsubscribeFromForeground();
      return syncEngine.stop();
    },
  };
}
