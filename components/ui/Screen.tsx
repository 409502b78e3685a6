import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBarContext } from './BottomBarContext';

/** The root of every screen. ScrollBody and BottomBar apply the bottom safe-area inset. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const [barHeight, setBarHeight] = useState(0);
  const bottomBar = useMemo(() => ({ barHeight, setBarHeight }), [barHeight]);

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <BottomBarContext value={bottomBar}>{children}</BottomBarContext>
    </View>
  );
}
