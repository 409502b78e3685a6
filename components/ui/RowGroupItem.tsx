import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface RowGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list; consecutive items look like a single RowGroup. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps): ReactElement {
  const topClassName = isFirst ? 'rounded-t-card' : 'rounded-t-none';
  // Adjacent borders overlap, so a rounded list offset leaves no gap between two rows.
  const bottomClassName = isLast ? 'rounded-b-card' : '-mb-px rounded-b-none';

  return (
    <View
      className={`overflow-hidden border border-border bg-surface ${topClassName} ${bottomClassName}`}
    >
      {children}
    </View>
  );
}
