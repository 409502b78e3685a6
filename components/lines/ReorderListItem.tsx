import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroupItem } from '@/components/ui/RowGroupItem';
import { useRegion } from '@/context/RuntimeContext';
import type { LineInput } from '@/domain/lineItem';
import { formatLinePricing, getLineTitle } from '@/domain/lineText';

import { LINE_KIND_ICONS } from './lineKindIcons';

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
  const title = getLineTitle(line);
  const isFirst = index === 0;
  const isLast = index === lineCount - 1;

  function handleMove(targetIndex: number): void {
    onMove(targetIndex);
    AccessibilityInfo.announceForAccessibility(`Now line ${targetIndex + 1} of ${lineCount}`);
  }

  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      <ListRow
        icon={LINE_KIND_ICONS[line.kind]}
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
    </RowGroupItem>
  );
}
