import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { showToast } from '@/components/ui/showToast';
import { useRuntime } from '@/context/RuntimeContext';
import { writeCsvExport, writeJsonExport } from '@/privacy/exportData';

/** Shows no success message, because the share sheet does not say whether the file was sent. */
export function useDataExport(): UseMutationResult<void, Error, 'json' | 'csv'> {
  const { database, region, services } = useRuntime();
  return useMutation({
    async mutationFn(format) {
      const context = { database, files: services.files };
      const file =
        format === 'json'
          ? await writeJsonExport(context, new Date())
          : await writeCsvExport(context, region.locale, new Date());
      await services.sharing.shareFile(file);
    },
    onError: () =>
      showToast('Could not export. Check your phone’s storage and try again', { tone: 'error' }),
  });
}
