import { type ReactElement, type ReactNode, use } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { BottomBarContext } from './BottomBarContext';
import { useBottomInset } from './useBottomInset';

/** Leaves room below the caret for the rest of the field and its error message. */
const CARET_MARGIN = 48;

/** A screen's scrolling content. It keeps the focused field above the keyboard and BottomBar. */
export function ScrollBody({ children }: { children: ReactNode }): ReactElement {
  const { barHeight } = use(BottomBarContext);
  const bottomInset = useBottomInset();

  return (
    <KeyboardAwareScrollView
      bottomOffset={barHeight + CARET_MARGIN}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View className="grow gap-3 px-4 pt-1" style={{ paddingBottom: bottomInset }}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
