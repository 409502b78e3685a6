import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { useRuntime } from '@/context/RuntimeContext';
import { useReportError } from '@/hooks/useReportError';

import { AppErrorScreen } from './AppErrorScreen';

/** The router's error boundary. It never shows `error.message`, which is technical text. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { restart } = useRuntime();
  useReportError(error);

  return (
    <AppErrorScreen
      title="Something went wrong"
      message="Saybill could not show this screen. Your saved documents are safe, and any unsaved draft is waiting on Home."
      onRetry={retry}
      secondaryAction={{ label: 'Restart Saybill', onPress: restart }}
    />
  );
}
