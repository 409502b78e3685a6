import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

interface MicRingProps {
  level: SharedValue<number>;
  /** The ring's size relative to the button, in silence and at the full input level. */
  minScale: number;
  maxScale: number;
  className: string;
}

export function MicRing({ level, minScale, maxScale, className }: MicRingProps): ReactElement {
  const style = useAnimatedStyle(() => ({
    transform: [{ scale: minScale + level.get() * (maxScale - minScale) }],
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }, style]}>
      <View className={`flex-1 rounded-full ${className}`} />
    </Animated.View>
  );
}
