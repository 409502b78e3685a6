import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useDeleteSyncedCopy } from '@/hooks/privacy/useDeleteSyncedCopy';

interface DeleteSyncedCopySheetProps {
  visible: boolean;
  onClose: () => void;
}

export function DeleteSyncedCopySheet({
  visible,
  onClose,
}: DeleteSyncedCopySheetProps): ReactElement {
  const { mutate, reset, data: outcome, isPending } = useDeleteSyncedCopy(onClose);

  function handleClose(): void {
    reset();
    onClose();
  }

  return (
    <ConfirmSheet
      visible={visible}
      title="Delete your synced copy?"
      message="Sync stays off until you turn it back on."
      confirmLabel="Delete synced copy"
      destructive
      loading={isPending}
      onConfirm={mutate}
      onClose={handleClose}
    >
      {(outcome === 'offline' || outcome === 'failed') && (
        <Banner
          tone="danger"
          title={outcome === 'offline' ? 'Can’t reach our server' : 'Our server had a problem'}
          message="Your synced copy may still be there. Try again later."
        />
      )}
      <RowGroup>
        <ListRow
          icon="cloud-offline-outline"
          iconTone="danger"
          title="Deleted"
          subtitle="Your account and its data on our server"
        />
        <ListRow
          icon="checkmark"
          iconTone="success"
          title="Not affected"
          subtitle="This phone’s data and your Pro purchase"
        />
      </RowGroup>
    </ConfirmSheet>
  );
}
