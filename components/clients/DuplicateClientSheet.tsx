import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { RowGroup } from '@/components/ui/RowGroup';
import type { Client } from '@/domain/client';
import type { ClientForm } from '@/hooks/clients/useClientForm';

import { ClientContactRow } from './ClientContactRow';

interface DuplicateClientSheetProps {
  clientForm: ClientForm;
  /** Offers to continue with the client that already has the name. */
  existingClientAction?: { label: string; onPress: (client: Client) => void };
}

export function DuplicateClientSheet({
  clientForm: { existingClient, isSaving, saveDuplicate, dismissDuplicate },
  existingClientAction,
}: DuplicateClientSheetProps): ReactElement {
  const saveAction = { label: 'Save anyway', onPress: saveDuplicate };

  function handleUseExisting(): void {
    dismissDuplicate();
    if (existingClient) existingClientAction?.onPress(existingClient);
  }

  return (
    <ConfirmSheet
      visible={existingClient !== null}
      title="You already have a client with this name"
      message="Two clients with the same name are easy to mix up when you bill."
      confirmLabel={existingClientAction?.label ?? saveAction.label}
      onConfirm={existingClientAction ? handleUseExisting : saveAction.onPress}
      secondaryAction={existingClientAction && saveAction}
      cancelLabel="Change the name"
      loading={isSaving}
      onClose={dismissDuplicate}
    >
      {existingClient && (
        <RowGroup>
          <ClientContactRow
            client={existingClient}
            trailing={existingClient.archived && <Chip label="Archived" />}
          />
        </RowGroup>
      )}
    </ConfirmSheet>
  );
}
