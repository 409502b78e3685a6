import type { ReactElement } from 'react';

import { FormSheet } from '@/components/forms/FormSheet';
import { Button } from '@/components/ui/Button';
import type { Client, ClientInput } from '@/domain/client';
import { useSetClientArchived } from '@/hooks/clients/useClientActions';
import { useClientForm } from '@/hooks/clients/useClientForm';

import { ClientFields } from './ClientFields';
import { DuplicateClientSheet } from './DuplicateClientSheet';

interface NewClientSheetProps {
  visible: boolean;
  /** Read on mount only. */
  initialInput: ClientInput;
  onSelect: (client: Client) => void;
  onClose: () => void;
}

export function NewClientSheet({
  visible,
  initialInput,
  onSelect,
  onClose,
}: NewClientSheetProps): ReactElement {
  const clientForm = useClientForm(initialInput, onSelect);
  const { form, isSaving, submitForm, existingClient } = clientForm;
  const { isDirty } = form.formState;
  const setClientArchived = useSetClientArchived();

  function handleUseExisting(client: Client): void {
    if (client.archived) setClientArchived({ id: client.id, archived: false });
    onSelect({ ...client, archived: false });
  }

  return (
    <>
      <FormSheet
        visible={visible}
        title="New client"
        hasUnappliedText={() => isDirty}
        onClose={onClose}
        footer={<Button label="Add client" loading={isSaving} onPress={submitForm} />}
      >
        <ClientFields form={form} />
      </FormSheet>
      <DuplicateClientSheet
        clientForm={clientForm}
        existingClientAction={{
          label: existingClient?.archived ? 'Restore and use this client' : 'Use this client',
          onPress: handleUseExisting,
        }}
      />
    </>
  );
}
