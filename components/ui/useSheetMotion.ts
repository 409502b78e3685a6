import { useEffect } from 'react';
import { type LayoutChangeEvent, useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export const SHEET_TRANSITION_MS = 220;

const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;

interface SheetMotion {
  backdropStyle: AnimatedStyle<ViewStyle>;
  panelStyle: AnimatedStyle<ViewStyle>;
  dragGesture: PanGesture;
  handlePanelLayout: (event: LayoutChangeEvent) => void;
}

/** Slides and drags a sheet. Reanimated skips these animations under Reduce Motion. */
export function useSheetMotion(isOpen: boolean, onDismiss: () => void): SheetMotion {
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const openProgress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    openProgress.set(
      withTiming(isOpen ? 1 : 0, {
        duration: SHEET_TRANSITION_MS,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [isOpen, openProgress]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate((event) => dragOffset.set(Math.max(event.translationY, 0)))
    .onEnd((event) => {
      const isDismissed =
        event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY;
      if (isDismissed) scheduleOnRN(onDismiss);
      // The offset resets after a dismissal too, because `onDismiss` may keep the sheet open.
      dragOffset.set(withDelay(isDismissed ? SHEET_TRANSITION_MS : 0, withTiming(0)));
    });

  const backdropStyle = useAnimatedStyle<ViewStyle>(() => ({ opacity: openProgress.get() }));
  const panelStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateY: dragOffset.get() + (1 - openProgress.get()) * panelHeight.get() }],
  }));

  function handlePanelLayout(event: LayoutChangeEvent): void {
    panelHeight.set(event.nativeEvent.layout.height);
  }

  return { backdropStyle, panelStyle, dragGesture, handlePanelLayout };
}
