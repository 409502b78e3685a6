import { useSafeAreaInsets } from 'react-native-safe-area-context';

const TAB_BAR_HEIGHT = 68;
const MIN_BOTTOM_MARGIN = 12;

interface TabBarLayout {
  height: number;
  bottom: number;
  /** The distance from the top of the tab bar to the bottom of the window. */
  inset: number;
}

export function useTabBarLayout(): TabBarLayout {
  const bottom = Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_MARGIN);
  return { height: TAB_BAR_HEIGHT, bottom, inset: TAB_BAR_HEIGHT + bottom };
}
