import { deletePreset, savePreset } from '@/db/presets';
import type { PresetInput } from '@/domain/preset';
import { checkFulfilled } from '@/hooks/checkFulfilled';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useSuccessFeedback } from '@/hooks/useSuccessFeedback';

/** Each action resolves to whether it committed, and reports either outcome in a toast. */
interface PresetActions {
  savePreset: (preset: PresetInput) => Promise<boolean>;
  deletePreset: (id: string) => Promise<boolean>;
  isPending: boolean;
}

export function usePresetActions(): PresetActions {
  const showSuccess = useSuccessFeedback();
  const runExclusive = useExclusiveAction();

  const saving = useDatabaseMutation(savePreset, {
    onSuccess: () => showSuccess('saved', 'Preset saved'),
  });
  const deletion = useDatabaseMutation(deletePreset, {
    errorMessage: 'Could not delete, try again',
    onSuccess: () => showSuccess('deleted', 'Preset deleted'),
  });

  return {
    savePreset: (preset) => runExclusive(() => checkFulfilled(saving.mutateAsync(preset))),
    deletePreset: (id) => runExclusive(() => checkFulfilled(deletion.mutateAsync(id))),
    isPending: saving.isPending || deletion.isPending,
  };
}
