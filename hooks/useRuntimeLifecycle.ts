import { Mutex } from 'async-mutex';
import { useEffect, useState } from 'react';

import { type Runtime, startRuntime, stopRuntime } from '@/context/runtime';
import type { ActiveRuntime } from '@/context/RuntimeContext';
import type { Services } from '@/services/Services';

type RuntimeState =
  | { status: 'starting' }
  | { status: 'failed'; error: unknown; retry: () => void }
  | { status: 'running'; runtime: ActiveRuntime };

/** A runtime must close the database before the next one opens it. */
const lifecycleMutex = new Mutex();

export function useRuntimeLifecycle(services: Services): RuntimeState {
  const [state, setState] = useState<RuntimeState>({ status: 'starting' });
  const [restartCount, setRestartCount] = useState(0);

  useEffect(() => {
    let runtime: Runtime | undefined;
    let isCurrent = true;

    function restart(): void {
      setState({ status: 'starting' });
      setRestartCount(restartCount + 1);
    }

    void lifecycleMutex.runExclusive(async () => {
      try {
        runtime = await startRuntime(services);
        if (isCurrent) setState({ status: 'running', runtime: { ...runtime, restart } });
      } catch (error) {
        if (isCurrent) setState({ status: 'failed', error, retry: restart });
      }
    });

    return () => {
      isCurrent = false;
      void lifecycleMutex.runExclusive(() => runtime && stopRuntime(runtime));
    };
  }, [services, restartCount]);

  return state;
}
