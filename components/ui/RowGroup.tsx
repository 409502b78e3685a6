import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Surface } from './Surface';

interface RowGroupProps {
  children: ReactNode;
  className?: string;
}

/** A card with a divider between its direct children. */
export function RowGroup({ children, className }: RowGroupProps): ReactElement {
  return (
    <Surface className={className}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} className={`border-border ${index > 0 ? 'border-t' : ''}`}>
            {row}
          </View>
        ))}
    </Surface>
  );
}
