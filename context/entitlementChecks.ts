import type { Database } from '@/db/database';
import { refreshEntitlement } from '@/db/refreshEntitlement';
import type { Services } from '@/services/Services';

import { onForeground } from './appState';

/**
 * Checks the entitlement with the store now, on each foreground and on each reconnection, without
 * waiting for the response. Returns the function that stops the checks.
 */
export function startEntitlementChecks(
  database: Database,
  { billing, network }: Services,
): () => void {
  function checkEntitlement(): void {
    refreshEntitlement(database, () => billing.getEntitlement()).catch(() => {
      // The cached entitlement stays in force until its `expiresAt`.
    });
  }

  checkEntitlement();
  const unsubscribeFromForeground = onForeground(checkEntitlement);
  const unsubscribeFromReconnect = network.onReconnect(checkEntitlement);
  return () => {
    unsubscribeFromForeground();
    unsubscribeFromReconnect();
  };
}
