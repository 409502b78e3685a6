import { useEffect } from 'react';

import { useToastStore } from './toastStore';
import { useIsScreenFocused } from './useIsScreenFocused';

/** Keeps toasts above a bar of `height` points while the bar's screen is focused. */
export function useToastInset(height: number): void {
  const isScreenFocused = useIsScreenFocused();

  useEffect(() => {
    if (!isScreenFocused) return undefined;
    const inset = { height };
    useToastStore.setState(({ insets }) => ({ insets: [...insets, inset] }));
    return () =>
      useToastStore.setState(({ insets }) => ({
        insets: insets.filter((entry) => entry !== inset),
      }));
  }, [height, isScreenFocused]);
}
