import { type ReactElement, useState } from 'react';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends FieldProps, TextInputProps {
  /** Fixed text before the value, such as a currency symbol. */
  prefix?: string;
  /** Fixed text after the value, such as a unit. */
  suffix?: string;
}

export function TextField({
  label,
  hint,
  error,
  prefix,
  suffix,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const heightClassName = inputProps.multiline ? 'max-h-48 min-h-[88px]' : 'min-h-11';

  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={error}
      isFocused={isFocused}
      disabled={inputProps.editable === false}
      className={className}
    >
      {Boolean(prefix) && (
        <Text variant="field" tone="muted" className="pl-3">
          {prefix}
        </Text>
      )}
      <TextInput
        {...inputProps}
        aria-label={inputProps.accessibilityLabel ?? label}
        accessibilityHint={error ?? hint}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={`flex-1 py-2.5 ${heightClassName} ${prefix ? 'pl-1' : 'pl-3'} ${suffix ? 'pr-1' : 'pr-3'}`}
      />
      {Boolean(suffix) && (
        <Text variant="field" tone="muted" className="pr-3">
          {suffix}
        </Text>
      )}
    </FieldFrame>
  );
}
