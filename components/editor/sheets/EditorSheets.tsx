import type { ComponentType, ReactElement } from 'react';

import { SheetSlot, type SheetVisibilityProps } from '@/components/forms/SheetSlot';
import { useEditorActions, useEditorState } from '@/hooks/editor/EditorContext';
import type { EditorSheetName } from '@/store/editorStore';

import { AmountPaidSheet } from './AmountPaidSheet';
import { ApplyPresetSheet } from './ApplyPresetSheet';
import { DiscountSheet } from './DiscountSheet';
import { DueDateSheet } from './DueDateSheet';
import { EditorClientSheet } from './EditorClientSheet';
import { EditorDeleteSheet } from './EditorDeleteSheet';
import { EditorDictateSheet } from './EditorDictateSheet';
import { EditorMenuSheet } from './EditorMenuSheet';
import { EditorNotesSheet } from './EditorNotesSheet';
import { EditorTermsSheet } from './EditorTermsSheet';
import { IssueDateSheet } from './IssueDateSheet';
import { NumberSheet } from './NumberSheet';
import { SaveAsPresetSheet } from './SaveAsPresetSheet';
import { SaveSeparatelySheet } from './SaveSeparatelySheet';
import { StatusSheet } from './StatusSheet';
import { TaxSheet } from './TaxSheet';

const SHEETS: Record<EditorSheetName, ComponentType<SheetVisibilityProps>> = {
  client: EditorClientSheet,
  number: NumberSheet,
  issueDate: IssueDateSheet,
  dueDate: DueDateSheet,
  terms: EditorTermsSheet,
  discount: DiscountSheet,
  tax: TaxSheet,
  amountPaid: AmountPaidSheet,
  notes: EditorNotesSheet,
  dictate: EditorDictateSheet,
  applyPreset: ApplyPresetSheet,
  saveAsPreset: SaveAsPresetSheet,
  status: StatusSheet,
  menu: EditorMenuSheet,
  delete: EditorDeleteSheet,
  saveSeparately: SaveSeparatelySheet,
};

/** No sheet is mounted until it is first opened. */
export function EditorSheets(): ReactElement[] {
  const { closeSheet } = useEditorActions();
  const openSheetName = useEditorState((state) => state.openSheetName);

  return Object.entries(SHEETS).map(([name, EditorSheet]) => (
    <SheetSlot key={name} subject={name === openSheetName ? name : null}>
      {(_name, visible) => <EditorSheet visible={visible} onClose={closeSheet} />}
    </SheetSlot>
  ));
}
