import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useServices } from '@/context/RuntimeContext';
import { saveClient } from '@/db/clients';
import { saveUniqueClient } from '@/db/saveUniqueClient';
import { type Client, type ClientInput, clientInputSchema } from '@/domain/client';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useFormSubmit } from '@/hooks/useFormSubmit';

export interface ClientForm {
  form: UseFormReturn<ClientInput>;
  isSaving: boolean;
  /** Validates and saves, unless another client has the name. Resolves to whether it saved. */
  submitForm: () => Promise<boolean>;
  /** The client whose name stopped the last submission. */
  existingClient: Client | null;
  saveDuplicate: () => void;
  dismissDuplicate: () => void;
}

export function useClientForm(
  defaultValues: ClientInput,
  onSaved: (client: Client) => void,
): ClientForm {
  const { haptics } = useServices();
  const form = useForm({ resolver: zodResolver(clientInputSchema), defaultValues });
  const [existingClient, setExistingClient] = useState<Client | null>(null);

  function handleSaved(client: Client): void {
    setExistingClient(null);
    haptics.playFeedback('saved');
    onSaved(client);
  }

  const uniqueSave = useDatabaseMutation(saveUniqueClient, {
    onSuccess: ({ outcome, client }) =>
      outcome === 'saved' ? handleSaved(client) : setExistingClient(client),
  });
  const duplicateSave = useDatabaseMutation(saveClient, { onSuccess: handleSaved });
  const submitForm = useFormSubmit(form, async (input) => {
    // The mutation reports a failed transaction in a toast.
    const result = await uniqueSave.mutateAsync(input).catch(() => null);
    return result?.outcome === 'saved';
  });

  return {
    form,
    isSaving: uniqueSave.isPending || duplicateSave.isPending,
    submitForm,
    existingClient,
    saveDuplicate: () => duplicateSave.mutate(form.getValues()),
    dismissDuplicate: () => setExistingClient(null),
  };
}
