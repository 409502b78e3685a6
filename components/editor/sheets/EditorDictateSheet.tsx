import type { ReactElement } from 'react';

import { DictateSheet } from '@/components/capture/DictateSheet';
import type { SheetVisibilityProps } from '@/components/forms/SheetSlot';
import { useEditorActions, useEditorState } from '@/hooks/editor/EditorContext';

export function EditorDictateSheet(sheetProps: SheetVisibilityProps): ReactElement {
  const { updateInput, setDictatedInput } = useEditorActions();
  const input = useEditorState((state) => state.input);

  return (
    <DictateSheet
      {...sheetProps}
      input={input}
      onPreviewChange={setDictatedInput}
      onApply={updateInput}
    />
  );
}
