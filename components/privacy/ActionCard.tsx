import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Surface } from '@/components/ui/Surface';

interface ActionCardProps {
  icon: IconName;
  title: string;
  description: string;
  /** The button that performs the action. */
  children: ReactNode;
}

export function ActionCard({ icon, title, description, children }: ActionCardProps): ReactElement {
  return (
    <Surface>
      <ListRow icon={icon} title={title} subtitle={description} />
      <View className="px-4 pb-4">{children}</View>
    </Surface>
  );
}
