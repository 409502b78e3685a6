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
  const bottomClassName = isLast ? 'rounded-b-card border-b' : 'rounded-b-none border-b-0';

  return (
    <View
      className={`overflow-hidden border-x border-t border-border bg-surface ${topClassName} ${bottomClassName}`}
    >
      {children}
    </View>
  );
}
