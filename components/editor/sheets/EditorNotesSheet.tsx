import type { ReactElement } from 'react';

import { NotesSheet } from '@/components/forms/NotesSheet';
import type { SheetVisibilityProps } from '@/components/forms/SheetSlot';
import { useEditorActions, useEditorState } from '@/hooks/editor/EditorContext';

export function EditorNotesSheet(sheetProps: SheetVisibilityProps): ReactElement {
  const { updateInput } = useEditorActions();
  const notes = useEditorState((state) => state.input.notes);

  return (
    <NotesSheet {...sheetProps} notes={notes} onChange={(text) => updateInput({ notes: text })} />
  );
}
