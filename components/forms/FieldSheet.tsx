import { type ReactElement, type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { useLiveForm } from '@/hooks/useLiveForm';

import { ChoiceChips } from './ChoiceChips';
import { FormSheet } from './FormSheet';
import type { SheetVisibilityProps } from './SheetSlot';

interface Suggestion {
  label: string;
  rewriteText: (text: string) => string;
}

interface FieldSheetProps<Value> extends SheetVisibilityProps {
  title: string;
  schema: z.ZodType<Value, string>;
  value: Value;
  /** `value` as the field shows it when the sheet opens. */
  initialText: string;
  /** Called for each valid edit, and with the original value on a discard. */
  onChange: (value: Value) => void;
  /** Its `error` is for a rule that `schema` cannot check. */
  fieldProps: TextFieldProps;
  suggestions?: readonly Suggestion[];
  /** Drawn above the Done button. */
  summary?: ReactNode;
  /** Drawn above the field. */
  children?: ReactNode;
}

/** Edits one value as text. Render it in a SheetSlot. */
export function FieldSheet<Value>({
  schema,
  value,
  initialText,
  onChange,
  fieldProps,
  suggestions,
  summary,
  children,
  ...sheetProps
}: FieldSheetProps<Value>): ReactElement {
  const [originalValue] = useState(value);
  const { form, hasInvalidText } = useLiveForm<{ text: string }, { text: Value }>({
    schema: z.object({ text: schema }),
    defaultValues: { text: initialText },
    enabled: sheetProps.visible,
    onValidChange: (output) => onChange(output.text),
  });
  const {
    field: { ref, value: text, onChange: setText, onBlur },
    fieldState,
  } = useController({ control: form.control, name: 'text' });

  const handleDone = form.handleSubmit(() => {
    if (!fieldProps.error) sheetProps.onClose();
  });

  return (
    <FormSheet
      {...sheetProps}
      hasUnappliedText={hasInvalidText}
      onDiscard={() => onChange(originalValue)}
      footer={
        <>
          {summary}
          <Button label="Done" onPress={handleDone} />
        </>
      }
    >
      {children}
      {suggestions && (
        <ChoiceChips
          choices={suggestions.map(({ label, rewriteText }) => ({
            label,
            isSelected: rewriteText(text) === text,
            onPress: () => setText(rewriteText(text)),
          }))}
        />
      )}
      <TextField
        {...fieldProps}
        ref={ref}
        value={text}
        error={fieldState.error?.message ?? fieldProps.error}
        onChangeText={setText}
        onBlur={onBlur}
        onSubmitEditing={fieldProps.multiline ? undefined : () => handleDone()}
      />
    </FormSheet>
  );
}
