import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { formatByteCount } from '@/domain/formatByteCount';
import { formatCount } from '@/domain/formatCount';
import type { PrivacyConditions } from '@/domain/privacy/channels';
import { mayHaveSyncedCopy, summarizeSentData } from '@/domain/privacy/privacySummaries';
import { computeTotalBytes, type StoredData } from '@/domain/privacy/storedData';
import { useStoredData } from '@/hooks/privacy/useStoredData';
import { useEnableSync } from '@/hooks/useEnableSync';

interface DataRowsProps {
  conditions: PrivacyConditions;
  onDeleteSyncedCopy: () => void;
  onDeleteAll: () => void;
}

function summarizeStoredData(storedData: StoredData): string {
  return [
    formatCount(storedData.documentCount, 'document'),
    formatCount(storedData.clientCount, 'client'),
    formatByteCount(computeTotalBytes(storedData)),
  ].join(' · ');
}

export function DataRows({
  conditions,
  onDeleteSyncedCopy,
  onDeleteAll,
}: DataRowsProps): ReactElement {
  const storedData = useStoredData().data;
  const enableSync = useEnableSync();

  return (
    <RowGroup>
      <ListRow
        icon="phone-portrait-outline"
        title="Stored on this phone"
        subtitle={storedData && summarizeStoredData(storedData)}
        onPress={() => router.navigate('/privacy/stored')}
      />
      <ListRow
        icon="paper-plane-outline"
        title="Sent from this phone"
        subtitle={summarizeSentData(conditions)}
        onPress={() => router.navigate('/privacy/sent')}
      />
      <ListRow
        icon="download-outline"
        title="Export or import my data"
        subtitle="Phone backups skip your documents"
        onPress={() => router.navigate('/privacy/export')}
      />
      {conditions.sync.status === 'off' && conditions.isPro && (
        <ListRow
          icon="cloud-upload-outline"
          title="Turn sync back on"
          subtitle="Puts a new copy on our server"
          showChevron={false}
          onPress={enableSync}
        />
      )}
      {mayHaveSyncedCopy(conditions) && (
        <ListRow
          icon="cloud-offline-outline"
          title="Delete my synced copy"
          tone="danger"
          onPress={onDeleteSyncedCopy}
        />
      )}
      <ListRow
        icon="trash-outline"
        title="Delete all local data"
        tone="danger"
        onPress={onDeleteAll}
      />
    </RowGroup>
  );
}
