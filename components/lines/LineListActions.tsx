import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ButtonAction } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { RowGroupItem } from '@/components/ui/RowGroupItem';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';

interface LineListActionsProps {
  actions: readonly ButtonAction[];
  isEmpty: boolean;
  emptyMessage: string;
}

/** The last row of the lines card: the ways to add lines. */
export function LineListActions({
  actions,
  isEmpty,
  emptyMessage,
}: LineListActionsProps): ReactElement {
  return (
    <RowGroupItem isFirst={isEmpty} isLast>
      {isEmpty && (
        <View className="items-center border-b border-border px-6 py-5">
          <IconTile icon="list-outline" />
          <Text variant="bodyStrong" className="pt-2">
            No lines yet
          </Text>
          <Text variant="caption" tone="muted" className="text-center">
            {emptyMessage}
          </Text>
        </View>
      )}
      <View className="flex-row flex-wrap py-0.5">
        {actions.map((action) => (
          <TextButton key={action.label} {...action} className="grow px-1" />
        ))}
      </View>
    </RowGroupItem>
  );
}
