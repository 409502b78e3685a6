import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  className?: string;
}

interface FieldFrameProps extends FieldProps {
  isFocused?: boolean;
  disabled?: boolean;
  children: ReactNode;
}

/** The label, box and message of a form field. The child control carries the accessible name. */
export function FieldFrame({
  label,
  hint,
  error,
  isFocused = false,
  disabled = false,
  className = '',
  children,
}: FieldFrameProps): ReactElement {
  useAnnouncement(error);
  const validBorderClassName = isFocused ? 'border-primary' : 'border-border-strong';
  // Border and padding add up to 2 points in both states, so focus does not move the content.
  const widthClassName = isFocused ? 'border-2 p-0' : 'border p-px';

  return (
    <View className={`gap-1 ${className}`}>
      <Text variant="captionStrong" tone="muted">
        {label}
      </Text>
      <View
        className={`flex-row items-center overflow-hidden rounded-field ${widthClassName} ${error ? 'border-danger' : validBorderClassName} ${disabled ? 'bg-surface-muted' : 'bg-surface'}`}
      >
        {children}
      </View>
      {Boolean(error || hint) && (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          tone={error ? 'danger' : 'muted'}
        >
          {error || hint}
        </Text>
      )}
    </View>
  );
}
