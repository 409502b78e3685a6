import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type Tint, TINTS } from './tints';

interface EmptyStateProps {
  title: string;
  /** Says what to do next. */
  message: string;
  icon?: IconName;
  tone?: Tint;
  illustration?: ReactNode;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
}

export function EmptyState({
  title,
  message,
  icon,
  tone = 'neutral',
  illustration,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-6 py-6">
      {illustration}
      {icon && (
        <View
          className={`h-20 w-20 items-center justify-center rounded-sheet ${TINTS[tone].className}`}
        >
          <Icon name={icon} size={36} tone={TINTS[tone].foreground} />
        </View>
      )}
      <View className="w-full max-w-80 gap-1.5">
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      </View>
      {(action || secondaryAction) && (
        <View className="w-full max-w-96 gap-3">
          {action && <Button {...action} />}
          {secondaryAction && <Button {...secondaryAction} variant="secondary" />}
        </View>
      )}
    </View>
  );
}
