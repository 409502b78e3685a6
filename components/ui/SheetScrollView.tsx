import { type ReactElement, type ReactNode, useCallback, useEffect, useRef } from 'react';
import { ScrollView, TextInput, View } from 'react-native';
import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';

/** Room for the label above a field and the error message below it. */
const FIELD_MARGIN = 28;

/**
 * The scrolling body of a sheet. The sheet itself shrinks to fit above the keyboard, which
 * KeyboardAwareScrollView would compensate for a second time, so this only reveals the focused
 * field: when the keyboard opens, and when a multiline field grows.
 */
export function SheetScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const revealFocusedField = useCallback(() => {
    if (!contentRef.current || !KeyboardController.isVisible()) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const viewport = viewportRef.current;
        const targetOffset = Math.min(
          top - FIELD_MARGIN,
          top + height + FIELD_MARGIN - viewport.height,
        );
        if (targetOffset > viewport.offset) scrollViewRef.current?.scrollTo({ y: targetOffset });
      },
    );
  }, []);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', revealFocusedField);
    return () => subscription.remove();
  }, [revealFocusedField]);

  return (
    <ScrollView
      ref={scrollViewRef}
      className="grow-0"
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={(event) => {
        viewportRef.current.offset = event.nativeEvent.contentOffset.y;
      }}
      onContentSizeChange={revealFocusedField}
      onLayout={(event) => {
        viewportRef.current.height = event.nativeEvent.layout.height;
      }}
    >
      <View ref={contentRef} collapsable={false} className="gap-3 px-4">
        {children}
      </View>
    </ScrollView>
  );
}
