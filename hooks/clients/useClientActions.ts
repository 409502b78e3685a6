import { showToast } from '@/components/ui/showToast';
import { deleteClient, setClientArchived } from '@/db/clients';
import type { Client } from '@/domain/client';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useSuccessFeedback } from '@/hooks/useSuccessFeedback';

export function useSetClientArchived(): (change: Pick<Client, 'id' | 'archived'>) => void {
  return useDatabaseMutation(setClientArchived, {
    onSuccess: (_result, { archived }) =>
      showToast(archived ? 'Client archived' : 'Client restored'),
  }).mutate;
}

export function useDeleteClient(onDeleted: () => void): (id: string) => void {
  const showSuccess = useSuccessFeedback();
  return useDatabaseMutation(deleteClient, {
    errorMessage: 'Could not delete this client, try again',
    onSuccess: (outcome) => {
      // Sync can deliver a document while the confirmation is open.
      if (outcome === 'hasDocuments') {
        showToast('This client has documents. Archive them instead', { tone: 'error' });
        return;
      }
      showSuccess('deleted', 'Client deleted');
      onDeleted();
    },
  }).mutate;
}
