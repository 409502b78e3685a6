import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { TextButton } from '@/components/ui/TextButton';
import type { RejectedItem } from '@/domain/sync/syncDetails';

import { SYNC_ITEM_CONTENT } from './syncItemContent';

const PAGE_SIZE = 10;

interface SyncItemListProps<Item> {
  items: readonly Item[];
  getSubtitle: (item: Item) => string;
  tone?: 'warning';
}

/** Each row opens its record. */
export function SyncItemList<Item extends Omit<RejectedItem, 'rejection'>>({
  items,
  getSubtitle,
  tone,
}: SyncItemListProps<Item>): ReactElement {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  return (
    <RowGroup>
      {items.slice(0, visibleCount).map((item) => {
        const { icon, name, getRoute } = SYNC_ITEM_CONTENT[item.entity];
        return (
          <ListRow
            key={item.id}
            icon={icon}
            tone={tone}
            title={item.label ?? name}
            subtitle={getSubtitle(item)}
            onPress={() => router.navigate(getRoute(item.id))}
          />
        );
      })}
      {items.length > visibleCount && (
        <TextButton
          label="Show more"
          className="self-center"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </RowGroup>
  );
}
