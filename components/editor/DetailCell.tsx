import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import type { EditorSheetName } from '@/store/editorStore';

import { SheetTrigger } from './SheetTrigger';

interface DetailCellProps {
  label: string;
  /** An empty value is shown as None. */
  value: string;
  sheetName: EditorSheetName;
  error?: string;
  className: string;
}

export function DetailCell({
  label,
  value,
  sheetName,
  error,
  className,
}: DetailCellProps): ReactElement {
  const text = value || 'None';

  return (
    <SheetTrigger
      sheetName={sheetName}
      label={`${label}: ${text}`}
      error={error}
      className={`py-3 ${className}`}
    >
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="bodyStrong" tone={value ? 'default' : 'muted'} numberOfLines={2}>
        {text}
      </Text>
    </SheetTrigger>
  );
}
