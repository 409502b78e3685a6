import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { Tone } from '@/theme/useToneColor';

import { Icon, type IconName } from './Icon';

const VARIANTS = {
  plain: { className: 'rounded-full', tone: 'default', iconSize: 24 },
  subtle: { className: 'rounded-full', tone: 'muted', iconSize: 18 },
  filled: { className: 'rounded-full bg-surface-muted', tone: 'default', iconSize: 24 },
  danger: { className: 'rounded-button bg-danger-surface', tone: 'danger', iconSize: 20 },
} satisfies Record<string, { className: string; tone: Tone; iconSize: number }>;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name; it is not drawn. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  disabled = false,
}: IconButtonProps): ReactElement {
  const { className, tone, iconSize } = VARIANTS[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center active:opacity-50 ${className} ${disabled ? 'opacity-30' : ''}`}
    >
      <Icon name={icon} size={iconSize} tone={tone} />
    </Pressable>
  );
}
