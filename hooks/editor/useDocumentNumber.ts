import { keepPreviousData } from '@tanstack/react-query';

import { getNextDocumentNumber, isNumberInUse } from '@/db/documents/documentNumbers';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { useEditorState } from './EditorContext';

interface DocumentNumber {
  /** The typed or saved number, or else the next one. */
  number: string;
  isInUse: boolean;
}

export function useDocumentNumber(): DocumentNumber {
  const id = useEditorState((state) => state.input.id);
  const type = useEditorState((state) => state.input.type);
  const number = useEditorState((state) => state.input.number);

  const { data: nextNumber = '' } = useDatabaseQuery(
    ['nextDocumentNumber', type],
    (session) => getNextDocumentNumber(session, type),
    { enabled: number === null, placeholderData: keepPreviousData },
  );
  const { data: isInUse = false } = useDatabaseQuery(
    ['isNumberInUse', id, type, number],
    async (session) => number !== null && isNumberInUse(session, { type, number }, id),
  );
  return { number: number ?? nextNumber, isInUse };
}
