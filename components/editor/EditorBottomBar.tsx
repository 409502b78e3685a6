import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { useEditorCommands, useEditorState } from '@/hooks/editor/EditorContext';

import { DocumentTotal } from './DocumentTotal';

export function EditorBottomBar(): ReactElement {
  const { saveDocument, openPreview, duplicateDocument } = useEditorCommands();
  const isDirty = useEditorState((state) => state.isDirty);
  const isReadOnly = useEditorState((state) => state.isReadOnly);
  const secondaryButton = isReadOnly
    ? { label: 'Duplicate', onPress: duplicateDocument }
    : { label: isDirty ? 'Save' : 'Saved', onPress: saveDocument, disabled: !isDirty };

  return (
    <BottomBar>
      <DocumentTotal />
      <View className="flex-row gap-3">
        <Button {...secondaryButton} variant="secondary" className="min-w-[92px]" />
        <Button
          label="Preview PDF"
          icon="document-text-outline"
          className="flex-1"
          onPress={openPreview}
        />
      </View>
    </BottomBar>
  );
}
