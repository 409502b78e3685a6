import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { showToast } from '@/components/ui/showToast';
import { useServices } from '@/context/RuntimeContext';
import { useSpeechCapability } from '@/hooks/useSpeechCapability';

export function useLanguageDownload(): UseMutationResult<void, Error, void> {
  const { speech } = useServices();
  const { refetch: refetchCapability } = useSpeechCapability();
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
