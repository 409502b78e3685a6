import type { ReactElement } from 'react';

import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { RETENTION_STATEMENT } from '@/domain/privacy/privacyNotice';
import type { StoredData } from '@/domain/privacy/storedData';
import { useTranscriptCount } from '@/hooks/privacy/useTranscripts';

import { CountRow } from './CountRow';

export function StoredDataRows({ storedData }: { storedData: StoredData }): ReactElement {
  const transcriptCount = useTranscriptCount();

  return (
    <>
      <SectionHeader title="Your work" />
      <RowGroup>
        <CountRow icon="document-text-outline" title="Documents" count={storedData.documentCount} />
        <CountRow icon="people-outline" title="Clients" count={storedData.clientCount} />
        <CountRow icon="albums-outline" title="Presets" count={storedData.presetCount} />
        <CountRow
          icon="create-outline"
          title="Unsaved drafts"
          count={storedData.unsavedDraftCount}
        />
        <CountRow icon="chatbox-ellipses-outline" title="Transcripts" count={transcriptCount} />
        <CountRow
          icon="trash-outline"
          title="Deleted items"
          subtitle={RETENTION_STATEMENT}
          count={storedData.deletedRecordCount}
        />
      </RowGroup>
      <Text variant="caption" tone="muted" className="px-1">
        Saybill also keeps your business profile, settings, plan and free invoice count, and a
        random ID that only cloud sync uses.
      </Text>
    </>
  );
}
