import { zodResolver } from '@hookform/resolvers/zod';
import isEqual from 'lodash/isEqual';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { AmountSummary } from '@/components/forms/AmountSummary';
import { useGuardedExit } from '@/components/forms/useGuardedExit';
import { LineList } from '@/components/lines/LineList';
import { UnsavedChangesGuard } from '@/components/navigation/UnsavedChangesGuard';
import { ConflictCopyBanner } from '@/components/sync/ConflictCopyBanner';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { createLineInput, type LineInput } from '@/domain/lineItem';
import type { LineListUpdate } from '@/domain/lineList';
import { type PresetInput, presetNameFormSchema } from '@/domain/preset';
import { computeSubtotal } from '@/domain/totals';
import { usePresetActions } from '@/hooks/presets/usePresetActions';
import { useFormSubmit } from '@/hooks/useFormSubmit';

import { DeletePresetButton } from './DeletePresetButton';
import { PresetTextSection } from './PresetTextSection';

interface PresetFormProps {
  preset: PresetInput;
  isNew?: boolean;
}

export function PresetForm({ preset, isNew = false }: PresetFormProps): ReactElement {
  const { id, currency } = preset;
  const { savePreset, isPending } = usePresetActions();
  const { guardRef, closeScreen } = useGuardedExit();
  const nameForm = useForm({
    resolver: zodResolver(presetNameFormSchema),
    defaultValues: { name: preset.name },
    mode: 'onChange',
  });
  // The sheets validate these fields before they report a change.
  const [originalContent] = useState(() => ({
    lines: preset.lines.map((line) => createLineInput(line)),
    terms: preset.terms,
    notes: preset.notes,
  }));
  const [content, setContent] = useState(originalContent);
  const [openLine, setOpenLine] = useState<LineInput | null>(null);
  const isDirty = nameForm.formState.isDirty || !isEqual(content, originalContent);

  function handleLinesChange(updateLines: LineListUpdate): void {
    setContent((current) => ({ ...current, lines: updateLines(current.lines) }));
  }

  const submitPreset = useFormSubmit(nameForm, ({ name }) =>
    savePreset({ id, currency, name, ...content }),
  );

  async function handleSave(): Promise<void> {
    if (await submitPreset()) closeScreen();
  }

  return (
    <Screen>
      <StackHeader
        title={isNew ? 'New preset' : 'Edit preset'}
        right={!isNew && <DeletePresetButton preset={preset} onDeleted={closeScreen} />}
      />
      <LineList
        lines={content.lines}
        currency={currency}
        onChange={handleLinesChange}
        openLine={openLine}
        onOpenLine={setOpenLine}
        emptyMessage="Add this job’s usual labor and materials."
        header={
          <>
            <ConflictCopyBanner label={preset.name} />
            <FormTextField
              control={nameForm.control}
              name="name"
              label="Preset name"
              placeholder="Weekly clean, water heater swap…"
              autoFocus={isNew}
              autoCapitalize="sentences"
              returnKeyType="done"
            />
          </>
        }
        footer={
          <PresetTextSection
            terms={content.terms}
            notes={content.notes}
            onChange={(changes) => setContent((current) => ({ ...current, ...changes }))}
          />
        }
      />
      <BottomBar>
        <AmountSummary
          label="Subtotal"
          amountMinor={computeSubtotal(content.lines)}
          currency={currency}
        />
        <Button label="Save" loading={isPending} onPress={handleSave} />
      </BottomBar>
      <UnsavedChangesGuard ref={guardRef} isDirty={isDirty} onSave={submitPreset} />
    </Screen>
  );
}
