import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import type { PresetInput } from '@/domain/preset';
import { usePresetActions } from '@/hooks/presets/usePresetActions';

interface DeletePresetButtonProps {
  preset: PresetInput;
  onDeleted: () => void;
}

export function DeletePresetButton({ preset, onDeleted }: DeletePresetButtonProps): ReactElement {
  const { deletePreset, isPending } = usePresetActions();
  const [isConfirming, setIsConfirming] = useState(false);

  async function handleConfirm(): Promise<void> {
    if (!(await deletePreset(preset.id))) return;
    setIsConfirming(false);
    onDeleted();
  }

  return (
    <>
      <IconButton icon="trash-outline" label="Delete" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        visible={isConfirming}
        title={`Delete “${preset.name}”?`}
        message="This can’t be undone. Invoices and estimates that used it stay as they are."
        confirmLabel="Delete preset"
        destructive
        loading={isPending}
        onConfirm={handleConfirm}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
