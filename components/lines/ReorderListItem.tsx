import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { announceMessage } from '@/components/ui/announceMessage';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { RowGroupItem } from '@/components/ui/RowGroupItem';
import { useRegion } from '@/context/RuntimeContext';
import type { LineInput } from '@/domain/lineItem';
import { formatLinePricing, getLineTitle } from '@/domain/lineText';

interface ReorderListItemProps {
  line: LineInput;
  currency: string;
  index: number;
  lineCount: number;
  onMove: (targetIndex: number) => void;
}

/** Moves by buttons, which work with one thumb and with a screen reader. */
export function ReorderListItem({
  line,
  currency,
  index,
  lineCount,
  onMove,
}: ReorderListItemProps): ReactElement {
  const { locale } = useRegion();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const title = getLineTitle(line);
  const isFirst = index === 0;
  const isLast = index === lineCount - 1;

  function handleMove(targetIndex: number): void {
    onMove(targetIndex);
    announceMessage(`Now line ${targetIndex + 1} of ${lineCount}`);
  }

  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      <ListRow
        leading={
          <View className="-mx-3 -my-0.5">
            <IconButton
              icon="ellipsis-vertical"
              variant="subtle"
              label={`Move ${title} to the top or bottom`}
              onPress={() => setIsMenuOpen(true)}
            />
          </View>
        }
        title={title}
        subtitle={formatLinePricing(line, currency, locale)}
        numberOfLines={1}
        trailing={
          <View className="-my-0.5 flex-row gap-2">
            <IconButton
              icon="arrow-up"
              label={`Move ${title} up`}
              variant="filled"
              disabled={isFirst}
              onPress={() => handleMove(index - 1)}
            />
            <IconButton
              icon="arrow-down"
              label={`Move ${title} down`}
              variant="filled"
              disabled={isLast}
              onPress={() => handleMove(index + 1)}
            />
          </View>
        }
      />
      <MenuSheet
        visible={isMenuOpen}
        title={title}
        onClose={() => setIsMenuOpen(false)}
        items={[
          {
            label: 'Move to the top',
            icon: 'arrow-up',
            disabled: isFirst,
            onPress: () => handleMove(0),
          },
          {
            label: 'Move to the bottom',
            icon: 'arrow-down',
            disabled: isLast,
            onPress: () => handleMove(lineCount - 1),
          },
        ]}
      />
    </RowGroupItem>
  );
}
