import { getNextDocumentNumber } from '@/db/documents/documentNumbers';
import { formatDocumentNumber, NUMBERING_FIELDS } from '@/domain/documentNumber';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useIsNumberInUse } from '@/hooks/useIsNumberInUse';
import { useProfile } from '@/hooks/useProfile';

import { useEditorState } from './EditorContext';

interface DocumentNumber {
  /** The typed or saved number, or else the next one. */
  number: string;
  isInUse: boolean;
}

export function useDocumentNumber(): DocumentNumber {
  const profile = useProfile();
  const id = useEditorState((state) => state.input.id);
  const type = useEditorState((state) => state.input.type);
  const number = useEditorState((state) => state.input.number);

  const { prefix, sequence } = NUMBERING_FIELDS[type];
  // Shown until the query has skipped any numbers that are in use.
  const sequenceNumber = formatDocumentNumber(profile[prefix], profile[sequence]);
  const { data: nextNumber = sequenceNumber } = useDatabaseQuery(
    ['nextDocumentNumber', type],
    (session) => getNextDocumentNumber(session, type),
    { enabled: number === null },
  );
  const isInUse = useIsNumberInUse(type, number, id);
  return { number: number ?? nextNumber, isInUse };
}
