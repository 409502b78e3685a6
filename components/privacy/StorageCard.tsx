import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import { formatByteCount } from '@/domain/formatByteCount';
import { computeTotalBytes, type StoredData } from '@/domain/privacy/storedData';

const SEGMENTS = [
  { field: 'databaseBytes', label: 'Your work', className: 'bg-accent' },
  { field: 'logoBytes', label: 'Logo', className: 'bg-on-hero' },
  { field: 'cacheBytes', label: 'Temporary files', className: 'bg-on-hero-muted/60' },
] as const;

/** The total size, with a bar that shows each part's share. */
export function StorageCard({ storedData }: { storedData: StoredData }): ReactElement {
  return (
    <HeroCard className="gap-3 p-4">
      <View accessible>
        <Text variant="caption" tone="on-hero-muted">
          Space your data takes
        </Text>
        <Text variant="amount" tone="on-hero">
          {formatByteCount(computeTotalBytes(storedData))}
        </Text>
      </View>
      <View aria-hidden className="h-2.5 flex-row gap-0.5 overflow-hidden rounded-full">
        {SEGMENTS.filter(({ field }) => storedData[field] > 0).map(({ field, className }) => (
          <View
            key={field}
            className={`min-w-1.5 ${className}`}
            style={{ flex: storedData[field] }}
          />
        ))}
      </View>
      <View className="gap-1.5">
        {SEGMENTS.map(({ field, label, className }) => (
          <View key={field} accessible className="flex-row items-center gap-2">
            <View className={`h-2.5 w-2.5 rounded-full ${className}`} />
            <Text variant="caption" tone="on-hero" className="flex-1">
              {label}
            </Text>
            <Text variant="captionStrong" tone="on-hero" tabular>
              {formatByteCount(storedData[field])}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption" tone="on-hero-muted">
        Temporary files, like PDFs and exports you shared, are cleared each time Saybill starts.
      </Text>
    </HeroCard>
  );
}
