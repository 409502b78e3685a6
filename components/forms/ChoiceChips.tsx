import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/Text';

interface Choice {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One-tap values for a field that also accepts others. */
export function ChoiceChips({ choices }: { choices: readonly Choice[] }): ReactElement {
  return (
    <View role="radiogroup" aria-label="Quick choices" className="flex-row flex-wrap gap-2">
      {choices.map(({ label, isSelected, onPress }) => (
        <Pressable
          key={label}
          role="radio"
          aria-label={label}
          aria-checked={isSelected}
          onPress={() => onPress()}
          className={`min-h-11 grow basis-[30%] justify-center rounded-field px-1 py-2 active:opacity-70 ${isSelected ? 'bg-primary' : 'bg-surface-muted'}`}
        >
          <Text
            variant="bodyStrong"
            tone={isSelected ? 'on-primary' : 'default'}
            className="text-center"
          >
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
