import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { showToast } from '@/components/ui/showToast';
import { useRuntime } from '@/context/RuntimeContext';
import { countTranscripts } from '@/db/privacy/transcripts';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useSuccessFeedback } from '@/hooks/useSuccessFeedback';
import { eraseTranscripts } from '@/privacy/eraseTranscripts';

export function useTranscriptCount(): number | undefined {
  return useDatabaseQuery(['transcriptCount'], countTranscripts).data;
}

export function useEraseTranscripts(): UseMutationResult<void, Error, void> {
  const { database } = useRuntime();
  const showSuccess = useSuccessFeedback();
  return useMutation({
    mutationFn: () => eraseTranscripts(database),
    onSuccess: () => showSuccess('deleted', 'Transcripts erased'),
    onError: () => showToast('Could not erase everything, try again', { tone: 'error' }),
  });
}
