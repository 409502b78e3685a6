import { useSuspenseQuery } from '@tanstack/react-query';

import { createProfileQuery } from '@/context/queryClient';
import { useRuntime } from '@/context/RuntimeContext';
import type { BusinessProfile } from '@/domain/businessProfile';

export function useProfile(): BusinessProfile {
  return useSuspenseQuery(createProfileQuery(useRuntime().database)).data;
}
