import { type ReactElement, type ReactNode, type Ref, use } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { BottomBarContext } from './BottomBarContext';
import { useBottomInset } from './useBottomInset';

/** Leaves room below the caret for the rest of the field and its error message. */
const CARET_MARGIN = 48;

interface ScrollBodyProps {
  children: ReactNode;
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** A screen's scrolling content. It keeps the focused field above the keyboard and BottomBar. */
export function ScrollBody({ children, ref }: ScrollBodyProps): ReactElement {
  const { barHeight } = use(BottomBarContext);
  const bottomInset = useBottomInset();

  return (
    <KeyboardAwareScrollView
      ref={ref}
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
