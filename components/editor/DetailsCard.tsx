import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/RowGroup';
import { useRegion } from '@/context/RuntimeContext';
import { formatShortDate } from '@/domain/calendarDate';
import { DOCUMENT_TYPE_LABELS, DUE_DATE_LABELS } from '@/domain/documentStatus';
import { useEditorState } from '@/hooks/editor/EditorContext';
import { useDocumentNumber } from '@/hooks/editor/useDocumentNumber';
import { useToday } from '@/hooks/useClock';

import { ClientRow } from './ClientRow';
import { DetailCell } from './DetailCell';

export function DetailsCard(): ReactElement {
  const today = useToday();
  const { locale } = useRegion();
  const { number, isInUse } = useDocumentNumber();
  const type = useEditorState((state) => state.input.type);
  const issueDate = useEditorState((state) => state.input.issueDate);
  const dueDate = useEditorState((state) => state.input.dueDate);
  const terms = useEditorState((state) => state.input.terms);

  return (
    <RowGroup>
      <ClientRow />
      <View className="flex-row">
        <DetailCell
          label="Type"
          value={DOCUMENT_TYPE_LABELS[type]}
          sheetName="number"
          className="min-w-[36%] pl-4 pr-2"
        />
        <DetailCell
          label="Number"
          value={number}
          sheetName="number"
          error={isInUse ? 'Already in use' : undefined}
          className="flex-1 px-2"
        />
      </View>
      <View className="flex-row">
        <DetailCell
          label="Issued"
          value={formatShortDate(issueDate, locale, today)}
          sheetName="issueDate"
          className="w-[36%] pl-4"
        />
        <DetailCell
          label={DUE_DATE_LABELS[type]}
          value={dueDate ? formatShortDate(dueDate, locale, today) : ''}
          sheetName="dueDate"
          error={dueDate && dueDate < issueDate ? 'Before the issue date' : undefined}
          className="w-[32%] pl-2"
        />
        <DetailCell label="Terms" value={terms} sheetName="terms" className="flex-1 px-2" />
      </View>
    </RowGroup>
  );
}
