import type { ReactElement } from 'react';

import type { SheetVisibilityProps } from '@/components/forms/SheetSlot';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useEditorCommands, useEditorState } from '@/hooks/editor/EditorContext';

const WORDING_BY_TYPE = {
  invoice: {
    title: 'Can’t convert this estimate',
    message:
      'It was already converted, deleted, or is no longer marked sent or accepted. You can still save this invoice on its own.',
    confirmLabel: 'Save as a separate invoice',
  },
  estimate: {
    title: 'This estimate is already an invoice',
    message: 'A converted estimate can’t be changed. You can keep your changes in a new estimate.',
    confirmLabel: 'Save as a new estimate',
  },
};

/** Keeps the user's work when a conversion rule rejects the save. */
export function SaveSeparatelySheet({ visible, onClose }: SheetVisibilityProps): ReactElement {
  const { saveSeparately } = useEditorCommands();
  const type = useEditorState((state) => state.input.type);

  function handleConfirm(): void {
    onClose();
    void saveSeparately();
  }

  return (
    <ConfirmSheet
      {...WORDING_BY_TYPE[type]}
      visible={visible}
      cancelLabel="Keep editing"
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
