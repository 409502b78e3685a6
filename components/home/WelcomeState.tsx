import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { openCapture } from '@/components/capture/openCapture';
import { EmptyState } from '@/components/ui/EmptyState';

import { DictationExample } from './DictationExample';

/** In a shorter window, the example would push both buttons behind the tab bar. */
const MIN_WINDOW_HEIGHT_FOR_EXAMPLE = 660;

export function WelcomeState({ showExample }: { showExample: boolean }): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const hasExample = showExample && height / fontScale >= MIN_WINDOW_HEIGHT_FOR_EXAMPLE;

  return (
    <EmptyState
      illustration={hasExample && <DictationExample />}
      icon={hasExample ? undefined : 'receipt-outline'}
      title="No documents yet"
      message="Say what you did and what it cost. Check the lines, then send the PDF."
      action={{ label: 'New Invoice', icon: 'mic', onPress: () => openCapture('invoice') }}
      secondaryAction={{ label: 'New Estimate', onPress: () => openCapture('estimate') }}
    />
  );
}
