import type { ReactElement } from 'react';

import type { SheetVisibilityProps } from '@/components/forms/SheetSlot';
import { addCalendarDays, type CalendarDate } from '@/domain/calendarDate';
import { changeDueDate } from '@/domain/documentEdits';
import { formatCount } from '@/domain/formatCount';
import { COMMON_DUE_DAYS } from '@/domain/paymentTerms';
import { useEditorActions, useEditorState } from '@/hooks/editor/EditorContext';

import { DateSheet } from './DateSheet';

const OPTIONS_BY_TYPE = {
  invoice: { title: 'Due date', dayCounts: COMMON_DUE_DAYS },
  estimate: { title: 'Valid until', dayCounts: [7, 14, 30, 60, 90] },
};

export function DueDateSheet(sheetProps: SheetVisibilityProps): ReactElement {
  const { updateInput } = useEditorActions();
  const { type, issueDate, dueDate } = useEditorState((state) => state.input);
  const { title, dayCounts } = OPTIONS_BY_TYPE[type];

  function handleChange(date: CalendarDate | null): void {
    updateInput((input) => changeDueDate(input, date));
  }

  return (
    <DateSheet
      {...sheetProps}
      title={title}
      value={dueDate}
      minimumDate={issueDate}
      quickChoices={dayCounts.map((dayCount) => ({
        label: dayCount === 0 ? 'On receipt' : formatCount(dayCount, 'day'),
        date: addCalendarDays(issueDate, dayCount),
      }))}
      onChange={handleChange}
      onClear={() => handleChange(null)}
    />
  );
}
