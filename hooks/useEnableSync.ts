import { useMutation } from '@tanstack/react-query';

import { showToast } from '@/components/ui/showToast';
import { useRuntime } from '@/context/RuntimeContext';

export function useEnableSync(): () => void {
  const { syncEngine } = useRuntime();
  return useMutation({
    mutationFn: () => syncEngine.enableSync(),
    onSuccess: () => showToast('Sync is on'),
    onError: () => showToast('Could not turn sync on, try again', { tone: 'error' }),
  }).mutate;
}
