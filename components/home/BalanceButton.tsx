import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Text } from '@/components/ui/Text';

interface BalanceButtonProps {
  label: string;
  amount: string;
  isLarge: boolean;
  isHighlighted: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function BalanceButton({
  label,
  amount,
  isLarge,
  isHighlighted,
  isSelected,
  onPress,
}: BalanceButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${amount}`}
      aria-selected={isSelected}
      accessibilityHint={isSelected ? 'Shows all invoices' : 'Shows only these invoices'}
      onPress={onPress}
      className={`min-w-[49%] max-w-full rounded-field px-2 py-1.5 active:opacity-70 ${isSelected ? 'bg-hero-border' : 'bg-transparent'}`}
    >
      <Text variant="caption" tone="on-hero-muted">
        {label}
      </Text>
      <Text
        variant={isLarge ? 'amount' : 'headline'}
        tone={isHighlighted ? 'accent' : 'on-hero'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {amount}
      </Text>
    </Pressable>
  );
}
