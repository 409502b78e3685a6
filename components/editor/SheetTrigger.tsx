import type { ReactElement, ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useEditorActions, useEditorState } from '@/hooks/editor/EditorContext';
import type { EditorSheetName } from '@/store/editorStore';

interface SheetTriggerProps {
  sheetName: EditorSheetName;
  /** The accessible name; it is not drawn. */
  label: string;
  error?: string;
  className: string;
  children: ReactNode;
}

/** Shows a field's value and error, and opens its sheet unless the document is read-only. */
export function SheetTrigger({
  sheetName,
  label,
  error,
  className,
  children,
}: SheetTriggerProps): ReactElement {
  const { openSheet } = useEditorActions();
  const isReadOnly = useEditorState((state) => state.isReadOnly);

  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={error}
      disabled={isReadOnly}
      onPress={() => openSheet(sheetName)}
      className={`min-h-11 active:bg-surface-muted ${className}`}
    >
      {children}
      {Boolean(error) && (
        <Text variant="caption" tone="danger">
          {error}
        </Text>
      )}
    </Pressable>
  );
}
