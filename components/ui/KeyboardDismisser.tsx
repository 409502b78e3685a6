import { useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';

/**
 * Dismisses the keyboard on mount and on unmount. It is a component so that its effect runs
 * before the effects of later siblings, and does not undo a field's `autoFocus`.
 */
export function KeyboardDismisser(): null {
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, []);

  return null;
}
