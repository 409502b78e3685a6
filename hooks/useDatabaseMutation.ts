import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { showToast } from '@/components/ui/showToast';
import { useRuntime } from '@/context/RuntimeContext';
import type { Session } from '@/db/session';

interface MutationOptions<Result, Variables> {
  /** Shown in a toast when the transaction fails. */
  errorMessage?: string;
  onSuccess?: (result: Result, variables: Variables) => void;
}

/** Runs `operation` in one transaction. The repositories' write functions fit it as they are. */
export function useDatabaseMutation<Result, Variables = void>(
  operation: (session: Session, variables: Variables, now: Date) => Promise<Result>,
  {
    errorMessage = 'Could not save, try again',
    onSuccess,
  }: MutationOptions<Result, Variables> = {},
): UseMutationResult<Result, Error, Variables> {
  const { database } = useRuntime();
  return useMutation({
    mutationFn: (variables) =>
      database.write((session) => operation(session, variables, new Date())),
    onSuccess,
    onError: () => showToast(errorMessage, { tone: 'error' }),
  });
}
