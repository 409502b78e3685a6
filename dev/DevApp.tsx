import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { AppRoot } from '@/AppRoot';

import type { DevEnvironment } from './DevEnvironment';

export function DevApp({ environment }: { environment: DevEnvironment }): ReactElement | null {
  const { isRunning, launchCount } = useStore(environment.launchStore);
  return isRunning ? <AppRoot key={launchCount} services={environment.services} /> : null;
}
