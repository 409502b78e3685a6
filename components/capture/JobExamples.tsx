import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useRegion } from '@/context/RuntimeContext';
import { createJobExamples } from '@/domain/jobExamples';

interface JobExamplesProps {
  currency: string;
  /** Without it, the examples are disabled. */
  onSelect?: (example: string) => void;
}

export function JobExamples({ currency, onSelect }: JobExamplesProps): ReactElement {
  const { locale } = useRegion();

  return (
    <>
      <SectionHeader title="For example" />
      <RowGroup>
        {createJobExamples(currency, locale).map((example) => (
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
