import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { SyncSummary } from '@/domain/sync/syncStatus';
import { formatSyncStatus } from '@/domain/sync/syncStatusText';
import { useThemeColors } from '@/theme/useThemeColors';

import { SYNC_STATUS_CONTENT } from './syncStatusContent';
import { SyncTimes } from './SyncTimes';

export function SyncStatusCard({ summary }: { summary: SyncSummary }): ReactElement {
  const colors = useThemeColors();
  const { icon, message } = SYNC_STATUS_CONTENT[summary.status];

  return (
    <HeroCard className="gap-4 p-4">
      <View aria-hidden className="h-14 w-14 items-center justify-center rounded-card bg-accent">
        {summary.status === 'syncing' ? (
          <ActivityIndicator color={colors['on-accent']} />
        ) : (
          <Icon name={icon} size={28} tone="on-accent" />
        )}
      </View>
      <View className="gap-1">
        <Text role="heading" variant="heading" tone="on-hero">
          {formatSyncStatus(summary)}
        </Text>
        <Text tone="on-hero-muted">{message}</Text>
      </View>
      <SyncTimes summary={summary} />
    </HeroCard>
  );
}
