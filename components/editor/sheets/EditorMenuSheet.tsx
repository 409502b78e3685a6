import compact from 'lodash/compact';
import type { ReactElement } from 'react';

import { STATUS_ICONS } from '@/components/editor/describeStatus';
import type { SheetVisibilityProps } from '@/components/forms/SheetSlot';
import { type MenuItem, MenuSheet } from '@/components/ui/MenuSheet';
import { canConvertToInvoice } from '@/domain/documentStatus';
import { useEditorActions, useEditorCommands, useEditorState } from '@/hooks/editor/EditorContext';
import { selectTitle } from '@/store/editorStore';

export function EditorMenuSheet(sheetProps: SheetVisibilityProps): ReactElement {
  const { openSheet } = useEditorActions();
  const { convertToInvoice, duplicateDocument } = useEditorCommands();
  const title = useEditorState(selectTitle);
  const type = useEditorState((state) => state.input.type);
  const hasLines = useEditorState((state) => state.input.lines.length > 0);
  const document = useEditorState((state) => state.savedDocument);
  const isOpenEstimate = type === 'estimate' && document?.status !== 'converted';
  const canConvert = document !== null && canConvertToInvoice(document);

  const items = compact<MenuItem>([
    isOpenEstimate && {
      label: 'Convert to invoice',
      subtitle: canConvert ? undefined : 'Mark it sent or accepted first',
      icon: STATUS_ICONS.converted,
      onPress: canConvert ? convertToInvoice : (): void => openSheet('status'),
    },
    document && { label: 'Duplicate', icon: 'copy-outline', onPress: duplicateDocument },
    hasLines && {
      label: 'Save as preset',
      icon: 'albums-outline',
      onPress: (): void => openSheet('saveAsPreset'),
    },
    {
      label: 'Delete',
      icon: 'trash-outline',
      destructive: true,
      onPress: (): void => openSheet('delete'),
    },
  ]);

  return <MenuSheet {...sheetProps} title={title} items={items} />;
}
