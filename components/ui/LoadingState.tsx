import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useThemeColors } from '@/theme/useThemeColors';

import { Text } from './Text';

export function LoadingState({ label }: { label: string }): ReactElement {
  const colors = useThemeColors();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      className="grow items-center justify-center gap-3 py-10"
    >
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <Text tone="muted" className="text-center">
        {label}
      </Text>
    </View>
  );
}
