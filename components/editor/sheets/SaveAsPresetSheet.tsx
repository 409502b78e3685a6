import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormSheet } from '@/components/forms/FormSheet';
import type { SheetVisibilityProps } from '@/components/forms/SheetSlot';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { formatCount } from '@/domain/formatCount';
import { presetNameFormSchema } from '@/domain/preset';
import { createRecordId } from '@/domain/record';
import { useEditorState } from '@/hooks/editor/EditorContext';
import { usePresetActions } from '@/hooks/presets/usePresetActions';

export function SaveAsPresetSheet(sheetProps: SheetVisibilityProps): ReactElement {
  const { currency, lines, terms, notes } = useEditorState((state) => state.input);
  const { savePreset, isPending } = usePresetActions();
  const form = useForm({
    resolver: zodResolver(presetNameFormSchema),
    defaultValues: { name: '' },
  });

  const handleSave = form.handleSubmit(async ({ name }) => {
    const preset = { id: createRecordId(), name, currency, lines, terms, notes };
    if (await savePreset(preset)) sheetProps.onClose();
  });

  return (
    <FormSheet
      {...sheetProps}
      title="Save as preset"
      hasUnappliedText={() => form.getValues('name').trim() !== ''}
      footer={<Button label="Save preset" loading={isPending} onPress={handleSave} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Preset name"
        hint={`Keeps ${formatCount(lines.length, 'line')}, the terms and the notes for next time.`}
        autoFocus
        autoCapitalize="sentences"
        returnKeyType="done"
        onSubmitEditing={() => handleSave()}
      />
    </FormSheet>
  );
}
