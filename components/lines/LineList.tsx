import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { SheetSlot } from '@/components/forms/SheetSlot';
import type { ButtonAction } from '@/components/ui/Button';
import { LIST_BEHAVIOR_PROPS } from '@/components/ui/listBehavior';
import { showToast } from '@/components/ui/showToast';
import { useBottomInset } from '@/components/ui/useBottomInset';
import { useServices } from '@/context/RuntimeContext';
import { MAX_LINE_COUNT } from '@/domain/limits';
import { createLineInput, type LineInput, TOO_MANY_LINES_MESSAGE } from '@/domain/lineItem';
import { type LineListUpdate, moveLine, removeLine, upsertLine } from '@/domain/lineList';

import { LineListActions } from './LineListActions';
import { LineListHeader } from './LineListHeader';
import { LineListItem } from './LineListItem';
import { LineSheet } from './LineSheet';
import { ReorderListItem } from './ReorderListItem';

interface LineListProps {
  lines: LineInput[];
  currency: string;
  onChange: (update: LineListUpdate) => void;
  /** The line in the sheet, as it was when the sheet opened. A new one is not yet in `lines`. */
  openLine: LineInput | null;
  /** Must be stable, or every row renders on each edit. */
  onOpenLine: (line: LineInput | null) => void;
  emptyMessage: string;
  /** Listed after Add line. */
  extraActions?: readonly ButtonAction[];
  isReadOnly?: boolean;
  header: ReactNode;
  footer: ReactNode;
}

/** A screen's scrolling body: a virtualized, editable list of lines between two other sections. */
export function LineList({
  lines,
  currency,
  onChange,
  openLine,
  onOpenLine,
  emptyMessage,
  extraActions = [],
  isReadOnly = false,
  header,
  footer,
}: LineListProps): ReactElement {
  const { haptics } = useServices();
  const bottomInset = useBottomInset();
  const [isReorderRequested, setIsReorderRequested] = useState(false);
  const canReorder = !isReadOnly && lines.length > 1;
  const isReordering = canReorder && isReorderRequested;
  const reorderAction = {
    label: isReordering ? 'Done' : 'Reorder',
    onPress: () => setIsReorderRequested(!isReordering),
  } satisfies ButtonAction;

  function handleAdd(): void {
    if (lines.length < MAX_LINE_COUNT) onOpenLine(createLineInput());
    else showToast(TOO_MANY_LINES_MESSAGE, { tone: 'error' });
  }

  function handleDelete(lineId: string): void {
    const index = lines.findIndex(({ id }) => id === lineId);
    const line = lines[index];
    if (!line) return;
    onChange((current) => removeLine(current, lineId));
    haptics.playFeedback('deleted');
    showToast('Line deleted', {
      action: {
        label: 'Undo',
        onPress: () => onChange((current) => moveLine(current, line, index)),
      },
    });
  }

  function renderLine({ item: line, index }: ListRenderItemInfo<LineInput>): ReactElement {
    return isReordering ? (
      <ReorderListItem
        line={line}
        currency={currency}
        index={index}
        lineCount={lines.length}
        onMove={(targetIndex) => onChange((current) => moveLine(current, line, targetIndex))}
      />
    ) : (
      <LineListItem
        line={line}
        currency={currency}
        isFirst={index === 0}
        isLast={isReadOnly && index === lines.length - 1}
        onOpen={isReadOnly ? undefined : onOpenLine}
      />
    );
  }

  return (
    <>
      <FlashList
        {...LIST_BEHAVIOR_PROPS}
        data={lines}
        keyExtractor={(line) => line.id}
        renderItem={renderLine}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottomInset }}
        ListHeaderComponent={
          <View className="gap-3 pb-3 pt-1">
            {header}
            <LineListHeader lines={lines} action={canReorder ? reorderAction : undefined} />
          </View>
        }
        ListFooterComponent={
          <>
            {!isReadOnly && !isReordering && (
              <LineListActions
                actions={[{ label: 'Add line', icon: 'add', onPress: handleAdd }, ...extraActions]}
                isEmpty={lines.length === 0}
                emptyMessage={emptyMessage}
              />
            )}
            <View className="gap-3 pt-3">{footer}</View>
          </>
        }
      />
      <SheetSlot subject={openLine}>
        {(line, visible) => (
          <LineSheet
            visible={visible}
            originalLine={line}
            isInList={lines.some(({ id }) => id === line.id)}
            currency={currency}
            onChange={(editedLine) => onChange((current) => upsertLine(current, editedLine))}
            onRemove={() => onChange((current) => removeLine(current, line.id))}
            onDelete={() => handleDelete(line.id)}
            onClose={() => onOpenLine(null)}
          />
        )}
      </SheetSlot>
    </>
  );
}
