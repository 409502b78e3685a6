import { type ReactElement, type ReactNode, use, useEffect } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBarContext } from './BottomBarContext';
import { useToastInset } from './useToastInset';

const BAR_PADDING = 12;

interface BottomBarProps {
  children: ReactNode;
  /** `plain` has the screen's background and no top border. */
  variant?: 'surface' | 'plain';
}

/** Holds a screen's primary action above the home indicator, and above the open keyboard. */
export function BottomBar({ children, variant = 'surface' }: BottomBarProps): ReactElement {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, BAR_PADDING) + 4;
  const { barHeight, setBarHeight } = use(BottomBarContext);
  useToastInset(barHeight);
  useEffect(() => () => setBarHeight(0), [setBarHeight]);

  return (
    // The keyboard covers the home indicator, so the safe-area padding slides behind it.
    <KeyboardStickyView offset={{ opened: paddingBottom - BAR_PADDING }}>
      <View
        className={`gap-3 px-4 ${variant === 'surface' ? 'border-t border-border bg-surface' : 'bg-background'}`}
        style={{ paddingTop: BAR_PADDING, paddingBottom }}
        onLayout={(event) => setBarHeight(event.nativeEvent.layout.height)}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}
