import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { onForeground } from '@/context/appState';
import { useServices } from '@/context/RuntimeContext';
import type { SpeechCapability } from '@/services/speech/SpeechService';

/** Read again on foreground, because a language can be installed in the system's settings. */
export function useSpeechCapability(): UseQueryResult<SpeechCapability> {
  const { speech } = useServices();
  const query = useQuery({
    queryKey: ['speechCapability'],
    queryFn: () => speech.getCapability(),
    staleTime: 'static',
  });
  const { refetch } = query;
  useEffect(() => onForeground(() => void refetch()), [refetch]);
  return query;
}
