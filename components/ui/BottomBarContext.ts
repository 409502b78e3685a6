import { createContext } from 'react';

interface BottomBarContextValue {
  /** The height of the screen's BottomBar, or 0 if it has none. */
  barHeight: number;
  setBarHeight: (height: number) => void;
}

export const BottomBarContext = createContext<BottomBarContextValue>({
  barHeight: 0,
  setBarHeight: () => undefined,
});
