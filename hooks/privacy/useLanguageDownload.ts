import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useToast } from '@/components/ui/useToast';
import { useServices } from '@/context/RuntimeContext';
import { useSpeechCapability } from '@/hooks/useSpeechCapability';

export function useLanguageDownload(): UseMutationResult<void, Error, void> {
  const { speech } = useServices();
  const { refetch: refetchCapability } = useSpeechCapability();
  const { showToast } = useToast();
  return useMutation({
    async mutationFn() {
      const outcome = await speech.downloadLanguage();
      await refetchCapability();
      if (outcome === 'installed') showToast('English is downloaded');
      else showToast('Your phone will handle the download. Check back later', { tone: 'info' });
    },
    onError: () => showToast('Could not download. Check your connection', { tone: 'error' }),
  });
}
