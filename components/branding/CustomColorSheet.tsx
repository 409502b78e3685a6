import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { FormSheet } from '@/components/forms/FormSheet';
import type { SheetVisibilityProps } from '@/components/forms/SheetSlot';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { accentColorInputSchema } from '@/domain/accentColor';

const colorFormSchema = z.object({ color: accentColorInputSchema });

interface CustomColorSheetProps extends SheetVisibilityProps {
  initialColor: string;
  /** The sheet closes if the promise resolves to true. */
  onSave: (color: string) => Promise<boolean>;
}

export function CustomColorSheet({
  visible,
  initialColor,
  onSave,
  onClose,
}: CustomColorSheetProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(colorFormSchema),
    defaultValues: { color: initialColor },
  });
  const colorText = useWatch({ control, name: 'color' });
  const handleSave = handleSubmit(async ({ color }) => {
    if (await onSave(color)) onClose();
  });

  return (
    <FormSheet
      visible={visible}
      title="Your own color"
      hasUnappliedText={() => colorText !== initialColor}
      onClose={onClose}
      footer={<Button label="Use this color" onPress={handleSave} />}
    >
      <View
        className="h-14 rounded-field border border-text/30"
        style={{
          backgroundColor: accentColorInputSchema.safeParse(colorText).data ?? initialColor,
        }}
      />
      <FormTextField
        control={control}
        name="color"
        label="Color code"
        hint="The six-character code from your logo or website."
        autoFocus
        selectTextOnFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => handleSave()}
      />
    </FormSheet>
  );
}
