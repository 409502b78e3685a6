import { QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { AppShell } from '@/components/app/AppShell';
import { SplashScreen } from '@/components/app/SplashScreen';
import { StartupErrorScreen } from '@/components/app/StartupErrorScreen';
import { DeletionErrorScreen } from '@/components/privacy/DeletionErrorScreen';
import { RuntimeContext } from '@/context/RuntimeContext';
import { useRuntimeLifecycle } from '@/hooks/useRuntimeLifecycle';
import { IncompleteDeletionError } from '@/privacy/deleteAllData';
import type { Services } from '@/services/Services';

import { routeContext } from './routeContext';

export function AppRoot({ services }: { services: Services }): ReactElement {
  const state = useRuntimeLifecycle(services);
  return (
    <AppShell>
      {state.status === 'starting' && <SplashScreen />}
      {state.status === 'failed' &&
        (state.error instanceof IncompleteDeletionError ? (
          <DeletionErrorScreen onRetry={state.retry} />
        ) : (
          <StartupErrorScreen onRetry={state.retry} />
        ))}
      {state.status === 'running' && (
        <RuntimeContext value={state.runtime}>
          <QueryClientProvider client={state.runtime.queryClient}>
            <ExpoRoot context={routeContext} />
          </QueryClientProvider>
        </RuntimeContext>
      )}
    </AppShell>
  );
}
