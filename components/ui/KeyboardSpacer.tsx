import type { ReactElement } from 'react';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MARGIN = 12;

/** As tall as the keyboard or the bottom safe area, whichever covers more of the window. */
export function KeyboardSpacer(): ReactElement {
  const restingHeight = Math.max(useSafeAreaInsets().bottom, MARGIN) + 4;
  // The library reports the height as a translation: negative while the keyboard is open.
  const { height: keyboardTranslation } = useReanimatedKeyboardAnimation();
  const style = useAnimatedStyle(() => ({
    height: Math.max(restingHeight, MARGIN - keyboardTranslation.get()),
  }));

  return <Animated.View style={style} />;
}
