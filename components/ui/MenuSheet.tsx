import type { ReactElement } from 'react';

import type { ButtonAction } from './Button';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';
import { Sheet, type SheetProps } from './Sheet';

export interface MenuItem extends ButtonAction {
  subtitle?: string;
  destructive?: boolean;
  /** Marks the current choice. */
  selected?: boolean;
  disabled?: boolean;
}

interface MenuSheetProps extends Pick<SheetProps, 'visible' | 'title' | 'onClose' | 'subtitle'> {
  items: readonly MenuItem[];
}

/** Pressing an item calls `onClose`, then the item's `onPress`. */
export function MenuSheet({ items, ...sheetProps }: MenuSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {items.map((item) => (
          <ListRow
            key={item.label}
            title={item.label}
            subtitle={item.subtitle}
            icon={item.icon}
            tone={item.destructive ? 'danger' : 'default'}
            selected={item.selected}
            disabled={item.disabled}
            showChevron={false}
            onPress={() => {
              sheetProps.onClose();
              item.onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
