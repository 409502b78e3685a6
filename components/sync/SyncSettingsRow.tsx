import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { ProLockChip } from '@/components/upgrade/ProLockChip';
import { formatSyncStatus } from '@/domain/sync/syncStatusText';
import { usePlanStatus } from '@/hooks/billing/usePlanStatus';
import { useSyncSummary } from '@/hooks/useSyncSummary';

export function SyncSettingsRow(): ReactElement {
  const summary = useSyncSummary();
  const plan = usePlanStatus();
  // The plan is known before the summary loads, so the lock does not appear late.
  const isLocked = summary ? summary.status === 'locked' : plan === 'free';
  return (
    <ListRow
      icon="cloud-outline"
      iconTone={summary?.status === 'rejected' ? 'warning' : undefined}
      title="Cloud sync"
      subtitle={summary && !isLocked ? formatSyncStatus(summary) : undefined}
      trailing={isLocked && <ProLockChip />}
      onPress={() => router.navigate(isLocked ? '/upgrade?reason=sync' : '/sync')}
    />
  );
}
