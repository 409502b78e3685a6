import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { showToast } from '@/components/ui/showToast';
import { useRuntime } from '@/context/RuntimeContext';
import type { ImportResult } from '@/domain/export/importResult';
import { importPickedFile } from '@/privacy/importData';

/** Opens the file picker and imports the chosen file. The result is null if the user cancels. */
export function useDataImport(): UseMutationResult<ImportResult | null, Error, void> {
  const { database, services } = useRuntime();
  const { files, haptics } = services;
  return useMutation({
    async mutationFn() {
      const pickedFile = await files.pickFile();
      return pickedFile && importPickedFile({ database, files }, pickedFile, new Date());
    },
    onSuccess(result) {
      if (result && 'counts' in result) haptics.playFeedback('saved');
    },
    onError: () => showToast('Could not open that file, try again', { tone: 'error' }),
  });
}
