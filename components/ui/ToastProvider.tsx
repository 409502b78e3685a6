import { type ReactElement, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastCard } from './ToastCard';
import { hideToast, useToastStore } from './toastStore';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

/** Draws the current toast above the bottom bars and the keyboard, and hides it on a timer. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const { toast, insets, sheetIds } = useToastStore();
  const safeAreaInset = useSafeAreaInsets().bottom;
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const barInset = Math.max(safeAreaInset, ...insets.map((inset) => inset.height));
  const keyboardInset = Math.max(keyboardHeight - safeAreaInset, 0);

  useEffect(() => {
    if (!toast) return undefined;
    const needsAttention = toast.action !== undefined || toast.tone === 'error';
    const timer = setTimeout(hideToast, needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  useEffect(() => hideToast, []);

  return (
    <View className="flex-1">
      {children}
      {toast && sheetIds.length === 0 && (
        <View
          className="absolute inset-x-4 mb-3"
          style={{
            bottom: barInset + keyboardInset,
            pointerEvents: toast.action ? 'auto' : 'none',
          }}
        >
          <ToastCard toast={toast} />
        </View>
      )}
    </View>
  );
}
