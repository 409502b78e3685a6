import type { UseMutationResult } from '@tanstack/react-query';

import { addBusinessName } from '@/db/documents/addBusinessName';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';

export function useAddBusinessName(documentId: string): UseMutationResult<void, Error, string> {
  return useDatabaseMutation((session, name: string, now) =>
    addBusinessName(session, { documentId, name }, now),
  );
}
