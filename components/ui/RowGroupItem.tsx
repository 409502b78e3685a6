import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface RowGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list. Adjacent borders overlap, so the rows look like a RowGroup. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps): ReactElement {
  const topClassName = isFirst ? 'rounded-t-card' : 'rounded-t-none';
  const bottomClassName = isLast ? 'rounded-b-card' : 'rounded-b-none';

  return (
    <View
      className={`-mb-px overflow-hidden border border-border bg-surface ${topClassName} ${bottomClassName}`}
    >
      {children}
    </View>
  );
}
