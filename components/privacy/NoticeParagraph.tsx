import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

export function NoticeParagraph({ title, text }: { title: string; text: string }): ReactElement {
  return (
    <View accessible className="gap-1 px-4 py-3.5">
      <Text variant="bodyStrong">{title}</Text>
      <Text tone="muted">{text}</Text>
    </View>
  );
}
