import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  title: string;
  onRetry: () => void;
}

export function ErrorState({ title, onRetry }: ErrorStateProps): ReactElement {
  useAnnouncement(title);

  return (
    <EmptyState
      icon="warning-outline"
      tone="danger"
      title={title}
      message="Nothing you saved was changed."
      action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
    />
  );
}
