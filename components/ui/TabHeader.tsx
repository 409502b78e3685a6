import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  right?: ReactNode;
}

export function TabHeader({ title, right }: TabHeaderProps): ReactElement {
  return (
    <View className="min-h-[60px] flex-row items-center justify-between gap-3 px-4 py-2">
      <Text role="heading" variant="title">
        {title}
      </Text>
      {right}
    </View>
  );
}
