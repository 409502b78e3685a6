import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useToast } from '@/components/ui/useToast';
import { useRuntime } from '@/context/RuntimeContext';
import { countTranscripts } from '@/db/privacy/transcripts';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { eraseTranscripts } from '@/privacy/eraseTranscripts';

export function useTranscriptCount(): number | undefined {
  return useDatabaseQuery(['transcriptCount'], countTranscripts).data;
}

export function useEraseTranscripts(): UseMutationResult<void, Error, void> {
  const { database, services } = useRuntime();
  const { showToast } = useToast();
  return useMutation({
    mutationFn: () => eraseTranscripts(database),
    onSuccess() {
      services.haptics.playFeedback('deleted');
      showToast('Transcripts erased');
    },
    onError: () => showToast('Could not erase everything, try again', { tone: 'error' }),
  });
}
