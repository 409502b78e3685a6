import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { isSyncActive, type SyncSummary } from '@/domain/sync/syncStatus';
import { formatLastSyncTime, formatRetryTime } from '@/domain/sync/syncTimeText';
import { useClock } from '@/hooks/useClock';

export function SyncTimes({ summary }: { summary: SyncSummary }): ReactElement | null {
  const isActive = isSyncActive(summary.status);
  const nextRetryAt = isActive && summary.status !== 'syncing' ? summary.nextRetryAt : null;
  const lastSyncTime = useClock((now) => formatLastSyncTime(summary.lastSyncedAt, now));
  const retryTime = useClock((now) => (nextRetryAt ? formatRetryTime(nextRetryAt, now) : ''));
  if (!isActive && !summary.hasServerCopy) return null;

  const times = [
    { label: 'Last synced', value: lastSyncTime },
    { label: 'Next try', value: retryTime },
  ].filter(({ value }) => value !== '');

  return (
    <View className="flex-row gap-4 border-t border-hero-border pt-3">
      {times.map(({ label, value }) => (
        <View key={label} accessible className="flex-1">
          <Text variant="caption" tone="on-hero-muted">
            {label}
          </Text>
          <Text variant="bodyStrong" tone="on-hero">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
