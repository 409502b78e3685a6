import type { ReactElement, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  type TextStyle,
} from 'react-native';

import { useThemeColors } from '@/theme/useThemeColors';

// The surrounding frame draws the focus ring.
const NO_OUTLINE_STYLE: TextStyle = { outlineStyle: 'solid', outlineWidth: 0 };

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** A frameless input in the theme's font and colors. */
export function TextInput({
  className = '',
  style,
  ...inputProps
}: TextInputProps & { 'aria-label': string }): ReactElement {
  const colors = useThemeColors();

  return (
    <NativeTextInput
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
