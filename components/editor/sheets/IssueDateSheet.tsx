import type { ReactElement } from 'react';

import type { SheetVisibilityProps } from '@/components/forms/SheetSlot';
import { addCalendarDays } from '@/domain/calendarDate';
import { changeIssueDate } from '@/domain/documentEdits';
import { useEditorActions, useEditorState } from '@/hooks/editor/EditorContext';
import { useToday } from '@/hooks/useClock';

import { DateSheet } from './DateSheet';

export function IssueDateSheet(sheetProps: SheetVisibilityProps): ReactElement {
  const today = useToday();
  const { updateInput } = useEditorActions();
  const issueDate = useEditorState((state) => state.input.issueDate);

  return (
    <DateSheet
      {...sheetProps}
      title="Issue date"
      value={issueDate}
      quickChoices={[
        { label: 'Yesterday', date: addCalendarDays(today, -1) },
        { label: 'Today', date: today },
        { label: 'Tomorrow', date: addCalendarDays(today, 1) },
      ]}
      onChange={(date) => updateInput((input) => changeIssueDate(input, date))}
    />
  );
}
