import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

const THUMB_TRAVEL = 20;
const THUMB_DURATION_MS = 150;

/** The track and thumb of a SwitchRow, which is the control. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: THUMB_DURATION_MS }) },
    ],
  }));

  return (
    <View
      className={`w-[50px] items-start rounded-full p-[3px] ${isOn ? 'bg-primary' : 'bg-border-strong'}`}
    >
      <Animated.View style={thumbStyle}>
        <View className="h-6 w-6 rounded-full bg-switch-thumb" />
      </Animated.View>
    </View>
  );
}
