import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBarContext } from './BottomBarContext';

const CONTENT_MARGIN = 16;

/** The distance from the top of the floating tab bar to the window's bottom; 0 outside the tabs. */
export const TabBarInsetContext = createContext(0);

/** The bottom padding that lets scrolling content clear the tab bar or the home indicator. */
export function useBottomInset(): number {
  const safeAreaInset = useSafeAreaInsets().bottom;
  const tabBarInset = use(TabBarInsetContext);
  const hasBottomBar = use(BottomBarContext).barHeight > 0;

  return CONTENT_MARGIN + (hasBottomBar ? 0 : Math.max(safeAreaInset, tabBarInset));
}
