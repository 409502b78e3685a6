import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

const SELECTED_SCALE = 1.1;
const SPRING_CONFIG = { damping: 12, stiffness: 320, mass: 1 };

interface TabBarItemProps {
  label: string;
  icon: IconName;
  isSelected: boolean;
  onPress: () => void;
}

export function TabBarItem({ label, icon, isSelected, onPress }: TabBarItemProps): ReactElement {
  const tone = isSelected ? 'primary' : 'muted';
  const iconStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(isSelected ? SELECTED_SCALE : 1, SPRING_CONFIG) }],
  }));

  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      className="flex-1 items-center justify-center gap-0.5 self-stretch active:opacity-60"
    >
      <Animated.View style={iconStyle}>
        <Icon name={icon} size={23} tone={tone} />
      </Animated.View>
      <Text variant="tab" tone={tone} numberOfLines={1}>
        {label}
      </Text>
    </Pressable>
  );
}
