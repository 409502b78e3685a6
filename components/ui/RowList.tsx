import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

import { LIST_BEHAVIOR_PROPS } from './listBehavior';
import { RowGroupItem } from './RowGroupItem';

interface RowListProps<Item> extends Omit<FlashListProps<Item>, 'data' | 'renderItem'> {
  data: readonly Item[];
  renderRow: (item: Item) => ReactElement;
  ref?: Ref<FlashListRef<Item>>;
}

/** A virtualized RowGroup. */
export function RowList<Item>({ data, renderRow, ...listProps }: RowListProps<Item>): ReactElement {
  return (
    <FlashList
      {...LIST_BEHAVIOR_PROPS}
      {...listProps}
      data={data}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === data.length - 1}>
          {renderRow(item)}
        </RowGroupItem>
      )}
    />
  );
}
