import { useToast } from '@/components/ui/useToast';
import { useServices } from '@/context/RuntimeContext';
import { deletePreset, savePreset } from '@/db/presets';
import type { PresetInput } from '@/domain/preset';
import { checkFulfilled } from '@/hooks/checkFulfilled';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';

/** Each action resolves to whether it committed, and reports either outcome in a toast. */
interface PresetActions {
  savePreset: (preset: PresetInput) => Promise<boolean>;
  deletePreset: (id: string) => Promise<boolean>;
  isPending: boolean;
}

export function usePresetActions(): PresetActions {
  const { haptics } = useServices();
  const { showToast } = useToast();
  const runExclusive = useExclusiveAction();

  const saving = useDatabaseMutation(savePreset, {
    onSuccess: () => {
      haptics.playFeedback('saved');
      showToast('Preset saved');
    },
  });
  const deletion = useDatabaseMutation(deletePreset, {
    errorMessage: 'Could not delete, try again',
    onSuccess: () => {
      haptics.playFeedback('deleted');
      showToast('Preset deleted');
    },
  });

  return {
    savePreset: (preset) => runExclusive(() => checkFulfilled(saving.mutateAsync(preset))),
    deletePreset: (id) => runExclusive(() => checkFulfilled(deletion.mutateAsync(id))),
    isPending: saving.isPending || deletion.isPending,
  };
}
