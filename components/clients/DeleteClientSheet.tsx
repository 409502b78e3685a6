import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { navigateBack } from '@/components/ui/navigateBack';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { ClientSummary } from '@/domain/clientList';
import { formatCount } from '@/domain/formatCount';
import { useDeleteClient, useSetClientArchived } from '@/hooks/clients/useClientActions';

interface DeleteClientSheetProps {
  visible: boolean;
  client: ClientSummary;
  onClose: () => void;
}

/** Confirms the deletion, or explains that documents block it and offers Archive. */
export function DeleteClientSheet({ client, ...sheetProps }: DeleteClientSheetProps): ReactElement {
  const { id, name, archived, documentCount } = client;
  const deleteClient = useDeleteClient(navigateBack);
  const setClientArchived = useSetClientArchived();

  function handleDelete(): void {
    sheetProps.onClose();
    deleteClient(id);
  }

  function handleArchive(): void {
    sheetProps.onClose();
    setClientArchived({ id, archived: true });
  }

  if (documentCount === 0) {
    return (
      <ConfirmSheet
        {...sheetProps}
        title={`Delete ${name}?`}
        message="Their contact details and your notes will be removed. This can’t be undone."
        confirmLabel="Delete client"
        destructive
        onConfirm={handleDelete}
      />
    );
  }

  const title = 'This client can’t be deleted';
  const reason = `${name} has ${formatCount(documentCount, 'document')}.`;
  if (archived) {
    return (
      <Sheet
        {...sheetProps}
        title={title}
        footer={<Button label="Keep archived" onPress={sheetProps.onClose} />}
      >
        <Text tone="muted">{reason} To delete the client, delete their documents first.</Text>
      </Sheet>
    );
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      title={title}
      message={`${reason} Archive the client to hide them from your lists. Their documents stay, and you can restore them any time.`}
      confirmLabel="Archive instead"
      onConfirm={handleArchive}
    />
  );
}
