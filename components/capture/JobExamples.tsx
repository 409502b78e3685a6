import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useRegion } from '@/context/RuntimeContext';
import { getCurrencySymbol } from '@/domain/money';

interface JobExamplesProps {
  currency: string;
  /** Without it, the examples are only there to be read. */
  onSelect?: (example: string) => void;
}

function createExamples(currencySymbol: string): string[] {
  // People say other currencies' prices as plain numbers.
  const symbol = /^[$£€]$/.test(currencySymbol) ? currencySymbol : '';
  return [
    `Replaced 3 outlets at ${symbol}40 each, trip charge ${symbol}65, due in 14 days`,
    `Quote 320 square feet of tile at ${symbol}9, 10 percent off`,
  ];
}

export function JobExamples({ currency, onSelect }: JobExamplesProps): ReactElement {
  const { locale } = useRegion();

  return (
    <>
      <SectionHeader title="For example" />
      <RowGroup>
        {createExamples(getCurrencySymbol(currency, locale)).map((example) => (
          <Pressable
            key={example}
            role="button"
            accessibilityHint="Fills in this example"
            disabled={!onSelect}
            onPress={() => onSelect?.(example)}
            className="min-h-11 px-4 py-3 active:bg-surface-muted"
          >
            <Text>“{example}”</Text>
          </Pressable>
        ))}
      </RowGroup>
    </>
  );
}
