import type { ReactElement } from 'react';

import { ClientPickerSheet } from '@/components/clients/ClientPickerSheet';
import type { SheetVisibilityProps } from '@/components/forms/SheetSlot';
import type { Client } from '@/domain/client';
import { useEditorActions, useEditorState } from '@/hooks/editor/EditorContext';

export function EditorClientSheet(sheetProps: SheetVisibilityProps): ReactElement {
  const { updateInput } = useEditorActions();
  const clientId = useEditorState((state) => state.input.clientId);
  const newClientName = useEditorState((state) => state.input.newClientName);

  function handleSelect(client: Client | null): void {
    updateInput({ clientId: client?.id ?? null, newClientName: null, isClientReselected: true });
  }

  return (
    <ClientPickerSheet
      {...sheetProps}
      selectedClientId={clientId}
      initialQuery={newClientName ?? undefined}
      onSelect={handleSelect}
    />
  );
}
