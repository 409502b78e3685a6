import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { type Tone, useToneColor } from '@/theme/useToneColor';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { className: 'bg-primary', tone: 'on-primary' },
  secondary: { className: 'bg-surface-muted', tone: 'default' },
  danger: { className: 'bg-danger', tone: 'on-danger' },
  ghost: { className: 'bg-transparent', tone: 'default' },
} satisfies Record<string, { className: string; tone: Tone }>;

export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

interface ButtonProps extends ButtonAction {
  variant?: keyof typeof VARIANTS;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  loading = false,
  disabled = false,
  accessibilityLabel = label,
  className = '',
}: ButtonProps): ReactElement {
  const { className: variantClassName, tone } = VARIANTS[variant];
  const spinnerColor = useToneColor(tone);

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      className={`min-h-[52px] flex-row items-center justify-center gap-2 rounded-button px-5 py-2 active:opacity-75 ${variantClassName} ${disabled ? 'opacity-40' : ''} ${className}`}
    >
      {loading && <ActivityIndicator aria-hidden color={spinnerColor} />}
      {!loading && icon && <Icon name={icon} tone={tone} />}
      <Text variant="button" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
