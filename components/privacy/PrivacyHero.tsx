import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HeroCard } from '@/components/ui/HeroCard';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { Headline } from '@/domain/privacy/privacySummaries';

export function PrivacyHero({ icon, title, message }: Headline & { icon: IconName }): ReactElement {
  return (
    <HeroCard accessible className="flex-row items-center gap-3 p-4">
      <IconTile icon={icon} tone="accent" />
      <View className="flex-1">
        <Text variant="bodyStrong" tone="on-hero">
          {title}
        </Text>
        <Text variant="caption" tone="on-hero-muted">
          {message}
        </Text>
      </View>
    </HeroCard>
  );
}
