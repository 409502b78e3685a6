import type { ReactElement } from 'react';
import { type Control, Controller, type FieldPath, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Makes the return key a Next key that keeps the keyboard open. */
  onNextKeyPress?: () => void;
}

/** A TextField bound to a string value of a form. `form.setFocus(name)` focuses it. */
export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  onNextKeyPress,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const nextKeyProps: Partial<TextFieldProps> = onNextKeyPress
    ? { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: onNextKeyPress }
    : {};

  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...fieldProps}
          {...nextKeyProps}
          ref={field.ref}
          value={field.value ?? ''}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
        />
      )}
    />
  );
}
