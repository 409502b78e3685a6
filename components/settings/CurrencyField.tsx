import { type ReactElement, useState } from 'react';
import { Pressable } from 'react-native';

import { FieldFrame } from '@/components/ui/FieldFrame';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { getCurrency } from '@/domain/currency';

import { CurrencyList } from './CurrencyList';

interface CurrencyFieldProps {
  value: string;
  onChange: (code: string) => void;
}

export function CurrencyField({ value, onChange }: CurrencyFieldProps): ReactElement {
  const [isListVisible, setIsListVisible] = useState(false);
  const valueText = `${value} · ${getCurrency(value).name}`;

  function handleSelect(code: string): void {
    onChange(code);
    setIsListVisible(false);
  }

  return (
    <FieldFrame label="Currency" isFocused={isListVisible}>
      <Pressable
        role="button"
        aria-label="Currency"
        aria-valuetext={valueText}
        onPress={() => setIsListVisible(true)}
        className="min-h-11 flex-1 flex-row items-center gap-2 px-3 py-2 active:opacity-60"
      >
        <Text variant="field" className="flex-1">
          {valueText}
        </Text>
        <Icon name="chevron-down" size={16} />
      </Pressable>
      <Sheet
        visible={isListVisible}
        title="Choose a currency"
        layout="list"
        onClose={() => setIsListVisible(false)}
      >
        <CurrencyList selectedCode={value} onSelect={handleSelect} />
      </Sheet>
    </FieldFrame>
  );
}
