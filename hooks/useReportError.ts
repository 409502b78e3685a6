import { useSegments } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useRuntime } from '@/context/RuntimeContext';

function useErrorReporter(): (error: unknown) => void {
  const { privacyStore } = useRuntime();
  const routeSegments = useSegments();
  return (error) => privacyStore.getState().reportError(error, routeSegments);
}

/** Reports the error that an error boundary caught, once, if the user has consented. */
export function useReportError(error: unknown): void {
  const reportError = useEffectEvent(useErrorReporter());
  useEffect(() => reportError(error), [error]);
}

/** Reports uncaught errors, if the user has consented, before React Native handles them. */
export function useReportUncaughtErrors(): void {
  const reportError = useEffectEvent(useErrorReporter());
  useEffect(() => {
    const previousHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => {
      reportError(error);
      previousHandler(error, isFatal);
    });
    return () => ErrorUtils.setGlobalHandler(previousHandler);
  }, []);
}
