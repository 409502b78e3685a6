import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';

interface FormSectionProps {
  icon: IconName;
  title: string;
  subtitle: string;
  children: ReactNode;
}

export function FormSection({ icon, title, subtitle, children }: FormSectionProps): ReactElement {
  return (
    <Surface className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} />
        <View className="flex-1">
          <Text role="heading" variant="bodyStrong">
            {title}
          </Text>
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        </View>
      </View>
      {children}
    </Surface>
  );
}
