import { type ReactElement, type Ref, useEffect, useImperativeHandle, useRef } from 'react';
import {
  Platform,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  type TextStyle,
} from 'react-native';

import { useThemeColors } from '@/theme/useThemeColors';

/**
 * Android ignores a keyboard request from a Modal whose window has no focus yet, which is when the
 * native `autoFocus` makes it. The delay also outlasts the exit transition of a previous sheet.
 */
const ANDROID_AUTO_FOCUS_DELAY_MS = 300;

// The surrounding frame draws the focus ring.
const NO_OUTLINE_STYLE: TextStyle = { outlineStyle: 'solid', outlineWidth: 0 };

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** A frameless input in the theme's font and colors. */
export function TextInput({
  ref,
  autoFocus = false,
  className = '',
  style,
  ...inputProps
}: TextInputProps & { 'aria-label': string }): ReactElement {
  const colors = useThemeColors();
  const inputRef = useRef<NativeTextInput>(null);
  const isAutoFocusDelayed = autoFocus && Platform.OS === 'android';

  useImperativeHandle<NativeTextInput | null, NativeTextInput | null>(
    ref,
    () => inputRef.current,
    [],
  );
  useEffect(() => {
    if (!isAutoFocusDelayed) return undefined;
    const timer = setTimeout(() => inputRef.current?.focus(), ANDROID_AUTO_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isAutoFocusDelayed]);

  return (
    <NativeTextInput
      ref={inputRef}
      autoFocus={autoFocus && !isAutoFocusDelayed}
      className={`min-w-0 font-regular text-control text-text ${className}`}
      style={[NO_OUTLINE_STYLE, style]}
      placeholderTextColor={colors.placeholder}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={2}
      textAlignVertical={inputProps.multiline ? 'top' : 'center'}
      {...inputProps}
    />
  );
}
