import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { Tone } from '@/theme/useToneColor';

import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface TextButtonProps extends ButtonAction {
  size?: 'regular' | 'small';
  tone?: Tone;
  disabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function TextButton({
  label,
  onPress,
  icon,
  size = 'regular',
  tone = 'primary',
  disabled = false,
  accessibilityLabel = label,
  className = '',
}: TextButtonProps): ReactElement {
  const isSmall = size === 'small';

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 active:opacity-50 ${disabled ? 'opacity-40' : ''} ${className}`}
    >
      {icon && <Icon name={icon} size={isSmall ? 16 : 18} tone={tone} />}
      <Text variant={isSmall ? 'captionStrong' : 'bodyStrong'} tone={tone} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}
