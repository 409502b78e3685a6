import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { BottomBar } from '@/components/ui/BottomBar';
import { Button, type ButtonAction } from '@/components/ui/Button';
import type { SyncStatus } from '@/domain/sync/syncStatus';
import { useSyncNow } from '@/hooks/sync/useSyncNow';
import { useEnableSync } from '@/hooks/useEnableSync';
import { useIsPro } from '@/hooks/useEntitlement';

export function SyncActionBar({ status }: { status: SyncStatus }): ReactElement {
  const isPro = useIsPro();
  const syncNow = useSyncNow();
  const enableSync = useEnableSync();

  function getAction(): ButtonAction {
    if (!isPro) {
      const label = status === 'locked' ? 'Upgrade to Pro' : 'Renew Pro';
      return { label, onPress: () => router.navigate('/upgrade?reason=sync') };
    }
    if (status === 'off')
      return { label: 'Turn on sync', icon: 'cloud-upload-outline', onPress: enableSync };
    const label = status === 'lapsed' ? 'Check my plan again' : 'Sync now';
    return { label, icon: 'sync', onPress: syncNow };
  }

  return (
    <BottomBar>
      <Button {...getAction()} loading={status === 'syncing'} />
    </BottomBar>
  );
}
