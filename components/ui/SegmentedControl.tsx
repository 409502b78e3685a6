import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { SHADOWS } from '@/theme/shadows';

import { Text } from './Text';

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group; it is not drawn. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-button bg-surface-muted px-0.5"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-1 px-0.5 py-1 active:opacity-70"
          >
            <View
              className={`grow justify-center rounded-[10px] p-1 ${isSelected ? 'bg-surface' : 'bg-transparent'}`}
              style={isSelected ? SHADOWS.raised : undefined}
            >
              <Text
                variant="bodyStrong"
                tone={isSelected ? 'default' : 'muted'}
                numberOfLines={1}
                adjustsFontSizeToFit
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
