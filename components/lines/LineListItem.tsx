import { memo, type ReactElement } from 'react';

import { RowGroupItem } from '@/components/ui/RowGroupItem';
import type { LineInput } from '@/domain/lineItem';

import { LineRow } from './LineRow';

interface LineListItemProps {
  line: LineInput;
  currency: string;
  isFirst: boolean;
  isLast: boolean;
  onOpen?: (line: LineInput) => void;
}

/** Memoized, so that an edit to one line renders one row. */
export const LineListItem = memo(function LineListItem({
  line,
  currency,
  onOpen,
  ...position
}: LineListItemProps): ReactElement {
  return (
    <RowGroupItem {...position}>
      <LineRow line={line} currency={currency} onPress={onOpen && (() => onOpen(line))} />
    </RowGroupItem>
  );
});
