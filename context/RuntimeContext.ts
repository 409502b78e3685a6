import { createContext, use } from 'react';

import type { RegionSettings } from '@/domain/region';
import type { Services } from '@/services/Services';

import type { Runtime } from './runtime';

export interface ActiveRuntime extends Runtime {
  /** Stops this runtime, starts a new one and remounts every screen. */
  restart: () => void;
}

export const RuntimeContext = createContext<ActiveRuntime | null>(null);

export function useRuntime(): ActiveRuntime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime must be called inside RuntimeContext');
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useRegion(): RegionSettings {
  return useRuntime().region;
}
