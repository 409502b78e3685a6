import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { navigateBack } from './navigateBack';
import { Text } from './Text';

const LEFT_BUTTONS = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

interface StackHeaderProps {
  title?: string;
  left?: keyof typeof LEFT_BUTTONS;
  /** Drawn after the title, such as a status chip. */
  accessory?: ReactNode;
  right?: ReactNode;
}

export function StackHeader({
  title,
  left = 'back',
  accessory,
  right,
}: StackHeaderProps): ReactElement {
  // The left side mirrors the width of the right side, which keeps the title centered.
  const [rightWidth, setRightWidth] = useState(0);

  return (
    <View className="min-h-[60px] flex-row items-center gap-1 px-2 py-2">
      <View style={{ minWidth: rightWidth }}>
        <IconButton {...LEFT_BUTTONS[left]} onPress={navigateBack} />
      </View>
      <View className="flex-1 flex-row items-center justify-center gap-2">
        {Boolean(title) && (
          <Text role="heading" variant="headline" numberOfLines={2} className="shrink text-center">
            {title}
          </Text>
        )}
        {accessory}
      </View>
      <View
        className="min-w-11 flex-row items-center justify-end"
        onLayout={(event) => setRightWidth(event.nativeEvent.layout.width)}
      >
        {right}
      </View>
    </View>
  );
}
