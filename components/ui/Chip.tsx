import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type Tint, TINTS } from './tints';

const SIZES = {
  small: { className: 'gap-1 px-2.5 py-0.5', variant: 'chip', iconSize: 12 },
  large: { className: 'gap-1.5 px-3 py-1.5', variant: 'captionStrong', iconSize: 14 },
} as const;

interface ChipProps {
  label: string;
  tone?: Tint;
  icon?: IconName;
  size?: keyof typeof SIZES;
  className?: string;
}

export function Chip({
  label,
  tone = 'neutral',
  icon,
  size = 'small',
  className = '',
}: ChipProps): ReactElement {
  const foreground = tone === 'neutral' ? 'muted' : TINTS[tone].foreground;
  const { className: sizeClassName, variant, iconSize } = SIZES[size];

  return (
    <View
      className={`max-w-full flex-row items-center rounded-card ${sizeClassName} ${TINTS[tone].className} ${className}`}
    >
      {icon && <Icon name={icon} size={iconSize} tone={foreground} />}
      <Text variant={variant} tone={foreground} className="shrink">
        {label}
      </Text>
    </View>
  );
}
