import type { ReactElement } from 'react';

import { STATUS_ICONS } from '@/components/editor/describeStatus';
import type { SheetVisibilityProps } from '@/components/forms/SheetSlot';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { type DocumentStatus, SELECTABLE_STATUSES, STATUS_LABELS } from '@/domain/documentStatus';
import { useEditorCommands, useEditorState } from '@/hooks/editor/EditorContext';

const STATUS_HINTS: Partial<Record<DocumentStatus, string>> = {
  draft: 'You’re still working on it',
  sent: 'The client has it',
  paid: 'The money is in',
  void: 'Canceled, but kept for your records',
  accepted: 'The client wants the work done',
  declined: 'The client turned it down',
};

export function StatusSheet(sheetProps: SheetVisibilityProps): ReactElement {
  const { changeStatus } = useEditorCommands();
  const type = useEditorState((state) => state.input.type);
  const currentStatus = useEditorState((state) => state.savedDocument?.status ?? 'draft');

  function handleSelect(status: DocumentStatus): void {
    if (status !== currentStatus) void changeStatus(status);
  }

  return (
    <MenuSheet
      {...sheetProps}
      title="Status"
      items={SELECTABLE_STATUSES[type].map((status) => ({
        label: STATUS_LABELS[status],
        subtitle: STATUS_HINTS[status],
        icon: STATUS_ICONS[status],
        selected: status === currentStatus,
        onPress: () => handleSelect(status),
      }))}
    />
  );
}
