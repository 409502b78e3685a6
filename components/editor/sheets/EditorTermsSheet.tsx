import { type ReactElement, useState } from 'react';

import type { SheetVisibilityProps } from '@/components/forms/SheetSlot';
import { TermsSheet } from '@/components/forms/TermsSheet';
import { useRegion } from '@/context/RuntimeContext';
import { formatCalendarDate } from '@/domain/calendarDate';
import { alignDueDateWithTerms } from '@/domain/documentEdits';
import { useEditorActions, useEditorState } from '@/hooks/editor/EditorContext';

export function EditorTermsSheet(sheetProps: SheetVisibilityProps): ReactElement {
  const { locale } = useRegion();
  const { updateInput } = useEditorActions();
  const { type, terms, dueDate } = useEditorState((state) => state.input);
  // Each edit starts from this date, so deleting "Net 14" does not leave the date of "Net 1".
  const [originalDueDate] = useState(dueDate);
  const hasDueDate = type === 'invoice' && dueDate !== null;

  function handleChange(text: string): void {
    updateInput((input) =>
      alignDueDateWithTerms({ ...input, terms: text, dueDate: originalDueDate }),
    );
  }

  return (
    <TermsSheet
      {...sheetProps}
      terms={terms}
      hint={hasDueDate ? `This invoice is due ${formatCalendarDate(dueDate, locale)}.` : undefined}
      onChange={handleChange}
    />
  );
}
