import { colord } from 'colord';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';

interface ColorSwatchProps {
  label: string;
  color: string;
  /** Shown while the swatch is not selected. */
  icon?: IconName;
  isSelected: boolean;
  onPress: () => void;
}

export function ColorSwatch({
  label,
  color,
  icon,
  isSelected,
  onPress,
}: ColorSwatchProps): ReactElement {
  const visibleIcon = isSelected ? 'checkmark' : icon;

  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="w-[16.6%] items-center active:opacity-70"
    >
      <View
        className={`h-12 w-12 rounded-full border-2 p-0.5 ${isSelected ? 'border-primary' : 'border-transparent'}`}
      >
        <View
          className="flex-1 items-center justify-center rounded-full border-2 border-on-hero"
          style={{ backgroundColor: color }}
        >
          {visibleIcon && (
            <Icon name={visibleIcon} tone={colord(color).isLight() ? 'on-accent' : 'on-hero'} />
          )}
        </View>
      </View>
    </Pressable>
  );
}
