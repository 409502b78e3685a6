import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { formatRecordCounts } from '@/domain/privacy/storedData';
import { useDeleteAllData } from '@/hooks/privacy/useDeleteAllData';
import { useStoredData } from '@/hooks/privacy/useStoredData';

import { LocalOnlyDeletionSheet } from './LocalOnlyDeletionSheet';

interface DeleteAllSheetProps {
  visible: boolean;
  hasSyncedCopy: boolean;
  onClose: () => void;
}

export function DeleteAllSheet({
  visible,
  hasSyncedCopy,
  onClose,
}: DeleteAllSheetProps): ReactElement {
  const storedData = useStoredData().data;
  const { mutate: deleteAllData, reset, data: failure, isPending } = useDeleteAllData();
  const [includesSyncedCopy, setIncludesSyncedCopy] = useState(true);
  const isServerFailure = failure === 'serverOffline' || failure === 'serverFailed';
  const recordSummary = storedData ? formatRecordCounts(storedData) : 'Documents, clients, presets';

  function handleClose(): void {
    reset();
    setIncludesSyncedCopy(true);
    onClose();
  }

  return (
    <>
      <ConfirmSheet
        visible={visible && !isServerFailure}
        title="Delete all local data?"
        message="This can’t be undone. PDFs you already sent are not affected."
        confirmLabel="Delete everything"
        destructive
        loading={isPending}
        // The sheet hides under the export screen, and is shown again on return.
        secondaryAction={{
          label: 'Export my data first',
          icon: 'download-outline',
          onPress: () => router.navigate('/privacy/export'),
        }}
        onConfirm={() => deleteAllData({ includesSyncedCopy: hasSyncedCopy && includesSyncedCopy })}
        onClose={handleClose}
      >
        {failure === 'markerFailed' && (
          <Banner
            tone="danger"
            title="Could not start deleting"
            message="Everything is still on this phone. Free up a little storage, then try again."
          />
        )}
        <RowGroup>
          <ListRow
            icon="trash-outline"
            iconTone="danger"
            title="Deleted"
            subtitle={`${recordSummary}, your business profile, files and settings`}
          />
          {hasSyncedCopy && (
            <SwitchRow
              title="Also delete my synced copy"
              subtitle="If you keep it, you can’t reach it again."
              value={includesSyncedCopy}
              onValueChange={setIncludesSyncedCopy}
              disabled={isPending}
            />
          )}
          <ListRow
            icon="checkmark"
            iconTone="success"
            title="Not affected"
            subtitle="A Pro purchase. You can restore it, or cancel it in the store."
          />
        </RowGroup>
      </ConfirmSheet>
      <LocalOnlyDeletionSheet
        visible={visible && isServerFailure}
        isOffline={failure === 'serverOffline'}
        onConfirm={() => deleteAllData({ includesSyncedCopy: false })}
        onRetry={() => deleteAllData({ includesSyncedCopy: true })}
        onClose={handleClose}
      />
    </>
  );
}
