import { useMutation } from '@tanstack/react-query';

import { useToast } from '@/components/ui/useToast';
import { useRuntime } from '@/context/RuntimeContext';

export function useEnableSync(): () => void {
  const { syncEngine } = useRuntime();
  const { showToast } = useToast();
  return useMutation({
    mutationFn: () => syncEngine.enableSync(),
    onSuccess: () => showToast('Sync is on'),
    onError: () => showToast('Could not turn sync on, try again', { tone: 'error' }),
  }).mutate;
}
