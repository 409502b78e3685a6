import type { ReactElement } from 'react';

import { DeleteDocumentSheet } from '@/components/documents/DeleteDocumentSheet';
import type { SheetVisibilityProps } from '@/components/forms/SheetSlot';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useEditorCommands, useEditorState } from '@/hooks/editor/EditorContext';

export function EditorDeleteSheet({ visible, onClose }: SheetVisibilityProps): ReactElement {
  const { closeEditor } = useEditorCommands();
  const document = useEditorState((state) => state.savedDocument);

  if (document) {
    return (
      <DeleteDocumentSheet
        document={visible ? document : null}
        onClose={onClose}
        onDeleted={closeEditor}
      />
    );
  }

  return (
    <ConfirmSheet
      visible={visible}
      title="Delete this draft?"
      message="It hasn’t been saved, so its lines and details will be gone."
      confirmLabel="Delete draft"
      destructive
      onConfirm={() => {
        onClose();
        closeEditor();
      }}
      onClose={onClose}
    />
  );
}
