import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useEditorState } from '@/hooks/editor/EditorContext';
import type { EditorSheetName } from '@/store/editorStore';

import { SheetTrigger } from './SheetTrigger';

interface TotalsRowProps {
  label: string;
  /** Null for an optional amount that is not set. */
  amount: string | null;
  /** Omitted for a computed amount. */
  sheetName?: EditorSheetName;
  error?: string;
  isEmphasized?: boolean;
}

export const TotalsRow = memo(function TotalsRow({
  label,
  amount,
  sheetName,
  error,
  isEmphasized = false,
}: TotalsRowProps): ReactElement {
  const isEditable = useEditorState((state) => sheetName !== undefined && !state.isReadOnly);
  const accessibleName = `${label}: ${amount ?? 'None'}`;

  const content = (
    <View className="flex-row items-center gap-3">
      <Text variant={isEmphasized ? 'bodyStrong' : 'body'} className="flex-1">
        {label}
      </Text>
      <Text
        variant={isEditable || isEmphasized ? 'bodyStrong' : 'body'}
        tone={isEditable ? 'primary' : 'default'}
        tabular
      >
        {amount ?? (isEditable ? 'Add' : 'None')}
      </Text>
    </View>
  );

  return sheetName ? (
    <SheetTrigger sheetName={sheetName} label={accessibleName} error={error} className="px-4 py-3">
      {content}
    </SheetTrigger>
  ) : (
    <View accessible aria-label={accessibleName} className="px-4 py-3">
      {content}
    </View>
  );
});
