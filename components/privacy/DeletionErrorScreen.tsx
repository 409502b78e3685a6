import type { ReactElement } from 'react';

import { AppErrorScreen } from '@/components/app/AppErrorScreen';

export function DeletionErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <AppErrorScreen
      title="Could not finish deleting"
      message="Some of your data may still be on this phone. Saybill will try again each time you open it."
      onRetry={onRetry}
    />
  );
}
