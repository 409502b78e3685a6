import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { useRegion } from '@/context/RuntimeContext';
import { CHANNEL_DESCRIPTIONS, type ChannelId, type ChannelState } from '@/domain/privacy/channels';

const CHANNEL_ICONS: Record<ChannelId, IconName> = {
  crashReports: 'bug-outline',
  ads: 'play-circle-outline',
  onlineSpeech: 'mic-outline',
  sync: 'cloud-outline',
};

function formatLastUse(lastUsedAt: string | null, locale: string): string {
  if (lastUsedAt === null) return 'Never used';
  const dateTime = new Date(lastUsedAt).toLocaleString(locale, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
  return `Last used ${dateTime}`;
}

export function ChannelCard({ channel }: { channel: ChannelState }): ReactElement {
  const { name, contents } = CHANNEL_DESCRIPTIONS[channel.id];
  const statusLabel = channel.isOn ? 'On' : 'Off';
  const lastUse = formatLastUse(channel.lastUsedAt, useRegion().locale);

  return (
    <Surface
      accessible
      aria-label={`${name}: ${statusLabel}. ${channel.explanation}. ${lastUse}. ${contents}`}
    >
      <ListRow
        icon={CHANNEL_ICONS[channel.id]}
        title={name}
        subtitle={channel.explanation}
        trailing={<Chip label={statusLabel} tone={channel.isOn ? 'info' : 'neutral'} />}
      />
      <Text variant="caption" className="px-4 pb-3">
        {contents}
      </Text>
      <View className="flex-row items-center gap-1.5 border-t border-border px-4 py-2.5">
        <Icon name="time-outline" size={15} tone="muted" />
        <Text variant="caption" tone="muted" className="flex-1">
          {lastUse}
        </Text>
      </View>
    </Surface>
  );
}
