import type { UseQueryResult } from '@tanstack/react-query';

import { getPreset, listPresets } from '@/db/presets';
import type { Preset } from '@/domain/preset';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

export function usePresets(): UseQueryResult<Preset[]> {
  return useDatabaseQuery(['presets'], listPresets);
}

export function usePreset(id: string): UseQueryResult<Preset | null> {
  return useDatabaseQuery(['preset', id], (session) => getPreset(session, id));
}
