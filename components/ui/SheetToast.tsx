import { type ReactElement, useEffect, useId, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastCard } from './ToastCard';
import { useToastStore } from './toastStore';

/** Draws the toasts that are raised while its sheet is the topmost one, such as a failed save. */
export function SheetToast(): ReactElement | null {
  const sheetId = useId();
  const topInset = useSafeAreaInsets().top;
  const { toast, sheetIds } = useToastStore();
  const [toastBeforeOpening] = useState(toast);

  useEffect(() => {
    useToastStore.setState((state) => ({ sheetIds: [...state.sheetIds, sheetId] }));
    return () =>
      useToastStore.setState((state) => ({
        sheetIds: state.sheetIds.filter((id) => id !== sheetId),
      }));
  }, [sheetId]);

  if (!toast || toast === toastBeforeOpening || sheetIds.at(-1) !== sheetId) return null;

  return (
    <View className="absolute inset-x-4 mt-2" style={{ top: topInset }}>
      <ToastCard toast={toast} />
    </View>
  );
}
