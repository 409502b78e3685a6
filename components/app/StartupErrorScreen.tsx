import type { ReactElement } from 'react';

import { AppErrorScreen } from './AppErrorScreen';

export function StartupErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <AppErrorScreen
      title="Could not open your documents"
      message="They are still on this phone. If it is low on storage, free some up and try again. Don’t remove Saybill: that would delete them."
      onRetry={onRetry}
    />
  );
}
