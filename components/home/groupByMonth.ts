import groupBy from 'lodash/groupBy';

import { getMonthKey } from '@/domain/calendarDate';
import type { DocumentSummary } from '@/domain/documentList';

export type DocumentListItem =
  | { kind: 'month'; key: string }
  | { kind: 'document'; key: string; document: DocumentSummary; isFirst: boolean; isLast: boolean };

/** Puts a header, whose key is `YYYY-MM`, before the documents of each issue month. */
export function groupByMonth(documents: DocumentSummary[]): DocumentListItem[] {
  const documentsByMonth = groupBy(documents, ({ issueDate }) => getMonthKey(issueDate));

  return Object.entries(documentsByMonth).flatMap(([monthKey, group]): DocumentListItem[] => [
    { kind: 'month', key: monthKey },
    ...group.map((document, index) => ({
      kind: 'document' as const,
      key: document.id,
      document,
      isFirst: index === 0,
      isLast: index === group.length - 1,
    })),
  ]);
}
