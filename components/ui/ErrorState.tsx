import type { ReactElement } from 'react';

import type { ButtonAction } from './Button';
import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  title: string;
  message?: string;
  onRetry: () => void;
  secondaryAction?: ButtonAction;
}

export function ErrorState({
  title,
  message = 'Nothing you saved was changed.',
  onRetry,
  secondaryAction,
}: ErrorStateProps): ReactElement {
  useAnnouncement(title);

  return (
    <EmptyState
      icon="warning-outline"
      tone="danger"
      title={title}
      message={message}
      action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
      secondaryAction={secondaryAction}
    />
  );
}
